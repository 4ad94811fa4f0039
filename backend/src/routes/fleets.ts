import { createRoute } from '@hono/zod-openapi';
import {
  fleetChangesSchema,
  fleetInputSchema,
  fleetJoinSchema,
  fleetPatchSchema,
  fleetSchema,
  membershipSchema,
} from '@spanwise/core';
import { z } from 'zod';
import { consumeAttempt } from '../accounts/attemptLimits.ts';
import { createFleet, JOIN_LIMIT, joinFleet } from '../accounts/membership.ts';
import { readSnapshot } from '../db/connection.ts';
import { selectFleet, selectFleetChanges } from '../db/fleetChanges.ts';
import { createNotFoundError } from '../errors.ts';
import { patchFleet } from '../records/fleet.ts';
import { redactMember } from '../records/members.ts';
import { requireMember, requireSession, type App, type AppContext } from './context.ts';
import {
  describeBody,
  describeResponse,
  ERROR_RESPONSES,
  idParameterSchema,
  restrictAccess,
} from './routeConfig.ts';
import { runFleetWrite, runIdempotentWrite } from './writes.ts';

function checkOwnership(context: AppContext): void {
  if (context.req.param('id') !== requireMember(context).fleetId) {
    throw createNotFoundError('fleet');
  }
}

const createFleetRoute = createRoute({
  method: 'post',
  path: '/fleets',
  summary: 'Create a fleet and become its manager',
  ...restrictAccess('user'),
  request: { body: describeBody(fleetInputSchema) },
  responses: { 201: describeResponse(membershipSchema, 'Created.'), ...ERROR_RESPONSES },
});

const joinFleetRoute = createRoute({
  method: 'post',
  path: '/fleets/join',
  summary: 'Join a fleet with an invite code',
  ...restrictAccess('user'),
  request: { body: describeBody(fleetJoinSchema) },
  responses: { 200: describeResponse(membershipSchema, 'Joined.'), ...ERROR_RESPONSES },
});

const getFleetRoute = createRoute({
  method: 'get',
  path: '/fleets/{id}',
  summary: 'Get the fleet',
  ...restrictAccess('member', { checkOwnership }),
  request: { params: idParameterSchema },
  responses: { 200: describeResponse(fleetSchema, 'The fleet.'), ...ERROR_RESPONSES },
});

const patchFleetRoute = createRoute({
  method: 'patch',
  path: '/fleets/{id}',
  summary: "Change the fleet's name or regions",
  ...restrictAccess('manager', { checkOwnership }),
  request: { params: idParameterSchema, body: describeBody(fleetPatchSchema) },
  responses: { 200: describeResponse(fleetSchema, 'The changed fleet.'), ...ERROR_RESPONSES },
});

const getChangesRoute = createRoute({
  method: 'get',
  path: '/changes',
  summary: 'Get the records written after a fleet revision',
  ...restrictAccess('member'),
  request: { query: z.object({ since: z.coerce.number().int().nonnegative().default(0) }) },
  responses: { 200: describeResponse(fleetChangesSchema, 'The changes.'), ...ERROR_RESPONSES },
});

export function addFleetRoutes(app: App): void {
  app.openapi(createFleetRoute, async context => {
    const { userId } = requireSession(context);
    const membership = await runIdempotentWrite(context, (transaction, timestamp) =>
      createFleet(transaction, userId, context.req.valid('json'), timestamp),
    );
    return context.json(membership, 201);
  });

  app.openapi(joinFleetRoute, async context => {
    const { userId } = requireSession(context);
    await consumeAttempt(context.get('services'), JOIN_LIMIT, userId);
    const membership = await runIdempotentWrite(context, (transaction, timestamp) =>
      joinFleet(transaction, userId, context.req.valid('json'), timestamp),
    );
    return context.json(membership, 200);
  });

  app.openapi(getFleetRoute, async context => {
    const { database } = context.get('services');
    const { fleet } = await selectFleet(database, requireMember(context).fleetId);
    return context.json(fleet, 200);
  });

  app.openapi(patchFleetRoute, async context => {
    const patch = context.req.valid('json');
    return context.json(await runFleetWrite(context, write => patchFleet(write, patch)), 200);
  });

  app.openapi(getChangesRoute, async context => {
    const { fleetId, role } = requireMember(context);
    const changes = await readSnapshot(context.get('services').database, snapshot =>
      selectFleetChanges(snapshot, fleetId, context.req.valid('query').since),
    );
    const members = changes.members.map(member => redactMember(member, role));
    return context.json({ ...changes, members }, 200);
  });
}
