import { BACKWARD, FORWARD, reverseDirectedEdge, toDirectedEdge } from '../graph/edges.ts';
import type { RoadTopology } from '../graph/roadGraph.ts';
import { groupIndexesByKey } from '../hierarchy/adjacency.ts';
import { NumberList } from './columns.ts';
import { NO_NODE, type NodeStore } from './nodeStore.ts';
import type { EdgeSources } from './splitWays.ts';

export function buildTopology(nodes: NodeStore, sources: EdgeSources): RoadTopology {
  const { edgeCount, firstPoint, pointMapNode } = sources;
  const nodeByMapNode = new Int32Array(nodes.osmIds.length).fill(NO_NODE);
  const mapNodes = new NumberList(Int32Array);
  const getOrAddNode = (point: number) => {
    const mapNode = pointMapNode[point];
    if (nodeByMapNode[mapNode] === NO_NODE) {
      nodeByMapNode[mapNode] = mapNodes.length;
      mapNodes.push(mapNode);
    }
    return nodeByMapNode[mapNode];
  };

  const headNode = new Uint32Array(2 * edgeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    headNode[toDirectedEdge(edge, BACKWARD)] = getOrAddNode(firstPoint[edge]);
    headNode[toDirectedEdge(edge, FORWARD)] = getOrAddNode(firstPoint[edge + 1] - 1);
  }
  const tailNodes = headNode.map((_, directedEdge) => headNode[reverseDirectedEdge(directedEdge)]);
  const adjacency = groupIndexesByKey(tailNodes, mapNodes.length);
  return {
    nodeCount: mapNodes.length,
    edgeCount,
    nodeLatE5: mapNodes.toArray().map(mapNode => nodes.latE5[mapNode]),
    nodeLonE5: mapNodes.toArray().map(mapNode => nodes.lonE5[mapNode]),
    firstOutgoing: adjacency.first,
    outgoing: adjacency.indexes,
    headNode,
  };
}
