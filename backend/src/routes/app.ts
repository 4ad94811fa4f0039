import { OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { createValidationError } from '../errors.ts';
import type { Services } from '../services.ts';
import { addAuthRoutes } from './auth.ts';
import type { App, AppEnvironment } from './context.ts';
import { handleError, handleUnknownPath } from './errorHandler.ts';
import { addFleetRoutes } from './fleets.ts';
import { addMapDataRoutes } from './mapData.ts';
import { authenticateRequests } from './middleware/authenticate.ts';
import { limitRequestRate } from './middleware/rateLimit.ts';
import { logRequests } from './middleware/requestLog.ts';
import { addPlanningRoutes } from './planning.ts';
import { addRecordRoutes } from './records.ts';
import { addSearchRoutes } from './search.ts';
import { addStructureImportRoute } from './structureImport.ts';
import { addSystemRoutes } from './system.ts';

/** Every route, without the middleware that needs a running server. */
export function createRoutes(): App {
  const routes = new OpenAPIHono<AppEnvironment>({
    defaultHook(result) {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
  addSystemRoutes(routes);
  addAuthRoutes(routes);
  addFleetRoutes(routes);
  addRecordRoutes(routes);
  addStructureImportRoute(routes);
  addSearchRoutes(routes);
  addMapDataRoutes(routes);
  addPlanningRoutes(routes);
  return routes;
}

export function createApp(services: Services): App {
  const app = new OpenAPIHono<AppEnvironment>();
  app.use(async (context, next) => {
    context.set('services', services);
    context.header('Cache-Control', 'no-store');
    context.header('X-Content-Type-Options', 'nosniff');
    await next();
  });
  app.use(logRequests(services.logger));
  app.use(authenticateRequests(services));
  app.use(limitRequestRate(services.settings));
  app.use('/changes', compress());
  app.use('/overlays', compress());
  app.use('/structures/import', compress());
  app.route('/', createRoutes());
  app.notFound(handleUnknownPath);
  app.onError(handleError);
  return app;
}
