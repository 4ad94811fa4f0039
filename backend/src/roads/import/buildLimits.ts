import {
  BACKWARD,
  DirectionMask,
  FORWARD,
  getDirection,
  getOutgoingEdges,
  toDirectedEdge,
} from '../graph/edges.ts';
import type { FeatureTable } from '../graph/features.ts';
import type { LimitTable } from '../graph/limits.ts';
import type { RoadTopology } from '../graph/roadGraph.ts';
import type { DirectedLimit } from '../tags/limits.ts';
import { groupIndexesByKey } from '../hierarchy/adjacency.ts';
import { NumberList } from './columns.ts';
import type { NodeVisit } from './findNodeVisits.ts';
import { findTerminalEdges } from './findTerminalEdges.ts';
import { getEdgeProfile, type ImportContext } from './importContext.ts';

/** Where ways meet head on or branch, "forward" has no one meaning, so every approach is limited. */
function getLimitedDirections(
  topology: RoadTopology,
  visit: NodeVisit,
  taggedMask: number,
): number {
  if (visit.directionMask === DirectionMask.Both) {
    return taggedMask;
  }
  const direction = visit.directionMask === DirectionMask.Forward ? FORWARD : BACKWARD;
  const arms = getOutgoingEdges(topology, topology.headNode[toDirectedEdge(visit.edge, direction)]);
  const isContinuous = arms.length === 2 && getDirection(arms[0]) !== getDirection(arms[1]);
  return isContinuous ? taggedMask & visit.directionMask : visit.directionMask;
}

export function buildLimits(context: ImportContext): LimitTable {
  const { map, network, visits } = context;
  const terminalEdges = findTerminalEdges(context);
  const firstEntry = new Uint32Array(network.edgeCount + 1);
  const stringIds = new NumberList(Uint32Array);
  const startsM = new NumberList(Float32Array);
  const endsM = new NumberList(Float32Array);
  const directionMasks = new NumberList(Uint8Array);
  const addEntry = (edge: number, entry: DirectedLimit, startM: number, endM: number) => {
    const isLifted = entry.limit.rule === 'local_access_only' && terminalEdges.has(edge);
    if (entry.directionMask !== 0 && !isLifted) {
      stringIds.push(map.strings.addString(JSON.stringify(entry.limit)));
      startsM.push(startM);
      endsM.push(endM);
      directionMasks.push(entry.directionMask);
    }
  };

  let visitIndex = 0;
  for (let edge = 0; edge < network.edgeCount; edge++) {
    for (const entry of getEdgeProfile(context, edge).limits) {
      addEntry(edge, entry, 0, network.lengthM[edge]);
    }
    while (visitIndex < visits.length && visits[visitIndex].edge === edge) {
      const visit = visits[visitIndex++];
      for (const { limit, directionMask } of visit.profile.limits) {
        const entry = { limit, directionMask: getLimitedDirections(network, visit, directionMask) };
        addEntry(edge, entry, visit.offsetM, visit.offsetM);
      }
    }
    firstEntry[edge + 1] = stringIds.length;
  }
  return {
    firstEntry,
    limitStringId: stringIds.toArray(),
    startM: startsM.toArray(),
    endM: endsM.toArray(),
    directionMask: directionMasks.toArray(),
  };
}

export function buildFeatures({ network, visits }: ImportContext): FeatureTable {
  const entries = visits.flatMap(visit =>
    visit.profile.featureKinds.map(kind => ({ visit, kind })),
  );
  const edges = entries.map(({ visit }) => visit.edge);
  return {
    firstEntry: groupIndexesByKey(edges, network.edgeCount).first,
    kind: Uint8Array.from(entries, ({ kind }) => kind),
    offsetM: Float32Array.from(entries, ({ visit }) => visit.offsetM),
    directionMask: Uint8Array.from(entries, ({ visit }) => visit.directionMask),
  };
}
