import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import type { AppEnvironment } from '../context.ts';

/** Logs the route's pattern and never the URL, which can hold a position or search text. */
export function logRequests(logger: Logger) {
  return createMiddleware<AppEnvironment>(async (context, next) => {
    const startMs = performance.now();
    await next();
    const entry = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startMs),
    };
    // Deferred, so that the response is sent before the log is written.
    setImmediate(() => logger.info(entry, 'Request completed'));
  });
}
