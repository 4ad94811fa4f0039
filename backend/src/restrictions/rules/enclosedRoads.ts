/**
 * Maps often mark only the gate or entrance road of a yard as private. The minor roads behind it
 * are local access too; otherwise a trip to the yard would count as driving through the entrance.
 */
import {
  FORWARD,
  getEdge,
  getRoadLimit,
  RoadClass,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import { memoizeByObject } from '../memoize.ts';

function markLocalAccessEdges(graph: RoadGraph): Uint8Array {
  const { firstEntry, limitStringId } = graph.limits;
  const isLocal = new Uint8Array(graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    for (let entry = firstEntry[edge]; entry < firstEntry[edge + 1]; entry++) {
      const { rule, conditions } = getRoadLimit(graph, limitStringId[entry]);
      if (rule === 'local_access_only' && conditions.length === 0) {
        isLocal[edge] = 1;
      }
    }
  }
  return isLocal;
}

/** Marks every node that the edges accepted by `isTraversable` join to an already reached node. */
function extendReach(
  { nodeCount, firstOutgoing, outgoing, headNode }: RoadGraph,
  isReached: Uint8Array,
  isTraversable: (edge: number) => boolean,
): void {
  const stack = new Uint32Array(nodeCount);
  let stackSize = 0;
  for (let node = 0; node < nodeCount; node++) {
    if (isReached[node]) {
      stack[stackSize++] = node;
    }
  }
  while (stackSize > 0) {
    const node = stack[--stackSize];
    for (let index = firstOutgoing[node]; index < firstOutgoing[node + 1]; index++) {
      const nextNode = headNode[outgoing[index]];
      if (!isReached[nextNode] && isTraversable(getEdge(outgoing[index]))) {
        isReached[nextNode] = 1;
        stack[stackSize++] = nextNode;
      }
    }
  }
}

/** The unmarked edges that join the through roads only by way of a local-access edge. */
export const getEnclosedEdges = memoizeByObject((graph: RoadGraph): ReadonlySet<number> => {
  const isLocal = markLocalAccessEdges(graph);
  const getEndNode = (edge: number) => graph.headNode[toDirectedEdge(edge, FORWARD)];
  const isPublic = new Uint8Array(graph.nodeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (!isLocal[edge] && graph.roadClass[edge] < RoadClass.Residential) {
      isPublic[getEndNode(edge)] = 1;
    }
  }
  extendReach(graph, isPublic, edge => !isLocal[edge] && graph.roadClass[edge] !== RoadClass.Ferry);
  const isConnected = isPublic.slice();
  extendReach(graph, isConnected, edge => graph.roadClass[edge] !== RoadClass.Ferry);

  const enclosedEdges = new Set<number>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const node = getEndNode(edge);
    const isUnmarkedRoad = !isLocal[edge] && graph.roadClass[edge] !== RoadClass.Ferry;
    if (isUnmarkedRoad && isConnected[node] && !isPublic[node]) {
      enclosedEdges.add(edge);
    }
  }
  return enclosedEdges;
});
