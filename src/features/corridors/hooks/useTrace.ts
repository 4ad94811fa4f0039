import type { LatLon, Permit, TraceResponse, Violation } from '@spanwise/core';
import { useMemo } from 'react';
import { useDebouncedRequest } from '../../../shared/hooks/useDebouncedRequest';
import { useFleetData, useServices } from '../../../store/hooks';
import { getDistinctViolations } from '../../plan/utils/response';

const TRACE_DELAY_MS = 100;

export type ProposedCorridor = NonNullable<TraceResponse['corridor']>;

function listTraceViolations({ blockingStructures, noRoute }: TraceResponse): Violation[] {
  const structureViolations = blockingStructures.flatMap(structure => structure.violations);
  return getDistinctViolations([...structureViolations, ...(noRoute?.violations ?? [])]);
}

/** The backend's line through `points`. While `isLoading`, it is the line of the previous points. */
export function useTrace({ id: permitId, vehicleId }: Permit, points: LatLon[]) {
  const { api } = useServices();
  const sendEdits = useFleetData(state => state.sendEdits);

  const request = useMemo(() => {
    if (points.length < 2) {
      return null;
    }
    return async () => {
      // A queued edit can add an exclusion, or the permit itself.
      await sendEdits();
      return api.traceCorridor({ vehicleId, permitId, points });
    };
  }, [api, sendEdits, vehicleId, permitId, points]);

  const { data, error, isLoading, retryRequest } = useDebouncedRequest(request, TRACE_DELAY_MS);
  const response = request && error === undefined ? data : undefined;
  const violations = useMemo(() => (response ? listTraceViolations(response) : []), [response]);
  return { corridor: response?.corridor ?? null, violations, error, isLoading, retryRequest };
}

export type Trace = ReturnType<typeof useTrace>;
