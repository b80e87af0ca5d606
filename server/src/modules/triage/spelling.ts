import { closest, distance } from 'fastest-levenshtein';
import {
  PHONETIC_TARGETS,
  SPELLING_TARGETS,
} from '../../content/triage/spelling.ts';
import { splitList } from './phraseMatcher.ts';

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 16;
const MIN_TWO_EDIT_LENGTH = 9;

const INFLECTION_RULES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.[^s])s$/, ''],
  [/(?<=ss|ch|sh|x|o)es$/, ''],
  [/(?<=..)ie[sd]$/, 'y'],
  [/(?<=...)(ed|ing?)$/, ''],
  [/(?<=...)(ed|ing?)$/, 'e'],
  [/(?<=..)(.)\1(ed|ing?)$/, '$1'],
  [/(?<=...)in$/, 'ing'],
  [/(?<=^(be|do|go))ing$/, ''],
];

const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'],
  [/s?[cst]i(?=[aou])|sh|c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/(?<=.)(gh|[aeiouy]w?|h)/g, ''],
  [/(.)\1+/g, '$1'],
];

/** Returns the consonant sounds of `word`: "jaundice" and "jawndis" both give "jnds". */
function buildPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}

const phoneticTargets = splitList(PHONETIC_TARGETS);
const targets = [...splitList(SPELLING_TARGETS), ...phoneticTargets];
const targetsByPhoneticKey = new Map(
  phoneticTargets.map(target => [buildPhoneticKey(target), target]),
);

/** Returns `word` and each base form that it could be an inflection of. */
export function listWordForms(word: string): string[] {
  const baseForms = INFLECTION_RULES.filter(([pattern]) =>
    pattern.test(word),
  ).map(([pattern, replacement]) => word.replace(pattern, replacement));
  return [word, ...baseForms];
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 2 },
    (_letter, index) =>
      word.slice(0, index + 1) +
      word.charAt(index + 2) +
      word.charAt(index + 1) +
      word.slice(index + 3),
  );
}

function isMisspelling(word: string, target: string): boolean {
  const maxEditCount = target.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  return (
    word.startsWith(target.charAt(0)) && distance(word, target) <= maxEditCount
  );
}

/**
 * Corrects swapped letters to any of `knownWords`, other edits to the closest
 * spelling target, and a sound-alike spelling to its phonetic target. The first
 * letter is never changed by an edit.
 */
export function correctSpelling(
  word: string,
  knownWords: ReadonlySet<string>,
): string {
  if (
    word.length < MIN_CORRECTABLE_LENGTH ||
    word.length > MAX_CORRECTABLE_LENGTH
  ) {
    return word;
  }
  const transposition = listTranspositions(word).find(spelling =>
    knownWords.has(spelling),
  );
  if (transposition !== undefined) {
    return transposition;
  }
  const candidates = targets.filter(target => isMisspelling(word, target));
  if (candidates.length > 0) {
    return closest(word, candidates);
  }
  return targetsByPhoneticKey.get(buildPhoneticKey(word)) ?? word;
}
