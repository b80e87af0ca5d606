import { expect, it } from 'vitest';
import {
  countStoolGroups,
  formatMeans,
  splitAtGaps,
} from '../../src/modules/doctorSummary/checkInStatistics.ts';
import { buildCheckIn } from '../support/trackingBuilders.ts';

it('starts a new chart segment after a missed day', () => {
  const checkIns = ['2026-12-31', '2027-01-01', '2027-01-03'].map(date =>
    buildCheckIn({ date }),
  );

  expect(splitAtGaps(checkIns).map(({ length }) => length)).toEqual([2, 1]);
});

it.each([
  [[6, 4], '5.0'],
  [[8, 8, 8, 8, 8, 8, 8, 0, 2, 2, 2, 2, 2, 2, 3], '8.0 → 2.1'],
])('formats the means of %j as "%s"', (scores, expectedText) => {
  const checkIns = scores.map(pain => buildCheckIn({ pain }));

  expect(formatMeans(checkIns, 'pain')).toBe(expectedText);
});

it('counts an unanswered stool type in no group', () => {
  const checkIns = [
    ...[2, 3, 5, 6, null].map(stoolType => buildCheckIn({ stoolType })),
    buildCheckIn({ hasNoBowelMovement: true }),
  ];

  expect(countStoolGroups(checkIns).map(({ dayCount }) => dayCount)).toEqual([
    1, 2, 1, 1,
  ]);
});
