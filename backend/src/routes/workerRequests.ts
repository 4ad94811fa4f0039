import type { TypedResponse } from 'hono';
import type { CacheKeys, TaskInput, TaskName } from '../workers/protocol.ts';
import type { TASKS } from '../workers/tasks.ts';
import { requireMember, requireSession, type AppContext } from './context.ts';

type TaskResponse<Name extends TaskName> = Response &
  TypedResponse<Awaited<ReturnType<(typeof TASKS)[Name]>>, 200, 'json'>;

export function getCacheKeys(context: AppContext): CacheKeys {
  const { fleetId, fleetRevision } = requireMember(context);
  return { fleetId, fleetRevision, regionVersions: requireSession(context).regionVersions };
}

/** Sends the worker's JSON without parsing it. */
export async function respondWithTask<Name extends TaskName>(
  context: AppContext,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResponse<Name>> {
  const json = await context.get('services').workers.runTask(name, input);
  const response: Response = context.body(json, 200, { 'Content-Type': 'application/json' });
  return response as TaskResponse<Name>;
}
