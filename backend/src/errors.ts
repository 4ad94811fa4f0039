import type { ErrorResponse } from '@spanwise/core';
import type { z } from 'zod';

const MAX_REPORTED_ISSUES = 50;

export type ErrorStatus = 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;

/** A refusal that is sent to the client. `body.message` is shown to users. */
export class RequestError extends Error {
  readonly retryAfterS?: number;

  constructor(
    readonly status: ErrorStatus,
    readonly body: ErrorResponse,
    options: ErrorOptions & { retryAfterS?: number } = {},
  ) {
    super(body.code, options);
    this.retryAfterS = options.retryAfterS;
  }
}

/** A failure that the operator can correct. Commands print its message without a stack trace. */
export class OperatorError extends Error {}

export function createNotFoundError(recordName: string): RequestError {
  return new RequestError(404, {
    code: 'not_found',
    message: `That ${recordName} was not found. It may have been deleted.`,
  });
}

export function createMalformedJsonError(): RequestError {
  return createFieldError('body', 'malformed_json', 'The request body is not valid JSON.');
}

export function createFieldError(field: string, code: string, message: string): RequestError {
  return new RequestError(422, { code, message, fieldErrors: { [field]: [message] } });
}

export function createValidationError(error: z.ZodError): RequestError {
  const fieldErrors: Record<string, string[]> = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = issue.path.join('.') || 'body';
    fieldErrors[field] = [...(fieldErrors[field] ?? []), issue.message];
  }
  return new RequestError(422, {
    code: 'invalid_input',
    message: error.issues[0].message,
    fieldErrors,
  });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}

export function createDatabaseUnavailableError(): RequestError {
  const message = 'The server cannot reach its database. Try again shortly.';
  return new RequestError(503, { code: 'database_unavailable', message }, { retryAfterS: 5 });
}
