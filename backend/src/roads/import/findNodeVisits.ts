import { DirectionMask } from '../graph/edges.ts';
import type { RoadGeometry } from '../graph/roadGraph.ts';
import type { NodeProfile } from '../tags/nodeProfile.ts';
import type { NodeStore } from './nodeStore.ts';
import type { EdgeSources } from './splitWays.ts';

/** The position on an edge of a map node whose tags affect driving. */
export interface NodeVisit {
  osmNodeId: number;
  profile: NodeProfile;
  edge: number;
  offsetM: number;
  /** The directions in which the edge arrives at the node or passes through it. */
  directionMask: number;
}

function getArrivingDirections({ firstPoint }: EdgeSources, edge: number, point: number): number {
  if (point === firstPoint[edge]) {
    return DirectionMask.Backward;
  }
  return point === firstPoint[edge + 1] - 1 ? DirectionMask.Forward : DirectionMask.Both;
}

/** In order of edge and offset. */
export function findNodeVisits(
  nodes: NodeStore,
  sources: EdgeSources,
  geometry: RoadGeometry,
): NodeVisit[] {
  const visits: NodeVisit[] = [];
  for (let edge = 0; edge < sources.edgeCount; edge++) {
    for (let point = sources.firstPoint[edge]; point < sources.firstPoint[edge + 1]; point++) {
      const mapNode = sources.pointMapNode[point];
      const profile = nodes.profiles.get(mapNode);
      if (profile) {
        visits.push({
          osmNodeId: nodes.osmIds[mapNode],
          profile,
          edge,
          offsetM: geometry.pointOffsetM[point],
          directionMask: getArrivingDirections(sources, edge, point),
        });
      }
    }
  }
  return visits;
}
