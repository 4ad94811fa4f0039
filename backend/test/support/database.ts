import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
} from '../../../dev/stack/databaseServer.ts';

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `spanwise_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabase(name);
  return {
    url,
    query: (statement: string, values?: unknown[]) => runQuery(url, statement, values),
    drop: () => dropDatabase(name),
  };
}
