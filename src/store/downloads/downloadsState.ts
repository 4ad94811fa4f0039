import type { OverlayCollection, Route } from '@spanwise/core';
import type { StoreApi } from 'zustand/vanilla';

/** After one of these, nothing of the download stays on the device. */
export type DownloadFailure = 'disk_full' | 'pack_limit' | 'not_compliant';

/** An `interrupted` download resumes on reconnecting. A `paused` one waits for the user. */
export type DownloadStatus =
  'downloading' | 'paused' | 'interrupted' | 'complete' | DownloadFailure;

export interface DownloadSummary {
  destinationName: string;
  createdAt: string;
  status: DownloadStatus;
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
  /** The size of each finished tile pack, in route order. */
  packSizesBytes: number[];
  /** False when the build has no base map to download. */
  hasBaseMap: boolean;
}

export interface DownloadContent {
  route: Route;
  overlays: OverlayCollection;
}

export type RouteDownload = DownloadSummary & DownloadContent;

export interface AudioPaths {
  tonePath: string;
  scriptPath: string;
}

export interface DownloadsState {
  /** By route id, oldest first. */
  downloads: ReadonlyMap<string, RouteDownload>;
  /** Also resumes. Resolves when the download stops, and reports the outcome in its `status`. */
  startDownload: (route: Route, destinationName: string) => Promise<void>;
  pauseDownload: (routeId: string) => Promise<void>;
  /** Also cancels a running download. */
  deleteDownload: (routeId: string) => Promise<void>;
  /** `FileStore` paths. Null unless the download is complete. */
  getAudioPaths: (routeId: string) => AudioPaths | null;
}

export type DownloadsStore = StoreApi<DownloadsState>;
