import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { HOUR_MS } from './clock.ts';
import { applyMigrations, createDatabase } from './db/connection.ts';
import { deleteExpiredRows } from './db/expiry.ts';
import { storeMissingMatches } from './db/networkMatches.ts';
import { selectRegionVersions, type RegionVersion } from './db/regionVersions.ts';
import { OperatorError } from './errors.ts';
import { GraphStore } from './graphStore.ts';
import { describeError } from './logging.ts';
import { createApp } from './routes/app.ts';
import { createPlaceSearch, SEARCH_SESSION_SETTINGS } from './search/searchPlaces.ts';
import type { ServerDependencies, Services } from './services.ts';
import type { Settings } from './settings.ts';
import { WorkerPool } from './workers/workerPool.ts';

const DATABASE_POOL_OPTIONS = {
  // Stays open, so that a request after a pause does not wait for a new connection.
  min: 1,
  max: 10,
  query_timeout: 60_000,
  // Releases a fleet's lock when this process stops responding in the middle of a write.
  idle_in_transaction_session_timeout: 60_000,
};
/** Idle connections stay open, because each holds the plans of the search's statements. */
const SEARCH_POOL_OPTIONS = { ...DATABASE_POOL_OPTIONS, max: 4, idleTimeoutMillis: 0 };
/** Longer than the idle timeout of common proxies (60 s), so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  /** Has the assigned port when PORT is 0. */
  url: string;
  /** Stops listening, lets requests in progress finish, then releases every resource. */
  close(): Promise<void>;
}

async function startListening(server: Server, { host, port }: Settings): Promise<string> {
  await once(server.listen(port, host), 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${cause.code}). Check HOST and PORT.`,
    );
  });
  const address = server.address() as AddressInfo;
  const hostname = address.family === 'IPv6' ? `[${address.address}]` : address.address;
  return `http://${hostname}:${address.port}`;
}

async function drainConnections(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

function scheduleExpiry({ database, clock, logger }: Services): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) =>
      logger.error({ error: describeError(error) }, 'Deleting expired rows failed'),
    );
  }, HOUR_MS);
}

async function preloadRegion({ database, graphs, workers }: Services, version: RegionVersion) {
  const graph = await graphs.getGraph(version);
  // The imports store the matches, so this has work to do only after an upgrade.
  await storeMissingMatches(database, { graph, graphFileName: version.graphFileName });
  await workers.preloadRegion({ version, graph });
}

/** A region that fails to load is reported by /health, and the rest of the API still works. */
async function preloadRegions(services: Services): Promise<void> {
  const { database, logger } = services;
  for (const version of await selectRegionVersions(database)) {
    await preloadRegion(services, version).catch((error: unknown) => {
      logger.error({ region: version.region, error: describeError(error) }, 'Preloading failed');
    });
  }
}

/** Applies migrations, loads the road graphs and starts listening. */
export async function startServer(
  settings: Settings,
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const database = createDatabase(settings.databaseUrl, DATABASE_POOL_OPTIONS);
  const writeDatabase = createDatabase(settings.databaseUrl, DATABASE_POOL_OPTIONS);
  const searchDatabase = createDatabase(
    settings.databaseUrl,
    SEARCH_POOL_OPTIONS,
    SEARCH_SESSION_SETTINGS,
  );
  const searchPlaces = createPlaceSearch(searchDatabase);
  const graphs: GraphStore = new GraphStore(settings.dataDirectory, dependencies.logger, version =>
    workers.releaseReplacedGraph(version),
  );
  const workers = new WorkerPool(settings, graphs);
  const services = {
    ...dependencies,
    settings,
    database,
    writeDatabase,
    searchPlaces,
    graphs,
    workers,
  };
  const handleRequest = getRequestListener(createApp(services).fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  const expiryTimer = scheduleExpiry(services);

  async function close() {
    clearInterval(expiryTimer);
    await drainConnections(server);
    await Promise.all([
      database.$client.end(),
      writeDatabase.$client.end(),
      searchDatabase.$client.end(),
      workers.close(),
    ]);
  }

  try {
    // The workers load their modules meanwhile.
    await applyMigrations(settings.databaseUrl);
    await preloadRegions(services);
    return { url: await startListening(server, settings), close };
  } catch (error) {
    await close();
    throw error;
  }
}
