import { MAP_STRUCTURE_ID_PREFIX, type Region } from '@spanwise/core';
import { COORDINATE_SCALE } from '../../graph/roadGraph.ts';
import { ROAD_STRUCTURE_TYPES, type StructureTable } from '../../graph/structures.ts';
import { groupIndexesByKey } from '../../hierarchy/adjacency.ts';
import type { Crossings } from '../findCrossings.ts';
import type { ImportContext } from '../importContext.ts';
import { findNodeStructures, findUnderpasses } from './findPointStructures.ts';
import { findWayStructures } from './findWayStructures.ts';
import type { StructureDraft } from './structureDraft.ts';

/** The longest name that a structure can have once a fleet adopts it. */
const MAX_NAME_LENGTH = 200;

function truncateName(name: string): string {
  // The cut must not leave half of a surrogate pair.
  return name.slice(0, MAX_NAME_LENGTH).replace(/\p{Surrogate}$/u, '');
}

/** Sorted by id. Where two ways cross more than once, the later crossings get a counter. */
function assignIds(drafts: StructureDraft[], region: Region) {
  const countsByBaseId = new Map<string, number>();
  const structures = drafts.map(draft => {
    const baseId =
      MAP_STRUCTURE_ID_PREFIX + [region.toLowerCase(), draft.type, ...draft.osmIds].join('-');
    const count = (countsByBaseId.get(baseId) ?? 0) + 1;
    countsByBaseId.set(baseId, count);
    return { ...draft, id: count === 1 ? baseId : `${baseId}_${count}` };
  });
  return structures.sort((a, b) => (a.id < b.id ? -1 : 1));
}

export function buildStructures(context: ImportContext, crossings: Crossings): StructureTable {
  const { strings, region } = context.map;
  const drafts = [
    ...findWayStructures(context, crossings),
    ...findUnderpasses(context, crossings),
    ...findNodeStructures(context, 'ford'),
    ...findNodeStructures(context, 'level_crossing'),
  ];
  const structures = assignIds(drafts, region);
  const spans = structures.flatMap((structure, structureIndex) =>
    structure.spans.map(span => ({ ...span, structureIndex })),
  );
  const spanStructure = Uint32Array.from(spans, ({ structureIndex }) => structureIndex);
  const spanEdge = Uint32Array.from(spans, ({ edge }) => edge);
  const spansByEdge = groupIndexesByKey(spanEdge, context.network.edgeCount);
  return {
    count: structures.length,
    idStringId: Uint32Array.from(structures, ({ id }) => strings.addString(id)),
    nameStringId: Uint32Array.from(structures, ({ name }) => strings.addString(truncateName(name))),
    type: Uint8Array.from(structures, ({ type }) => ROAD_STRUCTURE_TYPES.indexOf(type)),
    latE5: Int32Array.from(structures, ({ point }) => Math.round(point.lat * COORDINATE_SCALE)),
    lonE5: Int32Array.from(structures, ({ point }) => Math.round(point.lon * COORDINATE_SCALE)),
    firstSpan: groupIndexesByKey(spanStructure, structures.length).first,
    spanStructure,
    spanEdge,
    spanStartM: Float32Array.from(spans, ({ startM }) => startM),
    spanEndM: Float32Array.from(spans, ({ endM }) => endM),
    firstEdgeSpan: spansByEdge.first,
    edgeSpans: spansByEdge.indexes,
  };
}
