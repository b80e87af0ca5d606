import { describe, expect, it } from 'vitest';
import { FOODS, getFood } from '../../src/content/foods/catalog.ts';
import { EXAMPLE_FOODS } from '../../src/content/foods/exampleFoods.ts';
import { FOOD_CATEGORY_KEYS } from '../../src/content/foods/foodTypes.ts';
import { AMBIGUOUS_NAMES } from '../../src/content/foods/mentionWords.ts';
import { ALLERGY_RULES } from '../../src/content/foods/safetyRules.ts';
import { DIETARY_RESTRICTIONS } from '../../src/content/intakeAnswers.ts';
import { findFood } from '../../src/modules/foods/findFood.ts';
import { FOOD_NAMES } from '../../src/modules/foods/foodNames.ts';
import { describeFood } from '../../src/modules/foods/foodReason.ts';

const LEVELS = ['low', 'moderate', 'high'];

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listTraits({
  irritants = [],
  allergens = [],
  hazards = [],
  animalProduct = [],
}) {
  return [irritants, allergens, hazards, animalProduct].flat();
}

function isGentlerSwap(swap, food) {
  const levelChange =
    LEVELS.indexOf(swap.fodmapLevel) - LEVELS.indexOf(food.fodmapLevel);
  const hasRemovedTrait = listTraits(food).some(
    trait => !listTraits(swap).includes(trait),
  );
  return levelChange < 0 || (levelChange === 0 && hasRemovedTrait);
}

describe('food catalog', () => {
  it('has unique keys', () => {
    expect(findDuplicates(FOODS.map(food => food.key))).toEqual([]);
  });

  it('has unique names', () => {
    expect(
      findDuplicates(FOOD_NAMES.map(name => name.words.join(' '))),
    ).toEqual([]);
  });

  it('resolves every name to its own food', () => {
    const unresolvedNames = FOOD_NAMES.filter(
      name => findFood(name.text) !== name.food,
    );

    expect(unresolvedNames.map(name => name.text)).toEqual([]);
  });

  it.each([
    ['a snake_case key', food => /^[a-z]+(_[a-z]+)*$/.test(food.key)],
    [
      'FODMAP groups exactly when its level is above low',
      food => (food.fodmapLevel !== 'low') === food.fodmaps?.length > 0,
    ],
    [
      'only gentler swaps',
      food =>
        (food.swaps ?? []).every(key => isGentlerSwap(getFood(key), food)),
    ],
    [
      'a swap when its level is above low',
      food => food.fodmapLevel === 'low' || food.swaps?.length > 0,
    ],
    [
      'the milk allergen when it has lactose',
      food =>
        !food.fodmaps?.includes('lactose') || food.allergens?.includes('milk'),
    ],
    [
      'the wheat allergen when it is in the wheat group',
      food =>
        !food.foodGroups?.includes('wheat') ||
        food.allergens?.includes('wheat'),
    ],
    [
      'an animal source when it is meat or fish',
      food =>
        food.category !== 'proteins' ||
        food.animalProduct ||
        food.allergens?.includes('seafood'),
    ],
    [
      'a reason of one or two sentences',
      food => /^[^.]+\.( [^.]+\.)?$/.test(describeFood(food)),
    ],
  ])('gives every food %s', (_, isValid) => {
    expect(FOODS.filter(food => !isValid(food)).map(food => food.key)).toEqual(
      [],
    );
  });

  it('has a rule for every allergy in the intake', () => {
    expect(ALLERGY_RULES.map(rule => rule.restriction)).toEqual(
      DIETARY_RESTRICTIONS.filter(key => key.endsWith('_allergy')),
    );
  });

  it('lists only catalog names as ambiguous', () => {
    expect(AMBIGUOUS_NAMES.filter(name => findFood(name) === null)).toEqual([]);
  });

  it('has example foods in every category', () => {
    expect(new Set(EXAMPLE_FOODS.map(food => food.category))).toEqual(
      new Set(FOOD_CATEGORY_KEYS),
    );
  });

  it('names an unknown key in its error', () => {
    expect(() => getFood('granite')).toThrow(
      'key must be in the food catalog, received "granite"',
    );
  });
});
