import type { FoundLeg, FoundRoute } from '../search/foundRoute.ts';
import type { Waypoint } from '../search/goal.ts';
import type { TripSearch } from '../search/TripSearch.ts';

/** The part of a route's cost, on each side of a waypoint, that must be close to direct. */
const WINDOW_SHARE = 0.05;
const MAX_WINDOW_STRETCH = 1.25;

function findRepeatedNodes({ metric, buffers }: TripSearch, { edges }: FoundLeg): number[] {
  const { headNode } = metric;
  const { isNodeVisited } = buffers;
  const repeatedNodes: number[] = [];
  for (let index = 0; index < edges.length - 1; index++) {
    const node = headNode[edges[index]];
    if (isNodeVisited[node]) {
      repeatedNodes.push(node);
    }
    isNodeVisited[node] = 1;
  }
  for (const directedEdge of edges) {
    isNodeVisited[headNode[directedEdge]] = 0;
  }
  return repeatedNodes;
}

/** A loop that the best route makes too, such as round a block to face the other way, is allowed. */
export function hasLoop(search: TripSearch, route: FoundRoute, best: FoundRoute): boolean {
  return route.legs.some((leg, legIndex) => {
    const repeatedNodes = findRepeatedNodes(search, leg);
    if (repeatedNodes.length === 0) {
      return false;
    }
    const allowedNodes = findRepeatedNodes(search, best.legs[legIndex]);
    return repeatedNodes.some(node => !allowedNodes.includes(node));
  });
}

/** Whether the route goes out of its way only to touch the waypoint. */
export function hasPointlessDetour(
  search: TripSearch,
  route: FoundRoute,
  waypoint: Waypoint,
): boolean {
  const { metric, buffers } = search;
  const { edges, steps } = route.legs[waypoint.legIndex];
  const center = edges.findIndex(directedEdge => waypoint.directedEdges.includes(directedEdge));
  if (center === -1 || center === edges.length - 1) {
    return false;
  }
  const isInWindow = (index: number) =>
    Math.abs(steps[index].cost - steps[center].cost) <= WINDOW_SHARE * route.cost;
  let first = center;
  while (first > 0 && isInWindow(first - 1)) {
    first--;
  }
  let last = first;
  let windowCost = 0;
  while (last < edges.length - 2 && isInWindow(last + 1)) {
    last++;
    windowCost += Math.min(steps[last].cost - steps[last - 1].cost, metric.edgeCosts[edges[last]]);
  }
  const startNode = metric.headNode[edges[first]];
  const endNode = metric.headNode[edges[last]];
  const minDirectCost = windowCost / MAX_WINDOW_STRETCH;
  buffers.forkPotential.setSeeds(
    metric,
    { nodes: [startNode], costs: [0] },
    'from_seeds',
    minDirectCost,
  );
  return buffers.forkPotential.getCost(endNode) < minDirectCost;
}
