import pg from 'pg';
import { OperatorError } from '../../backend/src/errors';

const DEFAULT_DATABASE_URL = 'postgres://spanwise:spanwise@127.0.0.1:5432/spanwise';
const CONNECTION_TIMEOUT_MS = 15_000;

function getServerUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export async function runQuery(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  const result = await client
    .query<Record<string, unknown>>(statement, values)
    .finally(() => client.end());
  return result.rows;
}

/** Runs `statement` on the database that DATABASE_URL names. */
async function runAdminQuery(statement: string, values?: string[]) {
  try {
    return await runQuery(getServerUrl(), statement, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot use PostgreSQL (${message || code}): set DATABASE_URL to a running server and a role that may create databases.`,
    );
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
  return rows.length === 1;
}

export async function createDatabase(databaseName: string, templateName = 'template0') {
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string) {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
