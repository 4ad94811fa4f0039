import type { NetworkSegment, NetworkSource, PermitFields } from '@spanwise/core';

/** `id` is undefined for a permit that has not been saved. */
export type PermitScope = Pick<PermitFields, 'region' | 'networks' | 'networkSources'> & {
  id?: string;
};

function isInScope(
  permit: PermitScope,
  { region, network }: NetworkSource | NetworkSegment,
): boolean {
  return region === permit.region && permit.networks.includes(network);
}

/** A network's only source counts without being named, unless the permit names a missing source. */
function partitionSources(permit: PermitScope, sources: readonly NetworkSource[]) {
  const scopedSources = sources.filter(source => isInScope(permit, source));
  const namesMissingSource = permit.networkSources.some(
    name => !sources.some(source => source.name === name),
  );
  const selectableSources = scopedSources.filter(
    source =>
      namesMissingSource ||
      scopedSources.some(other => other !== source && other.network === source.network),
  );
  return {
    selectableNames: selectableSources.map(source => source.name),
    hasImplicitSource: selectableSources.length < scopedSources.length,
  };
}

/** The sources that count only when named, and any that the permit already names. */
export function listSourceChoices(
  permit: PermitScope,
  sources: readonly NetworkSource[],
): string[] {
  const { selectableNames } = partitionSources(permit, sources);
  return [...new Set([...selectableNames, ...permit.networkSources])];
}

/** The permit's own corridors that lie on one of its networks. */
export function listCountedCorridors(
  permit: PermitScope,
  segments: readonly NetworkSegment[],
): NetworkSegment[] {
  return segments.filter(segment => segment.permitId === permit.id && isInScope(permit, segment));
}

/** Whether any road counts as on-network. */
export function hasNetworkLines(
  permit: PermitScope,
  sources: readonly NetworkSource[],
  segments: readonly NetworkSegment[],
): boolean {
  const { selectableNames, hasImplicitSource } = partitionSources(permit, sources);
  const hasNamedSource = selectableNames.some(name => permit.networkSources.includes(name));
  const hasCorridor = segments.some(
    segment =>
      isInScope(permit, segment) &&
      (segment.permitId === null || segment.permitId === permit.id) &&
      !segment.prohibited &&
      !segment.unmatched,
  );
  return hasImplicitSource || hasNamedSource || hasCorridor;
}
