// What each `Api` method responds when no fault is injected.
import { encodePolyline, measureLine, offsetPoint } from '@spanwise/core';
import { ApiError } from '../../src/shared/services/ApiError';
import { createFieldError, FleetBackend } from './fleetBackend';
import { fleet, manager, SIGN_IN_CODE } from './fleetFixtures';
import { closedStructure, places, routeResponse } from './routeFixtures';

export function getAccessToken(email) {
  return `token:${email}`;
}

export function findAccount(backend, email) {
  const userId = `user-${email.split('@')[0]}`;
  const member = backend
    .listRecords('members')
    .find(entry => entry.userId === userId && entry.status === 'active');
  return { userId, email, member: member ?? null, fleet: member ? backend.fleet : null };
}

function createAccountHandlers(server, clock, getAccount) {
  return {
    requestCode() {},
    verifyCode(email, code) {
      if (code !== SIGN_IN_CODE) {
        throw createFieldError('code', 'That code is wrong or has expired.');
      }
      const { member } = findAccount(server.backend, email);
      return { accessToken: getAccessToken(email), member };
    },
    signOut() {},
    getAccount,
    deleteAccount: () => server.backend.deleteRecord('members', getAccount().member.id),
    createFleet({ displayName, ...fields }) {
      const member = { ...manager, id: 'member-founder', displayName, userId: getAccount().userId };
      server.backend = new FleetBackend(clock, { ...fleet, ...fields }, { members: [member] });
      return { fleet: server.backend.fleet, member };
    },
    joinFleet({ inviteCode, displayName }) {
      const { backend } = server;
      const invited = backend.listRecords('members').find(entry => entry.inviteCode === inviteCode);
      if (!invited) {
        throw createFieldError('inviteCode', 'This invite code is used or unknown.');
      }
      const { userId } = getAccount();
      const fields = { id: invited.id, displayName, userId, status: 'active', inviteCode: null };
      return { fleet: backend.fleet, member: backend.putRecord('members', fields) };
    },
  };
}

function createRecordHandlers(server, getAccount) {
  function requireRole(...roles) {
    if (!roles.includes(getAccount().member?.role)) {
      throw new ApiError('forbidden', { code: 'forbidden', message: 'Your role cannot do this.' });
    }
  }

  function applyOnce({ idempotencyKey }, write) {
    requireRole('manager');
    if (!server.responsesByKey.has(idempotencyKey)) {
      server.responsesByKey.set(idempotencyKey, write(server.backend));
    }
    return server.responsesByKey.get(idempotencyKey);
  }

  return {
    getFleetChanges(sinceRevision) {
      requireRole('manager', 'driver');
      return server.backend.getChanges(sinceRevision);
    },
    getRegionFlags: () => server.regionFlags,
    updateFleet: (_, patch, options) => applyOnce(options, backend => backend.updateFleet(patch)),
    createRecord: (collection, fields, options) =>
      applyOnce(options, backend => backend.createRecord(collection, fields)),
    updateRecord: (collection, id, patch, options) =>
      applyOnce(options, backend => backend.updateRecord(collection, id, patch)),
    deleteRecord: (collection, id, version, options) =>
      applyOnce(options, backend => backend.deleteRecord(collection, id, version)),
    mergeStructure: (id, merge, options) =>
      applyOnce(options, backend => backend.mergeStructure(id, merge)),
    importStructures: (request, options) =>
      applyOnce(options, backend => backend.importStructures(request)),
  };
}

function createRoadHandlers(clock) {
  return {
    previewBinding({ lat, lon }) {
      const point = { lat, lon };
      const polyline = encodePolyline([offsetPoint(point, -30, 0), offsetPoint(point, 30, 0)]);
      const road = { name: 'River Road', level: 'on', isBound: true, polyline, point };
      return { unbound: false, roads: [road] };
    },
    calculateRoutes: ({ vehicleId, permitId, networks }) => ({
      ...routeResponse,
      routes: routeResponse.routes.map(route => ({ ...route, vehicleId, permitId, networks })),
    }),
    checkRoute: () => ({
      violations: [],
      routeUpdate: {},
      closedStructures: [closedStructure],
      checkedAt: new Date(clock.getTimeMs()).toISOString(),
    }),
    traceCorridor({ points }) {
      const distanceM = Math.round(measureLine(points).lengthM);
      const roads = [{ name: 'River Road', startM: 0, endM: distanceM }];
      const corridor = { polyline: encodePolyline(points), distanceM, roads };
      return { corridor, blockingStructures: [], noRoute: null };
    },
    searchPlaces: (_, query) =>
      places.filter(place => place.name.toLowerCase().includes(query.toLowerCase())),
    findMapStructures: () => [],
    getOverlays: () => ({ type: 'FeatureCollection', features: [], isTruncated: false }),
  };
}

export function createApiHandlers(server, clock, accessToken) {
  function getAccount() {
    if (!accessToken) {
      throw new ApiError('unauthorized', { code: 'unauthorized', message: 'Sign in.' });
    }
    return findAccount(server.backend, accessToken.replace('token:', ''));
  }

  return {
    ...createAccountHandlers(server, clock, getAccount),
    ...createRecordHandlers(server, getAccount),
    ...createRoadHandlers(clock),
    reportCrash() {},
  };
}
