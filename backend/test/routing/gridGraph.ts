import { offsetPoint } from '@spanwise/core';
import { randomInt, randomLcg } from 'd3-random';
import { RuleFlag } from '../../src/restrictions/index.ts';
import { importOsmData } from '../support/drawnMap.ts';

const SIDE_LENGTH = 30;
const PROFILE = { topSpeedKmh: 90, isLong: false, isWide: false, hasLowClearance: false };
const ALL_TURN_BANS = ~0;
const ROAD_TAGS = [
  { highway: 'primary' },
  { highway: 'tertiary' },
  { highway: 'residential' },
  { highway: 'secondary', oneway: 'yes' },
];

/** Bans going straight on from each of `fromWays`. */
function createStraightOnBans(ways, fromWays) {
  return fromWays.flatMap(({ id, nodeIds: [startId, endId] }) =>
    ways
      .filter(({ nodeIds }) => nodeIds[0] === endId && nodeIds[1] === 2 * endId - startId)
      .map(nextWay => ({
        id,
        tags: { type: 'restriction', restriction: 'no_straight_on' },
        members: [
          { type: 'way', ref: id, role: 'from' },
          { type: 'node', ref: endId, role: 'via' },
          { type: 'way', ref: nextWay.id, role: 'to' },
        ],
      })),
  );
}

/** An irregular grid of 12 km by 12 km, with roads of several classes. */
export async function importGridGraph({ turnBanShare = 0, extraWayTags = [] } = {}) {
  const random = randomLcg(7);
  const wayTags = [...ROAD_TAGS, ...extraWayTags];
  const pickIndex = randomInt.source(random)(wayTags.length);
  const nodes = Array.from({ length: SIDE_LENGTH ** 2 }, (_, index) => ({
    id: index + 1,
    ...offsetPoint(
      { lat: -38, lon: 175 },
      400 * (index % SIDE_LENGTH) + 200 * random(),
      400 * Math.floor(index / SIDE_LENGTH) + 200 * random(),
    ),
  }));
  const ways = nodes
    .flatMap(({ id }) =>
      id % SIDE_LENGTH === 0
        ? [[id, id + SIDE_LENGTH]]
        : [
            [id, id + 1],
            [id, id + SIDE_LENGTH],
          ],
    )
    .filter(([, endId]) => endId <= nodes.length)
    .map((nodeIds, index) => ({ id: index + 1, nodeIds, tags: wayTags[pickIndex()] }));
  const relations = createStraightOnBans(
    ways,
    ways.filter(() => random() < turnBanShare),
  );
  return (await importOsmData({ nodes, ways, relations })).graph;
}

/** Every third edge is off the network. */
export function createTerms(graph, closedEdges = []) {
  const flags = new Uint8Array(2 * graph.edgeCount);
  closedEdges.forEach(directedEdge => (flags[directedEdge] = RuleFlag.ClosedByLimit));
  const offNetworkM = graph.lengthM.map((lengthM, edge) => (edge % 3 === 0 ? lengthM : 0));
  const rules = {
    flags,
    flagsKey: closedEdges.join(),
    offNetworkM,
    networkKey: 'thirds',
    getSpanFlags: directedEdge => flags[directedEdge],
    getOffNetworkM: (directedEdge, fromM, toM) =>
      Math.min(offNetworkM[directedEdge >> 1], toM - fromM),
  };
  return { profile: PROFILE, turnBanMask: ALL_TURN_BANS, rules };
}

export function createStops(originEdge, destinationEdge, viaEdge = null) {
  const toPositions = edge => [{ directedEdge: 2 * edge, offsetM: 50, snapCost: 0 }];
  return {
    origin: toPositions(originEdge),
    via: viaEdge === null ? null : toPositions(viaEdge),
    destination: toPositions(destinationEdge),
    allowsViaTurnBack: false,
  };
}
