import { REGION_RULES, type Maneuver } from '@spanwise/core';
import {
  getEdge,
  getOptionalString,
  getRoadName,
  getRoadNumber,
  isRoundabout,
  NO_STRING,
  reverseDirectedEdge,
  type RoadGraph,
  type RoadPath,
} from '../roads/index.ts';
import { classifyJunction } from './classifyJunction.ts';
import { combineTurns, extendThroughSlipLane } from './combineTurns.ts';
import type { Instruction } from './instruction.ts';
import { buildLanes } from './lanes.ts';
import { measureLegs, type MeasuredLeg } from './measuredLeg.ts';
import { isLink } from './roadComparison.ts';
import { findRoundaboutInstruction } from './roundabouts.ts';
import { getSilentJunctions } from './silentJunctions.ts';

/** A null result is cached, so it may depend only on the junction's two edges and their bearings. */
function findInstruction(leg: MeasuredLeg, junction: number): Instruction | null {
  const roundabout = findRoundaboutInstruction(leg, junction);
  if (roundabout || isRoundabout(leg.graph, leg.edges[junction])) {
    return roundabout;
  }
  const classification = classifyJunction(leg, junction);
  if (!classification) {
    return null;
  }
  const { type, direction } = classification;
  return extendThroughSlipLane(leg, {
    type,
    direction,
    firstJunction: junction,
    lastJunction: junction,
  });
}

function findInstructions(leg: MeasuredLeg): Instruction[] {
  const instructions: Instruction[] = [];
  const silentJunctions = getSilentJunctions(leg.graph);
  for (let junction = 1; junction < leg.edges.length; junction++) {
    if (silentJunctions.hasJunction(leg, junction)) {
      continue;
    }
    const instruction = findInstruction(leg, junction);
    if (instruction) {
      const previous = instructions.at(-1);
      const combined = previous && combineTurns(leg, previous, instruction);
      if (combined) {
        instructions.pop();
      }
      instructions.push(combined ?? instruction);
      junction = instruction.lastJunction;
    } else {
      silentJunctions.addJunction(leg, junction);
    }
  }
  return instructions;
}

/** An unnamed link or roundabout goes by the name of the road that it leads to. */
function findNamingEdge({ graph, edges }: MeasuredLeg, firstIndex: number): number {
  for (let index = firstIndex; index < edges.length; index++) {
    const edge = getEdge(edges[index]);
    const hasLabel =
      graph.nameStringId[edge] !== NO_STRING || graph.numberStringId[edge] !== NO_STRING;
    if (hasLabel || !(isLink(graph, edges[index]) || isRoundabout(graph, edges[index]))) {
      return edge;
    }
  }
  return getEdge(edges[firstIndex]);
}

function createManeuver(
  graph: RoadGraph,
  type: Maneuver['type'],
  offsetM: number,
  edge: number,
): Maneuver {
  return {
    type,
    direction: 'straight',
    distanceFromStartM: Math.round(offsetM),
    drivingSide: REGION_RULES[graph.region].drivingSide,
    roadName: getRoadName(graph, edge),
    roadNumber: getRoadNumber(graph, edge),
  };
}

function toManeuver(leg: MeasuredLeg, instruction: Instruction): Maneuver {
  const { graph, edges, offsetsM } = leg;
  const { type, direction, exitNumber, firstJunction, lastJunction } = instruction;
  const maneuver = createManeuver(
    graph,
    type,
    offsetsM[firstJunction],
    findNamingEdge(leg, lastJunction),
  );
  maneuver.direction = direction;
  if (exitNumber !== undefined) {
    maneuver.exitNumber = exitNumber;
  }
  const signedEdge = edges[type === 'roundabout' ? lastJunction : firstJunction];
  const toward = getOptionalString(graph.strings, graph.towardStringId[signedEdge]);
  if (toward !== null) {
    maneuver.toward = toward;
  }
  const turnLanes = getOptionalString(
    graph.strings,
    graph.turnLanesStringId[edges[firstJunction - 1]],
  );
  const lanes = turnLanes !== null && type !== 'merge' && buildLanes(turnLanes, maneuver);
  if (lanes) {
    maneuver.lanes = lanes;
  }
  return maneuver;
}

/** The via point, or the arrival when there is no `nextLeg`. */
function createStop({ graph, edges, offsetsM }: MeasuredLeg, nextLeg?: MeasuredLeg): Maneuver {
  const lastEdge = edges[edges.length - 1];
  const stop = createManeuver(
    graph,
    nextLeg ? 'via' : 'arrive',
    offsetsM[edges.length],
    getEdge(lastEdge),
  );
  if (nextLeg?.edges[0] === reverseDirectedEdge(lastEdge)) {
    stop.direction = 'u_turn';
  }
  return stop;
}

export function buildManeuvers(graph: RoadGraph, path: RoadPath): Maneuver[] {
  const legs = measureLegs(graph, path);
  const maneuvers = [createManeuver(graph, 'depart', 0, findNamingEdge(legs[0], 0))];
  legs.forEach((leg, index) => {
    for (const instruction of findInstructions(leg)) {
      maneuvers.push(toManeuver(leg, instruction));
    }
    maneuvers.push(createStop(leg, legs.at(index + 1)));
  });
  return maneuvers;
}
