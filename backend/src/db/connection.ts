import { fileURLToPath } from 'node:url';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { OperatorError } from '../errors.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

/** A connection pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queryable & { $client: pg.Pool };

class ConnectionError extends OperatorError {}

function ignoreError() {}

/** Poolers refuse most settings as startup options, so `settings` are applied with queries. */
async function initializeConnection(client: pg.ClientBase, settings: Record<string, string>) {
  // A lost connection rejects its query and leaves the pool. It also emits an `error` event, on
  // itself or on the pool, which would end the process if it had no listener.
  client.on('error', ignoreError);
  for (const [name, value] of Object.entries(settings)) {
    await client.query('select set_config($1, $2, false)', [name, value]);
  }
}

/** `sessionSettings` are PostgreSQL settings for each connection of the pool. */
export function createDatabase(
  databaseUrl: string,
  options: pg.PoolConfig = {},
  sessionSettings: Record<string, string> = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it; its types omit that.
    onConnect: client => initializeConnection(client, sessionSettings),
    ...options,
  });
  pool.on('error', ignoreError);
  return drizzle({ client: pool, casing: 'snake_case' });
}

async function withConnection<Result>(
  database: Database,
  operation: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new ConnectionError(`Cannot connect to PostgreSQL (${reason}). Check DATABASE_URL.`, {
      cause,
    });
  });
  try {
    const result = await operation(drizzle({ client, casing: 'snake_case' }));
    client.release();
    return result;
  } catch (error) {
    // After a failed query the connection's transaction state is unknown, so it is not reused.
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}

export function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  return withConnection(database, connection => connection.transaction(operation, config));
}

/** Every query of `operation` sees the database as of one instant. */
export function readSnapshot<Result>(
  database: Database,
  operation: (snapshot: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, operation, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

/** Runs `operation` on a connection of its own, once no other process holds the lock `lockName`. */
export async function runExclusively<Result>(
  databaseUrl: string,
  lockName: string,
  operation: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl);
  try {
    return await withConnection(database, async connection => {
      await connection.execute(sql`select pg_advisory_lock(hashtext(${lockName}))`);
      return operation(connection);
    });
  } finally {
    // Closing the connection releases the lock.
    await database.$client.end();
  }
}

export function applyMigrations(databaseUrl: string): Promise<void> {
  return runExclusively(databaseUrl, 'migrations', connection =>
    migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}

/** True when the same request can succeed once the database is available again. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof ConnectionError;
  }
  const { cause } = error;
  return !(cause instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE.test(cause.code ?? '');
}
