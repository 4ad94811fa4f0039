import { getEdge, type PathLeg, type RoadGraph, type RoadPath } from '../../roads/index.ts';
import type { DrivingProfile } from '../costs/drivingProfile.ts';
import { containsHairpin, getHairpinOffsets } from '../costs/hairpins.ts';
import { getTurnCost } from '../costs/turnCosts.ts';
import { NO_LABEL } from './LabelStore.ts';
import { getRecentTurnDeg } from './recentTurn.ts';

function hasTightBend(graph: RoadGraph, { edges, startM, endM }: PathLeg): boolean {
  const hairpins = getHairpinOffsets(graph);
  return edges.some((directedEdge, index) => {
    const toM = index === edges.length - 1 ? endM : graph.lengthM[getEdge(directedEdge)];
    return containsHairpin(graph, hairpins, directedEdge, index === 0 ? startM : 0, toM);
  });
}

function hasTightJunction(graph: RoadGraph, profile: DrivingProfile, path: RoadPath): boolean {
  const directedEdge = Int32Array.from(path.flatMap(leg => leg.edges));
  const parent = directedEdge.map((_, index) => (index === 0 ? NO_LABEL : index - 1));
  return directedEdge.subarray(1).some((to, index) => {
    const from = directedEdge[index];
    const recentTurnDeg = getRecentTurnDeg(graph, { parent, directedEdge }, index);
    const isViaPoint = getEdge(from) === getEdge(to);
    return !isViaPoint && getTurnCost(graph, profile, from, to, recentTurnDeg) === Infinity;
  });
}

/** Whether a finished path has a turn that a search for this vehicle would not have taken. */
export function hasTightTurn(graph: RoadGraph, profile: DrivingProfile, path: RoadPath): boolean {
  return (
    profile.isLong &&
    (path.some(leg => hasTightBend(graph, leg)) || hasTightJunction(graph, profile, path))
  );
}
