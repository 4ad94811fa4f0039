import type { BoundingBox, MapStructure, Region } from '@spanwise/core';
import { useMemo } from 'react';
import { useRecords, useServices } from '../../../store/hooks';
import { createFleetSubstitution } from '../utils/fleetSubstitution';

export interface RegionStructures {
  fleetStructures: readonly MapStructure[];
  /** Searches the road data. A result that the fleet already has is the fleet's record. */
  searchMap: (filter: { query: string } | { box: BoundingBox }) => Promise<MapStructure[]>;
}

export function useRegionStructures(region: Region): RegionStructures {
  const { api } = useServices();
  const structures = useRecords('structures');
  return useMemo(() => {
    const fleetStructures = structures.filter(structure => structure.region === region);
    const substituteFleetRecords = createFleetSubstitution(fleetStructures);
    return {
      fleetStructures,
      searchMap: filter => api.findMapStructures(region, filter).then(substituteFleetRecords),
    };
  }, [api, region, structures]);
}
