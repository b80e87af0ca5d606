import { describe, expect, it } from 'vitest';
import {
  calculateHabitAdherence,
  calculateSupplementAdherence,
  combineAdherence,
} from '../../src/modules/dailyLogs/adherence.ts';
import { buildTakenLogs } from '../support/trackingBuilders.ts';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };
const WEEKEND = { startDate: '2027-01-09', endDate: '2027-01-10' };
const ITEM = { id: 'first', startDate: '2027-01-04', endDate: null };
const PERIOD = { range: WEEK, pausedRanges: [], today: '2027-01-13' };
const WEEKEND_LOGS = buildTakenLogs(['first'], WEEKEND);

function calculateWeekAdherence({
  entry = {},
  dailyLogs = WEEKEND_LOGS,
  ...period
}) {
  return calculateSupplementAdherence({ ...ITEM, ...entry }, dailyLogs, {
    ...PERIOD,
    ...period,
  });
}

describe('calculateSupplementAdherence', () => {
  it('counts a day with no log as missed', () => {
    expect(calculateWeekAdherence({})).toEqual({
      completedCount: 2,
      expectedCount: 7,
      percentage: 29,
    });
  });

  it('counts a log with taken: false as missed', () => {
    const dailyLogs = [
      {
        date: '2027-01-04',
        supplementLogs: [{ entryId: 'first', taken: false }],
      },
    ];

    expect(calculateWeekAdherence({ dailyLogs }).percentage).toBe(0);
  });

  describe.each([
    ['today', { today: '2027-01-10' }, 6],
    ['a paused day', { pausedRanges: [WEEKEND] }, 5],
    ['a day after the entry ended', { entry: { endDate: '2027-01-08' } }, 5],
  ])('%s', (_, overrides, expectedCount) => {
    it('is not expected without a log', () => {
      expect(
        calculateWeekAdherence({ ...overrides, dailyLogs: [] }).expectedCount,
      ).toBe(expectedCount);
    });

    it('counts when taken', () => {
      expect(calculateWeekAdherence(overrides)).toMatchObject({
        completedCount: 2,
        expectedCount: 7,
      });
    });
  });

  it('ignores logs outside the range', () => {
    const range = { startDate: '2027-01-04', endDate: '2027-01-08' };

    expect(calculateWeekAdherence({ range }).completedCount).toBe(0);
  });

  it('has no percentage when nothing is expected', () => {
    expect(
      calculateWeekAdherence({ dailyLogs: [], today: '2027-01-04' }).percentage,
    ).toBeNull();
  });
});

describe('calculateHabitAdherence', () => {
  it("counts only the habit's own completed logs", () => {
    const dailyLogs = [
      { date: '2027-01-04', habitLogs: [{ planItemId: 'first', done: true }] },
      { date: '2027-01-05', habitLogs: [{ planItemId: 'first', done: false }] },
      { date: '2027-01-06', habitLogs: [{ planItemId: 'second', done: true }] },
    ];

    expect(calculateHabitAdherence(ITEM, dailyLogs, PERIOD)).toEqual({
      completedCount: 1,
      expectedCount: 7,
      percentage: 14,
    });
  });
});

describe('combineAdherence', () => {
  it('gives 9/9 for 7 of 7 days plus a supplement added on day 6 and taken twice', () => {
    const adherences = [
      calculateWeekAdherence({ dailyLogs: buildTakenLogs(['first'], WEEK) }),
      calculateWeekAdherence({ entry: { startDate: '2027-01-09' } }),
    ];

    expect(combineAdherence(adherences)).toEqual({
      completedCount: 9,
      expectedCount: 9,
      percentage: 100,
    });
  });

  it('has no percentage without items', () => {
    expect(combineAdherence([]).percentage).toBeNull();
  });
});
