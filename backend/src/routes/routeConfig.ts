import { errorResponseSchema } from '@spanwise/core';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { RequestError } from '../errors.ts';
import {
  requireManager,
  requireMember,
  requireSession,
  type AppContext,
  type AppEnvironment,
} from './context.ts';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

const ACCESS_LEVELS = {
  public: { authorize: () => null, description: 'Needs no access token.' },
  user: { authorize: requireSession, description: 'For any signed-in user.' },
  member: { authorize: requireMember, description: 'For members of a fleet.' },
  manager: { authorize: requireManager, description: 'For managers.' },
};

interface AccessOptions {
  maxBodyBytes?: number;
  /** Throws unless the record in the path belongs to the caller's fleet. */
  checkOwnership?: (context: AppContext) => unknown;
}

/** The part of a route's config that checks the role, then the fleet, then the size of the body. */
export function restrictAccess(
  level: keyof typeof ACCESS_LEVELS,
  { maxBodyBytes = 64 * KILOBYTE, checkOwnership }: AccessOptions = {},
) {
  const { authorize, description } = ACCESS_LEVELS[level];
  const limitBody = bodyLimit({
    maxSize: maxBodyBytes,
    onError() {
      throw new RequestError(413, {
        code: 'body_too_large',
        message: `This request is too large. The limit is ${maxBodyBytes / KILOBYTE} KB.`,
      });
    },
  });
  const middleware: MiddlewareHandler<AppEnvironment> = async (context, next) => {
    authorize(context);
    await checkOwnership?.(context);
    // `limitBody` wraps the body in a web stream, which a declared length makes unnecessary.
    const isWithinLimit = Number(context.req.header('Content-Length')) <= maxBodyBytes;
    return isWithinLimit ? next() : limitBody(context, next);
  };
  return { description, middleware, security: level === 'public' ? [] : [{ accessToken: [] }] };
}

export const idParameterSchema = z.object({ id: z.string() });

/** Without `required`, a request that has no body would skip validation. */
export function describeBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } } as const;
}

export function describeResponse<Schema extends z.ZodType>(schema: Schema, description: string) {
  return { description, content: { 'application/json': { schema } } };
}

export const ERROR_RESPONSES = {
  '4XX': describeResponse(errorResponseSchema, 'The request was refused.'),
  '5XX': describeResponse(errorResponseSchema, 'The server is unavailable or failed.'),
};
