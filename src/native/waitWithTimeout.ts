import type { Clock } from '../shared/services/system';

/** For a native call that may never settle, which would block every later announcement. */
export function waitWithTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  clock: Clock,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimer(
      () => reject(new Error(`A native call did not settle within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
