import { buildManeuvers } from '../../src/directions/index.ts';
import { getEdge } from '../../src/roads/index.ts';
import { importDrawnMap } from '../support/drawnMap.ts';

/** The whole of each edge that passes the nodes in order, for example "ABC". */
export function createLeg({ graph, getDirectedEdge }, nodeNames) {
  const edges = [...nodeNames]
    .slice(1)
    .map((name, index) => getDirectedEdge(nodeNames[index] + name))
    .filter((edge, index, all) => edge !== all[index - 1]);
  return { edges, startM: 0, endM: graph.lengthM[getEdge(edges.at(-1))] };
}

/** The maneuvers between departure and arrival. */
export async function listManeuvers(drawnMap, nodeNames) {
  const map = await importDrawnMap(drawnMap);
  return buildManeuvers(map.graph, [createLeg(map, nodeNames)]).slice(1, -1);
}
