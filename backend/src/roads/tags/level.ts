import { isTagSet, type Tags } from './tags.ts';

export const GROUND_LEVEL = 0;

function getStructureRank(tags: Tags): number {
  if (isTagSet(tags.bridge) || tags.location === 'overhead' || tags.building === 'bridge') {
    return 1;
  }
  return isTagSet(tags.tunnel) ? -1 : 0;
}

/** Orders ways vertically: by `layer`, and within a layer a bridge over the ground over a tunnel. */
export function parseLevel(tags: Tags): number {
  const rank = getStructureRank(tags);
  const layer = Number.parseInt(tags.layer ?? '', 10);
  return 3 * (Number.isNaN(layer) ? rank : layer) + rank;
}
