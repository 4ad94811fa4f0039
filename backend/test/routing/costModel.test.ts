import { beforeAll, describe, expect, test } from 'vitest';
import { getEdge } from '../../src/roads/index.ts';
import { CostModel } from '../../src/routing/costs/CostModel.ts';
import { getRoadTypes, readRoadType } from '../../src/routing/costs/roadTypes.ts';
import {
  FEWEST_CLOSURES,
  FEWEST_OFF_NETWORK_METERS,
  IGNORE_NETWORK,
  PREFER_NETWORK,
} from '../../src/routing/index.ts';
import { createRestrictedMap, ONE_WAY } from '../support/restrictedMap.ts';

const PROFILE = { topSpeedKmh: 80, isLong: true, isWide: true, hasLowClearance: true };

/** One road whose pieces each differ in one input of the cost. It ends in a hairpin. */
const ROAD = {
  drawing: `
    A---1---B---C---D---E---F---G-h-H-s-I-g-J---K---L---M---N---O-------P
                                                                Q-------R`,
  cellM: [25, 10],
  ways: {
    AB: {},
    BC: { highway: 'tertiary' },
    CD: { 'maxspeed:forward': '30', 'maxspeed:backward': '50' },
    DE: { lanes: '1' },
    EF: { surface: 'gravel' },
    FG: ONE_WAY,
    GhH: {},
    HsI: {},
    IgJ: {},
    JK: { route: 'ferry', hgv: 'yes', duration: '00:10' },
    KL: { maxheight: '3' },
    LM: { route: 'ferry', hgv: 'yes', duration: '00:20' },
    MN: {},
    NO: { hgv: 'destination' },
    OPRQ: {},
  },
  nodes: {
    h: { traffic_calming: 'hump' },
    s: { highway: 'traffic_signals' },
    g: { barrier: 'toll_booth' },
  },
};

let map;
let directedEdges;

beforeAll(async () => {
  map = await createRestrictedMap(ROAD, { segments: [{ along: '1D' }] });
  directedEdges = [...map.graph.headNode.keys()];
});

test('gives each directed edge the road type that its own attributes give', () => {
  const { graph } = map;
  const { types, typeIndexes } = getRoadTypes(graph);
  expect(directedEdges.map(edge => types[typeIndexes[edge]])).toEqual(
    directedEdges.map(edge => (graph.isDirectionOpen[edge] ? readRoadType(graph, edge) : null)),
  );
});

describe.each(
  Object.entries({ IGNORE_NETWORK, PREFER_NETWORK, FEWEST_OFF_NETWORK_METERS, FEWEST_CLOSURES }),
)('with the objective %s', (_, objective) => {
  function createCostModel() {
    const terms = { profile: PROFILE, turnBanMask: 0, rules: map.getRules() };
    return new CostModel(map.graph, terms, objective);
  }

  test('writes for all edges the through cost that it gives for each', () => {
    const costModel = createCostModel();
    const edgeCosts = new Float32Array(directedEdges.length);
    costModel.writeThroughCosts(edgeCosts);
    expect(edgeCosts).toEqual(
      Float32Array.from(directedEdges, edge => costModel.getThroughCost(edge)),
    );
  });

  test('prices a plain edge inside an allowance as it prices the span of that edge', () => {
    const costModel = createCostModel();
    const plainEdges = directedEdges.filter(edge => costModel.isPlainEdge(edge));
    const getSpanCost = edge =>
      costModel.getSpanCost(edge, 0, map.graph.lengthM[getEdge(edge)], 0, Infinity);
    expect(
      Float32Array.from(plainEdges, edge => costModel.getPlainCost(edge, objective.allowanceM > 0)),
    ).toEqual(Float32Array.from(plainEdges, getSpanCost));
  });

  test.each(['KL', 'NO', 'PR'])(
    'does not take the restricted edge %s for a plain one',
    nodeNames => {
      expect(createCostModel().isPlainEdge(map.getDirectedEdge(nodeNames))).toBe(false);
    },
  );
});
