import { getEdge, type PathLeg, type RoadGraph, type RoadPath } from '../../roads/index.ts';
import type { DrivingProfile } from './drivingProfile.ts';
import { getProfileValues } from './edgeCosts.ts';
import { getEdgeShapes } from './edgeShapes.ts';
import { getTurnTimeS } from './turnCosts.ts';

function getLegDurationS(
  graph: RoadGraph,
  profile: DrivingProfile,
  { edges, startM, endM }: PathLeg,
): number {
  const shapes = getEdgeShapes(graph);
  const { timesS } = getProfileValues(graph, profile);
  let durationS = 0;
  for (let index = 0; index < edges.length; index++) {
    const lengthM = graph.lengthM[getEdge(edges[index])];
    const drivenM = (index === edges.length - 1 ? endM : lengthM) - (index === 0 ? startM : 0);
    if (drivenM > 0) {
      durationS += (timesS.getValue(edges[index]) * drivenM) / lengthM;
    }
    if (index > 0) {
      durationS += getTurnTimeS(profile, shapes[edges[index - 1]], shapes[edges[index]]);
    }
  }
  return durationS;
}

export function getPathDurationS(
  graph: RoadGraph,
  profile: DrivingProfile,
  path: RoadPath,
): number {
  return Math.round(path.reduce((totalS, leg) => totalS + getLegDurationS(graph, profile, leg), 0));
}
