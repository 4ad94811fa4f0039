import { getCalendarDay, type Route } from '@spanwise/core';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppContext, useFleetData, useIsOnline } from './hooks';
import { BACKEND_CHECK_TIMEOUT_MS } from './routing/createRouting';
import { verifyLocally, type RouteVerification } from './routing/localVerification';

/** Follows the fleet data and the last backend check, and sends no request. */
export function useLocalVerification(route: Route): RouteVerification {
  const { routing, services } = useAppContext();
  const lastCheck = useStore(routing.lastChecks, checks => checks[route.id]);
  const recordsById = useFleetData(state => state.recordsById);
  const edits = useFleetData(state => state.edits);
  const today = getCalendarDay(services.clock.getTimeMs(), services.clock.getTimeZone());
  return useMemo(
    () => verifyLocally(route, lastCheck, { recordsById, edits }, today),
    [route, lastCheck, recordsById, edits, today],
  );
}

/** Also asks the backend, on mount and on reconnecting. */
export function useRouteVerification(route: Route): RouteVerification & { isChecking: boolean } {
  const { routing, services } = useAppContext();
  const isOnline = useIsOnline();
  const verification = useLocalVerification(route);
  const [request, setRequest] = useState({ isChecking: isOnline, isConfirmed: false });

  useEffect(() => {
    let isCurrent = true;
    setRequest({ isChecking: isOnline, isConfirmed: false });
    const cancelTimeout = services.clock.startTimer(
      () => setRequest({ isChecking: false, isConfirmed: false }),
      BACKEND_CHECK_TIMEOUT_MS,
    );
    void routing.verifyRoute(route).then(({ isConfirmed }) => {
      cancelTimeout();
      if (isCurrent) {
        setRequest({ isChecking: false, isConfirmed });
      }
    });
    return () => {
      isCurrent = false;
      cancelTimeout();
    };
  }, [routing, services, route, isOnline]);

  return useMemo(() => ({ ...verification, ...request }), [verification, request]);
}
