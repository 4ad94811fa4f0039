/** Bridges, tunnels and fords that the map draws as ways, joined from their pieces and twin decks. */
import { getBoundingBox, getTurnAngleDeg, type LatLon } from '@spanwise/core';
import { getBearingOnEdge, getEdgePoints, getPointOnEdge } from '../../graph/edgeGeometry.ts';
import {
  BACKWARD,
  FORWARD,
  getEdge,
  getOutgoingEdges,
  isOneWay,
  toDirectedEdge,
} from '../../graph/edges.ts';
import { EdgeFlag } from '../../graph/roadGraph.ts';
import { findEdgesNear, projectOntoEdge } from '../../graph/spatialIndex.ts';
import type { RoadStructureType } from '../../graph/structures.ts';
import { appendToGroup } from '../columns.ts';
import { DisjointSets } from '../disjointSets.ts';
import type { CrossedObject, Crossings } from '../findCrossings.ts';
import { getEdgeLabel, getEdgeProfile, type ImportContext } from '../importContext.ts';
import type { StructureDraft } from './structureDraft.ts';
import { nameAfterRoad, nameBridge, nameTunnel } from './structureNames.ts';

const MAX_TWIN_DISTANCE_M = 40;
const MIN_OPPOSITE_ANGLE_DEG = 150;

/** Two pieces that meet end to end are one structure. Where more meet, only those of one road are. */
function isSameStructure(context: ImportContext, edge: number, other: number, pieceCount: number) {
  const name = getEdgeProfile(context, edge).structureName;
  const otherName = getEdgeProfile(context, other).structureName;
  if (name !== null && otherName !== null) {
    return name === otherName;
  }
  return pieceCount === 2 || getEdgeLabel(context, edge) === getEdgeLabel(context, other);
}

/** The edges beside a one-way edge that carry the same road the other way. */
function findOppositeCarriageways(context: ImportContext, edge: number): number[] {
  const { network } = context;
  const label = getEdgeLabel(context, edge);
  if (label === null || !isOneWay(network, edge)) {
    return [];
  }
  const getHeadingDeg = (oneWayEdge: number, bearingDeg: number) =>
    network.isDirectionOpen[toDirectedEdge(oneWayEdge, FORWARD)]
      ? bearingDeg
      : (bearingDeg + 180) % 360;
  const middleM = network.lengthM[edge] / 2;
  const headingDeg = getHeadingDeg(edge, getBearingOnEdge(network, edge, middleM));
  return findEdgesNear(network, getPointOnEdge(network, edge, middleM), MAX_TWIN_DISTANCE_M)
    .filter(other => isOneWay(network, other.edge) && getEdgeLabel(context, other.edge) === label)
    .filter(other => {
      const angleDeg = getTurnAngleDeg(headingDeg, getHeadingDeg(other.edge, other.bearingDeg));
      return Math.abs(angleDeg) >= MIN_OPPOSITE_ANGLE_DEG;
    })
    .map(other => other.edge);
}

function groupPieces(context: ImportContext, flag: number): number[][] {
  const { network } = context;
  const isPiece = (edge: number) => (getEdgeProfile(context, edge).flags & flag) !== 0;
  const sets = new DisjointSets();
  const pieces: number[] = [];
  for (let edge = 0; edge < network.edgeCount; edge++) {
    if (!isPiece(edge)) {
      continue;
    }
    pieces.push(edge);
    findOppositeCarriageways(context, edge)
      .filter(isPiece)
      .forEach(other => sets.joinSets(edge, other));
    for (const direction of [FORWARD, BACKWARD]) {
      const node = network.headNode[toDirectedEdge(edge, direction)];
      const neighbors = getOutgoingEdges(network, node).map(getEdge).filter(isPiece);
      neighbors
        .filter(other => isSameStructure(context, edge, other, neighbors.length))
        .forEach(other => sets.joinSets(edge, other));
    }
  }
  return sets.groupItems(pieces, edge => edge);
}

/** The point of the structure's roadway that is nearest to its center. */
function findCenterPoint({ network }: ImportContext, edges: number[]): LatLon {
  const box = getBoundingBox(edges.flatMap(edge => getEdgePoints(network, edge)));
  const center = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const projections = edges.map(edge => projectOntoEdge(network, edge, center));
  return projections.sort((a, b) => a.distanceM - b.distanceM)[0].point;
}

function findStructuresOfType(
  context: ImportContext,
  type: RoadStructureType,
  flag: number,
  createName: (roadLabel: string | null, edges: number[]) => string,
): StructureDraft[] {
  const { lengthM, osmWayId } = context.network;
  return groupPieces(context, flag).map(pieces => {
    const edges = pieces.toSorted((a, b) => lengthM[b] - lengthM[a]);
    const ownName = edges.map(edge => getEdgeProfile(context, edge).structureName).find(Boolean);
    const roadLabel = edges.map(edge => getEdgeLabel(context, edge)).find(Boolean) ?? null;
    return {
      type,
      osmIds: [Math.min(...edges.map(edge => osmWayId[edge]))],
      name: ownName ?? createName(roadLabel, edges),
      point: findCenterPoint(context, edges),
      spans: pieces.map(edge => ({ edge, startM: 0, endM: lengthM[edge] })),
    };
  });
}

export function findWayStructures(context: ImportContext, crossings: Crossings): StructureDraft[] {
  const spannedByEdge = new Map<number, CrossedObject[]>();
  for (const { bridgeEdge, object } of crossings.spanned) {
    appendToGroup(spannedByEdge, bridgeEdge, object);
  }
  const getSpanned = (edges: number[]) => edges.flatMap(edge => spannedByEdge.get(edge) ?? []);
  return [
    ...findStructuresOfType(context, 'bridge', EdgeFlag.Bridge, (label, edges) =>
      nameBridge(label, getSpanned(edges)),
    ),
    ...findStructuresOfType(context, 'tunnel', EdgeFlag.Tunnel, nameTunnel),
    ...findStructuresOfType(context, 'ford', EdgeFlag.Ford, label => nameAfterRoad(label, 'ford')),
  ];
}
