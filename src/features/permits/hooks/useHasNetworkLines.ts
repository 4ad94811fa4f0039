import { useFleetData, useRecords } from '../../../store/hooks';
import { hasNetworkLines, type PermitScope } from '../utils/networkLines';

export function useHasNetworkLines(permit: PermitScope): boolean {
  const sources = useFleetData(state => state.networkSources);
  return hasNetworkLines(permit, sources, useRecords('networkSegments'));
}
