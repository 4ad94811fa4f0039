import { createRoute } from '@hono/zod-openapi';
import {
  bindingPreviewSchema,
  getAvailableNetworks,
  mapStructureSchema,
  overlayCollectionSchema,
  regionSchema,
  structureInputSchema,
  type OverlayCollection,
} from '@spanwise/core';
import { z } from 'zod';
import { selectFleet } from '../db/fleetChanges.ts';
import { findRegionVersion, requireRegionVersion } from '../db/regionVersions.ts';
import { previewBinding } from '../restrictions/index.ts';
import { requireSession, type App } from './context.ts';
import { describeBody, describeResponse, ERROR_RESPONSES, restrictAccess } from './routeConfig.ts';
import { searchTextSchema } from './search.ts';
import { getCacheKeys, respondWithTask } from './workerRequests.ts';

const BOX_MESSAGE = 'Give the box as west,south,east,north in degrees.';
const NO_OVERLAYS: OverlayCollection = {
  type: 'FeatureCollection',
  features: [],
  isTruncated: false,
};

// A map view that is zoomed out reports longitudes beyond 180°.
const degreesSchema = z.number(BOX_MESSAGE).min(-720, BOX_MESSAGE).max(720, BOX_MESSAGE);
const boxSchema = z
  .string(BOX_MESSAGE)
  .transform(text => text.split(',').map(Number))
  .pipe(z.array(degreesSchema).length(4, BOX_MESSAGE))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(box => box.west <= box.east && box.south <= box.north, BOX_MESSAGE)
  .meta({ type: 'string', description: 'west,south,east,north in degrees' });

const overlaysRoute = createRoute({
  method: 'get',
  path: '/overlays',
  summary: 'Get the network, height and dangerous-goods overlays in a box',
  ...restrictAccess('member'),
  request: {
    query: z.object({
      region: regionSchema,
      bbox: boxSchema,
      zoom: z.string().transform(Number).pipe(z.number().min(0).max(24)),
    }),
  },
  responses: { 200: describeResponse(overlayCollectionSchema, 'GeoJSON.'), ...ERROR_RESPONSES },
});

const mapStructuresRoute = createRoute({
  method: 'get',
  path: '/map-structures',
  summary: 'Find structures of the road data, by name or in a box',
  ...restrictAccess('member'),
  request: {
    query: z
      .object({ region: regionSchema, q: searchTextSchema.optional(), bbox: boxSchema.optional() })
      .refine(query => (query.q === undefined) !== (query.bbox === undefined), {
        path: ['q'],
        error: 'Give either q or bbox.',
      }),
  },
  responses: {
    200: describeResponse(z.array(mapStructureSchema), 'The structures.'),
    ...ERROR_RESPONSES,
  },
});

const bindRoute = createRoute({
  method: 'post',
  path: '/structures/bind',
  summary: 'Preview the roads that a structure binds to, without saving it',
  ...restrictAccess('member'),
  request: { body: describeBody(structureInputSchema) },
  responses: { 200: describeResponse(bindingPreviewSchema, 'The roads.'), ...ERROR_RESPONSES },
});

export function addMapDataRoutes(app: App): void {
  app.openapi(overlaysRoute, async context => {
    const { region, bbox: box, zoom } = context.req.valid('query');
    const keys = getCacheKeys(context);
    if (!findRegionVersion(keys.regionVersions, region)) {
      return context.json(NO_OVERLAYS, 200);
    }
    const { database, settings } = context.get('services');
    const { fleet } = await selectFleet(database, keys.fleetId);
    const networks = getAvailableNetworks(region, fleet.regionsEnabled, settings.regionFlags);
    return respondWithTask(context, 'getOverlays', { keys, region, networks, box, zoom });
  });

  app.openapi(mapStructuresRoute, context => {
    const { region, q: query = '', bbox: box } = context.req.valid('query');
    const version = requireRegionVersion(requireSession(context).regionVersions, region);
    const filter = box ? { box } : { query };
    return respondWithTask(context, 'findMapStructures', { version, filter });
  });

  app.openapi(bindRoute, async context => {
    const structure = context.req.valid('json');
    const version = requireRegionVersion(requireSession(context).regionVersions, structure.region);
    const graph = await context.get('services').graphs.getGraph(version);
    return context.json(previewBinding(graph, structure), 200);
  });
}
