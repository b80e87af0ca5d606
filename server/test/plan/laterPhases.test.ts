import { describe, expect, it } from 'vitest';
import { CONSTIPATION_ANSWERS, listKeys } from './planClient.ts';
import {
  findChange,
  IMPROVED_CHECK_IN,
  listActions,
  simulatePlan,
  UNCHANGED_CHECK_IN,
} from './planSimulation.ts';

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
