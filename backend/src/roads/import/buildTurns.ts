/** Compiles banned sequences into the Aho-Corasick automaton that graph/turns.ts reads. */
import type { TurnTable } from '../graph/turns.ts';
import type { VehicleCondition } from '../graph/vehicleConditions.ts';
import { groupIndexesByKey } from '../hierarchy/adjacency.ts';
import type { BannedSequence } from './resolveTurnRestrictions.ts';

/** A proper prefix of one or more banned sequences. */
interface Prefix {
  directedEdges: number[];
  state: number;
  /** By next directed edge. The mask is 0 where that edge only continues a longer sequence. */
  banMasks: Map<number, number>;
}

interface Transition {
  state: number;
  directedEdge: number;
  nextState: number;
  banMask: number;
}

const MAX_SCOPE_COUNT = 32;
const ALL_VEHICLES_SCOPE = '[]';

/** Distinct conditions as JSON. Those that do not fit in a 32-bit mask are left out. */
function listScopes(sequences: BannedSequence[]): string[] {
  const scopes = sequences.map(({ conditions }) => JSON.stringify(conditions));
  return [...new Set([ALL_VEHICLES_SCOPE, ...scopes])].slice(0, MAX_SCOPE_COUNT);
}

function buildPrefixes(sequences: BannedSequence[], scopes: string[], edgeCount: number) {
  const prefixes = new Map<string, Prefix>();
  let nextExtraState = 2 * edgeCount;
  for (const sequence of sequences) {
    // A ban whose scope was left out binds every vehicle.
    const scopeIndex = Math.max(0, scopes.indexOf(JSON.stringify(sequence.conditions)));
    for (let length = 1; length < sequence.directedEdges.length; length++) {
      const directedEdges = sequence.directedEdges.slice(0, length);
      const prefix = prefixes.get(directedEdges.join()) ?? {
        directedEdges,
        state: length === 1 ? directedEdges[0] : nextExtraState++,
        banMasks: new Map<number, number>(),
      };
      prefixes.set(directedEdges.join(), prefix);
      const next = sequence.directedEdges[length];
      const banMask = length === sequence.directedEdges.length - 1 ? 1 << scopeIndex : 0;
      prefix.banMasks.set(next, (prefix.banMasks.get(next) ?? 0) | banMask);
    }
  }
  return prefixes;
}

/** A state also has the bans of each of its suffixes, so that overlapping bans all hold. */
function buildTransitions(prefix: Prefix, prefixes: Map<string, Prefix>): Transition[] {
  const suffixes = prefix.directedEdges.flatMap(
    (_, start) => prefixes.get(prefix.directedEdges.slice(start).join()) ?? [],
  );
  const nextEdges = new Set(suffixes.flatMap(suffix => [...suffix.banMasks.keys()]));
  return [...nextEdges].map(directedEdge => {
    const longestContinuation = suffixes
      .map(suffix => prefixes.get([...suffix.directedEdges, directedEdge].join()))
      .find(continuation => continuation !== undefined);
    return {
      state: prefix.state,
      directedEdge,
      nextState: longestContinuation?.state ?? directedEdge,
      banMask: suffixes.reduce(
        (mask, suffix) => mask | (suffix.banMasks.get(directedEdge) ?? 0),
        0,
      ),
    };
  });
}

export function buildTurns(sequences: BannedSequence[], edgeCount: number): TurnTable {
  const scopes = listScopes(sequences);
  const prefixes = buildPrefixes(sequences, scopes, edgeCount);
  const orderedPrefixes = [...prefixes.values()].sort((a, b) => a.state - b.state);
  const extraStates = orderedPrefixes.filter(({ directedEdges }) => directedEdges.length > 1);
  const stateCount = 2 * edgeCount + extraStates.length;
  const transitions = orderedPrefixes.flatMap(prefix => buildTransitions(prefix, prefixes));
  const states = transitions.map(({ state }) => state);
  return {
    stateCount,
    firstTransition: groupIndexesByKey(states, stateCount).first,
    transitionDirectedEdge: Uint32Array.from(transitions, ({ directedEdge }) => directedEdge),
    transitionState: Uint32Array.from(transitions, ({ nextState }) => nextState),
    transitionBanMask: Int32Array.from(transitions, ({ banMask }) => banMask),
    scopes: scopes.map(scope => JSON.parse(scope) as VehicleCondition[]),
  };
}
