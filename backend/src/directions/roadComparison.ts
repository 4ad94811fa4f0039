/** Predicates on directed edges. */
import {
  EdgeFlag,
  getEdge,
  hasEdgeFlag,
  NO_STRING,
  RoadClass,
  type RoadGraph,
} from '../roads/index.ts';

export function getRoadClass(graph: RoadGraph, directedEdge: number): number {
  return graph.roadClass[getEdge(directedEdge)];
}

export function isLink(graph: RoadGraph, directedEdge: number): boolean {
  return hasEdgeFlag(graph, getEdge(directedEdge), EdgeFlag.Link);
}

/** The same directed edge, or its duplicate where the map draws one road twice. */
export function isSameRoadway(graph: RoadGraph, first: number, second: number): boolean {
  return (
    graph.headNode[first] === graph.headNode[second] &&
    graph.startBearingDeg[first] === graph.startBearingDeg[second] &&
    graph.lengthM[getEdge(first)] === graph.lengthM[getEdge(second)]
  );
}

/** The same name or the same number; where both have neither, the same class. */
export function isSameRoad(graph: RoadGraph, first: number, second: number): boolean {
  const nameId = graph.nameStringId[getEdge(first)];
  const numberId = graph.numberStringId[getEdge(first)];
  const hasSameName = nameId === graph.nameStringId[getEdge(second)];
  const hasSameNumber = numberId === graph.numberStringId[getEdge(second)];
  if (nameId === NO_STRING && numberId === NO_STRING) {
    return (
      hasSameName && hasSameNumber && getRoadClass(graph, first) === getRoadClass(graph, second)
    );
  }
  return (hasSameName && nameId !== NO_STRING) || (hasSameNumber && numberId !== NO_STRING);
}

/** True for a driveway, track or closed road that no driver would mistake for `taken`. */
export function isNegligibleBeside(graph: RoadGraph, other: number, taken: number): boolean {
  const minorFlags = EdgeFlag.Driveway | EdgeFlag.NoMotorVehicles;
  if (hasEdgeFlag(graph, getEdge(other), minorFlags)) {
    return !hasEdgeFlag(graph, getEdge(taken), minorFlags);
  }
  return (
    getRoadClass(graph, other) >= RoadClass.Service &&
    getRoadClass(graph, taken) < RoadClass.Service
  );
}
