import { checkCompliance, fleetChangesSchema, routeResponseSchema } from '@spanwise/core';
import { expect, test } from 'vitest';
import {
  blockedResponse,
  crane,
  cranePermit,
  createTestApp,
  route,
  routeResponse,
} from '../standIns';

test('the fixed fleet matches the API schema', async () => {
  const { api } = await createTestApp();
  expect(fleetChangesSchema.safeParse(await api.getFleetChanges(0)).error).toBeUndefined();
});

test.each([routeResponse, blockedResponse])(
  'fixed route response %# matches the API schema',
  body => {
    expect(routeResponseSchema.safeParse(body).error).toBeUndefined();
  },
);

test('the fixed route is compliant for the fixed crane and permit', () => {
  expect(checkCompliance(route, crane, cranePermit)).toEqual([]);
});
