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

function groupSourceNames(permit: PermitScope, sources: readonly NetworkSource[]): string[][] {
  const permitSources = sources.filter(source => isInScope(permit, source));
  return permit.networks.map(network =>
    permitSources.filter(source => source.network === network).map(source => source.name),
  );
}

/** The sources of each network that has several, and any that the permit already names. */
export function listSourceChoices(
  permit: PermitScope,
  sources: readonly NetworkSource[],
): string[] {
  const choices = groupSourceNames(permit, sources).filter(names => names.length > 1);
  return [...new Set([...choices.flat(), ...permit.networkSources])];
}

/** The permit's own corridors that lie on one of its networks. */
export function listCountedCorridors(
  permit: PermitScope,
  segments: readonly NetworkSegment[],
): NetworkSegment[] {
  return segments.filter(segment => segment.permitId === permit.id && isInScope(permit, segment));
}

/** Whether any road counts as on-network. A network's only source counts without being named. */
export function hasNetworkLines(
  permit: PermitScope,
  sources: readonly NetworkSource[],
  segments: readonly NetworkSegment[],
): boolean {
  const hasSource = groupSourceNames(permit, sources).some(
    names => names.length === 1 || names.some(name => permit.networkSources.includes(name)),
  );
  const hasCorridor = segments.some(
    segment =>
      isInScope(permit, segment) &&
      (segment.permitId === null || segment.permitId === permit.id) &&
      !segment.prohibited &&
      !segment.unmatched,
  );
  return hasSource || hasCorridor;
}
