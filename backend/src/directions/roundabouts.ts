import {
  getBearingDeg,
  getTurnAngleDeg,
  REGION_RULES,
  type LatLon,
  type TurnDirection,
} from '@spanwise/core';
import {
  EdgeFlag,
  FeatureKind,
  getEdge,
  getOutgoingEdges,
  getPointOnEdge,
  hasEdgeFlag,
  isRoundabout,
  reverseDirectedEdge,
  toEdgeOffsetM,
  type RoadGraph,
} from '../roads/index.ts';
import type { Instruction } from './instruction.ts';
import { getEntryBearingDeg, getExitBearingDeg, type MeasuredLeg } from './measuredLeg.ts';
import { getTurnDirection } from './turnDirection.ts';

/** Arms curve into a roundabout, so their headings are taken between these distances from it. */
const ARM_NEAR_M = 15;
const ARM_FAR_M = 50;
/** A sharp turn toward the kerb that passes other exits has in fact gone all the way round. */
const FULL_CIRCLE_DEG = 140;

/** Any arm that a motor vehicle can leave by counts, even one that is closed to trucks. */
function isExit(graph: RoadGraph, directedEdge: number): boolean {
  const excludedFlags = EdgeFlag.Roundabout | EdgeFlag.NoMotorVehicles;
  return (
    graph.isDirectionOpen[directedEdge] === 1 &&
    !hasEdgeFlag(graph, getEdge(directedEdge), excludedFlags)
  );
}

/** The point `distanceM` along the road after a junction, or before it when negative. */
function getPointFromJunction(
  { graph, edges }: MeasuredLeg,
  junction: number,
  distanceM: number,
): LatLon {
  const { lengthM } = graph;
  let index = junction;
  let offsetM = distanceM;
  while (offsetM < 0 && index > 0) {
    index--;
    offsetM += lengthM[getEdge(edges[index])];
  }
  while (offsetM > lengthM[getEdge(edges[index])] && index < edges.length - 1) {
    offsetM -= lengthM[getEdge(edges[index])];
    index++;
  }
  return getPointOnEdge(graph, getEdge(edges[index]), toEdgeOffsetM(graph, edges[index], offsetM));
}

/** Null when the leg ends too near the junction to give a heading. */
function measureArmDeg(
  leg: MeasuredLeg,
  junction: number,
  fromM: number,
  toM: number,
): number | null {
  const from = getPointFromJunction(leg, junction, fromM);
  const to = getPointFromJunction(leg, junction, toM);
  return from.lat === to.lat && from.lon === to.lon ? null : getBearingDeg(from, to);
}

function getOverallDirection(
  leg: MeasuredLeg,
  entry: number,
  exit: number,
  exitNumber: number,
): TurnDirection {
  const angleDeg = getTurnAngleDeg(
    measureArmDeg(leg, entry, -ARM_FAR_M, -ARM_NEAR_M) ?? getEntryBearingDeg(leg, entry),
    measureArmDeg(leg, exit, ARM_NEAR_M, ARM_FAR_M) ?? getExitBearingDeg(leg, exit),
  );
  const kerbSign = REGION_RULES[leg.graph.region].drivingSide === 'left' ? -1 : 1;
  const isFullCircle = exitNumber > 1 && angleDeg * kerbSign > FULL_CIRCLE_DEG;
  return isFullCircle ? 'u_turn' : getTurnDirection(angleDeg);
}

function describeRoundabout(leg: MeasuredLeg, firstJunction: number): Instruction {
  const { graph, edges } = leg;
  let exitNumber = 1;
  for (let junction = firstJunction + 1; junction < edges.length; junction++) {
    if (!isRoundabout(graph, edges[junction])) {
      const direction = getOverallDirection(leg, firstJunction, junction, exitNumber);
      return { type: 'roundabout', direction, exitNumber, firstJunction, lastJunction: junction };
    }
    const node = graph.headNode[edges[junction - 1]];
    for (let entry = graph.firstOutgoing[node]; entry < graph.firstOutgoing[node + 1]; entry++) {
      exitNumber += Number(isExit(graph, graph.outgoing[entry]));
    }
  }
  return {
    type: 'roundabout',
    direction: 'straight',
    firstJunction,
    lastJunction: edges.length - 1,
  };
}

function endsAtMiniRoundabout(graph: RoadGraph, directedEdge: number): boolean {
  const { firstEntry, kind, offsetM } = graph.features;
  const edge = getEdge(directedEdge);
  for (let entry = firstEntry[edge]; entry < firstEntry[edge + 1]; entry++) {
    const isAtHead = offsetM[entry] === toEdgeOffsetM(graph, directedEdge, graph.lengthM[edge]);
    if (isAtHead && kind[entry] === FeatureKind.MiniRoundabout) {
      return true;
    }
  }
  return false;
}

function describeMiniRoundabout(leg: MeasuredLeg, junction: number): Instruction {
  const { graph, edges } = leg;
  const from = edges[junction - 1];
  const entryBearingDeg = getEntryBearingDeg(leg, junction);
  const getAngleDeg = (arm: number) => getTurnAngleDeg(entryBearingDeg, graph.startBearingDeg[arm]);
  const angleDeg = getAngleDeg(edges[junction]);
  const isClockwise = REGION_RULES[graph.region].drivingSide === 'left';
  const passedExits = getOutgoingEdges(graph, graph.headNode[from])
    .filter(arm => arm !== reverseDirectedEdge(from) && isExit(graph, arm))
    .filter(arm => (isClockwise ? getAngleDeg(arm) < angleDeg : getAngleDeg(arm) > angleDeg));
  return {
    type: 'roundabout',
    direction: getTurnDirection(angleDeg),
    exitNumber: passedExits.length + 1,
    firstJunction: junction,
    lastJunction: junction,
  };
}

/** Returns null when the junction is not on a roundabout, or only continues round one. */
export function findRoundaboutInstruction(leg: MeasuredLeg, junction: number): Instruction | null {
  const { graph, edges } = leg;
  const from = edges[junction - 1];
  if (isRoundabout(graph, edges[junction])) {
    return isRoundabout(graph, from) ? null : describeRoundabout(leg, junction);
  }
  if (isRoundabout(graph, from)) {
    // The leg began on the roundabout, so the driver has no entry to count exits from.
    const direction = `slight_${REGION_RULES[graph.region].drivingSide}` as const;
    return { type: 'turn', direction, firstJunction: junction, lastJunction: junction };
  }
  return endsAtMiniRoundabout(graph, from) ? describeMiniRoundabout(leg, junction) : null;
}
