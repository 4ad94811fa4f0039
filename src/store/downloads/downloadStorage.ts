import type { RouteCheckResponse } from '@spanwise/core';
import type { Services } from '../../shared/services/Services';
import type { AccountScope } from '../accountScope';
import { logError } from '../logError';
import type { AudioPaths, DownloadContent, DownloadSummary, RouteDownload } from './downloadsState';

const FORMAT_VERSION = 1;
const SUMMARY_PREFIX = 'downloads/summary/';

export type DownloadStorage = ReturnType<typeof openDownloadStorage>;

/** The summary is written first and removed last, so that no part is ever left without one. */
export function openDownloadStorage({ files, tilePacks }: Services, scope: AccountScope) {
  const openSummary = (routeId: string) =>
    scope.openDocument<DownloadSummary>(SUMMARY_PREFIX + routeId, FORMAT_VERSION);
  const openContent = (routeId: string) =>
    scope.openDocument<DownloadContent>(`downloads/content/${routeId}`, FORMAT_VERSION);
  const openCheck = (routeId: string) =>
    scope.openDocument<RouteCheckResponse>(`downloads/check/${routeId}`, FORMAT_VERSION);
  const getDirectory = (routeId: string) => `${scope.id}/${routeId}`;
  const getPackPrefix = (routeId: string) => `${getDirectory(routeId)}/`;

  function getAudioPaths(routeId: string): AudioPaths {
    const directory = `${getDirectory(routeId)}/audio-v${FORMAT_VERSION}`;
    return { tonePath: `${directory}/warning.wav`, scriptPath: `${directory}/prompts.json` };
  }

  async function removeDownload(routeId: string): Promise<void> {
    await openContent(routeId).remove();
    await openCheck(routeId).remove();
    await files.removeDirectory(getDirectory(routeId));
    await tilePacks.deletePacks(getPackPrefix(routeId));
    await openSummary(routeId).remove();
  }

  async function readDownload(routeId: string): Promise<RouteDownload | null> {
    const summary = await openSummary(routeId).read();
    const content = await openContent(routeId).read();
    if (!summary || !content) {
      // A failure must not prevent signing in. The next start tries again.
      await removeDownload(routeId).catch(logError);
      return null;
    }
    const download = { ...summary, ...content };
    if (summary.status === 'complete' && !(await files.hasFile(getAudioPaths(routeId).tonePath))) {
      // Files and tile packs are not backed up, so a restored phone has neither.
      return { ...download, status: 'interrupted', fraction: 0, sizeBytes: 0, packSizesBytes: [] };
    }
    return summary.status === 'downloading' ? { ...download, status: 'interrupted' } : download;
  }

  return {
    openCheck,
    getAudioPaths,
    getPackPrefix,
    removeDownload,
    writeSummary: ({ route, overlays, ...summary }: RouteDownload) =>
      openSummary(route.id).write(summary),
    writeContent: ({ route, overlays }: DownloadContent) =>
      openContent(route.id).write({ route, overlays }),
    async readDownloads(): Promise<RouteDownload[]> {
      const names = await scope.listDocumentNames(SUMMARY_PREFIX);
      const routeIds = names.map(name => name.slice(SUMMARY_PREFIX.length));
      const downloads = await Promise.all(routeIds.map(readDownload));
      return downloads
        .filter(download => download !== null)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    },
  };
}
