import { normalizeText } from '../../common/text.ts';
import { SYMPTOM_CONCEPTS } from '../../content/triage/concepts.ts';
import { REWRITES } from '../../content/triage/rewrites.ts';
import {
  CORRECTLY_SPELLED_WORDS,
  PHONETIC_TARGETS,
  SPELLING_TARGETS,
} from '../../content/triage/spelling.ts';
import { VOCABULARIES } from '../../content/triage/vocabularies.ts';
import {
  buildPhraseTrie,
  findLongestMatch,
  listSymbols,
  matchPhrases,
  type MatchTable,
} from './phraseMatcher.ts';
import { correctSpelling, listWordForms } from './spelling.ts';

const TOKEN_PATTERN =
  /\d+(?:[.,]\d(?![\d/]))?|[a-z]+|[/%🩸💩🤮🚽🤒]|[.!?\n]+|[,;()–—]| - /gu;
const REPEATED_LETTER_PATTERN = /([a-z])\1{2,}/g;

const ruleLists = SYMPTOM_CONCEPTS.flatMap(concept => concept.rules).flatMap(
  ({ groups, unless }) => (unless === undefined ? groups : [...groups, unless]),
);

/** Every phrase list by symbol. The list of a rule is its own symbol. */
const phraseLists: Record<string, string> = {
  ...Object.fromEntries(ruleLists.map(list => [list, list])),
  ...VOCABULARIES,
};
const phraseTrie = buildPhraseTrie(phraseLists);
const rewriteTrie = buildPhraseTrie(REWRITES);

const knownSymbols = new Set(
  listSymbols([
    ...Object.values(phraseLists),
    ...Object.values(REWRITES),
    CORRECTLY_SPELLED_WORDS,
    PHONETIC_TARGETS,
    SPELLING_TARGETS,
  ]),
);

const numberRanges = [...knownSymbols]
  .filter(symbol => symbol.startsWith('#'))
  .map(symbol => {
    const [min = 0, max = Infinity] = symbol
      .slice(1)
      .split('-')
      .map(parseFloat);
    return { symbol, min, max };
  });

function isKnownWord(word: string): boolean {
  return listWordForms(word).some(form => knownSymbols.has(form));
}

/** Maps the end of a sentence to ".", the end of a clause to ";" and a typo to its word. */
function normalizeToken(token: string): string {
  if (/^[.!?\n]/.test(token)) {
    return '.';
  }
  if (/^[,;()–— ]/.test(token)) {
    return ';';
  }
  if (/^\d/.test(token)) {
    return token.replace(',', '.');
  }
  const word = token.replace(REPEATED_LETTER_PATTERN, '$1$1');
  const spellings = [word, token.replace(REPEATED_LETTER_PATTERN, '$1')];
  return spellings.find(isKnownWord) ?? correctSpelling(word, knownSymbols);
}

function listTokenSymbols(token: string): string[] {
  const value = Number(token);
  if (Number.isNaN(value)) {
    return listWordForms(token);
  }
  const ranges = numberRanges.filter(
    ({ min, max }) => value >= min && value <= max,
  );
  return [token, ...ranges.map(range => range.symbol)];
}

function buildWordTable(tokens: string[]): MatchTable {
  return tokens.map((token, start) =>
    listTokenSymbols(token).map(symbol => ({ symbol, start, end: start + 1 })),
  );
}

function rewriteTokens(tokens: string[]): string[] {
  const wordTable = buildWordTable(tokens);
  const table = matchPhrases(rewriteTrie, wordTable);
  let nextIndex = 0;
  return tokens.flatMap((token, index) => {
    if (index < nextIndex) {
      return [];
    }
    const phraseMatches = table[index]?.slice(wordTable[index]?.length) ?? [];
    const rewrite = findLongestMatch(phraseMatches);
    nextIndex = rewrite?.end ?? index + 1;
    return rewrite?.symbol ?? token;
  });
}

/** Returns the matches of every vocabulary and rule phrase list in `text`. */
export function parseText(text: string): MatchTable {
  const tokens = normalizeText(`. ${text} .`).match(TOKEN_PATTERN) ?? [];
  return matchPhrases(
    phraseTrie,
    buildWordTable(rewriteTokens(tokens.map(normalizeToken))),
  );
}
