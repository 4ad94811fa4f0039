import type { OverlayCollection, Route } from '@spanwise/core';
import { TilePackError } from '../../shared/services/map';
import type { Services } from '../../shared/services/Services';
import { logError } from '../logError';
import type { Routing } from '../routing/createRouting';
import type { DownloadStatus, RouteDownload } from './downloadsState';
import type { DownloadStorage } from './downloadStorage';
import {
  fetchSectionOverlays,
  getSectionBox,
  mergeOverlays,
  splitIntoSections,
  type RouteSection,
} from './routeSections';

/** Left free so that the edit queue and a running trip can still be stored. */
const RESERVED_BYTES = 50_000_000;
/** The share of the progress bar for everything except the tile packs. */
const DATA_FRACTION = 0.1;
/** Matches ENOSPC from the file system, SQLite's error on Android and Cocoa's on iOS. */
const DISK_FULL_PATTERN = /ENOSPC|no space|disk is full|enough space|out of space/i;

export interface DownloadJob {
  services: Services;
  routing: Routing;
  storage: DownloadStorage;
  signal: AbortSignal;
  /** Resolves to the size of the files. */
  writeAudio(route: Route): Promise<number>;
  /** Publishes the changes, and returns the whole download. */
  updateDownload(changes: Partial<RouteDownload>): RouteDownload;
}

async function assertCanContinue({ services, signal }: DownloadJob): Promise<void> {
  const freeBytes = await services.files.getFreeBytes();
  if (signal.aborted) {
    throw new TilePackError('canceled', 'The download was canceled');
  }
  if (freeBytes < RESERVED_BYTES) {
    throw new TilePackError('disk_full', `freeBytes ${freeBytes} is below ${RESERVED_BYTES}`);
  }
}

async function downloadOverlays(job: DownloadJob, route: Route, sections: RouteSection[]) {
  const collections: OverlayCollection[] = [];
  for (const section of sections) {
    await assertCanContinue(job);
    collections.push(await fetchSectionOverlays(job.services.api, route.region, section));
  }
  return mergeOverlays(collections);
}

async function downloadTilePacks(
  job: DownloadJob,
  download: RouteDownload,
  sections: RouteSection[],
  dataBytes: number,
): Promise<void> {
  let { packSizesBytes } = download;
  const getProgress = (packFraction: number, packBytes: number) => ({
    packSizesBytes,
    fraction:
      DATA_FRACTION +
      ((1 - DATA_FRACTION) * (packSizesBytes.length + packFraction)) / sections.length,
    sizeBytes: packSizesBytes.reduce((total, size) => total + size, dataBytes + packBytes),
  });

  job.updateDownload(getProgress(0, 0));
  for (const section of sections.slice(packSizesBytes.length)) {
    await assertCanContinue(job);
    const packBytes = await job.services.tilePacks.downloadPack({
      name: job.storage.getPackPrefix(download.route.id) + packSizesBytes.length,
      box: getSectionBox(section),
      signal: job.signal,
      onProgress: ({ fraction, sizeBytes }) => job.updateDownload(getProgress(fraction, sizeBytes)),
    });
    packSizesBytes = [...packSizesBytes, packBytes];
    await job.storage.writeSummary(job.updateDownload(getProgress(0, 0)));
  }
}

async function downloadParts(job: DownloadJob, download: RouteDownload): Promise<DownloadStatus> {
  const { routing, storage } = job;
  const { route } = download;
  await assertCanContinue(job);
  await storage.writeSummary(download);
  await storage.writeContent(download);

  const verification = await routing.verifyRoute(route);
  const check = routing.lastChecks.getState()[route.id];
  if (!verification.isConfirmed || !check) {
    return 'interrupted';
  }
  if (verification.violations.length > 0) {
    return 'not_compliant';
  }
  await storage.openCheck(route.id).write(check);

  const sections = splitIntoSections(route);
  const overlays = await downloadOverlays(job, route, sections);
  await storage.writeContent(job.updateDownload({ overlays }));
  await assertCanContinue(job);
  const audioBytes = await job.writeAudio(verification.route);
  const dataBytes = audioBytes + JSON.stringify([route, overlays, check]).length;

  try {
    await downloadTilePacks(job, download, sections, dataBytes);
  } catch (error) {
    if (!(error instanceof TilePackError && error.reason === 'unavailable')) {
      throw error;
    }
    job.updateDownload({ hasBaseMap: false });
  }
  await storage.writeSummary({ ...job.updateDownload({ fraction: 1 }), status: 'complete' });
  return 'complete';
}

function getStatusAfterError(error: unknown): DownloadStatus {
  if (error instanceof TilePackError) {
    const { reason } = error;
    return reason === 'disk_full' || reason === 'pack_limit' ? reason : 'interrupted';
  }
  if (error instanceof Error && DISK_FULL_PATTERN.test(error.message)) {
    return 'disk_full';
  }
  logError(error);
  return 'interrupted';
}

/** Fetches and stores every part of `download` that is missing, and publishes the outcome. */
export async function runDownload(job: DownloadJob, download: RouteDownload): Promise<void> {
  const status = await downloadParts(job, download).catch(getStatusAfterError);
  if (status === 'interrupted' && job.signal.aborted) {
    await job.storage.writeSummary(job.updateDownload({ status: 'paused' }));
  } else if (status === 'complete' || status === 'interrupted') {
    job.updateDownload({ status });
  } else {
    await job.storage.removeDownload(download.route.id).catch(logError);
    job.updateDownload({ status, fraction: 0, sizeBytes: 0, packSizesBytes: [] });
  }
}
