import { decodePolyline, type LatLon, type RouteResponse } from '@spanwise/core';
import { useMemo, useState } from 'react';
import {
  createEndpointSource,
  createFitCamera,
  createRouteSource,
  createTripStructureSource,
  getWarnedMarkers,
  useIdleCamera,
  useStructureMarkers,
  type OverlaySources,
} from '../../../shared/map';
import type { MapCamera, MapPadding, MapSource } from '../../../shared/services/map';
import { getClosedMarkers, listViolations } from '../utils/response';
import type { Stops } from '../utils/stops';
import { useActiveSelection } from './useActiveSelection';
import type { StopEditor } from './useStops';

const SINGLE_STOP_ZOOM = 13;

interface ResultView {
  response: RouteResponse | null;
  selectedIndex: number;
  /** A blocker that the camera shows instead of the whole trip. */
  focusPoint: LatLon | null;
}

/** Resets whenever `response` changes. */
function useResultView(response: RouteResponse | null) {
  const initialView: ResultView = { response, selectedIndex: 0, focusPoint: null };
  const [storedView, setView] = useState(initialView);
  const view = storedView.response === response ? storedView : initialView;
  return {
    ...view,
    selectRoute: (selectedIndex: number) => setView({ ...view, selectedIndex }),
    showPoint: (focusPoint: LatLon) => setView({ ...view, focusPoint }),
  };
}

function createResultStructureSource(response: RouteResponse, selectedIndex: number): MapSource {
  const { routes } = response;
  const warnedMarkers = routes.length > 0 ? getWarnedMarkers(routes[selectedIndex]) : [];
  return createTripStructureSource([
    ...warnedMarkers,
    ...getClosedMarkers(listViolations(response)),
  ]);
}

function getResultPoints(response: RouteResponse): LatLon[] {
  return response.routes.length > 0
    ? response.routes.flatMap(route => decodePolyline(route.polyline))
    : getClosedMarkers(listViolations(response));
}

interface PlanMapInput {
  stops: Stops;
  editor: StopEditor | null;
  position: LatLon | null;
  response: RouteResponse | null;
  overlays: OverlaySources;
  padding: MapPadding;
}

export function usePlanMap({ stops, editor, position, response, overlays, padding }: PlanMapInput) {
  const { selectedIndex, focusPoint, selectRoute, showPoint } = useResultView(response);
  const idleCamera = useIdleCamera(position, padding);
  const { vehicle, permit } = useActiveSelection();
  const fleetSource = useStructureMarkers(vehicle, permit).source;

  const routeSource = useMemo(
    () => createRouteSource(response?.routes ?? [], selectedIndex),
    [response, selectedIndex],
  );
  const structureSource = useMemo(
    () => (response ? createResultStructureSource(response, selectedIndex) : fleetSource),
    [response, selectedIndex, fleetSource],
  );
  const sources = useMemo(() => {
    const drawnStops = editor?.pin ? { ...stops, [editor.stopRole]: editor.pin } : stops;
    return [
      overlays.roads,
      routeSource,
      overlays.signs,
      structureSource,
      createEndpointSource(drawnStops),
    ];
  }, [overlays, routeSource, structureSource, stops, editor]);

  const tripCamera = useMemo((): MapCamera | null => {
    if (focusPoint) {
      return createFitCamera([focusPoint], padding);
    }
    if (!stops.origin && !stops.via && !stops.destination) {
      return null;
    }
    const points = [stops.origin ?? position, stops.via, stops.destination].filter(
      point => point !== null,
    );
    if (points.length === 1 && !response) {
      return { mode: 'center', center: points[0], zoom: SINGLE_STOP_ZOOM, padding };
    }
    return createFitCamera([...points, ...(response ? getResultPoints(response) : [])], padding);
  }, [focusPoint, stops, position, response, padding]);

  return { sources, camera: tripCamera ?? idleCamera, selectedIndex, selectRoute, showPoint };
}
