import { describe, expect, it } from 'vitest';
import { buildDiary } from '../../src/modules/insights/diaryBuilder.ts';
import {
  buildDiaryCheckIn,
  buildDailyLog,
  buildSupplementEntry,
  FIRST_MONDAY,
} from './builders.ts';

function buildPlanItem(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    interventionKey: 'daily_walk',
    kind: 'lifestyle',
    title: 'Take a walk',
    ...overrides,
  };
}

/** Returns the factors of a day on which all of `entries`, `planItems` and `tags` were logged. */
function listLoggedFactors({
  entries = [],
  planItems = [],
  tags = [],
  isCompleted = true,
}) {
  const { factors, days } = buildDiary({
    checkIns: [buildDiaryCheckIn(FIRST_MONDAY, { tags })],
    dailyLogs: [
      buildDailyLog(FIRST_MONDAY, { entries, planItems, isCompleted }),
    ],
    supplementEntries: entries,
    planItems,
  });
  return factors.filter(({ key }) => days[0].factorKeys.includes(key));
}

describe('buildDiary', () => {
  it('labels a context tag', () => {
    expect(listLoggedFactors({ tags: ['poor_sleep'] })).toEqual([
      {
        key: 'tag:poor_sleep',
        kind: 'tag',
        label: 'Poor sleep',
        interventionKey: null,
        tagKey: 'poor_sleep',
      },
    ]);
  });

  it('merges a habit across plan versions under its newest title', () => {
    const planItems = [buildPlanItem(), buildPlanItem({ title: 'Walk daily' })];

    expect(listLoggedFactors({ planItems })).toEqual([
      {
        key: 'habit:daily_walk',
        kind: 'habit',
        label: 'Walk daily',
        interventionKey: 'daily_walk',
        tagKey: null,
      },
    ]);
  });

  it.each([
    ['Omega-3', 'omega 3', 1],
    ['Açaí', 'ACAI', 1],
    ['Vitamin B6', 'Vitamin B12', 2],
    ['💊', '🌿', 2],
  ])(
    'treats the entries "%s" and "%s" as %i factors',
    (firstName, secondName, expectedCount) => {
      const entries = [firstName, secondName].map(name =>
        buildSupplementEntry({ name }),
      );

      expect(listLoggedFactors({ entries })).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['intervention', { name: 'Fiber', interventionKey: 'psyllium' }],
    ['name', { name: 'psyllium husk' }],
  ])(
    'merges a plan supplement with an entry of the same %s',
    (_, overrides) => {
      const entries = [
        buildSupplementEntry({
          name: 'Psyllium husk',
          interventionKey: 'psyllium',
        }),
        buildSupplementEntry(overrides),
      ];

      expect(listLoggedFactors({ entries })).toMatchObject([
        { kind: 'supplement', interventionKey: 'psyllium' },
      ]);
    },
  );

  it('ignores logs that are not completed', () => {
    expect(
      listLoggedFactors({
        entries: [buildSupplementEntry()],
        planItems: [buildPlanItem()],
        isCompleted: false,
      }),
    ).toEqual([]);
  });
});
