import {
  getNextReviewDay,
  getPauseStatus,
  getPlanDay,
  listProgressFractions,
} from '../../src/helpers/planClock';
import { buildPauseState, buildPlan } from '../support/planBuilders';

describe('getPlanDay', () => {
  it.each([
    ['2027-01-14', 11],
    ['2027-01-16', 13],
    ['2027-06-01', 12],
  ])('returns, for %s, plan day %i', (date, expectedPlanDay) => {
    expect(getPlanDay(buildPlan(), date).planDay).toBe(expectedPlanDay);
  });
});

describe('getPauseStatus', () => {
  it.each([
    ['2027-01-17', null, 'available'],
    ['2027-01-18', null, 'unavailable'],
    ['2027-01-19', '2027-01-20', 'paused'],
    ['2027-01-20', '2027-01-20', 'unavailable'],
  ])('on %s with resumeDate %s is %s', (date, resumeDate, expectedKind) => {
    const plan = buildPlan({ pause: buildPauseState({ resumeDate }) });

    expect(getPauseStatus(plan, date).kind).toBe(expectedKind);
  });
});

describe('listProgressFractions', () => {
  it.each([
    [28, [0, 0, 0, 0]],
    [29, [1 / 7, 0, 0, 0]],
    [40, [1, 5 / 7, 0, 0]],
    [57, [1, 1, 1, 1]],
  ])('fills the weeks of Rebalance on day %i', (planDay, expectedFractions) => {
    expect(
      listProgressFractions({ firstPlanDay: 29, lastPlanDay: 56 }, { planDay }),
    ).toEqual(expectedFractions);
  });

  it('fills the days of the week in Maintenance', () => {
    expect(
      listProgressFractions(
        { firstPlanDay: 57, lastPlanDay: null },
        { ringDay: 4, ringDayCount: 7 },
      ),
    ).toEqual([1, 1, 1, 1, 0, 0, 0]);
  });
});

describe('getNextReviewDay', () => {
  it.each([
    [1, 8],
    [7, 8],
    [8, 15],
    [60, 64],
  ])('after day %i is day %i', (planDay, expectedDay) => {
    expect(getNextReviewDay(planDay)).toBe(expectedDay);
  });
});
