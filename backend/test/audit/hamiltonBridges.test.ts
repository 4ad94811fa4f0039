import { join } from 'node:path';
import { interpolatePoint } from '@spanwise/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { matchNetwork } from '../../src/restrictions/index.ts';
import { createStructure } from '../support/restrictedMap.ts';
import { createTripTerms } from '../support/scenario.ts';
import { traceRoute } from './auditRoute.ts';
import { loadExtract } from './loadExtract.ts';
import { loadRecords } from './randomTrips.ts';
import { isDirectionAllowed } from './tagRules.ts';

const { SAMPLE_DATA_DIR } = process.env;
const APPROACH_LENGTH_M = 120;
const NO_RECORDS = { structuresByWay: new Map(), linesByWay: new Map() };

/** A node well clear of the deck, from which traffic reaches it or to which traffic leaves it. */
function findApproachNode(deck, endNode, isLeaving) {
  const distancesM = new Map([[endNode, 0]]);
  for (const [node, distanceM] of distancesM) {
    if (distanceM > APPROACH_LENGTH_M && node.segments.every(({ way }) => !way.tags.bridge)) {
      return node;
    }
    for (const { way, nodes, lengthM } of node.segments) {
      const next = nodes.find(other => other !== node);
      const isForward = (next === nodes[1]) === isLeaving;
      if (way !== deck && isDirectionAllowed(way.tags, isForward) && !distancesM.has(next)) {
        distancesM.set(next, distanceM + lengthM);
      }
    }
  }
  return [...distancesM.keys()].at(-1);
}

describe.skipIf(!SAMPLE_DATA_DIR)('each road bridge of Hamilton', () => {
  let extract;
  let decks;

  beforeAll(async () => {
    extract = await loadExtract(join(SAMPLE_DATA_DIR, 'osm/nz-hamilton.osm.pbf'));
    decks = extract.map.ways.filter(({ tags }) => tags.bridge);
    const structures = decks.map(({ id, nodes }) => {
      const points = { [id]: interpolatePoint(nodes[0], nodes[1], 0.5) };
      return createStructure({ points }, { at: id });
    });
    const match = matchNetwork(extract.graph, { coversAllRoads: true, features: [] });
    extract.catalog.setNetworkSources([{ key: 'all', network: 'HPMV', name: 'All roads', match }]);
    loadRecords(extract.catalog, { structures, lines: [] }, 'NZ', 1);
  });

  function planAcrossDeck(deck, excludedStructureIds) {
    const terms = createTripTerms({
      permit: { id: `permit-${excludedStructureIds}`, excludedStructureIds },
    });
    const response = extract.planner.calculateRoutes(terms, {
      origin: findApproachNode(deck, deck.nodes[0], false),
      destination: findApproachNode(deck, deck.nodes.at(-1), true),
    });
    const trip = { map: extract.map, records: NO_RECORDS, ...terms };
    const moves = response.routes.flatMap(route => traceRoute(trip, route));
    return { ...response, isCrossed: moves.some(({ segment }) => segment.way === deck) };
  }

  function listDeckIds(isFaulty) {
    return decks.filter(isFaulty).map(({ id }) => id);
  }

  it('is found in the extract', () => {
    expect(decks).toHaveLength(44);
  });

  it('is crossed when the permit allows it', () => {
    expect(listDeckIds(deck => !planAcrossDeck(deck, []).isCrossed)).toEqual([]);
  });

  it('is crossed by no route when the permit excludes it', () => {
    expect(listDeckIds(deck => planAcrossDeck(deck, [String(deck.id)]).isCrossed)).toEqual([]);
  });

  it('is named as the reason when the permit excludes it', () => {
    const isUnnamed = deck =>
      !planAcrossDeck(deck, [String(deck.id)]).hiddenReasons.includes(
        `Structure ${deck.id}: excluded by the permit.`,
      );
    expect(listDeckIds(isUnnamed)).toEqual([]);
  });
});
