import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { vi } from 'vitest';
import { runQuery } from '../../../dev/stack/databaseServer.ts';

/** A TCP proxy to the test's database. Stopping it looks to a client like a PostgreSQL restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}

/** Blocks writes to a table, which holds another process at a known point of its transaction. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  const blockedQuery = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const countBlockedWrites = async () => (await runQuery(databaseUrl, blockedQuery)).length;
  return {
    waitForBlockedWrite: (expectedCount = 1) =>
      vi.waitUntil(async () => (await countBlockedWrites()) >= expectedCount, {
        timeout: 60_000,
        interval: 100,
      }),
    release: () => client.end(),
  };
}
