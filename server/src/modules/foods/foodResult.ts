import { FOOD_CATEGORIES, getFood } from '../../content/foods/catalog.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import type { FoodSource } from '../../database/schema/foods.ts';
import type { FoodResult } from './food.schemas.ts';
import { isSafetyConcern, judgeFood } from './judgeFood.ts';
import type { FoodProfile } from './verdictTypes.ts';

function resolveFood(source: FoodSource): Food {
  if ('foodKey' in source) {
    return getFood(source.foodKey);
  }
  const { pictureKey } = FOOD_CATEGORIES[source.estimate.category];
  return { ...source.estimate, key: 'estimate', pictureKey };
}

/** Judges a catalog food or an estimated one by the same rules. */
export function buildFoodResult(
  label: string,
  source: FoodSource,
  profile: FoodProfile,
): FoodResult {
  const food = resolveFood(source);
  const judgment = judgeFood(food, profile);
  const isEstimate = 'estimate' in source;
  return {
    ...judgment,
    label,
    isEstimate,
    isAllergen: judgment.basis === 'allergy',
    foodKey: food.key,
    pictureKey: food.pictureKey,
    marking: profile.markings.get(food.key) ?? null,
    canMark: !isEstimate && !isSafetyConcern(judgment),
  };
}
