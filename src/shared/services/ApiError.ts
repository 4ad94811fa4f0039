import type { ErrorResponse } from '@spanwise/core';

export type ApiErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'invalid'
  | 'rate_limited'
  | 'unavailable'
  | 'server';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The backend's error code, such as `stale_version`. Null without an error response. */
  readonly code: string | null;
  /** Messages by dotted field path. */
  readonly fieldErrors: Record<string, string[]>;
  readonly duplicateOf: string | null;

  constructor(kind: ApiErrorKind, response?: ErrorResponse) {
    super(response?.message ?? `API request failed: ${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = response?.code ?? null;
    this.fieldErrors = response?.fieldErrors ?? {};
    this.duplicateOf = response?.duplicateOf ?? null;
  }
}

/** Without `kinds`, any `ApiError` matches. */
export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && (kinds.length === 0 || kinds.includes(error.kind));
}
