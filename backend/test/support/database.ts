import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://spanwise:spanwise@127.0.0.1:5432/spanwise';

export async function runQuery(databaseUrl: string, text: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `spanwise_test_${randomBytes(8).toString('hex')}`;
  await runQuery(SERVER_URL, `create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    query: (text: string, values?: unknown[]) => runQuery(url.href, text, values),
    drop: () => runQuery(SERVER_URL, `drop database ${name} with (force)`),
  };
}
