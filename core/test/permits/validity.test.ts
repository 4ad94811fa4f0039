import { expect, test } from 'vitest';
import { getPermitValidity, getRenewalDates } from '../../src/permits/index.ts';

const permit = { validFrom: '2027-03-01', validTo: '2027-03-31' };

test.each([
  ['2027-02-28', 'not_begun'],
  ['2027-03-01', 'valid'],
  ['2027-03-16', 'valid'],
  ['2027-03-17', 'expires_soon'],
  ['2027-03-31', 'expires_soon'],
  ['2027-04-01', 'expired'],
])('on %s a permit for March is %s', (today, expected) => {
  expect(getPermitValidity(permit, today)).toBe(expected);
});

test('the renewal of a current permit starts the day after it ends', () => {
  expect(getRenewalDates(permit, '2027-03-20')).toEqual({
    validFrom: '2027-04-01',
    validTo: '2027-05-01',
  });
});

test('the renewal of an expired permit starts today', () => {
  expect(getRenewalDates(permit, '2027-07-01')).toEqual({
    validFrom: '2027-07-01',
    validTo: '2027-07-31',
  });
});
