import type { Permit, Structure, Vehicle } from '@spanwise/core';
import { useDeferredValue, useMemo } from 'react';
import { useRecords, useSettings } from '../../store/hooks';
import { useFocusedValue } from '../hooks/useFocusedValue';
import { getSignText } from '../wording';
import { createStructureAssessor } from './structureAssessor';
import { createClusteredStructureSource } from './structureSource';

const NO_STRUCTURES: readonly Structure[] = [];

/** The region's structures, marked by what they mean for `vehicle` and `permit`. */
export function useStructureMarkers(vehicle: Vehicle | null, permit: Permit | null) {
  const records = useFocusedValue(useRecords('structures'));
  // The screen appears before the markers of a large fleet are built.
  const structures = useDeferredValue(records, NO_STRUCTURES);
  const region = useSettings(settings => settings.region);
  const units = useSettings(settings => settings.units);
  const showsHeights = useSettings(settings => settings.overlays.height);
  const assessor = useMemo(() => createStructureAssessor(vehicle, permit), [vehicle, permit]);

  const source = useMemo(() => {
    const markers = structures
      .filter(structure => structure.region === region)
      .map(structure => {
        const { id, name, lat, lon, maxHeightM } = structure;
        const hasSign = showsHeights && maxHeightM !== null;
        const figure = hasSign ? getSignText('height', maxHeightM, units).figure : undefined;
        return { id, name, lat, lon, figure, status: assessor.getStatus(structure) };
      });
    return createClusteredStructureSource(markers);
  }, [structures, region, assessor, showsHeights, units]);

  return { source, assessor };
}
