import type { Route } from '@spanwise/core';
import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../shared/services/Services';
import type { AccountScoped } from '../accountScope';
import { logError } from '../logError';
import type { Routing } from '../routing/createRouting';
import type { SettingsStore } from '../settingsStore';
import type { DownloadsState, DownloadsStore, RouteDownload } from './downloadsState';
import { openDownloadStorage, type DownloadStorage } from './downloadStorage';
import { writeRouteAudio } from './routeAudio';
import { mergeOverlays } from './routeSections';
import { runDownload } from './runDownload';

interface Downloads extends AccountScoped {
  store: DownloadsStore;
  /** Verifies each complete download with the backend, and resumes the interrupted ones. */
  refreshDownloads: () => Promise<void>;
}

function createDownload(route: Route, destinationName: string, timeMs: number): RouteDownload {
  return {
    route: { ...route, offline: true },
    overlays: mergeOverlays([]),
    destinationName,
    createdAt: new Date(timeMs).toISOString(),
    status: 'downloading',
    fraction: 0,
    sizeBytes: 0,
    packSizesBytes: [],
    hasBaseMap: true,
  };
}

export function createDownloads(
  services: Services,
  routing: Routing,
  settings: SettingsStore,
): Downloads {
  const jobs = new Map<string, { controller: AbortController; finished: Promise<void> }>();
  let currentStorage: DownloadStorage | null = null;

  function listDownloads(status: RouteDownload['status']): RouteDownload[] {
    return [...store.getState().downloads.values()].filter(entry => entry.status === status);
  }

  function writeAudio(storage: DownloadStorage, route: Route): Promise<number> {
    const paths = storage.getAudioPaths(route.id);
    return writeRouteAudio(services.files, paths, route, settings.getState());
  }

  function startJob(storage: DownloadStorage, initialDownload: RouteDownload): void {
    const routeId = initialDownload.route.id;
    const controller = new AbortController();
    let download = initialDownload;
    const job = {
      services,
      routing,
      storage,
      signal: controller.signal,
      writeAudio: (route: Route) => writeAudio(storage, route),
      updateDownload(changes: Partial<RouteDownload>) {
        download = { ...download, ...changes };
        if (storage === currentStorage) {
          store.setState(state => ({ downloads: new Map(state.downloads).set(routeId, download) }));
        }
        return download;
      },
    };
    const finished = runDownload(job, job.updateDownload({ status: 'downloading' }))
      .catch(logError)
      .finally(() => jobs.delete(routeId));
    jobs.set(routeId, { controller, finished });
  }

  async function stopJob(routeId: string): Promise<void> {
    jobs.get(routeId)?.controller.abort();
    await jobs.get(routeId)?.finished;
  }

  const store: DownloadsStore = createStore<DownloadsState>((setState, getState) => ({
    downloads: new Map(),
    async startDownload(route, destinationName) {
      const existing = getState().downloads.get(route.id);
      if (currentStorage && !jobs.has(route.id) && existing?.status !== 'complete') {
        const timeMs = services.clock.getTimeMs();
        startJob(currentStorage, existing ?? createDownload(route, destinationName, timeMs));
      }
      await jobs.get(route.id)?.finished;
    },
    pauseDownload: stopJob,
    async deleteDownload(routeId) {
      await stopJob(routeId);
      await currentStorage?.removeDownload(routeId);
      setState(state => ({
        downloads: new Map([...state.downloads].filter(([id]) => id !== routeId)),
      }));
    },
    getAudioPaths(routeId) {
      const isComplete = getState().downloads.get(routeId)?.status === 'complete';
      return isComplete && currentStorage ? currentStorage.getAudioPaths(routeId) : null;
    },
  }));

  function rewriteAudio(route: Route): void {
    if (currentStorage) {
      writeAudio(currentStorage, routing.verifyRouteLocally(route).route).catch(logError);
    }
  }

  settings.subscribe(({ units, voiceLanguage }, previous) => {
    if (units !== previous.units || voiceLanguage !== previous.voiceLanguage) {
      listDownloads('complete').forEach(({ route }) => rewriteAudio(route));
    }
  });

  routing.lastChecks.subscribe((checks, previousChecks) => {
    for (const { route } of listDownloads('complete')) {
      const check = checks[route.id];
      const previousCheck = previousChecks[route.id];
      if (check && check !== previousCheck) {
        currentStorage?.openCheck(route.id).write(check).catch(logError);
        if (!isDeepEqual(check.routeUpdate, previousCheck?.routeUpdate)) {
          rewriteAudio(route);
        }
      }
    }
  });

  return {
    store,
    async refreshDownloads() {
      for (const { route, destinationName } of listDownloads('interrupted')) {
        void store.getState().startDownload(route, destinationName);
      }
      for (const { route } of listDownloads('complete')) {
        if (store.getState().downloads.has(route.id)) {
          await routing.verifyRoute(route);
        }
      }
    },
    async openAccount(scope) {
      const storage = openDownloadStorage(services, scope);
      const downloads = await storage.readDownloads();
      for (const { route } of downloads) {
        const check = await storage.openCheck(route.id).read();
        routing.lastChecks.setState({ [route.id]: check ?? undefined });
      }
      currentStorage = storage;
      store.setState({ downloads: new Map(downloads.map(entry => [entry.route.id, entry])) });
    },
    closeAccount() {
      currentStorage = null;
      jobs.forEach(job => job.controller.abort());
      store.setState({ downloads: new Map() });
    },
  };
}
