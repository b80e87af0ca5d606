import { countRestorableDays, countStreakDays } from '../../src/helpers/streak';
import { buildCheckInList } from '../support/trackingBuilders';

function buildFebruaryHistory(dayNumbers, overrides = {}) {
  return buildCheckInList(
    dayNumbers.map(dayNumber => ({ date: `2027-02-0${dayNumber}` })),
    overrides,
  );
}

it.each([
  [[], 0],
  [[7, 8, 9], 3],
  [[6, 7, 8], 3],
  [[5, 6, 7], 0],
  [[5, 6, 7, 9], 1],
])(
  'counts check-ins on February %j as a streak of %i on the 9th',
  (dayNumbers, expectedCount) => {
    expect(
      countStreakDays(buildFebruaryHistory(dayNumbers), '2027-02-09'),
    ).toBe(expectedCount);
  },
);

it('keeps the streak from February 9 in Tokyo on the 8th in Los Angeles', () => {
  expect(countStreakDays(buildFebruaryHistory([7, 8, 9]), '2027-02-08')).toBe(
    3,
  );
});

it.each([
  [[7, 8, 9], 40],
  [[8, 9], 2],
])(
  'adds the days before the range only when %j reaches its start',
  (dayNumbers, expectedCount) => {
    const history = buildFebruaryHistory(dayNumbers, {
      startDate: '2027-02-07',
      precedingStreakStartDate: '2027-01-01',
    });

    expect(countStreakDays(history, '2027-02-09')).toBe(expectedCount);
  },
);

it.each([
  [[6, 7], 3],
  [[6, 7, 9], 4],
  [[7, 8], 0],
  [[6], 0],
])(
  'with check-ins on February %j, adding the 8th restores %i days',
  (dayNumbers, expectedCount) => {
    expect(
      countRestorableDays(buildFebruaryHistory(dayNumbers), '2027-02-09'),
    ).toBe(expectedCount);
  },
);
