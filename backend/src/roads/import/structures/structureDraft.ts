import type { LatLon } from '@spanwise/core';
import type { RoadStructureType, StructureSpan } from '../../graph/structures.ts';

export interface StructureDraft {
  type: RoadStructureType;
  /** The OpenStreetMap ids that the structure's id is made of. */
  osmIds: number[];
  name: string;
  point: LatLon;
  spans: Omit<StructureSpan, 'structureIndex'>[];
}
