/** Underpasses, level crossings and fords that are known only as points on a road. */
import { getDistanceM, METERS_PER_DEGREE, type LatLon } from '@spanwise/core';
import { getPointOnEdge } from '../../graph/edgeGeometry.ts';
import { hasEdgeFlag } from '../../graph/edges.ts';
import type { EdgePosition } from '../../graph/gradeSeparations.ts';
import { EdgeFlag } from '../../graph/roadGraph.ts';
import { appendToGroup } from '../columns.ts';
import { DisjointSets } from '../disjointSets.ts';
import type { Crossings } from '../findCrossings.ts';
import { getEdgeLabel, type ImportContext } from '../importContext.ts';
import type { StructureDraft } from './structureDraft.ts';
import { nameAfterRoad, nameUnderpass } from './structureNames.ts';

interface RoadPoint extends EdgePosition {
  point: LatLon;
}

/** Twin decks or parallel tracks within this distance on one road are one structure. */
const MERGE_DISTANCE_M = 40;
/** The map gives a center line, so the structure is taken to reach this far on each side. */
const HALF_WIDTH_M = 5;

function isSameStructure(context: ImportContext, a: RoadPoint, b: RoadPoint): boolean {
  const { osmWayId } = context.network;
  const distanceM = getDistanceM(a.point, b.point);
  if (distanceM > MERGE_DISTANCE_M) {
    return false;
  }
  const label = getEdgeLabel(context, a.edge);
  const isSameRoad = label !== null && label === getEdgeLabel(context, b.edge);
  return distanceM < 1 || isSameRoad || osmWayId[a.edge] === osmWayId[b.edge];
}

function groupPoints<Item extends RoadPoint>(context: ImportContext, items: Item[]): Item[][] {
  const sorted = items.toSorted((a, b) => a.point.lat - b.point.lat || a.point.lon - b.point.lon);
  const sets = new DisjointSets();
  sorted.forEach((item, index) => {
    const maxLat = item.point.lat + MERGE_DISTANCE_M / METERS_PER_DEGREE;
    for (let next = index + 1; next < sorted.length && sorted[next].point.lat <= maxLat; next++) {
      if (isSameStructure(context, item, sorted[next])) {
        sets.joinSets(index, next);
      }
    }
  });
  return sets.groupItems(sorted, (_, index) => index);
}

function locateGroup({ network }: ImportContext, group: RoadPoint[]) {
  const offsetsByEdge = new Map<number, number[]>();
  group.forEach(({ edge, offsetM }) => appendToGroup(offsetsByEdge, edge, offsetM));
  const spans = [...offsetsByEdge].map(([edge, offsetsM]) => ({
    edge,
    startM: Math.max(0, Math.min(...offsetsM) - HALF_WIDTH_M),
    endM: Math.min(network.lengthM[edge], Math.max(...offsetsM) + HALF_WIDTH_M),
  }));
  return { point: group[Math.floor(group.length / 2)].point, spans };
}

/** A road in a tunnel is left out, since the tunnel is already a structure with a clearance. */
export function findUnderpasses(context: ImportContext, crossings: Crossings): StructureDraft[] {
  const { network } = context;
  const items = crossings.overhead
    .filter(({ lower }) => !hasEdgeFlag(network, lower.edge, EdgeFlag.Tunnel))
    .map(crossing => ({ ...crossing, ...crossing.lower }));
  return groupPoints(context, items).map(group => {
    const lowerWayId = Math.min(...group.map(({ edge }) => network.osmWayId[edge]));
    const upperObjects = group.map(({ upperObject }) => upperObject);
    return {
      type: 'underpass',
      osmIds: [lowerWayId, Math.min(...group.map(({ upperWayId }) => upperWayId))],
      name: nameUnderpass(getEdgeLabel(context, group[0].edge), upperObjects),
      ...locateGroup(context, group),
    };
  });
}

export function findNodeStructures(
  context: ImportContext,
  type: 'ford' | 'level_crossing',
): StructureDraft[] {
  const items = context.visits
    .filter(({ profile }) => profile.structureType === type)
    .map(visit => ({
      ...visit,
      point: getPointOnEdge(context.network, visit.edge, visit.offsetM),
    }));
  return groupPoints(context, items).map(group => ({
    type,
    osmIds: [Math.min(...group.map(({ osmNodeId }) => osmNodeId))],
    name: nameAfterRoad(getEdgeLabel(context, group[0].edge), type.replace('_', ' ')),
    ...locateGroup(context, group),
  }));
}
