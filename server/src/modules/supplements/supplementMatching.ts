import { tokenizeText } from '../../common/text.ts';
import {
  LISTED_SUPPLEMENTS,
  type ListedSupplement,
} from '../../content/supplementCautions.ts';

const NAME_TOKEN_COUNTS = [1, 2, 3, 4];
/** Unicode normalization would turn "™" into letters of the word before it. */
const SYMBOL_PATTERN = /\p{So}/gu;
const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=\p{Ll})(?=\p{Lu})/gu;
const LETTER_OR_DIGIT_RUN_PATTERN = /\p{L}+|\p{N}+/gu;
const PLURAL_SUFFIX_PATTERN = /(?<=.{3})s$/;
/** "vitamins c and e". After the first letter, "a" is the article unless it ends the text. */
const VITAMIN_LIST_PATTERN =
  /\bvit(?:amin)?s? ([a-ek]\d*\b(?: (?:and |with |plus )?(?:[b-ek]\d*\b|a$))*)/g;
const VITAMIN_LETTER_PATTERN = /\b[a-ek]\d*\b/g;

/** Rewrites "vitamins c and e" as "vitamin c and vitamin e". */
function expandVitaminLists(text: string): string {
  return text.replace(VITAMIN_LIST_PATTERN, (_, letters: string) =>
    letters.replace(VITAMIN_LETTER_PATTERN, 'vitamin $&'),
  );
}

/** Separates digits from letters, so "turmeric500mg" contains the token "turmeric". */
function tokenizeName(text: string): string[] {
  const words = tokenizeText(text.replace(SYMBOL_PATTERN, ' '));
  const expandedText = expandVitaminLists(words.join(' '));
  return expandedText.match(LETTER_OR_DIGIT_RUN_PATTERN) ?? [];
}

/** Returns the same key for "fish oil", "fishoil" and "fish oils". */
function buildMatchKey(tokens: string[]): string {
  return tokens.join('').replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Returns the match key of every n-gram in `text`. */
function listMatchKeys(text: string): string[] {
  const tokens = tokenizeName(text);
  return tokens.flatMap((_, index) =>
    NAME_TOKEN_COUNTS.map(count =>
      buildMatchKey(tokens.slice(index, index + count)),
    ),
  );
}

function indexSupplements(): Map<string, ListedSupplement[]> {
  const supplementsByKey = new Map<string, ListedSupplement[]>();
  for (const supplement of LISTED_SUPPLEMENTS) {
    for (const name of [supplement.name, ...supplement.aliases]) {
      const key = buildMatchKey(tokenizeName(name));
      supplementsByKey.set(key, [
        ...(supplementsByKey.get(key) ?? []),
        supplement,
      ]);
    }
  }
  return supplementsByKey;
}

const SUPPLEMENTS_BY_KEY = indexSupplements();

/** Returns the supplements of the caution table that `text` names, in table order. */
export function findListedSupplements(text: string): ListedSupplement[] {
  const spellings = new Set([
    text,
    text.replace(CAMEL_CASE_BOUNDARY_PATTERN, ' '),
  ]);
  const matches = [...spellings]
    .flatMap(listMatchKeys)
    .flatMap(key => SUPPLEMENTS_BY_KEY.get(key) ?? []);
  return LISTED_SUPPLEMENTS.filter(supplement => matches.includes(supplement));
}
