import { expect, it } from 'vitest';
import {
  addDaysToDate,
  countDaysBetween,
  getLocalDate,
  getWeekStartDate,
} from '../../src/common/dates.ts';

it.each([
  ['2027-02-08T20:00:00Z', 'Asia/Tokyo', '2027-02-09'],
  ['2027-02-09T02:00:00Z', 'America/Los_Angeles', '2027-02-08'],
  ['2027-03-29T03:59:59Z', 'America/New_York', '2027-03-28'],
  ['2027-03-29T04:00:00Z', 'America/New_York', '2027-03-29'],
])('converts %s in %s to %s', (time, timezone, expectedDate) => {
  expect(getLocalDate(new Date(time), timezone)).toBe(expectedDate);
});

it('adds days across a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a DST change', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-29')).toBe(28);
});

it('starts the ISO week of 2027-01-01 in 2026', () => {
  expect(getWeekStartDate('2027-01-01')).toBe('2026-12-28');
});
