/** Each rule takes a path of moves, and returns a description of each violation. */
import { getBearingDeg, getTurnAngleDeg } from '@spanwise/core';
import { exceedsLimit, findTagViolation, isDirectionAllowed, isLocalAccess } from './tagRules.ts';

const MINOR_ROAD = /^(residential|living_street|service|track|pedestrian)$/;
const ACCESS_ALLOWANCE_M = 2000;
const HAIRPIN_DEG = 160;
/** The bearing of a shorter segment says little about the road. */
const MIN_HAIRPIN_ARM_M = 30;

function checkTags({ vehicle }, moves) {
  return moves.flatMap(({ segment: { way }, isForward, endNode }, index) => {
    const passedNode = index < moves.length - 1 ? endNode : null;
    const reasons = [
      findTagViolation(way.tags, vehicle, isForward),
      !isDirectionAllowed(way.tags, isForward) && 'oneway',
      passedNode && findTagViolation(passedNode.tags, vehicle, isForward),
    ];
    return reasons.filter(Boolean).map(reason => `${reason} on way ${way.id}`);
  });
}

function isStructureClosed({ vehicle, permit }, { id, restricted, maxHeightM, maxMassT }) {
  return (
    permit.excludedStructureIds.includes(id) ||
    (restricted && !permit.conditions.some(({ structureId }) => structureId === id)) ||
    exceedsLimit(vehicle, 'heightM', maxHeightM) ||
    exceedsLimit(vehicle, 'grossMassT', maxMassT)
  );
}

/** A structure on a deck or in a bore covers its whole way. Any other is a point on its segment. */
function isStructurePassed(structure, { segment, fromFraction, toFraction }) {
  const isOnMove = (structure.fraction - fromFraction) * (structure.fraction - toFraction) < 0;
  const { bridge, tunnel } = segment.way.tags;
  return bridge === 'yes' || tunnel === 'yes' || (segment === structure.segment && isOnMove);
}

function checkStructures(trip, moves) {
  return moves.flatMap(move =>
    (trip.records.structuresByWay.get(move.segment.way) ?? [])
      .filter(structure => isStructurePassed(structure, move) && isStructureClosed(trip, structure))
      .map(structure => `structure ${structure.id} on way ${move.segment.way.id}`),
  );
}

function getCountedLines({ records, permit }, way) {
  return (records.linesByWay.get(way) ?? []).filter(line => permit.networks.includes(line.network));
}

function checkNetworkLines(trip, moves) {
  const { records, vehicle } = trip;
  return moves.flatMap(({ segment: { way } }) => {
    const countedLines = getCountedLines(trip, way);
    const isBanned = countedLines.length > 0 && countedLines.every(line => line.prohibited);
    const isLimited = records.linesByWay
      .get(way)
      ?.some(
        line =>
          exceedsLimit(vehicle, 'heightM', line.maxHeightM) ||
          (line.dgProhibited && vehicle.dgClass !== null),
      );
    return isBanned || isLimited ? [`network line on way ${way.id}`] : [];
  });
}

function getMemberIds({ members }, role, type) {
  return members
    .filter(member => member.role === role && member.type === type)
    .map(({ ref }) => ref);
}

/** `exits` are the moves by which the path leaves each way, and its last move. */
function breaksRestriction(restriction, exits) {
  const value = restriction.tags['restriction:hgv'] ?? restriction.tags.restriction ?? '';
  const [viaNodeId] = getMemberIds(restriction, 'via', 'node');
  const wayIds = ['from', 'via', 'to'].flatMap(role => getMemberIds(restriction, role, 'way'));
  return exits.slice(0, -1).some((exit, index) => {
    if (exit.segment.way.id !== wayIds[0] || (viaNodeId && exit.endNode?.id !== viaNodeId)) {
      return false;
    }
    const isFollowed = wayIds.every((wayId, step) => exits[index + step]?.segment.way.id === wayId);
    return isFollowed
      ? /^no_\w+(turn|on)$/.test(value)
      : value.startsWith('only_') && viaNodeId !== undefined;
  });
}

