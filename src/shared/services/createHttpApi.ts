import type { BoundingBox, Collection } from '@spanwise/core';
import type { Method } from 'axios';
import { createId } from '../createId';
import type { Api } from './Api';
import { isApiError } from './ApiError';
import { createHttpClient } from './httpClient';
import type { Clock } from './system';
import { systemClock } from './systemClock';

const COLLECTION_PATHS: Record<Collection, string> = {
  vehicles: '/vehicles',
  permits: '/permits',
  structures: '/structures',
  networkSegments: '/network-segments',
  members: '/members',
};

interface RequestOptions {
  data?: unknown;
  params?: Record<string, string | number | undefined>;
  idempotencyKey?: string;
  onProgress?: (fraction: number) => void;
}

function formatBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].join(',');
}

export function createHttpApi(baseUrl: string, clock: Clock = systemClock): Api {
  const client = createHttpClient(baseUrl, clock);
  const unauthorizedListeners = new Set<() => void>();
  let accessToken: string | null = null;

  async function sendRequest<T>(method: Method, url: string, options: RequestOptions = {}) {
    const { data, params, idempotencyKey, onProgress } = options;
    const requestToken = accessToken;
    const headers = {
      Authorization: requestToken && `Bearer ${requestToken}`,
      'Idempotency-Key': idempotencyKey,
    };
    try {
      return await client.sendRequest<T>({ method, url, data, params, headers, onProgress });
    } catch (error) {
      // A late 401 for a previous token must not end the current session.
      if (isApiError(error, 'unauthorized') && requestToken && requestToken === accessToken) {
        unauthorizedListeners.forEach(listener => listener());
      }
      throw error;
    }
  }

  return {
    setAccessToken(token) {
      accessToken = token;
    },
    subscribeUnauthorized(listener) {
      unauthorizedListeners.add(listener);
      return () => unauthorizedListeners.delete(listener);
    },

    requestCode: email => sendRequest('POST', '/auth/code', { data: { email } }),
    verifyCode: (email, code) => sendRequest('POST', '/auth/verify', { data: { email, code } }),
    signOut: () => sendRequest('POST', '/auth/sign-out'),
    getAccount: () => sendRequest('GET', '/me'),
    deleteAccount: () => sendRequest('DELETE', '/me'),

    createFleet: data => sendRequest('POST', '/fleets', { data, idempotencyKey: createId() }),
    joinFleet: data => sendRequest('POST', '/fleets/join', { data, idempotencyKey: createId() }),
    updateFleet: (fleetId, data, options) =>
      sendRequest('PATCH', `/fleets/${fleetId}`, { data, ...options }),
    getFleetChanges: since => sendRequest('GET', '/changes', { params: { since } }),
    getRegionFlags: () => sendRequest('GET', '/regions/flags'),

    createRecord: (collection, data, options) =>
      sendRequest('POST', COLLECTION_PATHS[collection], { data, ...options }),
    updateRecord: (collection, id, data, options) =>
      sendRequest('PATCH', `${COLLECTION_PATHS[collection]}/${id}`, { data, ...options }),
    deleteRecord: (collection, id, version, options) =>
      sendRequest('DELETE', `${COLLECTION_PATHS[collection]}/${id}`, {
        params: { version },
        ...options,
      }),
    mergeStructure: (id, data, options) =>
      sendRequest('POST', `/structures/${id}/merge`, { data, ...options }),
    importStructures: (data, options) =>
      sendRequest('POST', '/structures/import', { data, ...options }),
    previewBinding: data => sendRequest('POST', '/structures/bind', { data }),

    calculateRoutes: data => sendRequest('POST', '/routes/calculate', { data }),
    checkRoute: data => sendRequest('POST', '/routes/check', { data }),
    traceCorridor: data => sendRequest('POST', '/routes/trace', { data }),

    searchPlaces: (region, query, near) =>
      sendRequest('GET', '/search', {
        params: { region, q: query, lat: near?.lat, lon: near?.lon },
      }),
    findMapStructures(region, filter) {
      const params = 'query' in filter ? { q: filter.query } : { bbox: formatBox(filter.box) };
      return sendRequest('GET', '/map-structures', { params: { region, ...params } });
    },
    getOverlays: (region, box, zoom) =>
      sendRequest('GET', '/overlays', { params: { region, bbox: formatBox(box), zoom } }),

    reportCrash: data => sendRequest('POST', '/crashes', { data }),
  };
}
