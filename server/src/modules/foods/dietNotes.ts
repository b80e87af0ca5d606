import { formatList } from '../../common/text.ts';
import {
  CONDITION_PHRASES,
  DIETARY_RESTRICTION_PHRASES,
} from '../../content/answerPhrases.ts';
import type { Food, FoodCategoryKey } from '../../content/foods/foodTypes.ts';
import { ALLERGY_RULES } from '../../content/foods/safetyRules.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';

const PRODUCE_CATEGORIES: FoodCategoryKey[] = ['vegetables', 'fruits'];

export function describeDietConflict(
  { allergens = [], animalProduct }: Food,
  { dietaryRestrictions }: IntakeAnswers,
): string | null {
  const isVegetarian =
    !allergens.includes('seafood') &&
    (animalProduct === undefined || animalProduct === 'honey');
  const isVegan =
    isVegetarian &&
    animalProduct === undefined &&
    !allergens.includes('milk') &&
    !allergens.includes('egg');
  if (dietaryRestrictions.includes('vegan') && !isVegan) {
    return 'The usual kind is not vegan.';
  }
  if (dietaryRestrictions.includes('vegetarian') && !isVegetarian) {
    return 'The usual kind is not vegetarian.';
  }
  return null;
}

/** The catalog knows only the usual recipe, so a missing allergen is never a guarantee. */
export function describeLabelCheck(
  food: Food,
  answers: IntakeAnswers,
): string | null {
  const concerns = [
    ...ALLERGY_RULES.filter(rule =>
      answers.dietaryRestrictions.includes(rule.restriction),
    ).map(rule => DIETARY_RESTRICTION_PHRASES[rule.restriction]),
    ...(answers.conditions.includes('celiac')
      ? [CONDITION_PHRASES.celiac]
      : []),
  ];
  if (concerns.length === 0 || PRODUCE_CATEGORIES.includes(food.category)) {
    return null;
  }
  return `Recipes and brands vary, so with your ${formatList(concerns)}, check the label or ask.`;
}
