import { closest, distance } from 'fastest-levenshtein';
import { SPELLING_TARGETS } from '../../content/triage/spelling.ts';
import { splitList } from './phraseMatcher.ts';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_ONE_EDIT_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 8;

const INFLECTION_RULES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.[^s])s$/, ''],
  [/(?<=ss|ch|sh|o)es$/, ''],
  [/(?<=..)ie[sd]$/, 'y'],
  [/(?<=...)(ed|ing?)$/, ''],
  [/(?<=...)(ed|ing?)$/, 'e'],
  [/(?<=..)(.)\1(ed|ing?)$/, '$1'],
  [/(?<=...)in$/, 'ing'],
];

const targets = splitList(SPELLING_TARGETS);

/** Returns `word` and each base form that it could be an inflection of. */
export function listWordForms(word: string): string[] {
  const baseForms = INFLECTION_RULES.filter(([pattern]) =>
    pattern.test(word),
  ).map(([pattern, replacement]) => word.replace(pattern, replacement));
  return [word, ...baseForms];
}

function isTransposition(word: string, target: string): boolean {
  const index = Array.from(target).findIndex(
    (letter, letterIndex) => letter !== word[letterIndex],
  );
  const swappedPair = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swappedPair + word.slice(index + 2) === target;
}

function getMaxEditCount(target: string): number {
  if (target.length >= MIN_TWO_EDIT_LENGTH) {
    return 2;
  }
  return target.length >= MIN_ONE_EDIT_LENGTH ? 1 : 0;
}

function isMisspelling(word: string, target: string): boolean {
  const maxEditCount = getMaxEditCount(target);
  if (
    !word.startsWith(target.charAt(0)) ||
    Math.abs(word.length - target.length) > maxEditCount
  ) {
    return false;
  }
  const editCount = distance(word, target);
  return (
    editCount <= maxEditCount ||
    (editCount === 2 && isTransposition(word, target))
  );
}

/** Returns the spelling target closest to `word`, or `word` when none is close. */
export function correctSpelling(word: string): string {
  if (word.length < MIN_CORRECTABLE_LENGTH) {
    return word;
  }
  const candidates = targets.filter(target => isMisspelling(word, target));
  return candidates.length === 0 ? word : closest(word, candidates);
}
