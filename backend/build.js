/** Bundles entry points of src/ into dist/, so that a thread loads one file in place of hundreds. */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';

/** `startServer` runs its worker threads from these bundles. */
export const THREAD_ENTRY_NAMES = ['workers/worker', 'workers/metricHelper'];

const SOURCE_DIRECTORIES = ['src', '../core/src'];
const CONFIGURATION_PATHS = [
  'build.js',
  'tsconfig.json',
  '../core/package.json',
  '../core/tsconfig.json',
  // npm's record of the versions that are installed.
  '../node_modules/.package-lock.json',
];

/** These load files of their own package at run time. */
const EXTERNAL_PACKAGES = ['node-sqlite3-wasm', 'pino', 'piscina'];

/** Bundled CommonJS packages call `require` for Node's own modules. */
const REQUIRE_DEFINITION = `import { createRequire as createBundleRequire } from 'node:module';
const bundleUrl = import.meta.url;
const require = createBundleRequire(bundleUrl);`;

/** @type {import('esbuild').BuildOptions} */
const BUNDLE_OPTIONS = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: EXTERNAL_PACKAGES,
  banner: { js: REQUIRE_DEFINITION },
};

/**
 * Wraps the code in a function. V8 then treats its top-level functions and values as constants, which
 * it does not in the scope of a module. Such an entry cannot use a top-level `await`.
 *
 * @type {import('esbuild').BuildOptions}
 */
export const THREAD_BUNDLE_OPTIONS = {
  ...BUNDLE_OPTIONS,
  format: 'iife',
  globalName: 'entryExports',
  footer: { js: 'export default entryExports?.default;' },
  define: { 'import.meta.url': 'bundleUrl' },
};

function resolvePath(path) {
  return join(import.meta.dirname, path);
}

function listSourcePaths(directory) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .filter(path => path.endsWith('.ts'))
    .map(path => join(directory, path))
    .sort();
}

function hashInputs() {
  const hash = createHash('sha256');
  for (const path of [...CONFIGURATION_PATHS, ...SOURCE_DIRECTORIES.flatMap(listSourcePaths)]) {
    hash.update(path).update(readFileSync(resolvePath(path)));
  }
  return hash.digest('hex');
}

function isBundleCurrent(entryName, header) {
  const path = resolvePath(`dist/${entryName}.js`);
  return existsSync(path) && readFileSync(path).toString('utf8', 0, header.length) === header;
}

/** Another process may be loading `path`. */
async function writeFileAtomically({ path, contents }) {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, contents, { flush: true });
  await rename(temporaryPath, path);
}

async function bundleEntry(entryName, header) {
  const { outputFiles } = await build({
    ...(THREAD_ENTRY_NAMES.includes(entryName) ? THREAD_BUNDLE_OPTIONS : BUNDLE_OPTIONS),
    absWorkingDir: import.meta.dirname,
    entryPoints: [`src/${entryName}.ts`],
    outfile: `dist/${entryName}.js`,
    // Otherwise esbuild also reads the app's, whose base a server does not install.
    tsconfig: 'tsconfig.json',
    banner: { js: header + REQUIRE_DEFINITION },
    write: false,
  });
  return outputFiles[0];
}

/**
 * Does nothing when the bundles were built from the current inputs. A bundle is as deep in backend/
 * as the modules that resolve paths from `import.meta.url`, so those paths hold in both.
 *
 * @param {string[]} entryNames For example `cli/serve`.
 */
export async function buildBundles(entryNames) {
  const header = `// Input hash: ${hashInputs()}\n`;
  if (entryNames.every(name => isBundleCurrent(name, header))) {
    return;
  }
  const outputFiles = await Promise.all(entryNames.map(name => bundleEntry(name, header)));
  await Promise.all(outputFiles.map(writeFileAtomically)).catch(cause => {
    throw new Error(
      `Cannot write to backend/dist (${cause.code}). Run "npm run build:backend" with write access.`,
      { cause },
    );
  });
}
