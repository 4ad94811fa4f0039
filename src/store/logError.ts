import { isApiError } from '../shared/services/ApiError';

/** Records the failure of background work. An `ApiError` is expected there, and is not logged. */
export function logError(error: unknown): void {
  if (!isApiError(error)) {
    console.warn(error);
  }
}
