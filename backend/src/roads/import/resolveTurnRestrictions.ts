/** Turns restriction relations into banned sequences of directed edges. */
import { getTurnAngleDeg } from '@spanwise/core';
import {
  BACKWARD,
  FORWARD,
  getDirection,
  getEdge,
  getEndBearingDeg,
  getOutgoingEdges,
  toDirectedEdge,
} from '../graph/edges.ts';
import type { VehicleCondition } from '../graph/vehicleConditions.ts';
import type { TurnRule } from '../tags/turnRestriction.ts';
import type { TurnRestriction } from './collectMapData.ts';
import { appendToGroup } from './columns.ts';
import type { ImportContext } from './importContext.ts';

export interface BannedSequence {
  /** Two or more. */
  directedEdges: number[];
  conditions: VehicleCondition[];
}

export interface ResolvedTurnRestrictions {
  sequences: BannedSequence[];
  /** Relations that identify no turn, by their members or by its name. */
  unresolvedCount: number;
}

/** Bounds the search through a malformed relation with many via ways. */
const MAX_PARTIAL_PATHS = 2000;
const MAX_STRAIGHT_ANGLE_DEG = 40;
const MIN_U_TURN_ANGLE_DEG = 160;

const ANGLE_TESTS = new Map<string, (angleDeg: number) => boolean>([
  ['left_turn', angleDeg => angleDeg < -10 && angleDeg > -170],
  ['right_turn', angleDeg => angleDeg > 10 && angleDeg < 170],
  ['straight_on', angleDeg => Math.abs(angleDeg) < 60],
  ['u_turn', angleDeg => Math.abs(angleDeg) > 120],
]);

function getMemberIds({ members }: TurnRestriction, role: string, type: 'node' | 'way'): number[] {
  return members
    .filter(member => member.role === role && member.type === type)
    .map(({ ref }) => ref);
}

function getHeadOsmId({ map, sources }: ImportContext, directedEdge: number): number {
  const edge = getEdge(directedEdge);
  const isForward = getDirection(directedEdge) === FORWARD;
  const point = isForward ? sources.firstPoint[edge + 1] - 1 : sources.firstPoint[edge];
  return map.nodes.osmIds[sources.pointMapNode[point]];
}

/** Every drive from a `from` way, through the via node or along all via ways, onto an exit way. */
function findPaths(
  context: ImportContext,
  restriction: TurnRestriction,
  fromEdges: number[],
  isExitWay: (wayId: number) => boolean,
) {
  const { network } = context;
  const viaNodeIds = getMemberIds(restriction, 'via', 'node');
  const viaWayIds = getMemberIds(restriction, 'via', 'way');
  const getWayId = (directedEdge: number) => network.osmWayId[getEdge(directedEdge)];
  const isThroughNode = viaWayIds.length === 0 && viaNodeIds.length > 0;

  const partialPaths = fromEdges
    .flatMap(edge => [toDirectedEdge(edge, FORWARD), toDirectedEdge(edge, BACKWARD)])
    .filter(from => !isThroughNode || viaNodeIds.includes(getHeadOsmId(context, from)))
    .map(from => [from]);
  const paths: number[][] = [];
  for (const path of partialPaths) {
    const drivenWayIds = path.slice(1).map(getWayId);
    const isViaComplete = viaWayIds.every(wayId => drivenWayIds.includes(wayId));
    for (const next of getOutgoingEdges(network, network.headNode[path[path.length - 1]])) {
      const isUnusedVia =
        viaWayIds.includes(getWayId(next)) && !path.map(getEdge).includes(getEdge(next));
      if (isViaComplete && isExitWay(getWayId(next))) {
        paths.push([...path, next]);
      } else if (isUnusedVia && partialPaths.length < MAX_PARTIAL_PATHS) {
        partialPaths.push([...path, next]);
      }
    }
  }
  return paths;
}

function getPathAngleDeg({ network }: ImportContext, path: number[]): number {
  const exitBearingDeg = network.startBearingDeg[path[path.length - 1]];
  return getTurnAngleDeg(getEndBearingDeg(network, path[0]), exitBearingDeg);
}

/** A member way that is not split at the junction gives several paths. The named turn decides. */
function selectPaths(context: ImportContext, paths: number[][], rule: TurnRule): number[][] {
  const isNamedAngle = ANGLE_TESTS.get(rule.turn) ?? (() => true);
  const namedPaths = paths.filter(path => isNamedAngle(getPathAngleDeg(context, path)));
  return namedPaths.length > 0 ? namedPaths : paths;
}

/** Unlike `ANGLE_TESTS`, gives each angle exactly one name. */
function getTurnName(angleDeg: number): string {
  if (Math.abs(angleDeg) <= MAX_STRAIGHT_ANGLE_DEG) {
    return 'straight_on';
  }
  if (Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG) {
    return 'u_turn';
  }
  return angleDeg < 0 ? 'left_turn' : 'right_turn';
}

/** The paths of each rule. Without a usable `to` way, the name of the turn identifies them. */
function findRulePaths(context: ImportContext, restriction: TurnRestriction, fromEdges: number[]) {
  const toWayIds = getMemberIds(restriction, 'to', 'way');
  const paths = findPaths(context, restriction, fromEdges, wayId => toWayIds.includes(wayId));
  if (paths.length > 0 || !restriction.members.some(({ role }) => role === 'via')) {
    return restriction.rules.map(rule => ({ rule, paths: selectPaths(context, paths, rule) }));
  }
  const exitPaths = findPaths(context, restriction, fromEdges, () => true);
  return restriction.rules.map(rule => ({
    rule,
    paths: exitPaths.filter(path => getTurnName(getPathAngleDeg(context, path)) === rule.turn),
  }));
}

/** Every way of leaving the mandatory paths part-way. */
function findDeviations({ network }: ImportContext, paths: number[][]): number[][] {
  const isMandatory = (sequence: number[]) =>
    paths.some(path => sequence.every((directedEdge, index) => path[index] === directedEdge));
  const deviations: number[][] = [];
  for (const path of paths) {
    for (let length = 1; length < path.length; length++) {
      const nextEdges = getOutgoingEdges(network, network.headNode[path[length - 1]]);
      const sequences = Array.from(nextEdges, next => [...path.slice(0, length), next]);
      deviations.push(...sequences.filter(sequence => !isMandatory(sequence)));
    }
  }
  return deviations;
}

export function resolveTurnRestrictions(context: ImportContext): ResolvedTurnRestrictions {
  const restrictions = context.map.turnRestrictions;
  const fromWayIds = new Set(restrictions.flatMap(item => getMemberIds(item, 'from', 'way')));
  const edgesByWayId = new Map<number, number[]>();
  context.network.osmWayId.forEach((wayId, edge) => {
    if (fromWayIds.has(wayId)) {
      appendToGroup(edgesByWayId, wayId, edge);
    }
  });

  const sequences: BannedSequence[] = [];
  let unresolvedCount = 0;
  for (const restriction of restrictions) {
    const fromEdges = getMemberIds(restriction, 'from', 'way').flatMap(
      wayId => edgesByWayId.get(wayId) ?? [],
    );
    const rulePaths = findRulePaths(context, restriction, fromEdges);
    if (rulePaths.every(({ paths }) => paths.length === 0)) {
      unresolvedCount++;
    }
    for (const { rule, paths } of rulePaths) {
      for (const directedEdges of rule.isMandatory ? findDeviations(context, paths) : paths) {
        sequences.push({ directedEdges, conditions: rule.conditions });
      }
    }
  }
  return { sequences, unresolvedCount };
}
