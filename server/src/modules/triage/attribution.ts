import { findCueDistance } from './cueSearch.ts';
import {
  findLongestMatch,
  hasSymbol,
  type Match,
  type MatchTable,
} from './phraseMatcher.ts';

const MAX_OWNER_DISTANCE = 3;

/** What a text says about whose symptoms it describes, and when. */
export interface TextContext {
  table: MatchTable;
  otherPersonScope: boolean[];
  hypotheticalScope: boolean[];
  /** The index of the last phrase such as "I have that too" or "it is back", or -1. */
  lastClaimIndex: number;
}

/** Marks the tokens that follow an `opener`, up to the next `closer`. The longer of two overlapping cues wins. */
function markScope(
  table: MatchTable,
  opener: string,
  closer: string,
): boolean[] {
  let isOpen = false;
  let cueEnd = 0;
  return table.map((matches, index) => {
    const cue = findLongestMatch(
      matches.filter(({ symbol }) => symbol === opener || symbol === closer),
    );
    if (cue === undefined || index < cueEnd) {
      return isOpen;
    }
    const isAlreadyOpen = isOpen;
    isOpen = cue.symbol === opener;
    cueEnd = cue.end;
    return isAlreadyOpen && isOpen;
  });
}

export function buildTextContext(table: MatchTable): TextContext {
  return {
    table,
    otherPersonScope: markScope(table, '@otherPerson', '@writer'),
    hypotheticalScope: markScope(table, '@hypothetical', '@statement'),
    lastClaimIndex: table.findLastIndex((_matches, index) =>
      hasSymbol(table, index, '@claim'),
    ),
  };
}

function isAboutOtherPerson(
  { table, otherPersonScope }: TextContext,
  match: Match,
): boolean {
  const firstToken = { ...match, end: match.start + 1 };
  const maxDistance = match.end - firstToken.end + MAX_OWNER_DISTANCE;
  const hasOwner = (cue: string): boolean =>
    findCueDistance(table, firstToken, {
      cue,
      barrier: '@clauseEnd',
      direction: 1,
    }) <= maxDistance;
  if (hasOwner('@otherOwner')) {
    return true;
  }
  return otherPersonScope[match.start] === true && !hasOwner('@writerOwner');
}

function isLongPast({ table }: TextContext, match: Match): boolean {
  const findDistance = (cue: string): number =>
    Math.min(
      findCueDistance(table, match, {
        cue,
        barrier: '@timeBarrier',
        direction: -1,
      }),
      findCueDistance(table, match, {
        cue,
        barrier: '@laterTimeBarrier',
        direction: 1,
      }),
    );
  const pastDistance = findDistance('@longPast');
  // The margin of one token lets "since" override the "last year" that follows it.
  return (
    pastDistance !== Infinity && pastDistance + 1 < findDistance('@recent')
  );
}

/** Tests whether `match` belongs to another person or to the distant past. */
export function isAttributedElsewhere(
  context: TextContext,
  match: Match,
): boolean {
  return (
    context.lastClaimIndex < match.start &&
    (isAboutOtherPerson(context, match) || isLongPast(context, match))
  );
}

/** Tests whether `match` is part of a general or conditional question. */
export function isHypothetical(context: TextContext, match: Match): boolean {
  return (
    context.hypotheticalScope[match.start] === true &&
    context.lastClaimIndex < match.start &&
    !hasSymbol(context.table, match.start - 1, '@definite') &&
    findCueDistance(context.table, match, {
      cue: '@actualEvent',
      barrier: '@clauseEnd',
      direction: 1,
    }) === Infinity
  );
}
