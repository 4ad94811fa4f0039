import { LOCAL_ACCESS_ALLOWANCE_M } from '@spanwise/core';

/** What a search minimizes, on top of the base cost of driving. */
export interface Objective {
  /** Multiplies the cost of off-network road that counts toward the network share. */
  offNetworkFactor: number;
  /** Added for each meter of such road. */
  offNetworkCostPerM: number;
  /** The length at each end of a trip that is exempt from those two charges. */
  allowanceM: number;
  /** Minimizes only the length of the local access at each end, so that it reaches farthest. */
  hasShortestAccess: boolean;
  /** Added for each closed edge. A finite value is only for explaining why there is no route. */
  closureCost: number;
  /** Multiplies the A* potential. The route found costs at most this many times the optimum. */
  potentialWeight: number;
}

export const IGNORE_NETWORK: Objective = {
  offNetworkFactor: 1,
  offNetworkCostPerM: 0,
  allowanceM: 0,
  hasShortestAccess: false,
  closureCost: Infinity,
  potentialWeight: 1.02,
};

export const PREFER_NETWORK: Objective = {
  ...IGNORE_NETWORK,
  offNetworkFactor: 5,
  allowanceM: LOCAL_ACCESS_ALLOWANCE_M,
};

export const STRONGLY_PREFER_NETWORK: Objective = { ...PREFER_NETWORK, offNetworkFactor: 25 };

export const FEW_OFF_NETWORK_METERS: Objective = {
  ...PREFER_NETWORK,
  offNetworkFactor: 1,
  offNetworkCostPerM: 1000,
};

/** Exact, because it decides whether a compliant route exists. */
export const FEWEST_OFF_NETWORK_METERS: Objective = {
  ...FEW_OFF_NETWORK_METERS,
  hasShortestAccess: true,
  potentialWeight: 1,
};

/** Its route is never driven, so it needs no allowances, and only the closures must be fewest. */
export const FEWEST_CLOSURES: Objective = {
  ...PREFER_NETWORK,
  allowanceM: 0,
  closureCost: 1_000_000,
  potentialWeight: 1.5,
};

/** Passes through a closure rather than drive 100 m off the network. */
export const FEWEST_CLOSURES_ON_NETWORK: Objective = {
  ...FEW_OFF_NETWORK_METERS,
  offNetworkCostPerM: 100,
  hasShortestAccess: true,
  closureCost: 10_000,
};

export function countsNetwork(objective: Objective): boolean {
  return objective.offNetworkFactor > 1 || objective.offNetworkCostPerM > 0;
}
