import { HTTPException } from 'hono/http-exception';
import { isTransientDatabaseError } from '../db/connection.ts';
import {
  createDatabaseUnavailableError,
  createMalformedJsonError,
  RequestError,
} from '../errors.ts';
import { describeError } from '../logging.ts';
import type { AppContext } from './context.ts';

function toRequestError(error: Error): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 400) {
    return createMalformedJsonError();
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new RequestError(415, {
      code: 'unsupported_media_type',
      message: 'Send the body with Content-Type: application/json.',
    });
  }
  if (isTransientDatabaseError(error)) {
    return createDatabaseUnavailableError();
  }
  return new RequestError(500, {
    code: 'internal_error',
    message: 'Something went wrong on the server. Try again.',
  });
}

export function handleError(error: Error, context: AppContext): Response {
  const { status, body, retryAfterS } = toRequestError(error);
  if (status >= 500) {
    const { logger } = context.get('services');
    logger.error({ code: body.code, error: describeError(error) }, 'Request failed');
  }
  if (status === 401) {
    context.header('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterS !== undefined) {
    context.header('Retry-After', String(retryAfterS));
  }
  return context.json(body, status);
}

export function handleUnknownPath(context: AppContext): Response {
  return context.json({ code: 'unknown_path', message: 'The API has no such call.' }, 404);
}
