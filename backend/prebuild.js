/** Builds every bundle in advance, for a server whose commands may not write to backend/dist. */
import { buildBundles, WORKER_ENTRY_NAME } from './build.js';

await buildBundles(['cli/serve', 'cli/importRoads', 'cli/importNetwork', WORKER_ENTRY_NAME]);
