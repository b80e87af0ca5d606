import { distance } from 'fastest-levenshtein';
import MiniSearch from 'minisearch';
import { capitalizeText } from '../../common/text.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import {
  buildFoodMatch,
  FOOD_NAMES,
  splitFoodWords,
  type FoodName,
} from './foodNames.ts';
import { isUniversalModifier, removeUnits } from './queryModifiers.ts';

const MAX_SUGGESTIONS = 5;
const MAX_EDIT_DISTANCE = 2;
const MIN_FUZZY_TERM_LENGTH = 4;
/** The allowed edit distance, as a fraction of the term's length. */
const FUZZINESS = 0.3;
const CONNECTING_WORDS = ['and', 'with', 'on', 'in'];

const searchIndex = new MiniSearch<{ id: number; text: string }>({
  fields: ['text'],
  searchOptions: {
    prefix: true,
    fuzzy: term => term.length >= MIN_FUZZY_TERM_LENGTH && FUZZINESS,
    maxFuzzy: MAX_EDIT_DISTANCE,
  },
});
searchIndex.addAll(
  FOOD_NAMES.map((name, id) => ({ id, text: name.words.join(' ') })),
);

interface RankedMatch {
  name: FoodName;
  termCount: number;
  isPrefix: boolean;
  hasSameInitial: boolean;
  wordCount: number;
  editDistance: number;
}

function rankMatches(query: string): RankedMatch[] {
  const searchText = removeUnits(splitFoodWords(query))
    .filter(
      word => !isUniversalModifier(word) && !CONNECTING_WORDS.includes(word),
    )
    .join(' ');
  const matches = searchIndex.search(searchText).flatMap(result => {
    const name = FOOD_NAMES[Number(result.id)];
    if (name === undefined) {
      return [];
    }
    const nameText = name.words.join(' ');
    return {
      name,
      termCount: result.queryTerms.length,
      isPrefix: nameText.startsWith(searchText),
      hasSameInitial: name.words.some(word =>
        result.queryTerms.some(term => word.startsWith(term.charAt(0))),
      ),
      wordCount: name.words.length,
      editDistance: distance(searchText, nameText),
    };
  });
  // The index's own score favors rare words, which puts "garlic knots" above "garlic".
  return matches.sort(
    (first, second) =>
      second.termCount - first.termCount ||
      Number(second.isPrefix) - Number(first.isPrefix) ||
      Number(second.hasSameInitial) - Number(first.hasSameInitial) ||
      first.wordCount - second.wordCount ||
      first.editDistance - second.editDistance,
  );
}

/**
 * Returns foods that `query` may be a typo, prefix or combination of, each labeled
 * with the name that matched. Never use one for a verdict.
 */
export function suggestFoods(query: string): Food[] {
  const suggestions = new Map<Food, Food>();
  for (const { name } of rankMatches(query)) {
    if (!suggestions.has(name.food) && suggestions.size < MAX_SUGGESTIONS) {
      const label = capitalizeText(buildFoodMatch(name).wording);
      suggestions.set(name.food, { ...name.food, label });
    }
  }
  return [...suggestions.values()];
}

/** Whether the whole of `query` is a near miss or the start of a catalog name. */
export function isLikelyTypo(query: string): boolean {
  return rankMatches(query).some(
    match => match.isPrefix || match.editDistance <= MAX_EDIT_DISTANCE,
  );
}
