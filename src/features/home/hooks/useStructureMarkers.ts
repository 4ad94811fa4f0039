import { useMemo } from 'react';
import { createClusteredStructureSource } from '../../../shared/map';
import { useRecords, useSettings } from '../../../store/hooks';
import { useActiveSelection } from '../../plan/hooks/useActiveSelection';
import { createStructureAssessor } from '../utils/assessStructure';

/** The region's structures, marked by what they mean for the active vehicle and permit. */
export function useStructureMarkers() {
  const structures = useRecords('structures');
  const region = useSettings(settings => settings.region);
  const { vehicle, permit } = useActiveSelection();
  const assessor = useMemo(() => createStructureAssessor(vehicle, permit), [vehicle, permit]);

  const source = useMemo(() => {
    const markers = structures
      .filter(structure => structure.region === region)
      .map(structure => {
        const { id, name, lat, lon } = structure;
        return { id, name, lat, lon, status: assessor.getStatus(structure) };
      });
    return createClusteredStructureSource(markers);
  }, [structures, region, assessor]);

  return { source, assessor };
}
