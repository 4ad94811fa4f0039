import { createRoute } from '@hono/zod-openapi';
import { crashReportSchema, regionFlagsSchema } from '@spanwise/core';
import { saveCrashReport } from '../db/crashReports.ts';
import { selectRegionVersions } from '../db/regionVersions.ts';
import type { App } from './context.ts';
import { describeBody, describeResponse, ERROR_RESPONSES, restrictAccess } from './routeConfig.ts';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the database answers and the road graphs are loaded',
  ...restrictAccess('public'),
  responses: { 204: { description: 'Ready.' }, ...ERROR_RESPONSES },
});

const flagsRoute = createRoute({
  method: 'get',
  path: '/regions/flags',
  summary: 'Get the remote flags',
  ...restrictAccess('user'),
  responses: { 200: describeResponse(regionFlagsSchema, 'The flags.'), ...ERROR_RESPONSES },
});

const crashRoute = createRoute({
  method: 'post',
  path: '/crashes',
  summary: 'Report a crash anonymously',
  ...restrictAccess('public'),
  request: { body: describeBody(crashReportSchema) },
  responses: { 204: { description: 'Received.' }, ...ERROR_RESPONSES },
});

export function addSystemRoutes(app: App): void {
  app.openapi(healthRoute, async context => {
    const { database, graphs } = context.get('services');
    const versions = await selectRegionVersions(database);
    await Promise.all(versions.map(version => graphs.getGraph(version)));
    return context.body(null, 204);
  });

  app.openapi(flagsRoute, context =>
    context.json(context.get('services').settings.regionFlags, 200),
  );

  app.openapi(crashRoute, async context => {
    const { database, clock } = context.get('services');
    await saveCrashReport(database, context.req.valid('json'), clock.now());
    return context.body(null, 204);
  });
}
