import type { ErrorResponse } from '@spanwise/core';
import type { RegionVersion } from '../db/regionVersions.ts';
import type { ErrorStatus } from '../errors.ts';
import type { RoadGraph } from '../roads/index.ts';
import type { TASKS } from './tasks.ts';

export interface WorkerSettings {
  databaseUrl: string;
  metricCacheBytes: number;
}

/** The revisions that a request must see, all read in one snapshot when it was authenticated. */
export interface CacheKeys {
  fleetId: string;
  fleetRevision: number;
  regionVersions: RegionVersion[];
}

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];

export interface GraphAttachment {
  version: RegionVersion;
  graph: RoadGraph;
}

export interface TaskMessage<Name extends TaskName = TaskName> {
  name: Name;
  input: TaskInput<Name>;
  /** Sent only to a worker that may lack the graph. */
  attachment?: GraphAttachment;
}

export type TaskOutcome =
  /** Serialized in the worker, so the HTTP thread neither clones nor stringifies a large result. */
  | { type: 'completed'; json: string }
  | { type: 'refused'; status: ErrorStatus; body: ErrorResponse; retryAfterS?: number }
  | { type: 'needs_graph'; version: RegionVersion }
  | { type: 'failed'; error: unknown };
