import type { Food } from '../../content/foods/foodTypes.ts';
import {
  MIXED_NAME_CATEGORIES,
  MODIFIER_RULES,
  NUMBER_WORDS,
  UNIT_WORDS,
  type ModifierRule,
} from '../../content/foods/searchWords.ts';
import { FOOD_NAMES, stemWord } from './foodNames.ts';

const AMOUNT_PATTERN = /^\d+(?:g|kg|ml|l|oz|lbs?|x)?$/;
const UNIT_STEMS = new Set(UNIT_WORDS.map(stemWord));
const STEMMED_RULES = MODIFIER_RULES.map(rule => ({
  ...rule,
  stems: new Set(rule.words.map(stemWord)),
}));

function isNumber(word = ''): boolean {
  return AMOUNT_PATTERN.test(word) || NUMBER_WORDS.includes(word);
}

function findModifierRules(word: string): ModifierRule[] {
  const stem = stemWord(word);
  return STEMMED_RULES.filter(rule => rule.stems.has(stem));
}

function isRuleApplicable(
  { categories, isApplicable }: ModifierRule,
  food: Food,
): boolean {
  return (
    (categories?.includes(food.category) ?? true) &&
    (isApplicable?.(food) ?? true)
  );
}

function isInAnotherName(word: string, food: Food): boolean {
  const stem = stemWord(word);
  return (
    MIXED_NAME_CATEGORIES.includes(food.category) &&
    FOOD_NAMES.some(name => name.food === food && name.stems.includes(stem))
  );
}

/** Returns whether `word` can be ignored for every food. */
export function isUniversalModifier(word: string): boolean {
  return (
    isNumber(word) ||
    findModifierRules(word).some(
      rule => rule.categories === undefined && rule.isApplicable === undefined,
    )
  );
}

export function canIgnoreWord(word: string, food: Food): boolean {
  return (
    isNumber(word) ||
    findModifierRules(word).some(rule => isRuleApplicable(rule, food)) ||
    isInAnotherName(word, food)
  );
}

export function removeUnits(words: string[]): string[] {
  return words.filter((word, index) => {
    const isInQuantity =
      isNumber(words[index - 1]) || words[index + 1] === 'of';
    return !(isInQuantity && UNIT_STEMS.has(stemWord(word)));
  });
}
