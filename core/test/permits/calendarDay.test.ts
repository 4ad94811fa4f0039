import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  formatCalendarDay,
  getCalendarDay,
  isValidTimeZone,
} from '../../src/permits/index.ts';

test.each([
  ['2027-01-08T10:59:59Z', 'Pacific/Auckland', '2027-01-08'],
  ['2027-01-08T11:00:00Z', 'Pacific/Auckland', '2027-01-09'],
  ['2027-07-08T11:00:00Z', 'Pacific/Auckland', '2027-07-08'],
  ['2027-01-01T04:59:59Z', 'America/New_York', '2026-12-31'],
])('%s in %s is on %s', (timestamp, timeZone, expected) => {
  expect(getCalendarDay(Date.parse(timestamp), timeZone)).toBe(expected);
});

test.each([
  ['Australia/Perth', true],
  ['Pacific/Nowhere', false],
  ['', false],
])('isValidTimeZone("%s") is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-09-25', '2027-09-27')).toBe(2);
});

test('formats a day with the month name', () => {
  expect(formatCalendarDay('2027-02-03')).toBe('3 Feb 2027');
});
