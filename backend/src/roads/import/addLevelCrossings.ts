import { FeatureKind } from '../graph/features.ts';
import type { LineProfile } from '../tags/lineProfile.ts';
import type { NodeProfile } from '../tags/nodeProfile.ts';
import { NO_NODE, type NodeStore } from './nodeStore.ts';
import type { WayTable } from './wayList.ts';

const BARE_CROSSING: NodeProfile = {
  limits: [],
  featureKinds: [FeatureKind.LevelCrossing],
  structureType: 'level_crossing',
};

function toCrossing(profile: NodeProfile | undefined): NodeProfile {
  if (!profile) {
    return BARE_CROSSING;
  }
  const featureKinds = [...profile.featureKinds, FeatureKind.LevelCrossing];
  return profile.structureType
    ? profile
    : { ...BARE_CROSSING, limits: profile.limits, featureKinds };
}

/** A road that shares a node with a working railway crosses it there, tagged or not. */
export function addLevelCrossings(lines: WayTable<LineProfile>, nodes: NodeStore): void {
  for (let way = 0; way < lines.count; way++) {
    if (lines.profiles[way].isHeavyRail) {
      const nodeIds = lines.nodeIds.subarray(
        lines.firstReference[way],
        lines.firstReference[way + 1],
      );
      for (const node of nodes.resolveIds(nodeIds).filter(index => index !== NO_NODE)) {
        nodes.profiles.set(node, toCrossing(nodes.profiles.get(node)));
      }
    }
  }
}
