import { DirectionMask } from '../graph/edges.ts';
import type { FeatureTable } from '../graph/features.ts';
import type { LimitTable } from '../graph/limits.ts';
import type { DirectedLimit } from '../tags/limits.ts';
import { groupIndexesByKey } from '../hierarchy/adjacency.ts';
import { NumberList } from './columns.ts';
import { findTerminalEdges } from './findTerminalEdges.ts';
import { getEdgeProfile, type ImportContext } from './importContext.ts';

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
    if (!isLifted) {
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
        // Where ways meet, "forward" has no single meaning, so the limit binds every approach.
        const isMidWay = visit.directionMask === DirectionMask.Both;
        const entry = { limit, directionMask: isMidWay ? directionMask : visit.directionMask };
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
