import type { FoundLeg, FoundRoute } from '../search/foundRoute.ts';

/** The routes accepted so far, best first, with a constant-time test of which use an edge. */
export class KnownRoutes {
  readonly routes: FoundRoute[] = [];
  private readonly routeMasks: Uint8Array;

  /** `routeMasks` is a buffer of zeros by directed edge. `release` restores it. */
  constructor(routeMasks: Uint8Array) {
    this.routeMasks = routeMasks;
  }

  add(route: FoundRoute): void {
    const mask = 1 << this.routes.length;
    for (const { edges } of route.legs) {
      for (const directedEdge of edges) {
        this.routeMasks[directedEdge] |= mask;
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

  /** The length that the steps from `startIndex` up to `endIndex` share with a known route. */
  measureSharedM(
    { edges, lengthsM }: FoundLeg,
    startIndex: number,
    endIndex: number,
    routeIndex: number,
  ): number {
    let sharedM = 0;
    for (let index = startIndex; index < endIndex; index++) {
      if (this.isOnRoute(edges[index], routeIndex)) {
        sharedM += lengthsM[index];
      }
    }
    return sharedM;
  }

  /** The most that `route` has in common with one known route, as a share of the shorter. */
  getLargestOverlap({ legs, distanceM }: FoundRoute): number {
    const overlaps = this.routes.map((known, routeIndex) => {
      const sharedM = legs.reduce(
        (sumM, leg) => sumM + this.measureSharedM(leg, 0, leg.edges.length, routeIndex),
        0,
      );
      return sharedM / Math.min(distanceM, known.distanceM);
    });
    return Math.max(...overlaps);
  }
}
