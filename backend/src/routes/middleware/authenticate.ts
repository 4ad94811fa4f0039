import { createMiddleware } from 'hono/factory';
import { createSessionLookup } from '../../accounts/sessions.ts';
import type { Services } from '../../services.ts';
import type { AppEnvironment } from '../context.ts';

/** Sets `session` from the bearer token. Each route decides whether it needs one. */
export function authenticateRequests(services: Services) {
  const findSession = createSessionLookup(services);
  return createMiddleware<AppEnvironment>(async (context, next) => {
    const accessToken = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    context.set('session', accessToken ? await findSession(accessToken) : null);
    await next();
  });
}
