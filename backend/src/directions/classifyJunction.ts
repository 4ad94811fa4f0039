/** Decides whether a junction needs an instruction, from its angles and the other ways on. */
import { getTurnAngleDeg, type Maneuver, type TurnDirection } from '@spanwise/core';
import {
  getEdge,
  getEndBearingDeg,
  getOutgoingEdges,
  getSpeedLimitKmh,
  isFerry,
  isOneWay,
  reverseDirectedEdge,
  RoadClass,
  type RoadGraph,
} from '../roads/index.ts';
import { getEntryBearingDeg, getExitBearingDeg, type MeasuredLeg } from './measuredLeg.ts';
import {
  getRoadClass,
  isLink,
  isNegligibleBeside,
  isSameRoad,
  isSameRoadway,
} from './roadComparison.ts';
import { getTurnDirection, MAX_SLIGHT_DEG } from './turnDirection.ts';

type Classification = Pick<Maneuver, 'type' | 'direction'>;

interface Branch {
  directedEdge: number;
  angleDeg: number;
}

interface Junction {
  from: number;
  taken: Branch;
  /** The straightest other way on that a driver could take for the route. */
  alternative: Branch | null;
  /** True when other branches lead ahead on both sides of the route. */
  isMiddleBranch: boolean;
}

/** One branch reads as straighter than another when it deviates this much less. */
const CLEAR_MARGIN_DEG = 20;
/** A road that keeps its name through a greater angle turns, rather than bends. */
const MAX_BEND_DEG = 65;
const MIN_EXPRESSWAY_SPEED_KMH = 80;

function leadsAhead({ angleDeg }: Branch): boolean {
  return Math.abs(angleDeg) <= MAX_SLIGHT_DEG;
}

function describeJunction(leg: MeasuredLeg, junction: number): Junction {
  const { graph, edges } = leg;
  const from = edges[junction - 1];
  const to = edges[junction];
  const node = graph.headNode[from];
  const entryBearingDeg = getEntryBearingDeg(leg, junction);
  const takenAngleDeg = getTurnAngleDeg(entryBearingDeg, getExitBearingDeg(leg, junction));
  let alternative: Branch | null = null;
  let hasLeftBranch = false;
  let hasRightBranch = false;
  for (let entry = graph.firstOutgoing[node]; entry < graph.firstOutgoing[node + 1]; entry++) {
    const other = graph.outgoing[entry];
    const isChoice =
      graph.isDirectionOpen[other] === 1 &&
      !isSameRoadway(graph, other, to) &&
      !isSameRoadway(graph, other, reverseDirectedEdge(from));
    if (!isChoice || isNegligibleBeside(graph, other, to)) {
      continue;
    }
    const angleDeg = getTurnAngleDeg(entryBearingDeg, graph.startBearingDeg[other]);
    const branch = { directedEdge: other, angleDeg };
    hasLeftBranch ||= leadsAhead(branch) && angleDeg < takenAngleDeg;
    hasRightBranch ||= leadsAhead(branch) && angleDeg > takenAngleDeg;
    if (!alternative || Math.abs(angleDeg) < Math.abs(alternative.angleDeg)) {
      alternative = branch;
    }
  }
  const taken = { directedEdge: to, angleDeg: takenAngleDeg };
  return { from, taken, alternative, isMiddleBranch: hasLeftBranch && hasRightBranch };
}

/** The main line of a motorway, or of a fast divided trunk road. */
function isExpressway(graph: RoadGraph, directedEdge: number): boolean {
  const roadClass = getRoadClass(graph, directedEdge);
  const isFastTrunk =
    roadClass === RoadClass.Trunk &&
    isOneWay(graph, getEdge(directedEdge)) &&
    (getSpeedLimitKmh(graph, directedEdge) ?? Infinity) >= MIN_EXPRESSWAY_SPEED_KMH;
  return (roadClass === RoadClass.Motorway || isFastTrunk) && !isLink(graph, directedEdge);
}

/** Where two branches both lead ahead, the side of the route relative to the other. Else null. */
function getForkDirection({ taken, alternative, isMiddleBranch }: Junction): TurnDirection | null {
  if (!alternative || !leadsAhead(taken) || !leadsAhead(alternative)) {
    return null;
  }
  if (isMiddleBranch) {
    return 'straight';
  }
  return taken.angleDeg < alternative.angleDeg ? 'slight_left' : 'slight_right';
}

