import { getEdge, type PathLeg, type RoadGraph, type RoadPath } from '../../roads/index.ts';
import type { DrivingProfile } from '../costs/drivingProfile.ts';
import { getEdgeShapes } from '../costs/edgeShapes.ts';
import { containsHairpin, getHairpinOffsets } from '../costs/hairpins.ts';
import { getTurnCost } from '../costs/turnCosts.ts';
import { getRecentTurnDeg, type PathLink } from './recentTurn.ts';

function hasTightBend(graph: RoadGraph, { edges, startM, endM }: PathLeg): boolean {
  const hairpins = getHairpinOffsets(graph);
  return edges.some((directedEdge, index) => {
    const toM = index === edges.length - 1 ? endM : graph.lengthM[getEdge(directedEdge)];
    return containsHairpin(graph, hairpins, directedEdge, index === 0 ? startM : 0, toM);
  });
}

function hasTightJunction(graph: RoadGraph, profile: DrivingProfile, path: RoadPath): boolean {
  const shapes = getEdgeShapes(graph);
  const [firstEdge, ...laterEdges] = path.flatMap(leg => leg.edges);
  let link: PathLink = { parent: null, directedEdge: firstEdge };
  for (const to of laterEdges) {
    const from = link.directedEdge;
    const isViaPoint = getEdge(from) === getEdge(to);
    const recentTurnDeg = getRecentTurnDeg(graph, shapes, link);
    if (!isViaPoint && getTurnCost(profile, shapes[from], shapes[to], recentTurnDeg) === Infinity) {
      return true;
    }
    link = { parent: link, directedEdge: to };
  }
  return false;
}

/** Whether a finished path has a turn that a search for this vehicle would not have taken. */
export function hasTightTurn(graph: RoadGraph, profile: DrivingProfile, path: RoadPath): boolean {
  return (
    profile.isLong &&
    (path.some(leg => hasTightBend(graph, leg)) || hasTightJunction(graph, profile, path))
  );
}
