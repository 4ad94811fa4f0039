import type { FoundRoute } from '../search/foundRoute.ts';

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

  /** The most that `route` has in common with one known route, as a share of the shorter. */
  getLargestOverlap(route: FoundRoute): number {
    const overlaps = this.routes.map((known, routeIndex) => {
      let sharedM = 0;
      for (const { steps } of route.legs) {
        for (const { directedEdge, lengthM } of steps) {
          sharedM += this.isOnRoute(directedEdge, routeIndex) ? lengthM : 0;
        }
      }
      return sharedM / Math.min(route.distanceM, known.distanceM);
    });
    return Math.max(...overlaps);
  }
}
