import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, stat, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, it } from 'vitest';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../..');
const PROJECT_FILES = {
  'backend/package.json': '{ "type": "module" }',
  'backend/tsconfig.json': '{}',
  'backend/src/cli/print.ts': `import { text } from '../../../core/src/text.ts';
    import { version } from 'library';
    console.log(text, version, ...process.argv.slice(2));`,
  'core/package.json': '{}',
  'core/tsconfig.json': '{}',
  'core/src/text.ts': "export const text = 'original';",
  'node_modules/.package-lock.json': '{ "library": 1 }',
  'node_modules/library/index.js': "exports.version = 'v1';",
};

let directory: string;

async function writeProjectFiles(contentsByPath: Record<string, string>) {
  for (const [path, contents] of Object.entries(contentsByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), contents);
  }
}

async function runPrintCommand(...args: string[]) {
  const scriptPath = join(directory, 'backend/run.js');
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, 'print', ...args]);
  return stdout.trim();
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'spanwise-test-'));
  await writeProjectFiles(PROJECT_FILES);
  for (const path of ['backend/build.js', 'backend/run.js']) {
    await cp(join(REPOSITORY_DIRECTORY, path), join(directory, path));
  }
  const esbuildPath = 'node_modules/esbuild';
  await symlink(join(REPOSITORY_DIRECTORY, esbuildPath), join(directory, esbuildPath));
  await runPrintCommand();
});
afterEach(() => rm(directory, { recursive: true }));

it('passes its arguments to the command', async () => {
  expect(await runPrintCommand('--region', 'NZ')).toBe('original v1 --region NZ');
});

it('does not write a bundle that is current', async () => {
  const bundlePath = join(directory, 'backend/dist/cli/print.js');
  const { ino } = await stat(bundlePath);
  await runPrintCommand();
  expect(await stat(bundlePath)).toMatchObject({ ino });
});

it('runs the new code after a source file changes', async () => {
  await writeProjectFiles({ 'core/src/text.ts': "export const text = 'edited';" });
  expect(await runPrintCommand()).toBe('edited v1');
});

it('runs the new code after a package is upgraded', async () => {
  await writeProjectFiles({
    'node_modules/.package-lock.json': '{ "library": 2 }',
    'node_modules/library/index.js': "exports.version = 'v2';",
  });
  expect(await runPrintCommand()).toBe('original v2');
});

it('fails, and does not run the previous bundle, when the sources do not compile', async () => {
  await writeProjectFiles({ 'core/src/text.ts': 'export const text = ;' });
  await expect(runPrintCommand()).rejects.toMatchObject({ code: 1, stdout: '' });
});

it('names the build command when it cannot write the bundle', async () => {
  await rm(join(directory, 'backend/dist'), { recursive: true });
  await writeProjectFiles({ 'backend/dist': 'not a directory' });
  await expect(runPrintCommand()).rejects.toThrow('npm run build:backend');
});
