/**
 * Maps often mark only the gate or entrance road of a yard as private. The minor roads behind it
 * are local access too; otherwise a trip to the yard would count as driving through the entrance.
 */
import {
  BACKWARD,
  FORWARD,
  getEdge,
  getRoadLimit,
  RoadClass,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import { memoizeByObject } from '../../memoize.ts';
import { createSharedArray } from '../../sharedArray.ts';

/** How much of an edge a local-access rule covers, if any. */
const LocalExtent = { None: 0, Gate: 1, Whole: 2 } as const;

function markLocalAccessEdges(graph: RoadGraph): Uint8Array {
  const { firstEntry, limitStringId, startM, endM } = graph.limits;
  const extents = new Uint8Array(graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    for (let entry = firstEntry[edge]; entry < firstEntry[edge + 1]; entry++) {
      const { rule, conditions } = getRoadLimit(graph, limitStringId[entry]);
      if (rule === 'local_access_only' && conditions.length === 0) {
        const extent = startM[entry] === endM[entry] ? LocalExtent.Gate : LocalExtent.Whole;
        extents[edge] = Math.max(extents[edge], extent);
      }
    }
  }
  return extents;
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

function isRoad(graph: RoadGraph, edge: number): boolean {
  return graph.roadClass[edge] !== RoadClass.Ferry;
}

/** The nodes that join the through roads without any local-access edge. */
function markPublicNodes(graph: RoadGraph, extents: Uint8Array): Uint8Array {
  const isPublic = new Uint8Array(graph.nodeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (extents[edge] === LocalExtent.None && graph.roadClass[edge] < RoadClass.Residential) {
      isPublic[graph.headNode[toDirectedEdge(edge, FORWARD)]] = 1;
    }
  }
  extendReach(graph, isPublic, edge => extents[edge] === LocalExtent.None && isRoad(graph, edge));
  return isPublic;
}

/** By edge: 1 for the unmarked edges that join the through roads only by a local-access edge. */
export const getEnclosedEdges = memoizeByObject((graph: RoadGraph): Uint8Array => {
  const extents = markLocalAccessEdges(graph);
  const isPublic = markPublicNodes(graph, extents);
  const isConnected = isPublic.slice();
  extendReach(graph, isConnected, edge => isRoad(graph, edge));

  const isEnclosed = createSharedArray(Uint8Array, graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const firstNode = graph.headNode[toDirectedEdge(edge, BACKWARD)];
    const lastNode = graph.headNode[toDirectedEdge(edge, FORWARD)];
    const isPrivate = isConnected[firstNode] && !isPublic[firstNode] && !isPublic[lastNode];
    if (isPrivate && extents[edge] !== LocalExtent.Whole && isRoad(graph, edge)) {
      isEnclosed[edge] = 1;
    }
  }
  return isEnclosed;
});
