/** Time and cost of driving an edge. A cost is in seconds: the time, weighted by preference. */
import { LRUCache } from 'lru-cache';
import { memoizeByObject } from '../../memoize.ts';
import { EdgeFlag, FeatureKind, getEdge, RoadClass, type RoadGraph } from '../../roads/index.ts';
import { getProfileKey, type DrivingProfile } from './drivingProfile.ts';
import { getRoadTypes, type RoadType } from './roadTypes.ts';

/** A time or a cost, as a linear function of an edge's length. */
interface Rate {
  perM: number;
  fixed: number;
}

interface RoadClassTerms {
  /** Assumed where the road data has no limit. */
  defaultLimitKmh: number;
  /** What a heavy vehicle sustains on such a road, whatever the limit. */
  maxSpeedKmh: number;
  costFactor: number;
}

const ROAD_CLASS_TERMS: Record<number, RoadClassTerms> = {
  [RoadClass.Motorway]: { defaultLimitKmh: 100, maxSpeedKmh: 100, costFactor: 1 },
  [RoadClass.Trunk]: { defaultLimitKmh: 90, maxSpeedKmh: 90, costFactor: 1 },
  [RoadClass.Primary]: { defaultLimitKmh: 70, maxSpeedKmh: 80, costFactor: 1 },
  [RoadClass.Secondary]: { defaultLimitKmh: 60, maxSpeedKmh: 70, costFactor: 1.1 },
  [RoadClass.Tertiary]: { defaultLimitKmh: 55, maxSpeedKmh: 60, costFactor: 1.2 },
  [RoadClass.Unclassified]: { defaultLimitKmh: 45, maxSpeedKmh: 50, costFactor: 1.4 },
  [RoadClass.Residential]: { defaultLimitKmh: 35, maxSpeedKmh: 35, costFactor: 2 },
  [RoadClass.LivingStreet]: { defaultLimitKmh: 10, maxSpeedKmh: 10, costFactor: 3 },
  [RoadClass.Service]: { defaultLimitKmh: 20, maxSpeedKmh: 20, costFactor: 2.5 },
  [RoadClass.Track]: { defaultLimitKmh: 15, maxSpeedKmh: 15, costFactor: 3 },
};

/** Bends, traffic and slow acceleration keep the average below the limit. */
const SHARE_OF_SPEED_LIMIT = 0.9;
const LINK_SPEED_KMH = 50;
const UNSEALED_SPEED_KMH = 45;
const ROUNDABOUT_SPEED_KMH = 20;
const ALTERNATING_LANE_DELAY_S = 30;

const FEATURE_DELAYS_S: Record<number, number> = {
  [FeatureKind.Hump]: 5,
  [FeatureKind.LevelCrossing]: 8,
  [FeatureKind.MiniRoundabout]: 6,
  [FeatureKind.Gate]: 30,
  [FeatureKind.TrafficSignals]: 10,
};

/** Keeps a route on the main line where ramps leave and rejoin it. */
const LINK_COST_FACTOR = 1.3;
const UNSEALED_COST_FACTOR = 1.3;
const LOW_CLEARANCE_UNSEALED_COST_FACTOR = 6;
const WIDE_ONE_LANE_COST_FACTOR = 5;
const HANDLING_PENALTY = 240;
const FORD_PENALTY = 600;

const AGAINST_ONE_WAY_RATE: Rate = { perM: 0, fixed: Infinity };
const MAX_CACHED_PROFILE_COUNT = 64;

function getSpeedKmh(
  { roadClass, flags, speedLimitKmh }: RoadType,
  profile: DrivingProfile,
): number {
  const { defaultLimitKmh, maxSpeedKmh } = ROAD_CLASS_TERMS[roadClass];
  return Math.min(
    SHARE_OF_SPEED_LIMIT * (speedLimitKmh ?? defaultLimitKmh),
    maxSpeedKmh,
    profile.topSpeedKmh,
    flags & EdgeFlag.Link ? LINK_SPEED_KMH : Infinity,
    flags & EdgeFlag.Unsealed ? UNSEALED_SPEED_KMH : Infinity,
    flags & EdgeFlag.Roundabout ? ROUNDABOUT_SPEED_KMH : Infinity,
  );
}

