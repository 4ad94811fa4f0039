import type { RouteRequest, RouteResponse } from '@spanwise/core';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { FleetDataState } from '../../../store/fleetData/fleetDataState';
import { useAppContext, useFleetData } from '../../../store/hooks';

export type Calculation =
  | { status: 'idle' | 'calculating' | 'outdated' }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; response: RouteResponse; routingRecords: unknown[]; request: RouteRequest };

const IDLE: Calculation = { status: 'idle' };

/** Each entry keeps its identity until the record or collection changes. */
function getRoutingRecords(
  { records, recordsById }: FleetDataState,
  request: RouteRequest,
): unknown[] {
  return [
    recordsById.vehicles.get(request.vehicleId),
    recordsById.permits.get(request.permitId),
    records.structures,
    records.networkSegments,
  ];
}

/**
 * A calculation is discarded when `inputKey` changes, even while it is in flight, and becomes
 * `outdated` when the fleet's records that it depends on change.
 */
export function useRouteCalculation(inputKey: string) {
  const { routing, fleetData } = useAppContext();
  const [latest, setLatest] = useState<{ inputKey: string; calculation: Calculation } | null>(null);
  if (latest && latest.inputKey !== inputKey) {
    setLatest(null);
  }
  const calculation = latest?.calculation ?? IDLE;
  const isOutdated = useFleetData(
    state =>
      calculation.status === 'done' &&
      !shallow(calculation.routingRecords, getRoutingRecords(state, calculation.request)),
  );

  async function requestRoutes(request: RouteRequest): Promise<Calculation> {
    try {
      const response = await routing.calculateRoutes(request);
      return {
        status: 'done',
        request,
        response,
        routingRecords: getRoutingRecords(fleetData.getState(), request),
      };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  async function calculateRoutes(request: RouteRequest): Promise<void> {
    const pending = { inputKey, calculation: { status: 'calculating' } as const };
    setLatest(pending);
    const finished = await requestRoutes(request);
    setLatest(current => (current === pending ? { inputKey, calculation: finished } : current));
  }

  return {
    calculation: isOutdated ? ({ status: 'outdated' } satisfies Calculation) : calculation,
    calculateRoutes,
    clearCalculation: () => setLatest(null),
  };
}
