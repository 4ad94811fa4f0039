// Announces each maneuver once in each distance band.
import type { Maneuver, Route } from '@spanwise/core';
import { createSpanLookup, getValueAtOffset, type SpanLookup } from './spanLookup';
import { createTransition, isMatched, type GuidanceState, type Transition } from './state';

export const IMMINENT_DISTANCE_M = 50;

/** A band is skipped below `minDistanceM`, because the next band would follow it at once. */
export const PROMPT_BANDS = [
  { maxDistanceM: 1000, minDistanceM: 400 },
  { maxDistanceM: 300, minDistanceM: 80 },
  { maxDistanceM: IMMINENT_DISTANCE_M, minDistanceM: -10 },
] as const;

const MAX_CHAIN_DISTANCE_M = 150;
/** How far an instruction stays current after its maneuver begins. */
const TURN_LENGTH_M = 15;
const ROUNDABOUT_LENGTH_M = 60;

export interface Instruction {
  index: number;
  maneuver: Maneuver;
  nextManeuver: Maneuver | null;
  /** Whether `nextManeuver` is close enough to be announced together with `maneuver`. */
  isChained: boolean;
}

export interface SpokenPrompt {
  instructionIndex: number;
  /** An index into `PROMPT_BANDS`, or -1 before the first band. */
  bandIndex: number;
}

function getGapM(maneuver: Maneuver, nextManeuver: Maneuver | null): number {
  return nextManeuver ? nextManeuver.distanceFromStartM - maneuver.distanceFromStartM : Infinity;
}

export function listInstructions(route: Route): Instruction[] {
  const maneuvers = route.maneuvers.filter(
    ({ type, direction }) => type !== 'depart' || direction === 'u_turn',
  );
  return maneuvers.map((maneuver, index) => {
    const nextManeuver = maneuvers.at(index + 1) ?? null;
    const isChained = getGapM(maneuver, nextManeuver) <= MAX_CHAIN_DISTANCE_M;
    return { index, maneuver, nextManeuver, isChained };
  });
}

function getInstructionEndM({ maneuver, nextManeuver }: Instruction): number {
  if (nextManeuver === null) {
    return Infinity;
  }
  const lengthM = maneuver.type === 'roundabout' ? ROUNDABOUT_LENGTH_M : TURN_LENGTH_M;
  return maneuver.distanceFromStartM + Math.min(lengthM, getGapM(maneuver, nextManeuver) / 2);
}

export function createInstructionLookup(route: Route): SpanLookup<Instruction | null> {
  const instructions = listInstructions(route);
  const spans = instructions.map((instruction, index) => ({
    startM: index === 0 ? -Infinity : getInstructionEndM(instructions[index - 1]),
    endM: getInstructionEndM(instruction),
    value: instruction,
  }));
  return createSpanLookup(spans, values => values.at(0) ?? null);
}

export function getCurrentInstruction(state: GuidanceState): Instruction | null {
  return getValueAtOffset(state.prepared.instructions, state.progressM);
}

function isNewPrompt(prompt: SpokenPrompt, lastPrompt: SpokenPrompt | null): boolean {
  if (lastPrompt === null || prompt.instructionIndex > lastPrompt.instructionIndex) {
    return true;
  }
  return (
    prompt.instructionIndex === lastPrompt.instructionIndex &&
    prompt.bandIndex > lastPrompt.bandIndex
  );
}

export function announceManeuver(state: GuidanceState): Transition {
  const instruction = getCurrentInstruction(state);
  if (instruction === null || !isMatched(state)) {
    return createTransition(state);
  }
  const distanceM = instruction.maneuver.distanceFromStartM - state.progressM;
  const bandIndex = PROMPT_BANDS.findIndex(
    band => distanceM <= band.maxDistanceM && distanceM >= band.minDistanceM,
  );
  const prompt = { instructionIndex: instruction.index, bandIndex };

  if (state.lastPrompt === null && distanceM > PROMPT_BANDS[0].maxDistanceM) {
    return createTransition({ ...state, lastPrompt: prompt }, { type: 'continue', distanceM });
  }
  if (bandIndex === -1 || !isNewPrompt(prompt, state.lastPrompt)) {
    return createTransition(state);
  }
  return createTransition(
    { ...state, lastPrompt: prompt },
    { type: 'maneuver', instruction, distanceM },
  );
}
