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

function getEdgeEnds(
  view: RoadView,
  { edge, offsetM }: EdgePosition,
): { node: number; distanceM: number }[] {
  return [FORWARD, BACKWARD].map(direction => {
    const directedEdge = toDirectedEdge(edge, direction);
    const fromM = toEdgeOffsetM(view.graph, directedEdge, offsetM);
    return {
      node: view.graph.headNode[directedEdge],
      distanceM: getDistanceToHeadM(view, directedEdge, fromM),
    };
  });
}

/** The distance by road from `source` to each target on another edge, or Infinity if it is far. */
export function measureRoadDistancesM(
  view: RoadView,
  source: EdgePosition,
  targets: readonly EdgePosition[],
): number[] {
  const { firstOutgoing, outgoing, headNode } = view.graph;
  const targetEnds = targets.map(target => getEdgeEnds(view, target));
  const pendingNodes = new Set(targetEnds.flat().map(end => end.node));
  const distancesByNode = new Map<number, number>();
  const queue = new FlatQueue<number>();
  for (const { node, distanceM } of getEdgeEnds(view, source)) {
    queue.push(node, distanceM);
  }
  let distancesM = targets.map(() => Infinity);
  while (distancesByNode.size < MAX_NODE_COUNT) {
    const distanceM = queue.peekValue() ?? Infinity;
    const node = queue.pop();
    if (node === undefined || distancesM.every(targetM => targetM <= distanceM)) {
      break;
    }
    if (!distancesByNode.has(node)) {
      distancesByNode.set(node, distanceM);
      for (let slot = firstOutgoing[node]; slot < firstOutgoing[node + 1]; slot++) {
        queue.push(
          headNode[outgoing[slot]],
          distanceM + getDistanceToHeadM(view, outgoing[slot], 0),
        );
      }
    }
    if (pendingNodes.delete(node)) {
      distancesM = targetEnds.map(ends =>
        Math.min(...ends.map(end => (distancesByNode.get(end.node) ?? Infinity) + end.distanceM)),
      );
    }
  }
  return distancesM;
}
