import { createRoute } from '@hono/zod-openapi';
import { placeSchema, regionSchema, STORABLE_TEXT } from '@spanwise/core';
import { z } from 'zod';
import { searchPlaces } from '../search/searchPlaces.ts';
import type { App } from './context.ts';
import { describeResponse, ERROR_RESPONSES, restrictAccess } from './routeConfig.ts';

export const searchTextSchema = z
  .string()
  .trim()
  .max(200, 'Search for up to 200 characters.')
  .regex(STORABLE_TEXT, 'The search has a character that cannot be read.');

const searchRoute = createRoute({
  method: 'get',
  path: '/search',
  summary: 'Find a destination by name, address or coordinates',
  ...restrictAccess('member'),
  request: {
    query: z.object({
      q: searchTextSchema,
      region: regionSchema,
      lat: z.coerce.number().min(-90).max(90).optional(),
      lon: z.coerce.number().min(-180).max(180).optional(),
    }),
  },
  responses: {
    200: describeResponse(z.array(placeSchema), 'Best first. `lat` and `lon` rank by distance.'),
    ...ERROR_RESPONSES,
  },
});

export function addSearchRoutes(app: App): void {
  app.openapi(searchRoute, async context => {
    const { q: query, region, lat, lon } = context.req.valid('query');
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    const { database } = context.get('services');
    return context.json(await searchPlaces(database, { region, near }, query), 200);
  });
}
