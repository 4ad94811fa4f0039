import { createRoute } from '@hono/zod-openapi';
import { structureMergeSchema, structureSchema, type Collection } from '@spanwise/core';
import { z } from 'zod';
import { selectRecords } from '../db/recordStore.ts';
import {
  createRecord,
  getRecord,
  patchRecord,
  removeRecord,
  type CollectionRules,
} from '../records/collection.ts';
import { memberRules } from '../records/members.ts';
import { networkSegmentRules } from '../records/networkSegments.ts';
import { permitRules } from '../records/permits.ts';
import { mergeDuplicate } from '../records/structureMerge.ts';
import { structureRules } from '../records/structures.ts';
import { vehicleRules } from '../records/vehicles.ts';
import { requireMember, type App, type AppContext } from './context.ts';
import {
  describeBody,
  describeResponse,
  ERROR_RESPONSES,
  idParameterSchema,
  MEGABYTE,
  restrictAccess,
} from './routeConfig.ts';
import { runFleetWrite } from './writes.ts';

interface Resource {
  path: string;
  rules: CollectionRules<Collection>;
  maxBodyBytes?: number;
}

const RESOURCES: Resource[] = [
  { path: '/vehicles', rules: vehicleRules },
  { path: '/permits', rules: permitRules, maxBodyBytes: 4 * MEGABYTE },
  { path: '/structures', rules: structureRules },
  { path: '/network-segments', rules: networkSegmentRules, maxBodyBytes: MEGABYTE },
  { path: '/members', rules: memberRules },
];

const versionQuerySchema = z.object({ version: z.coerce.number().int().positive().optional() });

function getRequestedRecord(context: AppContext, rules: CollectionRules<Collection>) {
  const { database } = context.get('services');
  return getRecord(database, rules, requireMember(context).fleetId, context.req.param('id') ?? '');
}

function addReadRoutes(app: App, { path, rules }: Resource): void {
  const listRoute = createRoute({
    method: 'get',
    path,
    summary: `List the fleet's ${rules.recordName}s`,
    ...restrictAccess('member'),
    responses: {
      200: describeResponse(z.array(rules.recordSchema), 'The records, oldest first.'),
      ...ERROR_RESPONSES,
    },
  });
  app.openapi(listRoute, async context => {
    const { fleetId, role } = requireMember(context);
    const { database } = context.get('services');
    const records = await selectRecords(database, rules.collection, fleetId);
    const redacted = records.map(record => rules.redactRecord?.(record, role) ?? record);
    return context.json(redacted, 200);
  });

  const getRoute = createRoute({
    method: 'get',
    path: `${path}/{id}`,
    summary: `Get a ${rules.recordName}`,
    ...restrictAccess('member'),
    request: { params: idParameterSchema },
    responses: { 200: describeResponse(rules.recordSchema, 'The record.'), ...ERROR_RESPONSES },
  });
  app.openapi(getRoute, async context => {
    const record = await getRequestedRecord(context, rules);
    return context.json(rules.redactRecord?.(record, requireMember(context).role) ?? record, 200);
  });
}

function addCreateRoute(app: App, { path, rules, maxBodyBytes }: Resource): void {
  const route = createRoute({
    method: 'post',
    path,
    summary: `Create a ${rules.recordName}`,
    ...restrictAccess('manager', { maxBodyBytes }),
    request: { body: describeBody(rules.inputSchema) },
    responses: { 201: describeResponse(rules.recordSchema, 'Created.'), ...ERROR_RESPONSES },
  });
  app.openapi(route, async context => {
    const input = context.req.valid('json');
    const record = await runFleetWrite(context, write => createRecord(write, rules, input));
    return context.json(record, 201);
  });
}

function addEditRoutes(app: App, { path, rules, maxBodyBytes }: Resource): void {
  const config = {
    path: `${path}/{id}`,
    responses: { 200: describeResponse(rules.recordSchema, 'The record.'), ...ERROR_RESPONSES },
  };

  const patchRoute = createRoute({
    ...config,
    method: 'patch',
    summary: `Change the given fields of a ${rules.recordName}`,
    ...restrictAccess('manager', {
      maxBodyBytes,
      checkOwnership: context => getRequestedRecord(context, rules),
    }),
    request: { params: idParameterSchema, body: describeBody(rules.patchSchema) },
  });
  app.openapi(patchRoute, async context => {
    const { id } = context.req.valid('param');
    const patch = context.req.valid('json');
    const record = await runFleetWrite(context, write => patchRecord(write, rules, id, patch));
    return context.json(record, 200);
  });

  const deleteRoute = createRoute({
    ...config,
    method: 'delete',
    summary: `Remove a ${rules.recordName}`,
    ...restrictAccess('manager'),
    request: { params: idParameterSchema, query: versionQuerySchema },
  });
  app.openapi(deleteRoute, async context => {
    const { id } = context.req.valid('param');
    const { version } = context.req.valid('query');
    const record = await runFleetWrite(context, write => removeRecord(write, rules, id, version));
    return context.json(record, 200);
  });
}

const mergeRoute = createRoute({
  method: 'post',
  path: '/structures/{id}/merge',
  summary: 'Merge a duplicate into a structure',
  ...restrictAccess('manager', {
    checkOwnership: context => getRequestedRecord(context, structureRules),
  }),
  request: { params: idParameterSchema, body: describeBody(structureMergeSchema) },
  responses: {
    200: describeResponse(structureSchema, 'The merged structure.'),
    ...ERROR_RESPONSES,
  },
});

export function addRecordRoutes(app: App): void {
  for (const resource of RESOURCES) {
    addReadRoutes(app, resource);
    addCreateRoute(app, resource);
    addEditRoutes(app, resource);
  }

  app.openapi(mergeRoute, async context => {
    const { id } = context.req.valid('param');
    const merge = context.req.valid('json');
    const structure = await runFleetWrite(context, write => mergeDuplicate(write, id, merge));
    return context.json(structure, 200);
  });
}
