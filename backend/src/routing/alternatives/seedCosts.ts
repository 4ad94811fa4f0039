/**
 * Between two anchors, a seed cost must grow by less than the metric's cheapest way, or one anchor
 * would hide the other. A route that turn rules lead astray makes less progress than it costs.
 */
import { getEdge, getTailNode } from '../../roads/index.ts';
import type { Potential } from '../metrics/HierarchyPotential.ts';
import type { FoundLeg } from '../search/foundRoute.ts';
import type { TripSearch } from '../search/TripSearch.ts';

/** Breaks the tie between the anchors along a route in favor of the one nearest a detour. */
const SEED_COST_DISCOUNT = 0.96;

/** Of the steps from `startIndex` up to `endIndex`, each at the lower of its own and its metric cost. */
function sumLeastCosts(
  { costModel, metric }: TripSearch,
  { edges, lengthsM, costs }: FoundLeg,
  startIndex: number,
  endIndex: number,
): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    if (lengthsM[index] > 0) {
      const drivenShare = lengthsM[index] / costModel.graph.lengthM[getEdge(edges[index])];
      sum += Math.min(costs[index], drivenShare * metric.edgeCosts[edges[index]]);
    }
  }
  return sum;
}

/** The metric's cost to the end of the leg, for the nodes after `startIndex` steps. */
function createArrivalPotential(
  { costModel, metric, buffers }: TripSearch,
  { edges }: FoundLeg,
  startIndex: number,
): Potential {
  const throughEdges = edges.slice(startIndex).filter(edge => metric.edgeCosts[edge] < Infinity);
  const endNode = getTailNode(costModel.graph, throughEdges.at(-1) ?? edges[startIndex]);
  const maxCost = throughEdges.reduce((sum, edge) => sum + metric.edgeCosts[edge], 0);
  buffers.rejoinPotential.setSeeds(metric, { nodes: [endNode], costs: [0] }, 'to_seeds', maxCost);
  return buffers.rejoinPotential;
}

/** The seed cost after each of `stepCounts`, which ascend from 0 to the length of the leg. */
export function measureSeedCosts(
  search: TripSearch,
  leg: FoundLeg,
  legIndex: number,
  stepCounts: readonly number[],
): number[] {
  const { edges } = leg;
  const goal = search.stopGoals[legIndex];
  const getNodeAfter = (stepCount: number) => search.metric.headNode[edges[stepCount - 1]];
  const seedCosts = [0];
  let { potential } = goal;
  for (let index = 1; index < stepCounts.length; index++) {
    const start = stepCounts[index - 1];
    const end = stepCounts[index];
    let cost = sumLeastCosts(search, leg, start, end);
    if (start > 0 && end < edges.length) {
      // The goal's potential leads only as far as the zone's frontier.
      if (potential === goal.potential && goal.zone.containsEdge(edges[end - 1])) {
        potential = createArrivalPotential(search, leg, start);
      }
      const remainingCost = potential.getCost(getNodeAfter(end));
      if (remainingCost < Infinity) {
        const progress = potential.getCost(getNodeAfter(start)) - remainingCost;
        cost = Math.max(-cost, Math.min(cost, progress));
      }
    }
    seedCosts.push(seedCosts[index - 1] + SEED_COST_DISCOUNT * cost);
  }
  return seedCosts;
}
