import type { Route } from '@spanwise/core';

function getRoadLengthsM({ maneuvers, distanceM }: Route): Map<string, number> {
  const lengthsM = new Map<string, number>();
  maneuvers.forEach(({ roadName, roadNumber, distanceFromStartM }, index) => {
    const road = roadName ?? roadNumber;
    const endM = maneuvers[index + 1]?.distanceFromStartM ?? distanceM;
    if (road) {
      lengthsM.set(road, (lengthsM.get(road) ?? 0) + endM - distanceFromStartM);
    }
  });
  return lengthsM;
}

/** The road on which `route` exceeds the distance of every other route by the most. */
export function findMainRoad(route: Route, routes: readonly Route[]): string | null {
  const otherLengthsM = routes.filter(other => other !== route).map(getRoadLengthsM);
  let mainRoad: string | null = null;
  let greatestSurplusM = -Infinity;
  for (const [road, lengthM] of getRoadLengthsM(route)) {
    const surplusM =
      lengthM - Math.max(0, ...otherLengthsM.map(lengthsM => lengthsM.get(road) ?? 0));
    if (surplusM > greatestSurplusM) {
      mainRoad = road;
      greatestSurplusM = surplusM;
    }
  }
  return mainRoad;
}
