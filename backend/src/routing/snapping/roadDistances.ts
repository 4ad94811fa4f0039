import FlatQueue from 'flatqueue';
import {
  BACKWARD,
  FORWARD,
  getEdge,
  getOutgoingEdges,
  reverseDirectedEdge,
  toDirectedEdge,
  toEdgeOffsetM,
  type EdgePosition,
  type RoadGraph,
} from '../../roads/index.ts';
import type { RoadRules } from '../costs/roadRules.ts';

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

/** The distance by road from `source` to each target on another edge. Exact up to `radiusM`. */
export function measureRoadDistancesM(
  view: RoadView,
  source: EdgePosition,
  targets: readonly EdgePosition[],
  radiusM: number,
): number[] {
  const distancesByNode = new Map<number, number>();
  const queue = new FlatQueue<number>();
  for (const { node, distanceM } of getEdgeEnds(view, source)) {
    queue.push(node, distanceM);
  }
  for (
    let distanceM = queue.peekValue() ?? Infinity;
    distanceM <= radiusM;
    distanceM = queue.peekValue() ?? Infinity
  ) {
    const node = queue.pop();
    if (node !== undefined && !distancesByNode.has(node)) {
      distancesByNode.set(node, distanceM);
      for (const directedEdge of getOutgoingEdges(view.graph, node)) {
        queue.push(
          view.graph.headNode[directedEdge],
          distanceM + getDistanceToHeadM(view, directedEdge, 0),
        );
      }
    }
  }
  return targets.map(target =>
    Math.min(
      ...getEdgeEnds(view, target).map(
        end => (distancesByNode.get(end.node) ?? Infinity) + end.distanceM,
      ),
    ),
  );
}
