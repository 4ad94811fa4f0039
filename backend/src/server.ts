import type { RunningServer } from './httpServer.ts';
import type { ServerDependencies } from './services.ts';
import type { Settings } from './settings.ts';
import { startWorkerThreads } from './workers/workerPool.ts';

/** Applies migrations, loads the road graphs and starts listening. */
export async function startServer(
  settings: Settings,
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const threads = startWorkerThreads(settings);
  try {
    // Imported after the workers start, so that all threads load their modules in parallel.
    const { startHttpServer } = await import('./httpServer.ts');
    const httpServer = await startHttpServer(settings, dependencies, threads);
    return { url: httpServer.url, close: () => httpServer.close().finally(() => threads.close()) };
  } catch (error) {
    await threads.close();
    throw error;
  }
}
