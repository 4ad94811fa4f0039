import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './db/connection.ts';
import type { GraphStore } from './graphStore.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PlaceSearch } from './search/searchPlaces.ts';
import type { Settings } from './settings.ts';
import type { WorkerPool } from './workers/workerPool.ts';

/** What the entry point passes in. */
export interface ServerDependencies {
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export interface Services extends ServerDependencies {
  settings: Settings;
  database: Database;
  /** A second pool, so that edits that wait for a fleet's lock cannot delay reads or planning. */
  writeDatabase: Database;
  searchPlaces: PlaceSearch;
  graphs: GraphStore;
  workers: WorkerPool;
}
