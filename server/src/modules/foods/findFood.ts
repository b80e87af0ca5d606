import type { Food } from '../../content/foods/foodTypes.ts';
import {
  buildFoodMatch,
  FOOD_NAMES,
  indexNames,
  splitFoodWords,
  stemWord,
  type FoodMatch,
  type FoodName,
} from './foodNames.ts';
import { canIgnoreWord, removeUnits } from './queryModifiers.ts';

const MAX_QUERY_WORDS = 16;

/** Returns `words` once for each adjacent pair, with that pair joined: "chick peas" gives "chickpeas". */
function listCompoundSpellings(words: string[]): string[][] {
  return words
    .slice(1)
    .map((_, index) =>
      words.toSpliced(index, 2, words.slice(index, index + 2).join('')),
    );
}

const COMPOUND_NAMES = FOOD_NAMES.flatMap(name =>
  listCompoundSpellings(name.words).map(words => ({
    ...name,
    words,
    stems: words.map(stemWord),
  })),
);
const NAMES_BY_TEXT = indexNames(FOOD_NAMES, name => name.text.toLowerCase());
const NAMES_BY_FIRST_STEM = indexNames(
  [...FOOD_NAMES, ...COMPOUND_NAMES],
  name => name.stems[0] ?? '',
);

/** Returns the names that `words` contain whole, with only ignorable words left over. */
function findCandidates(words: string[]): FoodName[] {
  const stems = words.map(stemWord);
  return stems
    .flatMap(stem => NAMES_BY_FIRST_STEM.get(stem) ?? [])
    .filter(
      name =>
        name.stems.every(stem => stems.includes(stem)) &&
        words.every(
          word =>
            name.stems.includes(stemWord(word)) ||
            canIgnoreWord(word, name.food),
        ),
    );
}

function hasSameOrder(name: FoodName, stems: string[]): boolean {
  return (
    stems.filter(stem => name.stems.includes(stem)).join(' ') ===
    name.stems.join(' ')
  );
}

function keepBestNames(
  names: FoodName[],
  getScore: (name: FoodName) => number,
): FoodName[] {
  const bestScore = Math.max(...names.map(getScore));
  return names.filter(name => getScore(name) === bestScore);
}

/** Prefers the longest name, then the same word order, then the same plural forms. A tie is no match. */
function matchWords(words: string[]): FoodName | null {
  const stems = words.map(stemWord);
  const scorers: ((name: FoodName) => number)[] = [
    name => name.words.length,
    name => Number(hasSameOrder(name, stems)),
    name => name.words.filter(word => words.includes(word)).length,
  ];
  const [bestName, ...tiedNames] = scorers.reduce(
    keepBestNames,
    findCandidates(words),
  );
  if (
    bestName === undefined ||
    tiedNames.some(name => name.food !== bestName.food)
  ) {
    return null;
  }
  return bestName;
}

/** Returns the catalog food that `query` names. Matching is exact after normalization, never fuzzy. */
export function findFoodMatch(query: string): FoodMatch | null {
  const [exactName] = NAMES_BY_TEXT.get(query.toLowerCase()) ?? [];
  if (exactName !== undefined) {
    return buildFoodMatch(exactName);
  }
  // A comma inverts a name: "chocolate, milk" is milk chocolate.
  const words = query.split(',').reverse().flatMap(splitFoodWords);
  if (words.length > MAX_QUERY_WORDS) {
    return null;
  }
  const unitlessWords = removeUnits(words);
  for (const spelling of [
    words,
    unitlessWords,
    ...listCompoundSpellings(unitlessWords),
  ]) {
    const name = matchWords(spelling);
    if (name !== null) {
      return buildFoodMatch(name);
    }
  }
  return null;
}

export function findFood(query: string): Food | null {
  return findFoodMatch(query)?.food ?? null;
}
