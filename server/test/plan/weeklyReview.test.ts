import { describe, expect, it } from 'vitest';
import {
  CONSTIPATION_ANSWERS,
  filterSupplements,
  findByKey,
  listKeys,
} from './planClient.ts';
import { simulatePlan } from './planSimulation.ts';

const UNCHANGED_CHECK_IN = { stoolType: 1 };
const IMPROVED_CHECK_IN = { bloating: 2, stoolType: 4 };
const WORSENED_CHECK_IN = { bloating: 9, stoolType: 1 };

function findChange(simulation, key) {
  return findByKey(simulation.getPlan().latestReview.changes, key);
}

function listActions(simulation) {
  return simulation
    .getPlan()
    .latestReview.changes.map(({ action }) => action)
    .filter(action => action !== 'kept');
}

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

describe('Rebalance', () => {
  it.each([
    [2, false],
    [9, true],
  ])(
    'after a Foundation with bloating at %i has a low-FODMAP trial: %s',
    (bloating, expected) => {
      const simulation = simulatePlan();
      simulation.logDays(28, { bloating });

      expect(
        listKeys(simulation.getPlan().items).includes('gentle_low_fodmap'),
      ).toBe(expected);
    },
  );

  it('keeps an item that began to work in the last week', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(24, UNCHANGED_CHECK_IN);
    simulation.logDays(4, IMPROVED_CHECK_IN);

    expect(findChange(simulation, 'psyllium').action).toBe('kept');
  });

  it.each([
    [2, 'fodmap_reintroduction'],
    [6, 'usual_diet_reintroduction'],
  ])(
    'follows a low-FODMAP trial that ends with bloating at %i with %s',
    (bloating, expectedKey) => {
      const simulation = simulatePlan();
      simulation.logDays(28);
      simulation.logDays(28, { bloating });

      expect(listKeys(simulation.getPlan().items)).toContain(expectedKey);
    },
  );

  it.each([
    [6, true],
    [9, false],
  ])(
    'with bloating at %i reintroduces foods after an earlier low-FODMAP diet: %s',
    (bloating, expected) => {
      const simulation = simulatePlan({
        triedRemedies: ['low_fodmap'],
        helpfulRemedies: ['low_fodmap'],
      });
      simulation.logDays(28, { bloating });

      expect(
        listKeys(simulation.getPlan().items).includes('fodmap_reintroduction'),
      ).toBe(expected);
    },
  );

  it('tests lactose when dairy is suspected', () => {
    const simulation = simulatePlan({
      ...CONSTIPATION_ANSWERS,
      bloating: 1,
      suspectedFoods: ['dairy'],
    });
    simulation.skipDays(28);

    expect(listKeys(simulation.getPlan().items)).toContain('lactose_free_swap');
  });

  it('starts no restriction while logged pain is severe', () => {
    const simulation = simulatePlan({ suspectedFoods: ['onion_garlic'] });
    simulation.logDays(28, { pain: 8 });

    expect(listKeys(simulation.getPlan().items)).not.toContain(
      'onion_garlic_restriction',
    );
  });

  it('changes nothing else during a food test', () => {
    const simulation = simulatePlan({ suspectedFoods: ['onion_garlic'] });
    simulation.logDays(35);

    expect(listActions(simulation)).toEqual([]);
  });

  it('reports the result of a reintroduction', () => {
    const simulation = simulatePlan({ suspectedFoods: ['onion_garlic'] });
    simulation.logDays(28);
    simulation.logDays(14, { bloating: 2 });
    simulation.logDays(7, { bloating: 5 });

    expect(
      findChange(simulation, 'onion_garlic_reintroduction').explanation,
    ).toBe(
      'Your bloating is up from 2 to 5. Things slipped with the food back, so smaller servings may suit you better.',
    );
  });
});

describe('Maintenance', () => {
  it('withdraws a supplement after symptoms improve', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(63, IMPROVED_CHECK_IN);

    expect(findChange(simulation, 'supplement_withdrawal').action).toBe(
      'added',
    );
  });

  it.each([
    [
      'omits a withdrawn supplement when symptoms stay mild',
      IMPROVED_CHECK_IN,
      false,
    ],
    [
      'restores a withdrawn supplement when symptoms return',
      UNCHANGED_CHECK_IN,
      true,
    ],
  ])('%s', (_, checkIn, expected) => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(63, IMPROVED_CHECK_IN);
    simulation.logDays(14, checkIn);

    expect(listKeys(simulation.getPlan().items).includes('psyllium')).toBe(
      expected,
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

describe('the suggestion to see a doctor', () => {
  it.each([
    [
      'no progress by the end of Foundation',
      '18_to_34',
      28,
      6,
      'After 4 weeks, your bloating is still around 6 out of 10.',
    ],
    [
      'frequent marked bloating over 50',
      'over_50',
      14,
      7,
      'You logged strong bloating on 14 days in the past month.',
    ],
  ])('appears with %s', (_, ageBand, dayCount, bloating, expected) => {
    const simulation = simulatePlan({ ageBand });
    simulation.logDays(dayCount, { bloating });

    expect(simulation.getPlan().doctorSuggestion.message).toContain(expected);
  });

  it('appears after one week of severe pain', () => {
    const simulation = simulatePlan();
    simulation.logDays(7, { pain: 8 });

    expect(simulation.getPlan().doctorSuggestion.message).toBe(
      'Your pain averaged 8 in your check-ins. Please see a doctor in the next few days.',
    );
  });

  it.each([
    ['during Foundation', 21, 7],
    ['after progress', 28, 3],
  ])('is absent %s', (_, dayCount, bloating) => {
    const simulation = simulatePlan();
    simulation.logDays(dayCount, { bloating });

    expect(simulation.getPlan().doctorSuggestion).toBeNull();
  });
});
