import {
  AMBIGUOUS_NAMES,
  DETERMINERS,
  FOLLOWING_CUES,
  IGNORED_PHRASES,
  LIST_CONJUNCTIONS,
  NON_FOOD_SUFFIXES,
  PRECEDING_CUES,
  VARIANT_PREFIXES,
} from '../../content/foods/mentionWords.ts';
import {
  buildFoodMatch,
  FOOD_NAMES,
  indexNames,
  splitFoodWords,
  stemWord,
  type FoodMatch,
  type FoodName,
} from './foodNames.ts';

type Usage = 'food' | 'ambiguous_list_item' | 'other';

interface NameOccurrence {
  name: FoodName;
  usage: Usage;
}

const URL_PATTERN = /https?:\/\/\S+/g;
const CLAUSE_BOUNDARY_PATTERN = /[\n.,;:!?()[\]|/–—]|\s-\s/;
const MAX_NAME_WORDS = Math.max(...FOOD_NAMES.map(name => name.words.length));
const NAMES_BY_PHRASE = indexNames(FOOD_NAMES, name => name.stems.join(' '));
const IGNORED_STEM_PHRASES = new Set(
  IGNORED_PHRASES.map(phrase => splitFoodWords(phrase).map(stemWord).join(' ')),
);

/** Returns the longest catalog name or ignored phrase that starts at `stems[start]`, or an empty list. */
function findLongestPhrase(stems: string[], start: number): string[] {
  const phrase = stems.slice(start, start + MAX_NAME_WORDS);
  while (
    phrase.length > 0 &&
    !NAMES_BY_PHRASE.has(phrase.join(' ')) &&
    !IGNORED_STEM_PHRASES.has(phrase.join(' '))
  ) {
    phrase.pop();
  }
  return phrase;
}

function classifyUsage(words: string[], start: number, end: number): Usage {
  const previousWord = words[start - 1] ?? '';
  const nextWord = words[end] ?? '';
  if (
    VARIANT_PREFIXES.includes(previousWord) ||
    NON_FOOD_SUFFIXES.includes(nextWord)
  ) {
    return 'other';
  }
  const cueWord = DETERMINERS.includes(previousWord)
    ? (words[start - 2] ?? '')
    : previousWord;
  const hasCue =
    PRECEDING_CUES.includes(cueWord) || FOLLOWING_CUES.includes(nextWord);
  if (hasCue || !AMBIGUOUS_NAMES.includes(words.slice(start, end).join(' '))) {
    return 'food';
  }
  const isListItem = [previousWord, nextWord].every(
    word => word === '' || LIST_CONJUNCTIONS.includes(word),
  );
  return isListItem ? 'ambiguous_list_item' : 'other';
}

function findName(words: string[]): FoodName | undefined {
  const phrase = words.map(stemWord).join(' ');
  const names = IGNORED_STEM_PHRASES.has(phrase)
    ? []
    : (NAMES_BY_PHRASE.get(phrase) ?? []);
  return (
    names.find(name => name.words.join(' ') === words.join(' ')) ?? names[0]
  );
}

function findOccurrences(clause: string): NameOccurrence[] {
  const words = splitFoodWords(clause);
  const stems = words.map(stemWord);
  const occurrences: NameOccurrence[] = [];
  let start = 0;
  while (start < words.length) {
    const end = start + findLongestPhrase(stems, start).length;
    const name = findName(words.slice(start, end));
    if (name !== undefined) {
      occurrences.push({ name, usage: classifyUsage(words, start, end) });
    }
    start = Math.max(end, start + 1);
  }
  return occurrences;
}

/** Returns each catalog food that plain or Markdown `text` names, once, in order of appearance. */
export function findFoodMentions(text: string): FoodMatch[] {
  const occurrences = text
    .replace(URL_PATTERN, '\n')
    .split(CLAUSE_BOUNDARY_PATTERN)
    .flatMap(findOccurrences);
  if (!occurrences.some(occurrence => occurrence.usage === 'food')) {
    return [];
  }
  const names = occurrences
    .filter(occurrence => occurrence.usage !== 'other')
    .map(occurrence => occurrence.name);
  return names
    .filter(
      (name, index) =>
        names.findIndex(other => other.food === name.food) === index,
    )
    .map(buildFoodMatch);
}
