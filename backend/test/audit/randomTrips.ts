/** Random records, vehicles, permits and stops on any map. `random` replaces `Math.random`. */
import { encodePolyline, interpolatePoint } from '@spanwise/core';
import { createCondition, FLEET_ID } from '../support/restrictedMap.ts';
import { createTripTerms } from '../support/scenario.ts';

/** A structure this near to a deck or a bore may be bound to that instead of to its own road. */
const BINDING_DOUBT_M = 60;

export function pickItem(random, items) {
  return items[Math.floor(random() * items.length)];
}

export function pickPosition(random, segments, fraction = 0.2 + 0.6 * random()) {
  const segment = pickItem(random, segments);
  return { ...interpolatePoint(...segment.nodes, fraction), segment, fraction };
}

function groupByWay(items, getWay) {
  const itemsByWay = new Map();
  for (const item of items) {
    itemsByWay.set(getWay(item), [...(itemsByWay.get(getWay(item)) ?? []), item]);
  }
  return itemsByWay;
}

/** The kinds of structure that leave no doubt about the road meant. */
function listUnambiguousKinds(map, position) {
  const { bridge, tunnel } = position.segment.way.tags;
  if (position.isBeneathDeck) {
    return ['overpass'];
  }
  if (bridge === 'yes' || tunnel === 'yes') {
    return bridge === 'yes' ? ['bridge', 'culvert'] : ['tunnel'];
  }
  const isNearStructure = map
    .findSegmentsNear(position, BINDING_DOUBT_M)
    .some(({ way }) => way.tags.tunnel ?? way.tags.covered ?? way.tags.bridge);
  return isNearStructure ? [] : ['tunnel'];
}

function createStructure(random, map, position, index) {
  return {
    ...position,
    id: `structure-${index}`,
    name: 'Random structure',
    kind: pickItem(random, listUnambiguousKinds(map, position)),
    maxHeightM: pickItem(random, [null, null, 4.1, 4.4, 5]),
    maxMassT: position.isBeneathDeck ? null : pickItem(random, [null, null, 25, 44, 120]),
    riskLevel: pickItem(random, ['none', 'high']),
    restricted: random() < 0.3,
    externalId: null,
    appliesTo: null,
  };
}

function createLine(random, way, network, limitRate) {
  return {
    way,
    id: `${network}-${way.id}`,
    network,
    polyline: encodePolyline(way.nodes),
    source: 'Random line',
    maxHeightM: random() < limitRate ? 4.4 : null,
    dgProhibited: random() < limitRate,
    prohibited: random() < limitRate,
    permitId: null,
  };
}

/** `limitRate` is the share of lines that have each kind of limit. */
export function createRandomRecords(random, map, { positions, waysByNetwork, limitRate }) {
  const structures = positions
    .map((position, index) => createStructure(random, map, position, index))
    .filter(({ kind }) => kind !== undefined);
  const lines = Object.entries(waysByNetwork).flatMap(([network, ways]) =>
    ways.map(way => createLine(random, way, network, limitRate)),
  );
  return {
    networks: Object.keys(waysByNetwork),
    structures,
    lines,
    structuresByWay: groupByWay(structures, structure => structure.segment.way),
    linesByWay: groupByWay(lines, line => line.way),
  };
}

/** The catalog receives only what a fleet would enter, and binds and matches it by itself. */
export function loadRecords(catalog, { structures, lines }, region, revision) {
  catalog.updateFleet(FLEET_ID, {
    revision,
    isFullSnapshot: true,
    structures: structures.map(({ segment, fraction, isBeneathDeck, ...fields }) => ({
      ...fields,
      region,
    })),
    networkSegments: lines.map(({ way, ...fields }) => ({ ...fields, region })),
    deleted: [],
  });
}

export function createRandomTerms(random, records, region) {
  const pickIds = rate => records.structures.filter(() => random() < rate).map(({ id }) => id);
  return createTripTerms({
    region,
    vehicle: {
      heightM: pickItem(random, [3.5, 4, 4.3, 4.31, 4.9, 6.5]),
      widthM: pickItem(random, [2.5, 2.5, 3.2, 8]),
      lengthM: pickItem(random, [12, 19, 25, 60]),
      grossMassT: pickItem(random, [12, 25, 44, 44.5, 400]),
      maxAxleLoadT: pickItem(random, [6, 8, 14]),
      dgClass: pickItem(random, [null, null, '3']),
      handling: pickItem(random, ['standard', 'standard', 'low_clearance', 'long_combination']),
    },
    permit: {
      id: `permit-${random()}`,
      networks: records.networks.slice(0, pickItem(random, [1, 2])),
      excludedStructureIds: pickIds(0.15),
      conditions: pickIds(0.5).map(createCondition),
    },
  });
}

/** `pickStop` returns a position on a road. */
export function createRandomStops(random, pickStop) {
  return {
    origin: { ...pickStop(), headingDeg: random() < 0.3 ? 360 * random() : null },
    via: random() < 0.25 ? pickStop() : null,
    destination: pickStop(),
  };
}
