/** Works out from geometry what passes over each road, and what each road bridge spans. */
import { BACKWARD, FORWARD, hasEdgeFlag, toDirectedEdge } from '../graph/edges.ts';
import {
  NO_EDGE,
  type EdgePosition,
  type GradeSeparation,
  type GradeSeparationTable,
} from '../graph/gradeSeparations.ts';
import { EdgeFlag } from '../graph/roadGraph.ts';
import { projectOntoEdge } from '../graph/spatialIndex.ts';
import { GROUND_LEVEL } from '../tags/level.ts';
import type { LineProfile } from '../tags/lineProfile.ts';
import { groupIndexesByKey } from '../hierarchy/adjacency.ts';
import { findIntersections, getEdgeMapNodes } from './findIntersections.ts';
import { getEdgeLabel, getEdgeProfile, type ImportContext } from './importContext.ts';
import { splitAtMissingNodes } from './nodeStore.ts';

/** What a road passes over or under. */
export interface CrossedObject {
  kind: LineProfile['kind'] | 'road';
  name: string | null;
}

export interface OverheadCrossing extends GradeSeparation {
  upperWayId: number;
  upperObject: CrossedObject;
}

export interface Crossings {
  overhead: OverheadCrossing[];
  spanned: { bridgeEdge: number; object: CrossedObject }[];
}

/** The ends of two edges on one level can touch once their coordinates are rounded. */
const ROUNDING_TOLERANCE_M = 3;

function sharesJunction({ network }: ImportContext, edge: number, otherEdge: number): boolean {
  const start = network.headNode[toDirectedEdge(edge, BACKWARD)];
  const end = network.headNode[toDirectedEdge(edge, FORWARD)];
  const otherStart = network.headNode[toDirectedEdge(otherEdge, BACKWARD)];
  const otherEnd = network.headNode[toDirectedEdge(otherEdge, FORWARD)];
  return start === otherStart || start === otherEnd || end === otherStart || end === otherEnd;
}

function isAtEdgeEnd({ network }: ImportContext, { edge, offsetM }: EdgePosition): boolean {
  return Math.min(offsetM, network.lengthM[edge] - offsetM) <= ROUNDING_TOLERANCE_M;
}

function addRoadCrossings(context: ImportContext, upperEdge: number, crossings: Crossings): void {
  const { network } = context;
  const { level } = getEdgeProfile(context, upperEdge);
  const isUnderground = hasEdgeFlag(network, upperEdge, EdgeFlag.Tunnel) && level < GROUND_LEVEL;
  if (isUnderground || hasEdgeFlag(network, upperEdge, EdgeFlag.Ferry)) {
    return;
  }
  const mayBeBeneath = (edge: number) => {
    const lowerLevel = getEdgeProfile(context, edge).level;
    const isUndecided = lowerLevel === level && !sharesJunction(context, upperEdge, edge);
    return (lowerLevel < level || isUndecided) && !hasEdgeFlag(network, edge, EdgeFlag.Ferry);
  };
  const line = getEdgeMapNodes(context, upperEdge);
  for (const { edge, offsetM, point } of findIntersections(context, line, mayBeBeneath)) {
    const lower = { edge, offsetM };
    const upper = { edge: upperEdge, offsetM: projectOntoEdge(network, upperEdge, point).offsetM };
    const isSameLevel = getEdgeProfile(context, edge).level === level;
    if (isSameLevel && isAtEdgeEnd(context, lower) && isAtEdgeEnd(context, upper)) {
      continue;
    }
    crossings.overhead.push({
      point,
      lower,
      upper,
      upperWayId: network.osmWayId[upperEdge],
      upperObject: { kind: 'road', name: getEdgeLabel(context, upperEdge) },
    });
    const object: CrossedObject = { kind: 'road', name: getEdgeLabel(context, edge) };
    crossings.spanned.push({ bridgeEdge: upperEdge, object });
  }
}

function addLineCrossings(
  context: ImportContext,
  way: number,
  line: Int32Array,
  crossings: Crossings,
) {
  const { network, map } = context;
  const profile = map.lines.profiles[way];
  const mayBeBeneath = (edge: number) => {
    const { level } = getEdgeProfile(context, edge);
    const isLower = level < profile.level || (level === profile.level && profile.isHeavyRail);
    return isLower && profile.kind !== 'waterway' && !hasEdgeFlag(network, edge, EdgeFlag.Ferry);
  };
  const isCandidate = (edge: number) =>
    mayBeBeneath(edge) || hasEdgeFlag(network, edge, EdgeFlag.Bridge);
  for (const { edge, offsetM, point } of findIntersections(context, line, isCandidate)) {
    if (mayBeBeneath(edge)) {
      const upperWayId = map.lines.osmIds[way];
      const lower = { edge, offsetM };
      crossings.overhead.push({ point, lower, upper: null, upperWayId, upperObject: profile });
    } else if (profile.level < getEdgeProfile(context, edge).level) {
      crossings.spanned.push({ bridgeEdge: edge, object: profile });
    }
  }
}

export function findCrossings(context: ImportContext): Crossings {
  const crossings: Crossings = { overhead: [], spanned: [] };
  for (let edge = 0; edge < context.network.edgeCount; edge++) {
    addRoadCrossings(context, edge, crossings);
  }
  const { lines, nodes } = context.map;
  const references = nodes.resolveIds(lines.nodeIds);
  for (let way = 0; way < lines.count; way++) {
    const wayNodes = references.subarray(lines.firstReference[way], lines.firstReference[way + 1]);
    for (const run of splitAtMissingNodes(wayNodes)) {
      addLineCrossings(context, way, run, crossings);
    }
  }
  return crossings;
}

export function buildGradeSeparations(
  crossings: Crossings,
  edgeCount: number,
): GradeSeparationTable {
  const entries = crossings.overhead.toSorted(
    (a, b) => a.lower.edge - b.lower.edge || a.lower.offsetM - b.lower.offsetM,
  );
  const lowerEdges = entries.map(({ lower }) => lower.edge);
  return {
    firstEntry: groupIndexesByKey(lowerEdges, edgeCount).first,
    lowerOffsetM: Float32Array.from(entries, ({ lower }) => lower.offsetM),
    upperEdge: Int32Array.from(entries, ({ upper }) => upper?.edge ?? NO_EDGE),
    upperOffsetM: Float32Array.from(entries, ({ upper }) => upper?.offsetM ?? 0),
  };
}
