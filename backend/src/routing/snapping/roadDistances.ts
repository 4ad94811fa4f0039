import FlatQueue from 'flatqueue';
import {
  BACKWARD,
  FORWARD,
  getEdge,
  reverseDirectedEdge,
  toDirectedEdge,
  toEdgeOffsetM,
  type EdgePosition,
  type RoadGraph,
} from '../../roads/index.ts';
import type { RoadRules } from '../costs/roadRules.ts';

const MAX_NODE_COUNT = 100;

/** Roads as two-way lines. One that has any of `obstacleFlags` in either direction is impassable. */
export interface RoadView {
  graph: RoadGraph;
  rules: RoadRules;
  obstacleFlags: number;
}

/** From `fromM` along a directed edge to its head. Infinity through an obstacle. */
function getDistanceToHeadM(
  { graph, rules, obstacleFlags }: RoadView,
  directedEdge: number,
  fromM: number,
): number {
  const reverse = reverseDirectedEdge(directedEdge);
  const lengthM = graph.lengthM[getEdge(directedEdge)];
  const isObstructed =
    (rules.flags[directedEdge] | rules.flags[reverse]) & obstacleFlags &&
    (rules.getSpanFlags(directedEdge, fromM, lengthM) |
      rules.getSpanFlags(reverse, 0, lengthM - fromM)) &
      obstacleFlags;
  return isObstructed ? Infinity : lengthM - fromM;
}

function getDistanceToEndM(view: RoadView, { edge, offsetM }: EdgePosition, direction: number) {
  const directedEdge = toDirectedEdge(edge, direction);
  return getDistanceToHeadM(view, directedEdge, toEdgeOffsetM(view.graph, directedEdge, offsetM));
}

/** Infinity unless `node` is an end of the position's edge. */
function getDistanceToNodeM(view: RoadView, position: EdgePosition, node: number): number {
  for (let direction = FORWARD; direction <= BACKWARD; direction++) {
    if (view.graph.headNode[toDirectedEdge(position.edge, direction)] === node) {
      return getDistanceToEndM(view, position, direction);
    }
  }
  return Infinity;
}

/** The distance by road from `source` to each target on another edge, or Infinity if it is far. */
export function measureRoadDistancesM(
  view: RoadView,
  source: EdgePosition,
  targets: readonly EdgePosition[],
): number[] {
  const { firstOutgoing, outgoing, headNode } = view.graph;
  const queue = new FlatQueue<number>();
  for (let direction = FORWARD; direction <= BACKWARD; direction++) {
    const node = headNode[toDirectedEdge(source.edge, direction)];
    queue.push(node, getDistanceToEndM(view, source, direction));
  }
  const settledNodes: number[] = [];
  const distancesM = targets.map(() => Infinity);
  while (settledNodes.length < MAX_NODE_COUNT) {
    const distanceM = queue.peekValue() ?? Infinity;
    const node = queue.pop();
    if (node === undefined || distancesM.every(targetM => targetM <= distanceM)) {
      break;
    }
    if (settledNodes.includes(node)) {
      continue;
    }
    settledNodes.push(node);
    for (let slot = firstOutgoing[node]; slot < firstOutgoing[node + 1]; slot++) {
      queue.push(headNode[outgoing[slot]], distanceM + getDistanceToHeadM(view, outgoing[slot], 0));
    }
    for (let index = 0; index < targets.length; index++) {
      const throughNodeM = distanceM + getDistanceToNodeM(view, targets[index], node);
      distancesM[index] = Math.min(distancesM[index], throughNodeM);
    }
  }
  return distancesM;
}