function sumFeatureValues(type: RoadType, valuesByKind: Partial<Record<number, number>>): number {
  return type.featureKinds.reduce((total, kind) => total + (valuesByKind[kind] ?? 0), 0);
}

function getTimeRate(type: RoadType, profile: DrivingProfile): Rate {
  if (type.ferryDurationS !== null) {
    return { perM: 0, fixed: type.ferryDurationS };
  }
  const waitS = type.flags & EdgeFlag.Alternating ? ALTERNATING_LANE_DELAY_S : 0;
  return {
    perM: 3.6 / getSpeedKmh(type, profile),
    fixed: waitS + sumFeatureValues(type, FEATURE_DELAYS_S),
  };
}

function getCostFactor({ roadClass, flags, isOneLane }: RoadType, profile: DrivingProfile): number {
  if (flags & EdgeFlag.Ferry) {
    return 1;
  }
  let factor = ROAD_CLASS_TERMS[roadClass].costFactor;
  if (flags & EdgeFlag.Link) {
    factor *= LINK_COST_FACTOR;
  }
  if (flags & EdgeFlag.Unsealed) {
    factor *= profile.hasLowClearance ? LOW_CLEARANCE_UNSEALED_COST_FACTOR : UNSEALED_COST_FACTOR;
  }
  if (profile.isWide && isOneLane) {
    factor *= WIDE_ONE_LANE_COST_FACTOR;
  }
  return factor;
}

function getCostRate(type: RoadType, profile: DrivingProfile): Rate {
  const featurePenalty = sumFeatureValues(type, {
    [FeatureKind.Hump]: profile.hasLowClearance ? HANDLING_PENALTY : 0,
    [FeatureKind.LevelCrossing]: profile.hasLowClearance ? HANDLING_PENALTY : 0,
    [FeatureKind.MiniRoundabout]: profile.isLong ? HANDLING_PENALTY : 0,
  });
  const fordPenalty = type.flags & EdgeFlag.Ford ? FORD_PENALTY : 0;
  const time = getTimeRate(type, profile);
  const factor = getCostFactor(type, profile);
  return { perM: factor * time.perM, fixed: factor * time.fixed + featurePenalty + fordPenalty };
}

/** The times or the costs of all directed edges. Both are infinite against a one-way. */
export class EdgeValues {
  private readonly lengthM: Float32Array;
  private readonly typeIndexes: Int32Array;
  /** By type index: `perM`, then `fixed`. */
  private readonly rates: Float64Array;

  constructor(graph: RoadGraph, getRate: (type: RoadType) => Rate) {
    const { types, typeIndexes } = getRoadTypes(graph);
    const rates = types.map(type => (type ? getRate(type) : AGAINST_ONE_WAY_RATE));
    this.lengthM = graph.lengthM;
    this.typeIndexes = typeIndexes;
    this.rates = new Float64Array(rates.flatMap(({ perM, fixed }) => [perM, fixed]));
  }

  /** Rounded to 32 bits, so that a cost equals its copy in a metric. */
  getValue(directedEdge: number): number {
    const { rates } = this;
    const rateIndex = 2 * this.typeIndexes[directedEdge];
    const lengthM = this.lengthM[getEdge(directedEdge)];
    return Math.fround(rates[rateIndex] * lengthM + rates[rateIndex + 1]);
  }
}

interface ProfileValues {
  timesS: EdgeValues;
  /** Before any restriction. */
  baseCosts: EdgeValues;
}

const getProfileCache = memoizeByObject(
  (graph: RoadGraph) =>
    new LRUCache<string, ProfileValues, DrivingProfile>({
      max: MAX_CACHED_PROFILE_COUNT,
      memoMethod: (_key, _staleValue, { context: profile }) => ({
        timesS: new EdgeValues(graph, type => getTimeRate(type, profile)),
        baseCosts: new EdgeValues(graph, type => getCostRate(type, profile)),
      }),
    }),
);

export function getProfileValues(graph: RoadGraph, profile: DrivingProfile): ProfileValues {
  return getProfileCache(graph).memo(getProfileKey(profile), { context: profile });
}
