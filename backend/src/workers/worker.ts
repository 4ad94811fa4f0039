import { workerData } from 'piscina';
import { isTransientDatabaseError } from '../db/connection.ts';
import { createDatabaseUnavailableError, createFieldError, RequestError } from '../errors.ts';
import { NoRoadNearbyError, SearchLimitError } from '../planning/index.ts';
import type { TaskInput, TaskMessage, TaskName, TaskOutcome, WorkerSettings } from './protocol.ts';
import { TASKS } from './tasks.ts';
import { MissingGraphError, WorkerCache } from './workerCache.ts';

type TaskTable = {
  [Name in TaskName]: (cache: WorkerCache, input: TaskInput<Name>) => unknown;
};

const tasks: TaskTable = TASKS;
const cache = new WorkerCache(workerData as WorkerSettings);

/** An error loses its class when it is posted, so the expected ones are sent as data. */
function toOutcome(error: unknown): TaskOutcome {
  if (error instanceof RequestError) {
    const { status, body, retryAfterS } = error;
    return { type: 'refused', status, body, retryAfterS };
  }
  if (error instanceof MissingGraphError) {
    return { type: 'needs_graph', version: error.version };
  }
  if (error instanceof NoRoadNearbyError) {
    return toOutcome(createFieldError(error.field, 'no_road_nearby', error.message));
  }
  if (error instanceof SearchLimitError) {
    return toOutcome(createFieldError('destination', 'search_limit', error.message));
  }
  if (isTransientDatabaseError(error)) {
    return toOutcome(createDatabaseUnavailableError());
  }
  return { type: 'failed', error };
}

/** Piscina calls this with one task at a time, so `cache` does not change under a running task. */
export default async function runTask<Name extends TaskName>({
  name,
  input,
  attachment,
}: TaskMessage<Name>): Promise<TaskOutcome> {
  try {
    if (attachment) {
      await cache.addGraph(attachment);
    }
    return { type: 'completed', json: JSON.stringify((await tasks[name](cache, input)) ?? null) };
  } catch (error) {
    return toOutcome(error);
  }
}
