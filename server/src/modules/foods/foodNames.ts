import pluralize from 'pluralize';
import { capitalizeText, tokenizeText } from '../../common/text.ts';
import { FOODS } from '../../content/foods/catalog.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import {
  PROPER_WORDS,
  SPELLING_VARIANTS,
} from '../../content/foods/searchWords.ts';

/** A label or an alias. */
export interface FoodName {
  food: Food;
  text: string;
  words: string[];
  stems: string[];
}

export interface FoodMatch {
  food: Food;
  /** The label or alias that matched, cased to follow "Check". `findFood` resolves it to `food`. */
  wording: string;
}

const SPELLING_VARIANT_PATTERN = new RegExp(
  `(?<!\\S)(?:${Object.keys(SPELLING_VARIANTS).join('|')})(?!\\S)`,
  'g',
);

/** Splits `text` into normalized words in the catalog's spelling. */
export function splitFoodWords(text: string): string[] {
  const normalizedText = tokenizeText(text.replace(/[&+]/g, ' and ')).join(' ');
  return tokenizeText(
    normalizedText.replace(
      SPELLING_VARIANT_PATTERN,
      variant => SPELLING_VARIANTS[variant] ?? variant,
    ),
  );
}

/** Returns one form for a singular and its plural. `singular` alone differs for "brownie" and "brownies". */
export function stemWord(word: string): string {
  return pluralize.plural(pluralize.singular(word));
}

export const FOOD_NAMES: readonly FoodName[] = FOODS.flatMap(food =>
  [food.label, ...(food.aliases ?? [])].map(text => {
    const words = splitFoodWords(text);
    return { food, text, words, stems: words.map(stemWord) };
  }),
);

export function indexNames(
  names: readonly FoodName[],
  getKey: (name: FoodName) => string,
): Map<string, FoodName[]> {
  const index = new Map<string, FoodName[]>();
  for (const name of names) {
    const key = getKey(name);
    index.set(key, [...(index.get(key) ?? []), name]);
  }
  return index;
}

export function buildFoodMatch({ food, text }: FoodName): FoodMatch {
  const wording = text
    .toLowerCase()
    .split(' ')
    .map(word => (PROPER_WORDS.includes(word) ? capitalizeText(word) : word))
    .join(' ');
  return { food, wording };
}
