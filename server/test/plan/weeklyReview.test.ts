import { describe, expect, it } from 'vitest';
import {
  CONSTIPATION_ANSWERS,
  filterSupplements,
  listKeys,
} from './planClient.ts';
import {
  findChange,
  IMPROVED_CHECK_IN,
  listActions,
  simulatePlan,
  UNCHANGED_CHECK_IN,
  WORSENED_CHECK_IN,
} from './planSimulation.ts';

describe('a weekly review', () => {
  it('draws no conclusion from two check-ins', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(2, WORSENED_CHECK_IN);
    simulation.skipDays(5);

    expect(simulation.getPlan().latestReview).toMatchObject({
      hasEnoughCheckIns: false,
      changes: [],
    });
  });

  it.each([
    ['kept', 'a better week', 7, IMPROVED_CHECK_IN],
    ['stepped_up', 'an unchanged week', 7, UNCHANGED_CHECK_IN],
    ['kept', 'one worse week', 7, WORSENED_CHECK_IN],
    ['stopped', 'two worse weeks', 14, WORSENED_CHECK_IN],
    ['stopped', 'four unchanged weeks', 28, UNCHANGED_CHECK_IN],
  ])('reports psyllium as %s after %s', (expected, _, dayCount, checkIn) => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(dayCount, checkIn);

    expect(findChange(simulation, 'psyllium').action).toBe(expected);
  });

  it('swaps one item when nothing is followed', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(14, UNCHANGED_CHECK_IN, { isAdherent: false });

    expect(listActions(simulation)).toEqual(['swapped', 'added']);
  });

  it('stops magnesium when stools turn loose', () => {
    const simulation = simulatePlan({
      ...CONSTIPATION_ANSWERS,
      bloating: 1,
      triedRemedies: ['psyllium'],
      worseningRemedies: ['psyllium'],
    });
    simulation.logDays(7, { stoolType: 7 });

    expect(findChange(simulation, 'magnesium_oxide').action).toBe('stopped');
  });
});

it('does not offer a variant of a habit that failed', () => {
  const simulation = simulatePlan({
    symptoms: ['loose_stools'],
    stoolPattern: 'loose',
    bloating: 1,
    lifestyleFactors: ['high_caffeine'],
    triedRemedies: ['low_fodmap'],
    completedTrials: ['low_fodmap'],
  });

  const keys = Array.from({ length: 13 }).flatMap(() => {
    simulation.logDays(7, { stoolType: 6 });
    return listKeys(simulation.getPlan().items);
  });

  expect(new Set(keys.filter(key => key.startsWith('caffeine')))).toEqual(
    new Set(['caffeine_limit']),
  );
});

describe('the review summary', () => {
  it.each([
    [
      UNCHANGED_CHECK_IN,
      'Compared with your intake, your bloating is about the same. Each day you logged, you had a hard stool or none.',
    ],
    [
      IMPROVED_CHECK_IN,
      'Compared with your intake, your bloating is down from 6 to 2. Your stools were well formed on all 7 days.',
    ],
  ])('describes a week of %j', (checkIn, expected) => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(7, checkIn);

    expect(simulation.getPlan().latestReview.summary).toContain(expected);
  });

  it('compares the latest week at a phase change', () => {
    const simulation = simulatePlan();
    simulation.logDays(21, { bloating: 3 });
    simulation.logDays(7, { bloating: 6 });

    expect(simulation.getPlan().latestReview.summary).toContain(
      'your bloating is about the same',
    );
  });
});

describe('a clear finding', () => {
  it('stops a supplement that goes with worse days', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(21, IMPROVED_CHECK_IN);
    simulation.addFinding({ interventionKey: 'psyllium' }, 'increase');

    expect(findChange(simulation, 'psyllium').action).toBe('stopped');
  });

  it('keeps an item that goes with better days beyond its trial', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(28, UNCHANGED_CHECK_IN);
    simulation.addFinding({ interventionKey: 'psyllium' }, 'decrease');

    expect(findChange(simulation, 'psyllium').action).toBe('kept');
  });

  it('adds an item that addresses a tag', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(21, IMPROVED_CHECK_IN);
    simulation.addFinding({ tagKey: 'late_meal' }, 'increase');

    expect(findChange(simulation, 'earlier_dinner').explanation).toContain(
      'Your check-ins link a late meal with your rougher days',
    );
  });
});

describe('a supplement that never reaches Today', () => {
  const answers = { ...CONSTIPATION_ANSWERS, conditions: ['ibs'] };

  it.each([
    [21, ['psyllium']],
    [28, []],
  ])(
    'leaves, after %i days with no check-in, the supplements %j',
    (dayCount, expected) => {
      const simulation = simulatePlan(answers);
      simulation.skipDays(dayCount);

      expect(listKeys(filterSupplements(simulation.getPlan().items))).toEqual(
        expected,
      );
    },
  );

  it.each([IMPROVED_CHECK_IN, UNCHANGED_CHECK_IN])(
    'has no successor on day 60 with %j',
    checkIn => {
      const simulation = simulatePlan(answers);
      simulation.logDays(59, checkIn);

      expect(filterSupplements(simulation.getPlan().items)).toEqual([]);
    },
  );
});

describe('after five weeks away', () => {
  it('adds one item without assessing the others', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.skipDays(35);

    expect(listActions(simulation)).toEqual(['added']);
  });

  it('does not count the absence as a completed trial', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.skipDays(35);
    simulation.logDays(7, UNCHANGED_CHECK_IN);

    expect(listActions(simulation)).toEqual(['stepped_up']);
  });

  it('starts the reintroduction on the date of return', () => {
    const simulation = simulatePlan({ suspectedFoods: ['onion_garlic'] });
    simulation.logDays(30);
    simulation.skipDays(35);

    expect(
      simulation.getPlan().items.filter(({ key }) => key.startsWith('onion')),
    ).toMatchObject([
      { key: 'onion_garlic_reintroduction', startDate: '2027-03-07' },
    ]);
  });
});