function checkTurnRestrictions({ map }, moves) {
  const exits = moves.filter((move, index) => move.segment.way !== moves[index + 1]?.segment.way);
  const wayIds = new Set(exits.map(exit => exit.segment.way.id));
  return map.turnRestrictions
    .filter(restriction => wayIds.has(getMemberIds(restriction, 'from', 'way')[0]))
    .filter(restriction => getMemberIds(restriction, 'to', 'way').length === 1)
    .filter(
      restriction => !/hgv/.test(restriction.tags.except) && breaksRestriction(restriction, exits),
    )
    .map(restriction => `turn restriction ${restriction.id}`);
}

function getMoveBearingDeg({ segment, isForward }) {
  return (getBearingDeg(...segment.nodes) + (isForward ? 0 : 180)) % 360;
}

function checkReversals({ vehicle }, moves) {
  const isLong = vehicle.handling === 'long_combination' || vehicle.lengthM > 25;
  return moves.slice(1).flatMap((move, index) => {
    const previous = moves[index];
    const isTurnBack = move.segment === previous.segment && move.isForward !== previous.isForward;
    const isHairpin =
      Math.min(move.lengthM, previous.lengthM) >= MIN_HAIRPIN_ARM_M &&
      Math.abs(getTurnAngleDeg(getMoveBearingDeg(previous), getMoveBearingDeg(move))) > HAIRPIN_DEG;
    const isForbidden = (isTurnBack || (isLong && isHairpin)) && !previous.allowsTurnBack;
    return isForbidden ? [`reversal onto way ${move.segment.way.id}`] : [];
  });
}

/** Whether every way from the segment to a main road passes a private road or gate. */
function isEnclosed(segment) {
  const reached = new Set([segment]);
  for (const { way, nodes } of reached) {
    if (!MINOR_ROAD.test(way.tags.highway)) {
      return false;
    }
    nodes
      .filter(node => !isLocalAccess(node.tags))
      .flatMap(node => node.segments)
      .filter(next => !isLocalAccess(next.way.tags))
      .forEach(next => reached.add(next));
  }
  return true;
}

function checkLocalAccess(_trip, moves) {
  const isPublic = ({ segment }) => !isLocalAccess(segment.way.tags) && !isEnclosed(segment);
  const viaIndex = moves.findIndex(move => move.endsAtVia) + 1;
  return [moves.slice(0, viaIndex), moves.slice(viaIndex)]
    .flatMap(leg => leg.slice(leg.findIndex(isPublic), leg.findLastIndex(isPublic)))
    .filter(({ segment }) => isLocalAccess(segment.way.tags))
    .map(({ segment }) => `through traffic on way ${segment.way.id}`);
}

/** Every rule except the network share. */
export function findPathViolations(trip, moves) {
  const rules = [
    checkTags,
    checkStructures,
    checkNetworkLines,
    checkTurnRestrictions,
    checkReversals,
    checkLocalAccess,
  ];
  return [...new Set(rules.flatMap(checkRule => checkRule(trip, moves)))];
}

export function isOnNetwork(trip, { way }) {
  return getCountedLines(trip, way).some(line => !line.prohibited);
}

/** The meters that count toward the network share, and those of them that are off the network. */
export function measureNetworkShare(moves, isApproved) {
  const totalM = moves.reduce((sumM, move) => sumM + move.lengthM, 0);
  let [startM, countedM, offNetworkM] = [0, 0, 0];
  for (const { segment, lengthM } of moves) {
    const overlapM =
      Math.min(startM + lengthM, totalM - ACCESS_ALLOWANCE_M) -
      Math.max(startM, ACCESS_ALLOWANCE_M);
    if (overlapM > 0 && segment.way.tags.route !== 'ferry') {
      countedM += overlapM;
      offNetworkM += isApproved(segment) ? 0 : overlapM;
    }
    startM += lengthM;
  }
  return { countedM, offNetworkM };
}
