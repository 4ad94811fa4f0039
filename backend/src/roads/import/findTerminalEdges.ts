import { BACKWARD, FORWARD, getEdge, getOutgoingEdges, toDirectedEdge } from '../graph/edges.ts';
import { RoadClass } from '../graph/roadGraph.ts';
import { getEdgeProfile, type ImportContext } from './importContext.ts';

const MAX_TERMINAL_DISTANCE_M = 2000;

function isTerminalRoad(context: ImportContext, edge: number): boolean {
  const { roadClass, limits } = getEdgeProfile(context, edge);
  const isHousingStreet =
    roadClass === RoadClass.Residential || roadClass === RoadClass.LivingStreet;
  const isLocal = limits.some(({ limit }) => limit.rule === 'local_access_only');
  return roadClass === RoadClass.Service || (isLocal && !isHousingStreet);
}

/**
 * Ferries, and the service and customer-only roads between their berths and the public road. A truck
 * that takes the ferry is a customer there, although its trip neither starts nor ends there.
 */
export function findTerminalEdges(context: ImportContext): Set<number> {
  const { network } = context;
  const terminalEdges = new Set<number>();
  const queue: { node: number; distanceM: number }[] = [];
  network.roadClass.forEach((roadClass, edge) => {
    if (roadClass === RoadClass.Ferry && !getEdgeProfile(context, edge).isPrivate) {
      terminalEdges.add(edge);
      for (const direction of [FORWARD, BACKWARD]) {
        queue.push({ node: network.headNode[toDirectedEdge(edge, direction)], distanceM: 0 });
      }
    }
  });
  for (const { node, distanceM } of queue) {
    for (const directedEdge of getOutgoingEdges(network, node)) {
      const edge = getEdge(directedEdge);
      const isInRange = distanceM < MAX_TERMINAL_DISTANCE_M;
      if (isInRange && !terminalEdges.has(edge) && isTerminalRoad(context, edge)) {
        terminalEdges.add(edge);
        queue.push({
          node: network.headNode[directedEdge],
          distanceM: distanceM + network.lengthM[edge],
        });
      }
    }
  }
  return terminalEdges;
}
