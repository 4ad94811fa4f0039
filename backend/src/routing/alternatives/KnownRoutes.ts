import type { FoundRoute } from '../search/foundRoute.ts';
import { getStepLengthM } from '../search/label.ts';

/** The routes accepted so far, best first, with a constant-time test of which use an edge. */
export class KnownRoutes {
  readonly routes: FoundRoute[] = [];
  private readonly routeMasks: Uint8Array;

  /** `routeMasks` is a buffer of zeros by directed edge. `release` restores it. */
  constructor(routeMasks: Uint8Array) {
    this.routeMasks = routeMasks;
  }

  add(route: FoundRoute): void {
    for (const { edges } of route.legs) {
      for (const directedEdge of edges) {
        this.routeMasks[directedEdge] |= 1 << this.routes.length;
      }
    }
    this.routes.push(route);
  }

  release(): void {
    for (const { edges } of this.routes.flatMap(route => route.legs)) {
      for (const directedEdge of edges) {
        this.routeMasks[directedEdge] = 0;
      }
    }
  }

  isOnAnyRoute(directedEdge: number): boolean {
    return this.routeMasks[directedEdge] !== 0;
  }

  isOnRoute(directedEdge: number, routeIndex: number): boolean {
    return (this.routeMasks[directedEdge] & (1 << routeIndex)) !== 0;
  }

  /** Adds `lengthM` to the entry of `sharedM` for each known route that uses the edge. */
  addSharedLength(sharedM: number[], directedEdge: number, lengthM: number): void {
    for (let routeIndex = 0; routeIndex < sharedM.length; routeIndex++) {
      if (this.isOnRoute(directedEdge, routeIndex)) {
        sharedM[routeIndex] += lengthM;
      }
    }
  }

  /** The most that `route` has in common with one known route, as a share of the shorter. */
  getLargestOverlap(route: FoundRoute): number {
    const sharedM = this.routes.map(() => 0);
    for (const { steps } of route.legs) {
      for (const step of steps) {
        this.addSharedLength(sharedM, step.directedEdge, getStepLengthM(step));
      }
    }
    return Math.max(
      ...this.routes.map(
        (known, index) => sharedM[index] / Math.min(route.distanceM, known.distanceM),
      ),
    );
  }
}