function getBranchDirection(junction: Junction): TurnDirection {
  return getForkDirection(junction) ?? getTurnDirection(junction.taken.angleDeg);
}

/** A ramp that converges on the main line from the left merges to the right. */
function getMergeDirection(graph: RoadGraph, ramp: number): TurnDirection {
  const mainLine = getOutgoingEdges(graph, graph.headNode[ramp])
    .map(reverseDirectedEdge)
    .find(incoming => incoming !== ramp && graph.isDirectionOpen[incoming] === 1);
  if (mainLine === undefined) {
    return 'straight';
  }
  const angleDeg = getTurnAngleDeg(
    getEndBearingDeg(graph, mainLine),
    getEndBearingDeg(graph, ramp),
  );
  return angleDeg > 0 ? 'slight_right' : 'slight_left';
}

function classifyRamp(graph: RoadGraph, junction: Junction): Classification | null {
  const { from, taken, alternative } = junction;
  const to = taken.directedEdge;
  const isShallow = Math.abs(taken.angleDeg) <= MAX_BEND_DEG;
  const isFromMotorway = getRoadClass(graph, from) === RoadClass.Motorway;
  const isToMotorway = getRoadClass(graph, to) === RoadClass.Motorway;
  if (
    isLink(graph, from) &&
    isExpressway(graph, to) &&
    !alternative &&
    (isShallow || isToMotorway)
  ) {
    return { type: 'merge', direction: getMergeDirection(graph, from) };
  }
  if (!isLink(graph, to)) {
    return null;
  }
  if (alternative && isExpressway(graph, from) && (isShallow || isFromMotorway)) {
    return { type: 'off_ramp', direction: getBranchDirection(junction) };
  }
  return isToMotorway && !isFromMotorway
    ? { type: 'on_ramp', direction: getBranchDirection(junction) }
    : null;
}

/** True when a driver who is told nothing would follow the route. */
function isObvious(graph: RoadGraph, { from, taken, alternative }: Junction): boolean {
  const to = taken.directedEdge;
  const deviationDeg = Math.abs(taken.angleDeg);
  const staysOnRoad = isSameRoad(graph, from, to);
  if (!alternative) {
    // With one-way arms, even the only way on is a turn to the driver.
    const isBend = staysOnRoad && (deviationDeg <= MAX_BEND_DEG || !isOneWay(graph, getEdge(to)));
    return deviationDeg <= MAX_SLIGHT_DEG || isBend;
  }
  if (deviationDeg > (staysOnRoad ? MAX_BEND_DEG : MAX_SLIGHT_DEG)) {
    return false;
  }
  const other = alternative.directedEdge;
  const otherDeviationDeg = Math.abs(alternative.angleDeg);
  const leavesRoad = isLink(graph, to) ? !isLink(graph, from) : !staysOnRoad;
  if (
    leavesRoad &&
    isSameRoad(graph, from, other) &&
    !isLink(graph, other) &&
    otherDeviationDeg <= MAX_SLIGHT_DEG
  ) {
    return false;
  }
  const isOtherMinor =
    !isLink(graph, to) &&
    (isLink(graph, other) || getRoadClass(graph, other) > getRoadClass(graph, to));
  return otherDeviationDeg - deviationDeg >= (isOtherMinor ? -CLEAR_MARGIN_DEG : CLEAR_MARGIN_DEG);
}

/** Returns null where the driver needs no instruction. */
export function classifyJunction(leg: MeasuredLeg, junctionIndex: number): Classification | null {
  const { graph, edges } = leg;
  const from = edges[junctionIndex - 1];
  const to = edges[junctionIndex];
  if (isFerry(graph, from) !== isFerry(graph, to)) {
    return { type: isFerry(graph, to) ? 'ferry' : 'turn', direction: 'straight' };
  }
  const node = graph.headNode[from];
  const armCount = graph.firstOutgoing[node + 1] - graph.firstOutgoing[node];
  if (to === reverseDirectedEdge(from)) {
    return { type: 'turn', direction: 'u_turn' };
  }
  if (armCount <= 2 || isFerry(graph, to)) {
    return null;
  }
  const junction = describeJunction(leg, junctionIndex);
  const ramp = classifyRamp(graph, junction);
  if (ramp || isObvious(graph, junction)) {
    return ramp;
  }
  return {
    type: getForkDirection(junction) ? 'fork' : 'turn',
    direction: getBranchDirection(junction),
  };
}
