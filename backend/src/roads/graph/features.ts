/** Features are points that slow a vehicle down without closing the road. */
export const FeatureKind = {
  Hump: 0,
  LevelCrossing: 1,
  MiniRoundabout: 2,
  /** A gate, toll booth or checkpoint that trucks may pass. */
  Gate: 3,
  TrafficSignals: 4,
} as const;

export interface FeatureTable {
  /** By edge, plus one: the range of the edge's entries in the other arrays. */
  firstEntry: Int32Array;
  kind: Uint8Array;
  offsetM: Float32Array;
  /** A feature on a junction is on each arriving directed edge, so that a route meets it once. */
  directionMask: Uint8Array;
}
