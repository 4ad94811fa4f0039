import { expect, it } from 'vitest';
import { getWarnings } from '../../src/index.ts';
import { CONDITION, createStructure, VEHICLE } from './facts.ts';

function getStructureWarnings(fields, vehicle = {}, region = 'NZ') {
  return getWarnings({ structures: [createStructure(fields)] }, { ...VEHICLE, ...vehicle }, region);
}

it.each([
  [{}, []],
  [{ maxHeightM: 4.4 }, []],
  [{ maxHeightM: 4.399 }, ['height']],
  [{ maxHeightM: 4.3, riskLevel: 'high' }, ['height']],
  [{ maxHeightM: 4.3, condition: CONDITION }, ['restricted_conditional']],
  [{ riskLevel: 'high' }, ['high_risk']],
  [{ unknowns: [{ type: 'ford' }] }, ['high_risk']],
  [{ unknowns: [{ type: 'unreadable_limit', rule: 'height' }] }, ['height']],
  [{ unknowns: [{ type: 'unreadable_limit', rule: 'width' }] }, ['high_risk']],
])('gives a structure with %j the severities %j', (fields, expected) => {
  expect(getStructureWarnings(fields).map(warning => warning.severity)).toEqual(expected);
});

it.each([
  ['unknown_clearance', 'NZ', { heightM: 4.3 }, { heightM: 4.31 }],
  ['unknown_clearance', 'US', { heightM: 4.1148 }, { heightM: 4.14 }],
  ['unrated_bridge', 'NZ', { grossMassT: 44 }, { grossMassT: 44.1 }],
  ['unrated_bridge', 'AU', { grossMassT: 42.5 }, { grossMassT: 43 }],
])('warns of %s in %s only above %j', (type, region, legalVehicle, largerVehicle) => {
  const fields = { unknowns: [{ type }] };
  expect(getStructureWarnings(fields, legalVehicle, region)).toHaveLength(0);
  expect(getStructureWarnings(fields, largerVehicle, region)).toHaveLength(1);
});

it('states every hazard in one message', () => {
  const fields = { condition: CONDITION, maxHeightM: 4.3, riskLevel: 'high' };
  expect(getStructureWarnings(fields).map(warning => warning.message)).toEqual([
    'Permit condition: 15 km/h, keep to the centre, pilot required. ' +
      'Low clearance: 4.3 m, with 0.2 m to spare. High-risk structure.',
  ]);
});
