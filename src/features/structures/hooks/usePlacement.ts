import type { LatLon, MapStructure } from '@spanwise/core';
import { useMemo, useState } from 'react';
import { useDebouncedRequest } from '../../../shared/hooks/useDebouncedRequest';
import {
  createClusteredStructureSource,
  createTripStructureSource,
  getPressedStructureId,
} from '../../../shared/map';
import type { MapPress, MapViewport } from '../../../shared/services/map';
import { useFleetData, useRecords, useServices } from '../../../store/hooks';
import { createPinSource } from '../utils/pinSource';
import { createRoadSource, findPressedRoad } from '../utils/roadSource';
import { hasPosition, selectRoad, type StructureFormValues } from '../utils/structureForm';
import { toStructureMarkers } from '../utils/structureMarkers';
import { useBinding } from './useBinding';

const MIN_MAP_STRUCTURE_ZOOM = 11;
/** Below this zoom a tap is too coarse to find a road, so the map zooms in on it. */
const MIN_PRECISE_ZOOM = 15;
const REQUEST_DELAY_MS = 300;

/** The structures of the road data in `viewport` that the fleet has not adopted. */
function useAdoptableStructures({ region }: StructureFormValues, viewport: MapViewport | null) {
  const { api } = useServices();
  const fleetStructures = useFleetData(state => state.recordsById.structures);
  const box = viewport && viewport.zoom >= MIN_MAP_STRUCTURE_ZOOM ? viewport.box : null;
  const request = useMemo(
    () => box && (() => api.findMapStructures(region, { box })),
    [api, region, box],
  );
  const { data } = useDebouncedRequest(request, REQUEST_DELAY_MS);
  return useMemo(
    () => data?.filter(structure => !fleetStructures.has(structure.id)) ?? [],
    [data, fleetStructures],
  );
}

/** Holds a draft of the form's values while the manager positions the structure on a map. */
export function usePlacement(initialValues: StructureFormValues) {
  const [draft, setDraft] = useState(initialValues);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  // Adoption replaces every field, so it is offered only before the form has been filled in.
  const canAdopt = !hasPosition(initialValues);
  const [focus, setFocus] = useState<LatLon | 'idle' | 'free'>(canAdopt ? 'idle' : initialValues);
  const adoptable = useAdoptableStructures(draft, canAdopt ? viewport : null);
  const fleetStructures = useRecords('structures');
  const binding = useBinding(draft);
  const roads = binding.preview?.roads;

  const fleetSource = useMemo(
    () =>
      createClusteredStructureSource(
        toStructureMarkers(fleetStructures.filter(({ id }) => id !== initialValues.id)),
      ),
    [fleetStructures, initialValues.id],
  );
  const sources = useMemo(
    () => [
      createRoadSource(roads),
      createTripStructureSource(toStructureMarkers(adoptable)),
      fleetSource,
      createPinSource(hasPosition(draft) ? draft : null),
    ],
    [roads, fleetSource, adoptable, draft],
  );

  function placeAndFocus(values: StructureFormValues): void {
    setDraft(values);
    setFocus({ lat: values.lat, lon: values.lon });
  }

  function getPressedValues(press: MapPress): StructureFormValues {
    const mapStructure = adoptable.find(({ id }) => id === getPressedStructureId(press));
    const road = findPressedRoad(press, roads);
    return mapStructure ?? (road ? selectRoad(draft, road) : { ...initialValues, ...press.point });
  }

  function handlePress(press: MapPress): void {
    if (viewport && viewport.zoom >= MIN_PRECISE_ZOOM) {
      setDraft(getPressedValues(press));
      setFocus('free');
    } else {
      placeAndFocus(getPressedValues(press));
    }
  }

  return {
    draft,
    binding,
    sources,
    focus,
    canAdopt,
    adoptedStructure: canAdopt && draft.id !== undefined ? { ...draft, id: draft.id } : null,
    hasAdoptableStructures: adoptable.length > 0,
    placePin: ({ lat, lon }: LatLon) => placeAndFocus({ ...initialValues, lat, lon }),
    adoptStructure: (structure: MapStructure) => placeAndFocus(structure),
    handlePress,
    handlePan: () => setFocus('free'),
    handleIdle: setViewport,
  };
}

export type Placement = ReturnType<typeof usePlacement>;
