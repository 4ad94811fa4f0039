/** Builds every bundle in advance, for a server whose commands may not write to backend/dist. */
import { buildBundles, THREAD_ENTRY_NAMES } from './build.js';

await buildBundles(['cli/serve', 'cli/importRoads', 'cli/importNetwork', ...THREAD_ENTRY_NAMES]);
