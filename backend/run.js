/** `node backend/run.js COMMAND [ARGUMENT...]` runs src/cli/COMMAND.ts from a current bundle. */
import { stop as stopEsbuild } from 'esbuild';
import { buildBundles, THREAD_ENTRY_NAMES } from './build.js';

const [command] = process.argv.splice(2, 1);
const entryName = `cli/${command}`;
await buildBundles(command === 'serve' ? [entryName, ...THREAD_ENTRY_NAMES] : [entryName]);
await stopEsbuild();
await import(`./dist/${entryName}.js`);
