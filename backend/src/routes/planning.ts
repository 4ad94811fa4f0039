import { createRoute } from '@hono/zod-openapi';
import {
  routeCheckRequestSchema,
  routeCheckResponseSchema,
  routeRequestSchema,
  routeResponseSchema,
  traceRequestSchema,
  traceResponseSchema,
} from '@spanwise/core';
import type { App, AppContext } from './context.ts';
import {
  describeBody,
  describeResponse,
  ERROR_RESPONSES,
  MEGABYTE,
  restrictAccess,
} from './routeConfig.ts';
import { getCacheKeys, respondWithTask } from './workerRequests.ts';

const calculateRoute = createRoute({
  method: 'post',
  path: '/routes/calculate',
  summary: 'Plan up to three compliant routes',
  ...restrictAccess('member'),
  request: { body: describeBody(routeRequestSchema) },
  responses: {
    200: describeResponse(routeResponseSchema, 'The routes, or why there are none.'),
    ...ERROR_RESPONSES,
  },
});

const checkRoute = createRoute({
  method: 'post',
  path: '/routes/check',
  summary: 'Check an earlier route against the current data',
  ...restrictAccess('member', { maxBodyBytes: MEGABYTE }),
  request: { body: describeBody(routeCheckRequestSchema) },
  responses: {
    200: describeResponse(routeCheckResponseSchema, 'The violations, if any.'),
    ...ERROR_RESPONSES,
  },
});

const traceRoute = createRoute({
  method: 'post',
  path: '/routes/trace',
  summary: 'Propose a corridor through points, ignoring the network share',
  ...restrictAccess('manager'),
  request: { body: describeBody(traceRequestSchema) },
  responses: {
    200: describeResponse(traceResponseSchema, 'The corridor, or why there is none.'),
    ...ERROR_RESPONSES,
  },
});

function createPlanningInput<Request>(context: AppContext, request: Request) {
  const { settings, clock } = context.get('services');
  const keys = getCacheKeys(context);
  return { keys, request, regionFlags: settings.regionFlags, nowMs: clock.now() };
}

export function addPlanningRoutes(app: App): void {
  app.openapi(calculateRoute, context => {
    const input = createPlanningInput(context, context.req.valid('json'));
    return respondWithTask(context, 'calculateRoutes', input);
  });

  app.openapi(checkRoute, context => {
    const input = createPlanningInput(context, context.req.valid('json'));
    return respondWithTask(context, 'checkRoute', input);
  });

  app.openapi(traceRoute, context => {
    const input = createPlanningInput(context, context.req.valid('json'));
    return respondWithTask(context, 'traceCorridor', input);
  });
}
