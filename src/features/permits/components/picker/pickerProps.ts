import type { MapStructure, Region } from '@spanwise/core';
import type { StructureSelection } from '../../hooks/useStructureSelection';

export const MAP_REQUEST_DELAY_MS = 300;

export interface PickerProps {
  region: Region;
  /** The fleet's structures in `region`. */
  fleetStructures: readonly MapStructure[];
  selection: StructureSelection;
}
