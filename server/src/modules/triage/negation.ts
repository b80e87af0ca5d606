import { hasSymbol, type Match, type MatchTable } from './phraseMatcher.ts';
import { findCueDistance } from './cueSearch.ts';

const MAX_FILLER_WORD_COUNT = 6;
const MAX_LIST_WORD_COUNT = 10;
const MAX_DISJUNCTION_DISTANCE = 2;

/** Tests whether the negator at `index` affirms what follows it: "can't go without bleeding". */
function isDoubleNegative(table: MatchTable, index: number): boolean {
  const negator = table[index]?.find(({ symbol }) => symbol === 'without');
  return (
    negator !== undefined &&
    findCueDistance(table, negator, {
      cue: 'cant',
      barrier: '@clauseEnd',
      direction: -1,
    }) !== Infinity
  );
}

/** Tests for a negator before `start` with only filler words between: "haven't seen any blood". */
function hasDirectNegator(table: MatchTable, start: number): boolean {
  for (
    let index = start - 1;
    index >= start - 1 - MAX_FILLER_WORD_COUNT;
    index -= 1
  ) {
    if (hasSymbol(table, index, '@negator')) {
      return !isDoubleNegative(table, index);
    }
    if (!hasSymbol(table, index, '@negationFiller')) {
      return false;
    }
  }
  return false;
}

/** Tests for a later entry of a negated list: "no blood, fever or weight loss". */
function isInNegatedList(table: MatchTable, match: Match): boolean {
  const isListEntry =
    findCueDistance(table, match, {
      cue: '@disjunction',
      barrier: '@listBarrier',
      direction: -1,
    }) <= MAX_DISJUNCTION_DISTANCE ||
    (hasSymbol(table, match.start - 1, ';') &&
      findCueDistance(table, match, {
        cue: '@disjunction',
        barrier: '@listBarrier',
        direction: 1,
      }) <= MAX_LIST_WORD_COUNT);
  return (
    isListEntry &&
    findCueDistance(table, match, {
      cue: '@negator',
      barrier: '@listBarrier',
      direction: -1,
    }) <= MAX_LIST_WORD_COUNT
  );
}

/** Tests for a negation that no longer holds: "never had blood until today". */
function isNegationCanceled(table: MatchTable, match: Match): boolean {
  return (
    findCueDistance(table, match, {
      cue: '@negationLimit',
      barrier: '.',
      direction: 1,
    }) <= MAX_FILLER_WORD_COUNT
  );
}

export function isNegated(table: MatchTable, match: Match): boolean {
  if (hasSymbol(table, match.end, '@trailingNegator')) {
    return true;
  }
  return (
    (hasDirectNegator(table, match.start) || isInNegatedList(table, match)) &&
    !isNegationCanceled(table, match)
  );
}
