import { FeatureKind } from '../graph/features.ts';
import { addImpliedBarrierHeight, getBarrierDefaultLimits, isGate } from './barrier.ts';
import { isFord, parseLimits, type DirectedLimit } from './limits.ts';
import type { TagContext, Tags } from './tags.ts';

/** All that the import reads from the tags of a node on a road. */
export interface NodeProfile {
  limits: DirectedLimit[];
  featureKinds: number[];
  structureType: 'ford' | 'level_crossing' | null;
}

const RAISED_CALMING = /yes|hump|bump|table|cushion|dip/;

function parseFeatureKinds(tags: Tags): number[] {
  const featureStates: [number, boolean][] = [
    [FeatureKind.Hump, RAISED_CALMING.test(tags.traffic_calming ?? '')],
    [FeatureKind.LevelCrossing, tags.railway === 'level_crossing'],
    [FeatureKind.MiniRoundabout, tags.highway === 'mini_roundabout'],
    [FeatureKind.Gate, isGate(tags)],
    [FeatureKind.TrafficSignals, tags.highway === 'traffic_signals'],
  ];
  return featureStates.filter(([, isPresent]) => isPresent).map(([kind]) => kind);
}

function parseStructureType(tags: Tags): NodeProfile['structureType'] {
  if (isFord(tags)) {
    return 'ford';
  }
  return tags.railway === 'level_crossing' ? 'level_crossing' : null;
}

/** Returns null when the tags do not affect driving. */
export function parseNodeProfile(tags: Tags, context: TagContext): NodeProfile | null {
  const limits = parseLimits(addImpliedBarrierHeight(tags), context, getBarrierDefaultLimits(tags));
  const featureKinds = parseFeatureKinds(tags);
  if (limits.length === 0 && featureKinds.length === 0) {
    return null;
  }
  return { limits, featureKinds, structureType: parseStructureType(tags) };
}
