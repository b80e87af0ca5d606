import {
  describeItemSchedule,
  describePeriod,
  groupExcludedItems,
} from '../../src/helpers/planText';
import { buildPlanItem } from '../support/planBuilders';

it.each([
  [{}, 'Supplement · Morning'],
  [
    { kind: 'nutrition', slot: null, endDate: '2027-02-14' },
    'Nutrition · Until Feb 14',
  ],
])('describes the schedule of %j as "%s"', (overrides, expectedText) => {
  expect(describeItemSchedule(buildPlanItem(overrides))).toBe(expectedText);
});

it.each([
  [null, 'Since Jan 4'],
  ['2027-01-04', 'Jan 4'],
  ['2027-01-31', 'Jan 4 to Jan 31'],
])('describes a period with endDate %s as "%s"', (endDate, expectedText) => {
  expect(describePeriod({ startDate: '2027-01-04', endDate })).toBe(
    expectedText,
  );
});

it('groups excluded items that share a summary', () => {
  const groups = groupExcludedItems([
    { key: 'inulin', summary: 'made things worse' },
    { key: 'ginger', summary: 'no help' },
    { key: 'magnesium', summary: 'made things worse' },
  ]);

  expect(groups).toMatchObject([
    {
      title: 'Made things worse',
      items: [{ key: 'inulin' }, { key: 'magnesium' }],
    },
    { title: 'No help', items: [{ key: 'ginger' }] },
  ]);
});
