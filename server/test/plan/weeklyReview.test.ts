import { describe, expect, it } from 'vitest';
import { CONSTIPATION_ANSWERS, findByKey, listKeys } from './planClient.ts';
import { simulatePlan } from './planSimulation.ts';

const UNCHANGED = { stoolType: 1 };
const IMPROVED = { bloating: 2, stoolType: 4 };
const WORSENED = { bloating: 9, stoolType: 1 };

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
    simulation.logDays(2, WORSENED);
    simulation.skipDays(5);

    expect(simulation.getPlan().latestReview).toMatchObject({
      hasEnoughCheckIns: false,
      changes: [],
    });
  });

  it.each([
    ['kept', 'a better week', 7, IMPROVED],
    ['stepped_up', 'an unchanged week', 7, UNCHANGED],
    ['kept', 'one worse week', 7, WORSENED],
    ['stopped', 'two worse weeks', 14, WORSENED],
    ['stopped', 'four unchanged weeks', 28, UNCHANGED],
  ])('reports psyllium as %s after %s', (expected, _, dayCount, checkIn) => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(dayCount, checkIn);

    expect(findChange(simulation, 'psyllium').action).toBe(expected);
  });

  it('swaps one item when nothing is followed', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(14, UNCHANGED, { isAdherent: false });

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

describe('a clear finding', () => {
  it('stops a supplement that goes with worse days', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(21, IMPROVED);
    simulation.addFinding({ interventionKey: 'psyllium' }, 'increase');

    expect(findChange(simulation, 'psyllium').action).toBe('stopped');
  });

  it('keeps an item that goes with better days beyond its trial', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(28, UNCHANGED);
    simulation.addFinding({ interventionKey: 'psyllium' }, 'decrease');

    expect(findChange(simulation, 'psyllium').action).toBe('kept');
  });

  it('adds an item that addresses a tag', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(21, IMPROVED);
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
    simulation.logDays(24, UNCHANGED);
    simulation.logDays(4, IMPROVED);

    expect(findChange(simulation, 'psyllium').action).toBe('kept');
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
  it.each([
    ['stays out when symptoms hold', IMPROVED, false],
    ['returns when symptoms do', UNCHANGED, true],
  ])('withdraws a supplement, which %s', (_, checkIn, expected) => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.logDays(63, IMPROVED);
    simulation.logDays(14, checkIn);

    expect(findChange(simulation, 'supplement_withdrawal').action).toBe(
      'completed',
    );
    expect(listKeys(simulation.getPlan().items).includes('psyllium')).toBe(
      expected,
    );
  });
});

describe('after five weeks away', () => {
  it('adds one item without judging the others', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.skipDays(35);

    expect(listActions(simulation)).toEqual(['added']);
  });

  it('does not count the absence as a completed trial', () => {
    const simulation = simulatePlan(CONSTIPATION_ANSWERS);
    simulation.skipDays(35);
    simulation.logDays(7, UNCHANGED);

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
      'It has been 4 weeks, and your bloating is little changed at 6.',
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

  it.each([
    ['during Foundation', 21, 7],
    ['after progress', 28, 3],
  ])('is absent %s', (_, dayCount, bloating) => {
    const simulation = simulatePlan();
    simulation.logDays(dayCount, { bloating });

    expect(simulation.getPlan().doctorSuggestion).toBeNull();
  });
});
