import { createRoute } from '@hono/zod-openapi';
import { placeSchema, regionSchema, isStorableText, type Region } from '@spanwise/core';
import { z } from 'zod';
import { selectFleet } from '../db/fleetChanges.ts';
import { requireMember, type App, type AppContext } from './context.ts';
import { describeResponse, ERROR_RESPONSES, restrictAccess } from './routeConfig.ts';

export const searchTextSchema = z
  .string()
  .trim()
  .max(200, 'Search for up to 200 characters.')
  .refine(isStorableText, 'The search has a character that cannot be read.');

const searchRoute = createRoute({
  method: 'get',
  path: '/search',
  summary: 'Find a destination by name, address or coordinates',
  ...restrictAccess('user'),
  request: {
    query: z.object({
      q: searchTextSchema,
      region: regionSchema.optional().describe("Defaults to the fleet's first region."),
      lat: z.coerce.number().min(-90).max(90).optional(),
      lon: z.coerce.number().min(-180).max(180).optional(),
    }),
  },
  responses: {
    200: describeResponse(z.array(placeSchema), 'Best first. `lat` and `lon` rank by distance.'),
    ...ERROR_RESPONSES,
  },
});

async function getDefaultRegion(context: AppContext): Promise<Region> {
  const { database } = context.get('services');
  const { fleet } = await selectFleet(database, requireMember(context).fleetId);
  return fleet.regionsEnabled[0];
}

export function addSearchRoutes(app: App): void {
  app.openapi(searchRoute, async context => {
    const { q: query, region: requestedRegion, lat, lon } = context.req.valid('query');
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    const { searchPlaces } = context.get('services');
    const region = requestedRegion ?? (await getDefaultRegion(context));
    return context.json(await searchPlaces({ region, near }, query), 200);
  });
}
