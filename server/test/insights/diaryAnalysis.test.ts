import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../src/common/dates.ts';
import { analyzeDiary } from '../../src/modules/insights/diaryAnalysis.ts';
import { listNamedFactors } from '../../src/modules/insights/findings.ts';
import {
  buildScheduledDiary,
  buildScores,
  FIRST_MONDAY,
  isPrimaryDay,
  isSecondaryDay,
} from './builders.ts';

function isWeekendDay(dayIndex) {
  return dayIndex % 7 >= 5;
}

describe('analyzeDiary', () => {
  it('describes a same-day pattern with its averages', () => {
    expect(analyzeDiary(buildScheduledDiary())).toEqual([
      {
        factor: { key: 'walk', kind: 'habit' },
        correlatedFactors: [],
        direction: 'decrease',
        confidence: 'high',
        timing: 'same_day',
        outcome: 'overall',
        averages: {
          withFactor: { mean: 2, dayCount: 14 },
          withoutFactor: { mean: 6, dayCount: 14 },
        },
      },
    ]);
  });

  it('excludes a day with an unknown previous day from next-day averages', () => {
    const diary = buildScheduledDiary({
      getScores: dayIndex => buildScores(isPrimaryDay(dayIndex - 1) ? 7 : 3),
    });

    expect(analyzeDiary(diary)).toMatchObject([
      {
        timing: 'next_day',
        direction: 'increase',
        averages: {
          withFactor: { mean: 7, dayCount: 13 },
          withoutFactor: { mean: 3, dayCount: 14 },
        },
      },
    ]);
  });

  it.each(['bloating', 'gas', 'pain'])(
    'finds an effect on %s alone',
    symptom => {
      const diary = buildScheduledDiary({
        getScores: dayIndex => ({
          ...buildScores(5),
          [symptom]: isPrimaryDay(dayIndex) ? 3 : 5,
        }),
      });

      expect(analyzeDiary(diary)).toMatchObject([
        { outcome: symptom, averages: { withFactor: { mean: 3 } } },
      ]);
    },
  );

  it.each([
    [0, 0],
    [14, 0],
    [15, 1],
  ])('with %i check-ins returns %i findings', (dayCount, expectedCount) => {
    expect(analyzeDiary(buildScheduledDiary({ dayCount }))).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [4, 0],
    [5, 1],
    [23, 1],
    [24, 0],
  ])(
    'with a factor on %i of 28 days returns %i findings',
    (exposedDayCount, expectedCount) => {
      const isExposed = dayIndex => (dayIndex * 11) % 28 < exposedDayCount;
      const diary = buildScheduledDiary({
        schedules: { walk: isExposed },
        getScores: dayIndex => buildScores(isExposed(dayIndex) ? 2 : 6),
      });

      expect(analyzeDiary(diary)).toHaveLength(expectedCount);
    },
  );

  it('ignores a consistent effect below 0.75 points', () => {
    const diary = buildScheduledDiary({
      dayCount: 182,
      getScores: dayIndex => ({
        ...buildScores(isPrimaryDay(dayIndex) ? 4 : 5),
        pain: 5,
      }),
    });

    expect(analyzeDiary(diary)).toEqual([]);
  });

  it('finds a second pattern after adjusting for the first', () => {
    const diary = buildScheduledDiary({
      schedules: { tea: isSecondaryDay, walk: isPrimaryDay },
      getScores: dayIndex =>
        buildScores(
          8 -
            5 * Number(isPrimaryDay(dayIndex)) -
            Number(isSecondaryDay(dayIndex)),
        ),
    });

    expect(analyzeDiary(diary).map(({ factor }) => factor.key)).toEqual([
      'walk',
      'tea',
    ]);
  });

  it.each([
    ['identical', isPrimaryDay],
    ['highly correlated', dayIndex => dayIndex > 3 && isPrimaryDay(dayIndex)],
  ])('groups %s factors in one finding', (_, tea) => {
    const diary = buildScheduledDiary({
      schedules: { walk: isPrimaryDay, tea },
    });

    expect(analyzeDiary(diary)).toMatchObject([
      { factor: { key: 'walk' }, correlatedFactors: [{ key: 'tea' }] },
    ]);
  });

  it('does not group a factor with its complement', () => {
    const diary = buildScheduledDiary({
      schedules: {
        tea: dayIndex => !isPrimaryDay(dayIndex),
        walk: isPrimaryDay,
      },
    });

    expect(analyzeDiary(diary)).toMatchObject([
      { factor: { key: 'walk' }, correlatedFactors: [] },
    ]);
  });

  it('omits averages that a trend reverses', () => {
    const isExposed = dayIndex => dayIndex < 42 === (dayIndex % 5 === 0);
    const diary = buildScheduledDiary({
      dayCount: 84,
      schedules: { walk: isExposed },
      getScores: dayIndex =>
        buildScores(1 + Math.floor(dayIndex / 9) - Number(isExposed(dayIndex))),
    });

    expect(analyzeDiary(diary)).toMatchObject([
      { direction: 'decrease', averages: null },
    ]);
  });

  it.each([
    ['a constant outcome', { getScores: () => buildScores(5) }],
    ['no symptoms', { getScores: () => buildScores(0) }],
    ['no factors', { schedules: {} }],
    ['a factor on every day', { schedules: { walk: () => true } }],
    [
      'a factor that equals the weekend',
      {
        schedules: { walk: isWeekendDay },
        getScores: dayIndex => buildScores(isWeekendDay(dayIndex) ? 2 : 6),
      },
    ],
    [
      'a factor started during a steady recovery',
      {
        schedules: { walk: dayIndex => dayIndex >= 14 },
        getScores: dayIndex => buildScores(9 - Math.floor(dayIndex / 3)),
      },
    ],
  ])('finds nothing with %s', (_, overrides) => {
    expect(analyzeDiary(buildScheduledDiary(overrides))).toEqual([]);
  });

  it.each([
    ['on weekdays only', dayIndex => !isWeekendDay(dayIndex)],
    ['on weekends only', isWeekendDay],
    ['on no consecutive days', dayIndex => dayIndex % 3 === 0],
    ['around a gap of two years', dayIndex => dayIndex < 10 || dayIndex >= 740],
  ])('finds a pattern with check-ins %s', (_, hasCheckIn) => {
    const { factors, days } = buildScheduledDiary({ dayCount: 750 });
    const diary = {
      factors,
      days: days.filter((_, dayIndex) => hasCheckIn(dayIndex)),
    };

    expect(analyzeDiary(diary)).toMatchObject([
      { direction: 'decrease', confidence: 'high' },
    ]);
  });

  it('returns the same findings for unsorted days', () => {
    const diary = buildScheduledDiary();

    expect(analyzeDiary({ ...diary, days: diary.days.toReversed() })).toEqual(
      analyzeDiary(diary),
    );
  });

  it('names each factor at most once with finite averages in any diary of repeated days', () => {
    const keys = ['first', 'second', 'third', 'fourth', 'fifth'];
    const factors = keys.map(key => ({ key, kind: 'tag' }));
    const score = fastCheck.integer({ min: 0, max: 10 });
    const template = fastCheck.record({
      bloating: score,
      gas: score,
      pain: score,
      factorKeys: fastCheck.subarray(keys),
    });
    // Four templates for five factors force collinear columns and perfect fits.
    const diaryDays = fastCheck
      .array(template, { minLength: 1, maxLength: 4 })
      .chain(templates =>
        fastCheck.array(
          fastCheck.option(fastCheck.constantFrom(...templates)),
          {
            minLength: 20,
            maxLength: 60,
          },
        ),
      )
      .map(days =>
        days.flatMap((day, dayIndex) =>
          day === null
            ? []
            : { ...day, date: addDaysToDate(FIRST_MONDAY, dayIndex) },
        ),
      );

    fastCheck.assert(
      fastCheck.property(diaryDays, days => {
        const findings = analyzeDiary({ factors, days });
        const namedFactors = findings.flatMap(listNamedFactors);
        const groups = findings.flatMap(({ averages }) =>
          Object.values(averages ?? {}),
        );

        expect(new Set(namedFactors).size).toBe(namedFactors.length);
        expect(groups.every(({ mean }) => Number.isFinite(mean))).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
