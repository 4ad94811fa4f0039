import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { dependencies } from '../../package.json';

const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

async function runProgram(program, ...args) {
  const env = { ...process.env, NODE_ENV: 'production' };
  const { stdout } = await promisify(execFile)(program, args, { env, maxBuffer: 64e6 });
  return stdout;
}

function runReactNativeCli(...args) {
  return runProgram(process.execPath, 'node_modules/react-native/cli.js', ...args);
}

async function findNativeDependencies() {
  const names = [];
  for (const name of Object.keys(dependencies)) {
    const files = await readdir(`node_modules/${name}`);
    if (name !== 'react-native' && files.some(file => file.endsWith('.podspec'))) {
      names.push(name);
    }
  }
  return names;
}

describe.each(['android', 'ios'])('the %s release', platform => {
  const outputDirectory = `out/release/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  let bundledFiles;

  beforeAll(async () => {
    await rm(outputDirectory, { recursive: true, force: true });
    await mkdir(outputDirectory, { recursive: true });
    await runReactNativeCli(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    );
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    bundledFiles = sourceMap.sources.map(source => relative('.', source));
  });

  test('bundles the native adapters', () => {
    expect(bundledFiles).toContain('src/native/createNativeServices.ts');
  });

  test('bundles no development, test or server code', () => {
    const unshipped =
      /^(dev|test|bench|backend|core\/test|node_modules\/(react-native-web|maplibre-gl))\//;
    expect(bundledFiles.filter(file => unshipped.test(file))).toEqual([]);
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecodePath = `${outputDirectory}/index.hbc`;
    await runProgram(HERMESC_PATH, '-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath);
    expect((await stat(bytecodePath)).size).toBeGreaterThan(1e6);
  });

  test('autolinks every dependency that has native code', async () => {
    const config = JSON.parse(await runReactNativeCli('config'));
    const linkedNames = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    );
    expect(linkedNames.sort()).toEqual((await findNativeDependencies()).sort());
  });

  test('generates the native modules’ interfaces', async () => {
    const codegenDirectory = `${outputDirectory}/codegen`;
    await runProgram(
      process.execPath,
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${codegenDirectory}`,
    );
    const generatedFiles = await readdir(codegenDirectory, { recursive: true });
    expect(generatedFiles).toContainEqual(expect.stringContaining('rnmapbox_maps_specs'));
  });
});

test('every file that the Xcode project takes from outside ios/ exists', async () => {
  const project = await readFile('ios/Spanwise.xcodeproj/project.pbxproj', 'utf8');
  const paths = [...project.matchAll(/path = "\.\.\/(.+?)";/g)].map(match => match[1]);
  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});
