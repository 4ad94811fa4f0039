/** Read-only structures known from the road data. */
import {
  containsPoint,
  getDistanceM,
  MAP_STRUCTURE_ID_PREFIX,
  type BoundingBox,
  type MapStructure,
} from '@spanwise/core';
import {
  COORDINATE_SCALE,
  findStructureIndex,
  getString,
  toMapStructure,
  type RoadGraph,
} from '../roads/index.ts';
import { getSynonyms, toSearchWords } from '../search/searchWords.ts';
import { bindStructure, type BoundSpan } from './binding/bindStructure.ts';
import { StructureIndex } from './binding/structureIndex.ts';
import { memoizeByObject } from '../memoize.ts';

const MAX_BOX_RESULTS = 500;
const MAX_NAME_RESULTS = 30;

export function findMapStructure(graph: RoadGraph, id: string): MapStructure | null {
  const index = id.startsWith(MAP_STRUCTURE_ID_PREFIX) ? findStructureIndex(graph, id) : null;
  return index === null ? null : toMapStructure(graph, index);
}

/** Nearest to the center of the box first. */
export function findMapStructuresInBox(graph: RoadGraph, box: BoundingBox): MapStructure[] {
  const { count, latE5, lonE5 } = graph.structures;
  const center = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const matches: { index: number; distanceM: number }[] = [];
  for (let index = 0; index < count; index++) {
    const point = { lat: latE5[index] / COORDINATE_SCALE, lon: lonE5[index] / COORDINATE_SCALE };
    if (containsPoint(box, point)) {
      matches.push({ index, distanceM: getDistanceM(center, point) });
    }
  }
  return matches
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_BOX_RESULTS)
    .map(({ index }) => toMapStructure(graph, index));
}

/** Padded with spaces, so that `includes` can match at word boundaries. */
const getSearchableNames = memoizeByObject(({ structures, strings }: RoadGraph) =>
  Array.from(structures.nameStringId, id => ` ${toSearchWords(getString(strings, id)).join(' ')} `),
);

/** Matches names that have a word beginning with each word of `query`, shortest name first. */
export function findMapStructuresByName(graph: RoadGraph, query: string): MapStructure[] {
  const wordPatterns = toSearchWords(query).map(word => [
    ` ${word}`,
    ...getSynonyms(word).map(synonym => ` ${synonym} `),
  ]);
  if (wordPatterns.length === 0) {
    return [];
  }
  const names = getSearchableNames(graph);
  return [...names.keys()]
    .filter(index =>
      wordPatterns.every(patterns => patterns.some(pattern => names[index].includes(pattern))),
    )
    .sort((first, second) => names[first].length - names[second].length)
    .slice(0, MAX_NAME_RESULTS)
    .map(index => toMapStructure(graph, index));
}

function bindMapStructure(graph: RoadGraph, id: string): BoundSpan[] | null {
  const structure = findMapStructure(graph, id);
  return structure && bindStructure(graph, { ...structure, source: 'map' });
}

/** By id. A map structure changes only with its graph, and every edit rebuilds a permit's rules. */
const getSpanCache = memoizeByObject<RoadGraph, Map<string, BoundSpan[]>>(() => new Map());

/** Binds map structures as a fleet's are, so that naming one covers both of its carriageways. */
export function bindMapStructures(graph: RoadGraph, ids: readonly string[]): StructureIndex {
  const index = new StructureIndex();
  const spansById = getSpanCache(graph);
  for (const id of ids) {
    const spans = spansById.get(id) ?? bindMapStructure(graph, id);
    if (spans) {
      spansById.set(id, spans);
      index.setStructure(id, spans);
    }
  }
  return index;
}
