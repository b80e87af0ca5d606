import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../src/common/dates.ts';
import { summarizeWeeks } from '../../src/modules/trends/periodSummaries.ts';
import { buildCheckIn } from '../support/trackingBuilders.ts';

/** Builds check-ins on consecutive days from `startDate`, one for each of `values`. */
function buildSeries(startDate, field, values) {
  return values.map((value, index) =>
    buildCheckIn({ date: addDaysToDate(startDate, index), [field]: value }),
  );
}

function summarizeWeek(checkIns, date) {
  return summarizeWeeks(checkIns, date, 1)[0];
}

describe('summarizeWeeks', () => {
  it.each([
    ['bloating', [5, 5, 5], [4, 4, 4], 'improving'],
    ['bloating', [5, 5, 5, 5, 4, 4, 4], [4, 4, 4, 4, 3, 3, 3], 'improving'],
    ['gas', [5, 5, 5], [4, 4, 4, 5], 'steady'],
    ['pain', [4, 4, 4, 4, 3, 3, 3], [5, 5, 5, 5, 4, 4, 4], 'worse'],
    ['energy', [4, 4, 4], [5, 5, 5], 'improving'],
    ['energy', [5, 5, 5], [4, 4, 4], 'worse'],
    ['pain', [9, 9], [1, 1, 1], 'not_enough_check_ins'],
    ['pain', [9, 9, 9], [1, 1], 'not_enough_check_ins'],
  ])('labels %s of %j then %j as %s', (metric, previous, current, label) => {
    const checkIns = [
      ...buildSeries('2027-01-04', metric, previous),
      ...buildSeries('2027-01-11', metric, current),
    ];

    expect(summarizeWeek(checkIns, '2027-01-11').metrics[metric].label).toBe(
      label,
    );
  });

  it('does not compare across an empty week', () => {
    const checkIns = [
      ...buildSeries('2027-01-04', 'pain', [8, 8, 8]),
      ...buildSeries('2027-01-18', 'pain', [2, 2, 2]),
    ];

    expect(summarizeWeek(checkIns, '2027-01-18').metrics.pain).toEqual({
      mean: 2,
      previousMean: null,
      label: 'not_enough_check_ins',
    });
  });

  it('puts 2027-01-01 in 2026-W53', () => {
    const checkIns = buildSeries('2026-12-27', 'pain', Array(9).fill(3));

    expect(summarizeWeek(checkIns, '2027-01-01')).toMatchObject({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
      checkInCount: 7,
    });
  });

  it('treats a missed day as a gap', () => {
    const checkIns = [
      buildCheckIn({ date: '2027-01-04', gas: 6 }),
      buildCheckIn({ date: '2027-01-06', gas: 4 }),
    ];

    expect(summarizeWeek(checkIns, '2027-01-06').metrics.gas.mean).toBe(5);
  });

  it('counts stool types 3 to 5 as regular', () => {
    const checkIns = buildSeries(
      '2027-01-04',
      'stoolType',
      [1, 2, 3, 4, 5, 6, 7],
    );

    expect(summarizeWeek(checkIns, '2027-01-04').regularStoolDayCount).toBe(3);
  });

  it('distinguishes no bowel movement from an unanswered stool type', () => {
    const checkIns = buildSeries('2027-01-04', 'hasNoBowelMovement', [
      true,
      false,
    ]);

    expect(summarizeWeek(checkIns, '2027-01-04').stoolAnswerCount).toBe(1);
  });
});
