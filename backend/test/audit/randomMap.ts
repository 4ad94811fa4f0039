import { offsetPoint } from '@spanwise/core';
import { pickItem } from './randomTrips.ts';
import { roundPoint } from './RawMap.ts';

const COLUMN_COUNT = 4;
const ROW_COUNT = 3;
const CORNER = { lat: -39, lon: 176 };

const WAY_TAGS = [
  { oneway: 'yes' },
  { oneway: '-1' },
  { bridge: 'yes' },
  { tunnel: 'yes' },
  { ford: 'yes' },
  { maxheight: '4.4' },
  { 'maxheight:backward': `13'6"` },
  { maxweight: '44' },
  { 'maxweight:forward': '30 st' },
  { maxwidth: '3.2' },
  { maxlength: '19' },
  { maxaxleload: '8' },
  { hgv: 'no' },
  { hgv: 'destination' },
  { access: 'private' },
  { hazmat: 'no' },
];
const NODE_TAGS = [{ barrier: 'bollard' }, { maxheight: '4.1' }, { barrier: 'toll_booth' }];

function createNodes(random) {
  const spacingM = pickItem(random, [400, 1100, 1800, 6000]);
  const getOffsetM = index => spacingM * (index + 0.1 * random());
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => ({
    id: index + 1,
    ...roundPoint(
      offsetPoint(
        CORNER,
        getOffsetM(index % COLUMN_COUNT),
        getOffsetM(Math.floor(index / COLUMN_COUNT)),
      ),
    ),
    tags: random() < 0.1 ? pickItem(random, NODE_TAGS) : {},
  }));
}

/** Most sides of the grid's cells, and some of their diagonals. */
function listNodePairs(random, nodes) {
  return nodes.flatMap(({ id }) => {
    const hasNextColumn = id % COLUMN_COUNT !== 0;
    const neighborIds = [
      hasNextColumn && random() < 0.9 && id + 1,
      random() < 0.9 && id + COLUMN_COUNT,
      hasNextColumn && random() < 0.2 && id + COLUMN_COUNT + 1,
    ];
    return neighborIds.filter(other => other && other <= nodes.length).map(other => [id, other]);
  });
}

function createWay(random, nodeIds, index) {
  const highway = pickItem(random, ['trunk', 'primary', 'tertiary', 'unclassified']);
  return {
    id: index + 1,
    nodeIds: random() < 0.5 ? nodeIds : nodeIds.toReversed(),
    tags: {
      highway,
      // Adjoining decks or bores are one structure unless their names differ.
      'bridge:name': `Structure ${index}`,
      ...(random() < 0.4 && pickItem(random, WAY_TAGS)),
    },
  };
}

/** Through a node or through one way. Null when the ways picked do not continue. */
function createTurnRestriction(random, ways, id) {
  const pickNextWay = (way, nodeId) =>
    pickItem(
      random,
      ways.filter(other => other !== way && other.nodeIds.includes(nodeId)),
    );
  const from = pickItem(random, ways);
  const nodeId = pickItem(random, from.nodeIds);
  const next = pickNextWay(from, nodeId);
  const isThroughWay = next && random() < 0.4;
  const to = isThroughWay
    ? pickNextWay(
        next,
        next.nodeIds.find(other => other !== nodeId),
      )
    : next;
  if (!to) {
    return null;
  }
  const via = isThroughWay ? { type: 'way', ref: next.id } : { type: 'node', ref: nodeId };
  const isMandatory = !isThroughWay && random() < 0.3;
  return {
    id,
    members: [
      { type: 'way', ref: from.id, role: 'from' },
      { ...via, role: 'via' },
      { type: 'way', ref: to.id, role: 'to' },
    ],
    tags: { type: 'restriction', restriction: isMandatory ? 'only_left_turn' : 'no_left_turn' },
  };
}

/** OpenStreetMap data for a grid that is small enough for every path to be enumerated. */
export function createRandomOsmData(random) {
  const nodes = createNodes(random);
  const ways = listNodePairs(random, nodes).map((nodeIds, index) =>
    createWay(random, nodeIds, index),
  );
  const relations = [1, 2, 3, 4, 5, 6].map(id => createTurnRestriction(random, ways, id));
  return { nodes, ways, relations: relations.filter(relation => relation !== null) };
}
