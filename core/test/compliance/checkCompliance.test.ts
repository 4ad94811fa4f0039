import { describe, expect, it } from 'vitest';
import { checkCompliance, formatViolationMessage } from '../../src/index.ts';
import {
  CONDITION,
  createFacts,
  createLimit,
  createSpans,
  createStructure,
  PERMIT,
  VEHICLE,
} from './facts.ts';

function findViolations(facts, { vehicle = {}, permit = {} } = {}) {
  return checkCompliance(createFacts(facts), { ...VEHICLE, ...vehicle }, { ...PERMIT, ...permit });
}

function findBrokenRules(facts, terms) {
  return findViolations(facts, terms).map(violation => violation.rule);
}

describe('a structure', () => {
  const checkStructure = (fields, terms) =>
    findBrokenRules({ structures: [createStructure(fields)] }, terms);

  it('passes with exactly the margin to spare, at every height', () => {
    for (let heightCm = 100; heightCm <= 650; heightCm++) {
      const vehicle = { heightM: heightCm / 100 };
      expect(checkStructure({ maxHeightM: (heightCm + 10) / 100 }, { vehicle })).toEqual([]);
    }
  });

  it.each([
    ['a limit', { maxHeightM: 4.1999 }, {}],
    ['a vehicle', { maxHeightM: 4.2 }, { heightM: 4.1001 }],
  ])('rounds a fraction of a millimeter of %s to the safe side', (_, fields, vehicle) => {
    expect(checkStructure(fields, { vehicle })).toEqual(['height']);
  });

  it.each([
    [36, []],
    [35.999, ['mass']],
  ])('rated %s t gives a vehicle of 36 t %j', (maxMassT, expected) => {
    expect(checkStructure({ maxMassT })).toEqual(expected);
  });

  it('is excluded by a permit that lists more structures than the route passes', () => {
    const permit = { excludedStructureIds: ['first', 'kiln', 'last'] };
    expect(checkStructure({}, { permit })).toEqual(['excluded']);
  });

  it.each([
    ['kiln', []],
    ['another', ['restricted']],
  ])('that is restricted, with a condition for %s, gives %j', (structureId, expected) => {
    const permit = { conditions: [{ ...CONDITION, structureId }] };
    expect(checkStructure({ restricted: true }, { permit })).toEqual(expected);
  });

  it('is not opened by a condition that the permit no longer has', () => {
    expect(checkStructure({ restricted: true, condition: CONDITION })).toEqual(['restricted']);
  });

  it('keeps its exclusion, height and mass under a condition', () => {
    const permit = { conditions: [CONDITION], excludedStructureIds: ['kiln'] };
    const brokenRules = checkStructure({ maxHeightM: 4, maxMassT: 20 }, { permit });
    expect(brokenRules).toEqual(['excluded', 'height', 'mass']);
  });
});

it('takes the axle load from a group that is heavier than the stated axle', () => {
  const limits = [createLimit({ rule: 'axle_load', value: 12 })];
  const vehicle = { axleGroups: [{ axleCount: 2, massT: 25 }] };
  expect(findViolations({ limits }, { vehicle })).toMatchObject([{ vehicleValue: 12.5 }]);
});

it('lists violations in route order', () => {
  const structures = [createStructure({ restricted: true })];
  const limits = [
    createLimit({ rule: 'barrier', startM: 3000 }),
    createLimit({ rule: 'truck_ban', startM: 10 }),
  ];
  expect(findBrokenRules({ structures, limits })).toEqual(['truck_ban', 'restricted', 'barrier']);
});

describe('local-access road', () => {
  it.each([
    ['at the origin, in two pieces', createSpans([0, 300], [300, 900]), {}, true],
    ['at the destination', createSpans([13_000, 14_000]), {}, true],
    ['around the via point', createSpans([6000, 7000]), { viaOffsetM: 6500 }, true],
    [
      'at a ferry terminal',
      createSpans([6000, 7000]),
      { ferrySpans: createSpans([7000, 9000]) },
      true,
    ],
    ['shortly after the origin', createSpans([50, 300]), {}, false],
    ['entered again after leaving it', createSpans([0, 300], [400, 900]), {}, false],
  ])('%s', (_, spans, facts, expectedCompliant) => {
    const limits = spans.map(span => createLimit({ rule: 'local_access_only', ...span }));
    expect(findViolations({ limits, ...facts }).length === 0).toBe(expectedCompliant);
  });
});

describe('the network share', () => {
  it.each([
    ['exactly 95%', { offNetworkSpans: createSpans([5000, 5500]) }],
    ['off-network ends of 2 km', { offNetworkSpans: createSpans([0, 2000], [12_000, 14_000]) }],
    ['a route of 4 km', { distanceM: 4000, offNetworkSpans: createSpans([0, 4000]) }],
  ])('passes %s', (_, facts) => {
    expect(findBrokenRules(facts)).toEqual([]);
  });

  it.each([
    ['one meter more than 5%', { offNetworkSpans: createSpans([5000, 5501]) }],
    ['an off-network end of 2.6 km', { offNetworkSpans: createSpans([0, 2600]) }],
    ['a gap at the via point', { viaOffsetM: 7000, offNetworkSpans: createSpans([6500, 7500]) }],
    [
      'a gap that only a ferry would dilute',
      { offNetworkSpans: createSpans([3000, 3400]), ferrySpans: createSpans([4000, 9000]) },
    ],
  ])('fails %s', (_, facts) => {
    expect(findBrokenRules(facts)).toEqual(['network_share']);
  });
});

it.each([
  [
    { structures: [createStructure({ maxHeightM: 4.15 })] },
    'Kiln Bridge: clearance 4.15 m, vehicle 4.1 m (0.05 m too tall with the 0.10 m margin).',
  ],
  [
    { structures: [createStructure({ maxMassT: 30 })] },
    'Kiln Bridge: mass limit 30 t, vehicle 36 t (6 t over).',
  ],
  [
    { structures: [createStructure({ restricted: true })] },
    'Kiln Bridge: restricted, and needs a condition on the permit.',
  ],
  [
    { limits: [createLimit({ rule: 'height', name: null })] },
    'Unnamed road: the clearance is too low for a heavy vehicle.',
  ],
  [
    { offNetworkSpans: createSpans([3000, 3200, 'Quarry Lane'], [5000, 5301]) },
    'Only 94.9% of the route is on the permit’s networks, and 95% is required. ' +
      'Off the network: 301 m of Kiln Road, 200 m of Quarry Lane.',
  ],
])('words violation %#', (facts, expected) => {
  expect(findViolations(facts).map(formatViolationMessage)).toEqual([expected]);
});
