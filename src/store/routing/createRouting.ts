import {
  formatViolationMessage,
  getCalendarDay,
  type Route,
  type RouteCheckResponse,
  type RouteRequest,
  type RouteResponse,
  type Violation,
} from '@spanwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, isApiError } from '../../shared/services/ApiError';
import type { Services } from '../../shared/services/Services';
import type { AccountScope, AccountScoped } from '../accountScope';
import type { FleetDataStore } from '../fleetData/fleetDataState';
import { logError } from '../logError';
import { verifyLocally, type RouteVerification } from './localVerification';

/** After this, Start and a running trip use the local check. A later response still applies. */
export const BACKEND_CHECK_TIMEOUT_MS = 5000;

export interface Routing extends AccountScoped {
  /** The backend's last check of each route, by route id. */
  lastChecks: StoreApi<Partial<Record<string, RouteCheckResponse>>>;
  /** Sends the edit queue first, and hides a route that an unsent edit makes non-compliant. */
  calculateRoutes(request: Omit<RouteRequest, 'timeZone'>): Promise<RouteResponse>;
  /** Asks the backend when it is reachable, then verifies locally. Never rejects. */
  verifyRoute(route: Route): Promise<RouteVerification>;
  /** Uses the last backend check, this device's fleet data and edits, and today's date. */
  verifyRouteLocally(route: Route): RouteVerification;
}

function hideFailedRoutes(response: RouteResponse, failures: RouteVerification[]): RouteResponse {
  if (failures.length === 0) {
    return response;
  }
  const routes = response.routes.filter(({ id }) => !failures.some(({ route }) => route.id === id));
  const violations = failures.flatMap(failure => failure.violations);
  const reasons = [...new Set(violations.map(formatViolationMessage))];
  const hiddenRoutes = failures.map(failure => ({
    distanceM: failure.route.distanceM,
    durationS: failure.route.durationS,
    violations: failure.violations,
  }));
  return {
    ...response,
    routes,
    hiddenCount: response.hiddenCount + failures.length,
    hiddenReasons: [...response.hiddenReasons, ...reasons],
    hiddenRoutes: [...response.hiddenRoutes, ...hiddenRoutes],
    noRoute:
      routes.length > 0 ? null : { cause: 'blocked', violations, message: reasons.join(' ') },
  };
}

export function createRouting(
  { api, clock, connectivity }: Services,
  fleetData: FleetDataStore,
): Routing {
  const lastChecks: Routing['lastChecks'] = createStore(() => ({}));
  const storedRequestNumbers = new Map<string, number>();
  let requestCount = 0;
  let currentScope: AccountScope | null = null;

  function verifyRouteLocally(route: Route): RouteVerification {
    const today = getCalendarDay(clock.getTimeMs(), clock.getTimeZone());
    return verifyLocally(route, lastChecks.getState()[route.id], fleetData.getState(), today);
  }

  /** Rejects when the backend does not respond, so that the caller does not wait a second time. */
  async function sendEditsFirst(): Promise<void> {
    if (!connectivity.isOnline()) {
      throw new ApiError('unreachable');
    }
    try {
      await fleetData.getState().sendEdits();
    } catch (error) {
      if (isApiError(error, 'unreachable', 'timeout', 'unauthorized')) {
        throw error;
      }
    }
  }

  /** Keeps the facts of the last check, which a running trip needs for its warnings and alarms. */
  function createFailedCheck(route: Route, violations: Violation[]): RouteCheckResponse {
    const emptyCheck = { routeUpdate: null, closedStructures: [], checkedAt: route.createdAt };
    return { ...(lastChecks.getState()[route.id] ?? emptyCheck), violations };
  }

  async function requestCheck(route: Route): Promise<RouteCheckResponse> {
    const { vehicleId, permitId, networks, polyline, viaOffsetM } = route;
    const request = { vehicleId, permitId, networks, polyline, viaOffsetM };
    try {
      const check = await api.checkRoute({ ...request, timeZone: clock.getTimeZone() });
      return check.routeUpdate ? check : createFailedCheck(route, check.violations);
    } catch (error) {
      if (!isApiError(error, 'invalid', 'not_found')) {
        throw error;
      }
      // The backend refuses the route's terms, such as a region that the fleet has disabled.
      return createFailedCheck(route, [{ rule: 'permit_unavailable' }]);
    }
  }

  async function updateLastCheck(route: Route): Promise<void> {
    const scope = currentScope;
    await sendEditsFirst();
    requestCount += 1;
    const requestNumber = requestCount;
    const [check] = await Promise.all([
      requestCheck(route),
      fleetData.getState().synchronizeData(),
    ]);
    // Responses to overlapping checks can arrive out of order.
    const isNewest = requestNumber > (storedRequestNumbers.get(route.id) ?? 0);
    if (scope?.isOpen() && isNewest) {
      storedRequestNumbers.set(route.id, requestNumber);
      lastChecks.setState({ [route.id]: check });
    }
  }

  return {
    lastChecks,
    verifyRouteLocally,
    async calculateRoutes(request) {
      await sendEditsFirst();
      // Not awaited: a synchronization that hangs must not delay a re-route.
      void fleetData.getState().synchronizeData();
      const response = await api.calculateRoutes({ ...request, timeZone: clock.getTimeZone() });
      if (fleetData.getState().edits.length === 0) {
        return response;
      }
      const verifications = response.routes.map(verifyRouteLocally);
      const failures = verifications.filter(({ violations }) => violations.length > 0);
      return hideFailedRoutes(response, failures);
    },
    async verifyRoute(route) {
      try {
        await updateLastCheck(route);
      } catch (error) {
        logError(error);
        return verifyRouteLocally(route);
      }
      return { ...verifyRouteLocally(route), isConfirmed: true };
    },
    openAccount(scope) {
      currentScope = scope;
      return Promise.resolve();
    },
    closeAccount() {
      lastChecks.setState({}, true);
    },
  };
}
