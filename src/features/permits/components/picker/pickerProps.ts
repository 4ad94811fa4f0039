import type { RegionStructures } from '../../hooks/useRegionStructures';
import type { StructureSelection } from '../../hooks/useStructureSelection';

export const MAP_REQUEST_DELAY_MS = 300;

export interface PickerProps extends RegionStructures {
  selection: StructureSelection;
}
