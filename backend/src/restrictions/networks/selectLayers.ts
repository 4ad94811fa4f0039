import type { Network, Permit } from '@spanwise/core';
import type { CountedLayer } from './coverage.ts';
import type { OperatorSource } from './operatorSource.ts';
import type { SegmentGroup } from './segmentGroup.ts';

export interface LayerSelection {
  layers: CountedLayer[];
  networksNeedingSource: Network[];
}

function toCountedLayer(owner: OperatorSource | SegmentGroup, role: CountedLayer['role']) {
  return { network: owner.network, role, layer: owner.getLayer() };
}

/**
 * A permit need not name a network's only source. Where there are several, or it names one that is
 * not loaded, a guess could open roads approved for another vehicle class, so only bans count.
 */
function selectSourceLayers(
  allSources: readonly OperatorSource[],
  network: Network,
  sourceNames: readonly string[],
): CountedLayer[] {
  const sources = allSources.filter(source => source.network === network);
  const approving = sources.filter(source => source.approvesRoads);
  if (approving.some(source => sourceNames.includes(source.name))) {
    return sources
      .filter(source => sourceNames.includes(source.name) || !source.approvesRoads)
      .map(source => toCountedLayer(source, 'network'));
  }
  const isAmbiguous =
    approving.length > 1 ||
    sourceNames.some(name => !allSources.some(source => source.name === name));
  return sources.map(source =>
    toCountedLayer(source, isAmbiguous && source.approvesRoads ? 'bans_only' : 'network'),
  );
}

/** The layers that count for a permit, among the operator's sources and the fleet's segments. */
export function selectLayers(
  sources: readonly OperatorSource[],
  segmentGroups: readonly SegmentGroup[],
  permit: Pick<Permit, 'id' | 'networkSources'>,
  networks: readonly Network[],
): LayerSelection {
  const sourceLayers = networks
    .toSorted()
    .flatMap(network => selectSourceLayers(sources, network, permit.networkSources));
  const fleetLayers = segmentGroups
    .filter(group => networks.includes(group.network))
    .filter(group => group.permitId === null || group.permitId === permit.id)
    .map(group => toCountedLayer(group, group.permitId === null ? 'network' : 'permit_corridor'));
  const ambiguous = sourceLayers.filter(layer => layer.role === 'bans_only');
  return {
    layers: [...sourceLayers, ...fleetLayers],
    networksNeedingSource: [...new Set(ambiguous.map(layer => layer.network))],
  };
}
