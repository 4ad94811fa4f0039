import {
  checkCompliance,
  deduplicateViolations,
  encodePolyline,
  expandBoundingBox,
  getBoundingBox,
  isObstacle,
  projectOntoSegment,
  type BlockingStructure,
  type ClosedStructure,
  type LatLon,
  type RouteStructure,
  type Violation,
} from '@spanwise/core';
import Flatbush from 'flatbush';
import {
  getEdge,
  getNodePoint,
  sliceEdge,
  toEdgeOffsetM,
  type RoadGraph,
} from '../../roads/index.ts';
import { CLOSED_FLAGS } from '../rules/ruleFlags.ts';
import type { TripContext } from '../rules/tripContext.ts';
import type { Interval } from '../spans.ts';
import { collectFacts } from './collectFacts.ts';

const ALARM_RADIUS_M = 5000;
/** How much of the road before and after a structure is drawn, within the structure's edge. */
const APPROACH_LENGTH_M = 800;
const EXIT_LENGTH_M = 10;

/** Groups violations by structure. Those that belong to none are left out. */
export function toBlockingStructures(
  structures: readonly RouteStructure[],
  violations: readonly Violation[],
): BlockingStructure[] {
  const obstacles = violations.filter(isObstacle);
  const blockingById = new Map<string, BlockingStructure>();
  for (const { id, name, kind, lat, lon } of structures) {
    const own = obstacles.filter(violation => violation.structureId === id);
    if (own.length > 0) {
      blockingById.set(id, { id, name, kind, lat, lon, violations: deduplicateViolations(own) });
    }
  }
  return [...blockingById.values()];
}

function createProximityTest(line: readonly LatLon[]) {
  const index = new Flatbush(line.length - 1);
  for (let start = 0; start < line.length - 1; start++) {
    const { west, south, east, north } = getBoundingBox([line[start], line[start + 1]]);
    index.add(west, south, east, north);
  }
  index.finish();
  return (point: LatLon, radiusM: number) => {
    const { west, south, east, north } = expandBoundingBox(getBoundingBox([point]), radiusM);
    return index
      .search(west, south, east, north)
      .some(start => projectOntoSegment(point, line[start], line[start + 1]).distanceM <= radiusM);
  };
}

function drawApproach(graph: RoadGraph, directedEdge: number, pass: Interval): string {
  const edge = getEdge(directedEdge);
  const [fromM, toM] = [
    Math.max(0, pass.startM - APPROACH_LENGTH_M),
    Math.min(graph.lengthM[edge], pass.endM + EXIT_LENGTH_M),
  ].map(offsetM => toEdgeOffsetM(graph, directedEdge, offsetM));
  return encodePolyline(sliceEdge(graph, edge, fromM, toM));
}

function findClosedOnEdge(context: TripContext, directedEdge: number): ClosedStructure[] {
  const { graph, vehicle, excludedIds } = context;
  const endM = graph.lengthM[getEdge(directedEdge)];
  const facts = collectFacts(context, [{ edges: [directedEdge], startM: 0, endM }]);
  const violations = checkCompliance(facts, vehicle, {
    excludedStructureIds: facts.structures.map(({ id }) => id).filter(id => excludedIds.has(id)),
    conditions: facts.structures.flatMap(({ condition }) => condition ?? []),
  });
  return toBlockingStructures(facts.structures, violations).map(structure => ({
    ...structure,
    polylines: facts.structures
      .filter(pass => pass.id === structure.id)
      .map(pass => drawApproach(graph, directedEdge, pass)),
  }));
}

/** The structures closed to the vehicle within 5 km of `line`, which has two or more points. */
export function findClosedStructures(
  context: TripContext,
  flags: Uint8Array,
  line: readonly LatLon[],
): ClosedStructure[] {
  const { graph } = context;
  const isNearLine = createProximityTest(line);
  const mayBeNearLine = (directedEdge: number) =>
    isNearLine(
      getNodePoint(graph, graph.headNode[directedEdge]),
      ALARM_RADIUS_M + graph.lengthM[getEdge(directedEdge)],
    );
  const closedById = new Map<string, ClosedStructure>();
  for (let directedEdge = 0; directedEdge < flags.length; directedEdge++) {
    const isClosed = (flags[directedEdge] & CLOSED_FLAGS) !== 0;
    if (!isClosed || !graph.isDirectionOpen[directedEdge] || !mayBeNearLine(directedEdge)) {
      continue;
    }
    for (const structure of findClosedOnEdge(context, directedEdge)) {
      const known = closedById.get(structure.id);
      const violations = [...(known?.violations ?? []), ...structure.violations];
      closedById.set(structure.id, {
        ...structure,
        violations: deduplicateViolations(violations.filter(isObstacle)),
        polylines: [...(known?.polylines ?? []), ...structure.polylines],
      });
    }
  }
  return [...closedById.values()].filter(structure => isNearLine(structure, ALARM_RADIUS_M));
}
