import type { OpenAPIHono } from '@hono/zod-openapi';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { Session, SessionMember } from '../accounts/sessions.ts';
import { RequestError } from '../errors.ts';
import type { Services } from '../services.ts';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { services: Services; session: Session | null };
}
export type App = OpenAPIHono<AppEnvironment>;
export type AppContext = Context<AppEnvironment>;

export function createRoleError(): RequestError {
  return new RequestError(403, {
    code: 'manager_only',
    message: 'Only a fleet manager can do this.',
  });
}

export function requireSession(context: AppContext): Session {
  const session = context.get('session');
  if (!session) {
    throw new RequestError(401, { code: 'unauthorized', message: 'Sign in to continue.' });
  }
  return session;
}

export function requireMember(context: AppContext): SessionMember {
  const { member } = requireSession(context);
  if (!member) {
    throw new RequestError(403, { code: 'no_fleet', message: 'Create or join a fleet first.' });
  }
  return member;
}

export function requireManager(context: AppContext): SessionMember {
  const member = requireMember(context);
  if (member.role !== 'manager') {
    throw createRoleError();
  }
  return member;
}
