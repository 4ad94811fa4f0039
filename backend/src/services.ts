import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './db/connection.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';

/** What the entry point passes in. */
export interface ServerDependencies {
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export interface Services extends ServerDependencies {
  settings: Settings;
  database: Database;
}
