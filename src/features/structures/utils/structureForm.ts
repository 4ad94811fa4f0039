import type { LatLon, Region, StructureFields } from '@spanwise/core';
import type { PreviewRoad } from './roadSource';

/** `id` is that of the edited structure, or of the map structure that a new one adopts. */
export type StructureFormValues = StructureFields & { id?: string };

export function getNewStructureValues(region: Region): StructureFormValues {
  return {
    region,
    name: '',
    kind: 'bridge',
    lat: NaN,
    lon: NaN,
    maxHeightM: null,
    maxMassT: null,
    riskLevel: 'none',
    restricted: false,
    externalId: null,
    appliesTo: null,
  };
}

export function hasPosition({ lat }: LatLon): boolean {
  return !Number.isNaN(lat);
}

/** The backend binds exactly the road that the point lies on, at the stated level. */
export function selectRoad(values: StructureFormValues, road: PreviewRoad): StructureFormValues {
  return { ...values, ...road.point, appliesTo: road.level };
}
