import { describe, expect, it } from 'vitest';
import {
  describePlanDay,
  endPause,
  getLastDateOfPlanDay,
  getPauseState,
  getPlanDay,
  startPause,
} from '../../src/modules/plan/planClock.ts';

/** Builds a schedule that starts on 2027-01-01. `dates` alternate between a pause and a resume request. */
function buildSchedule(...dates) {
  return dates.reduce(
    (schedule, date, index) => ({
      ...schedule,
      pausedRanges: (index % 2 === 0 ? startPause : endPause)(schedule, date),
    }),
    { startDate: '2027-01-01', pausedRanges: [] },
  );
}

describe('getPlanDay', () => {
  it.each([
    ['is 1 on the start date', [], '2027-01-01', 1],
    ['is 1 after travel to the date before the start', [], '2026-12-31', 1],
    ['is frozen while paused', ['2027-01-05'], '2027-01-09', 5],
    [
      'is unchanged on the resume date',
      ['2027-01-05', '2027-01-09'],
      '2027-01-09',
      5,
    ],
    [
      'advances on the date after a resume',
      ['2027-01-05', '2027-01-09'],
      '2027-01-10',
      6,
    ],
    ['resumes by itself after 14 days', ['2027-01-05'], '2027-01-25', 11],
    [
      'ignores a pause resumed on the same date',
      ['2027-01-05', '2027-01-05'],
      '2027-01-06',
      6,
    ],
    [
      'limits two pauses to 14 days in total',
      ['2027-01-02', '2027-01-12', '2027-01-13'],
      '2027-01-20',
      6,
    ],
  ])('%s', (_, requestDates, date, expected) => {
    expect(getPlanDay(buildSchedule(...requestDates), date)).toBe(expected);
  });
});

describe('getPauseState', () => {
  it('leaves 4 days after 10 are used', () => {
    expect(
      getPauseState(buildSchedule('2027-01-02', '2027-01-12'), '2027-01-13')
        .remainingDayCount,
    ).toBe(4);
  });

  it('names the automatic resume date', () => {
    expect(
      getPauseState(buildSchedule('2027-01-05'), '2027-01-09').resumeDate,
    ).toBe('2027-01-19');
  });

  it.each([
    ['2027-01-14', true],
    ['2027-01-15', false],
  ])('on %s has canPause %s', (date, expected) => {
    expect(getPauseState(buildSchedule(), date).canPause).toBe(expected);
  });

  it('explains that the pause days are used up', () => {
    expect(
      getPauseState(buildSchedule('2027-01-05'), '2027-01-19')
        .unavailableReason,
    ).toBe('You have used all 14 of your pause days.');
  });
});

describe('after westward travel', () => {
  it('stays resumed on the date before the resume', () => {
    expect(
      getPauseState(buildSchedule('2027-01-05', '2027-01-09'), '2027-01-08')
        .resumeDate,
    ).toBeNull();
  });

  it('counts no date twice when pausing again', () => {
    expect(
      buildSchedule('2027-01-05', '2027-01-09', '2027-01-08').pausedRanges,
    ).toEqual([
      { startDate: '2027-01-05', endDate: '2027-01-08' },
      { startDate: '2027-01-09', endDate: '2027-01-18' },
    ]);
  });
});

it.each([
  ['2027-01-28', 'Day 28 of Foundation', 28, 28],
  ['2027-01-30', 'Day 30 of Rebalance', 2, 28],
  ['2027-02-26', 'Day 57 of Maintenance', 1, 7],
  ['2027-03-06', 'Day 65 of Maintenance', 2, 7],
])(
  'describes %s as "%s" with the ring at %i of %i',
  (date, label, ringDay, ringDayCount) => {
    expect(describePlanDay(buildSchedule(), date)).toMatchObject({
      label,
      ringDay,
      ringDayCount,
    });
  },
);

it('moves the date of a later plan day by the paused days', () => {
  expect(
    getLastDateOfPlanDay(buildSchedule('2027-01-05', '2027-01-09'), 14),
  ).toBe('2027-01-18');
});

it('starts a pause on day 1 when westward travel moves today before it', () => {
  const schedule = { startDate: '2027-01-02', pausedRanges: [] };

  expect(startPause(schedule, '2027-01-01')).toEqual([
    { startDate: '2027-01-02', endDate: '2027-01-15' },
  ]);
});
