import type { StructureTerms } from '@spanwise/core';
import { getRoadStructure, type RoadGraph, type RoadStructureType } from '../../roads/index.ts';
import type { StructureFacts } from '../binding/bindStructure.ts';
import { getStructureType } from '../binding/sites.ts';
import { memoizeByObject } from '../../memoize.ts';
import type { Interval } from '../spans.ts';
import type { TripContext } from './tripContext.ts';

export interface StructureInterval extends Interval {
  facts: StructureFacts;
  /** The map structure that this is, or that it supersedes. */
  mapStructureIndex: number | null;
}

export function createMapFacts(
  identity: Pick<StructureFacts, 'id' | 'name' | 'kind' | 'level' | 'lat' | 'lon'>,
): StructureFacts {
  return {
    id: identity.id,
    name: identity.name,
    kind: identity.kind,
    source: 'map',
    level: identity.level,
    lat: identity.lat,
    lon: identity.lon,
    maxHeightM: null,
    maxMassT: null,
    riskLevel: 'none',
    restricted: false,
    isClearanceOnly: undefined,
  };
}

/**
 * In the order of `edgeSpans`, so that those of one road are close in memory. All the spans of one
 * structure share one `facts` object.
 */
export const getMapIntervals = memoizeByObject((graph: RoadGraph): StructureInterval[] => {
  const { count, edgeSpans, spanStructure, spanStartM, spanEndM } = graph.structures;
  const factsByStructure = new Array<StructureFacts | undefined>(count);
  return Array.from(edgeSpans, spanIndex => {
    const mapStructureIndex = spanStructure[spanIndex];
    const facts = (factsByStructure[mapStructureIndex] ??= createMapFacts(
      getRoadStructure(graph, mapStructureIndex),
    ));
    return { startM: spanStartM[spanIndex], endM: spanEndM[spanIndex], facts, mapStructureIndex };
  });
});

export function getStructureTerms(context: TripContext, structureId: string): StructureTerms {
  return {
    isExcluded: context.excludedIds.has(structureId),
    hasCondition: context.conditionsById.has(structureId),
  };
}

function isOnPermit(context: TripContext, structureId: string): boolean {
  return context.excludedIds.has(structureId) || context.conditionsById.has(structureId);
}

/** The fleet's structures on an edge, and the map's that none of them supersedes. */
export function getStructureIntervals(context: TripContext, edge: number): StructureInterval[] {
  const intervals: StructureInterval[] = [];
  for (const index of context.structureIndexes) {
    for (const span of index.getSpans(edge)) {
      if (!span.needsPermitTerms || isOnPermit(context, span.facts.id)) {
        intervals.push(span);
      }
    }
  }
  const { firstEdgeSpan } = context.graph.structures;
  for (let entry = firstEdgeSpan[edge]; entry < firstEdgeSpan[edge + 1]; entry++) {
    const interval = getMapIntervals(context.graph)[entry];
    if (!intervals.some(other => other.mapStructureIndex === interval.mapStructureIndex)) {
      intervals.push(interval);
    }
  }
  return intervals;
}

/** What the driven road physically is: as the map draws it, else as the fleet's record says. */
export function getPhysicalType(graph: RoadGraph, interval: StructureInterval): RoadStructureType {
  if (interval.mapStructureIndex !== null) {
    return getStructureType(graph, interval.mapStructureIndex);
  }
  const { kind, level } = interval.facts;
  if (level === 'under') {
    return 'underpass';
  }
  if (kind === 'crossing') {
    return 'level_crossing';
  }
  return kind === 'tunnel' ? 'tunnel' : 'bridge';
}
