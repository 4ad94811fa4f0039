import { getTurnAngleDeg } from '@spanwise/core';
import {
  EdgeFlag,
  FORWARD,
  hasEdgeFlag,
  isOneWay,
  NO_STRING,
  toDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import {
  deduplicateSites,
  findStructureSites,
  getStructureType,
  getVicinity,
  type Site,
} from './sites.ts';

/** Between the center lines of the two carriageways of one road. */
const MAX_CARRIAGEWAY_SEPARATION_M = 60;
/** Between opposed one-way roads that the map does not identify as one road. */
const MAX_UNRELATED_SEPARATION_M = 30;
const MIN_OPPOSED_ANGLE_DEG = 145;

export function isCarriageway(graph: RoadGraph, edge: number): boolean {
  return isOneWay(graph, edge) && !hasEdgeFlag(graph, edge, EdgeFlag.Roundabout);
}

export function haveSameLabel(graph: RoadGraph, edge: number, otherEdge: number): boolean {
  const { nameStringId, numberStringId } = graph;
  return (
    (nameStringId[edge] !== NO_STRING && nameStringId[edge] === nameStringId[otherEdge]) ||
    (numberStringId[edge] !== NO_STRING && numberStringId[edge] === numberStringId[otherEdge])
  );
}

/** Tells the other half of a divided road from a ramp or a frontage road. */
export function couldBeSameRoad(graph: RoadGraph, edge: number, otherEdge: number): boolean {
  return (
    hasEdgeFlag(graph, edge, EdgeFlag.Link) === hasEdgeFlag(graph, otherEdge, EdgeFlag.Link) &&
    (graph.roadClass[edge] === graph.roadClass[otherEdge] || haveSameLabel(graph, edge, otherEdge))
  );
}

function getTravelBearingDeg(graph: RoadGraph, { edge, bearingDeg }: Site): number {
  const isForward = graph.isDirectionOpen[toDirectedEdge(edge, FORWARD)] === 1;
  return isForward ? bearingDeg : (bearingDeg + 180) % 360;
}

/** `candidates` are ordered by their distance from `site`. */
function selectOpposed(graph: RoadGraph, site: Site, candidates: Site[]): Site | undefined {
  const bearingDeg = getTravelBearingDeg(graph, site);
  const opposed = candidates.filter(
    other =>
      isCarriageway(graph, other.edge) &&
      Math.abs(getTurnAngleDeg(bearingDeg, getTravelBearingDeg(graph, other))) >=
        MIN_OPPOSED_ANGLE_DEG,
  );
  const related = opposed.filter(other => couldBeSameRoad(graph, site.edge, other.edge));
  return (
    related.find(other => haveSameLabel(graph, site.edge, other.edge)) ??
    related.at(0) ??
    opposed.find(other => other.distanceM <= MAX_UNRELATED_SEPARATION_M)
  );
}

function findOppositeSite(graph: RoadGraph, site: Site): Site | undefined {
  const vicinity = getVicinity(graph, site.point, MAX_CARRIAGEWAY_SEPARATION_M, isCarriageway);
  const road = selectOpposed(graph, site, vicinity.roads);
  if (!road || site.structureIndex === null) {
    return road;
  }
  const structures = findStructureSites(graph, vicinity, [
    getStructureType(graph, site.structureIndex),
  ]);
  const onSameRoad = structures.filter(other => couldBeSameRoad(graph, road.edge, other.edge));
  return selectOpposed(graph, site, onSameRoad) ?? road;
}

/** Adds each site's counterpart on the one-way road that runs the other way beside it. */
export function addOppositeCarriageways(graph: RoadGraph, sites: readonly Site[]): Site[] {
  const opposites = deduplicateSites(sites)
    .filter(site => isCarriageway(graph, site.edge))
    .map(site => findOppositeSite(graph, site))
    .filter(site => site !== undefined);
  return deduplicateSites([...sites, ...opposites]);
}
