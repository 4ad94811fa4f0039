import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import {
  AppMap,
  createEndpointSource,
  createRouteSource,
  createTripStructureSource,
  getWarnedMarkers,
  useDownloadedOverlays,
} from '../../../shared/map';
import type {
  MapCamera,
  MapPadding,
  MapSource,
  MapViewHandle,
  PuckPosition,
} from '../../../shared/services/map';
import { useAppContext } from '../../../store/hooks';
import { getCameraView } from '../cameraView';
import { getCurrentInstruction } from '../guidance/prompts';
import { getPuckPosition } from '../guidance/selectors';
import { useGuidance, useTrip } from '../hooks/useTrip';
import { createManeuverSource } from '../maneuverSource';

function useDrivingSources(): MapSource[] {
  const plannedRoute = useTrip(({ trip }) => trip?.plannedRoute);
  const line = useGuidance(({ prepared }) => prepared.line);
  const maneuver = useGuidance(guidance => getCurrentInstruction(guidance)?.maneuver ?? null);
  const checkedRoute = useGuidance(({ prepared }) => prepared.route);
  const closedStructures = useGuidance(({ closedRoads }) => closedRoads.structures);

  const overlays = useDownloadedOverlays(plannedRoute?.id);
  const routeSources = useMemo(
    () =>
      plannedRoute
        ? [
            createRouteSource([plannedRoute]),
            createEndpointSource({ ...plannedRoute, origin: null }),
          ]
        : [],
    [plannedRoute],
  );
  const maneuverSource = useMemo(() => createManeuverSource(line, maneuver), [line, maneuver]);
  const structureSource = useMemo(() => {
    const warnedMarkers = checkedRoute ? getWarnedMarkers(checkedRoute) : [];
    const closedMarkers = (closedStructures ?? []).map(structure => ({
      ...structure,
      status: 'closed' as const,
    }));
    return createTripStructureSource([...warnedMarkers, ...closedMarkers]);
  }, [checkedRoute, closedStructures]);

  return useMemo(
    () => [overlays.roads, ...routeSources, maneuverSource, overlays.signs, structureSource],
    [overlays, routeSources, maneuverSource, structureSource],
  );
}

/** Returns the map's ref, and moves its puck on each fix without a render. */
function usePuck() {
  const tripStore = useAppContext().trip;
  const mapRef = useRef<MapViewHandle>(null);
  useEffect(() => {
    let lastPosition: PuckPosition | null = null;
    function updatePuck() {
      const { trip } = tripStore.getState();
      const position = trip && getPuckPosition(trip.guidance);
      if (position && !shallow(position, lastPosition)) {
        lastPosition = position;
        mapRef.current?.movePuck(position);
      }
    }
    updatePuck();
    return tripStore.subscribe(updatePuck);
  }, [tripStore]);
  return mapRef;
}

interface DrivingMapProps {
  isFollowing: boolean;
  padding: MapPadding;
  attributionInset: number;
  onPan: () => void;
}

export function DrivingMap({ isFollowing, padding, attributionInset, onPan }: DrivingMapProps) {
  const { t } = useTranslation('navigate');
  const mapRef = usePuck();
  const sources = useDrivingSources();
  const view = useGuidance(getCameraView);
  const camera = useMemo(
    (): MapCamera =>
      isFollowing && view ? { mode: 'follow', ...view, padding } : { mode: 'free' },
    [isFollowing, view, padding],
  );
  return (
    <AppMap
      ref={mapRef}
      accessibilityLabel={t('mapLabel')}
      sources={sources}
      camera={camera}
      attributionBottomInset={attributionInset}
      onPan={onPan}
    />
  );
}
