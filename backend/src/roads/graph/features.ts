/** Features are points that slow a vehicle down without closing the road. */
import type { RoadGraph } from './roadGraph.ts';

export const FeatureKind = {
  Hump: 0,
  LevelCrossing: 1,
  MiniRoundabout: 2,
  /** A gate, toll booth or checkpoint that trucks may pass. */
  Gate: 3,
  TrafficSignals: 4,
} as const;

export interface EdgeFeature {
  kind: number;
  offsetM: number;
  /** A feature on a junction is on each arriving directed edge, so that a route meets it once. */
  directionMask: number;
}

export interface FeatureTable {
  /** By edge, plus one: the range of the edge's entries in the other arrays. */
  firstEntry: Int32Array;
  kind: Uint8Array;
  offsetM: Float32Array;
  directionMask: Uint8Array;
}

export function getEdgeFeatures(graph: RoadGraph, edge: number): EdgeFeature[] {
  const { firstEntry, kind, offsetM, directionMask } = graph.features;
  const features: EdgeFeature[] = [];
  for (let entry = firstEntry[edge]; entry < firstEntry[edge + 1]; entry++) {
    features.push({
      kind: kind[entry],
      offsetM: offsetM[entry],
      directionMask: directionMask[entry],
    });
  }
  return features;
}
