import { findCueDistance } from './cueSearch.ts';
import { isNegated } from './negation.ts';
import { hasSymbol, type Match, type MatchTable } from './phraseMatcher.ts';

const SENTENCE_END_DISTANCE = 4;
const MAX_EXCEPTION_DISTANCE = 8;

type OffsetRange = [start: number, end: number];

/** Queries over the matches of a text that are not negated. */
export interface MatchIndex {
  listMatches: (symbol: string) => Match[];
  hasNearbyMatch: (
    symbol: string,
    anchor: Match,
    maxDistance: number,
  ) => boolean;
  /** Tests whether `anchor` is in the scope of a match of the `unless` list `symbol`. */
  hasException: (symbol: string, anchor: Match) => boolean;
}

function memoizeBySymbol<Value>(
  computeValue: (symbol: string) => Value,
): (symbol: string) => Value {
  const cache = new Map<string, Value>();
  return symbol => {
    const value = cache.get(symbol) ?? computeValue(symbol);
    cache.set(symbol, value);
    return value;
  };
}

/** Returns the distance of each token from the start of the text. */
function listOffsets(table: MatchTable): number[] {
  let offset = 0;
  return table.map((_matches, index) => {
    offset += hasSymbol(table, index, '.') ? SENTENCE_END_DISTANCE : 1;
    return offset;
  });
}

/** Returns how many words after `exception` it applies to. A qualifier ends with its topic: "gas is mild but ...". */
function getExceptionScopeLength(table: MatchTable, exception: Match): number {
  const topicEndDistance = hasSymbol(table, exception.start, '@qualifier')
    ? findCueDistance(table, exception, {
        cue: '@topicEnd',
        barrier: '.',
        direction: 1,
      })
    : Infinity;
  return Math.min(topicEndDistance, MAX_EXCEPTION_DISTANCE + 1);
}

export function createMatchIndex(table: MatchTable): MatchIndex {
  const offsets = listOffsets(table);
  const getOffsetRange = (
    match: Match,
    startMargin: number,
    endMargin = startMargin,
  ): OffsetRange => [
    Math.max((offsets[match.start] ?? 0) - startMargin, 0),
    (offsets[match.end - 1] ?? 0) + 1 + endMargin,
  ];

  const getBucket = memoizeBySymbol((): Match[] => []);
  for (const row of table) {
    row.forEach(match => getBucket(match.symbol).push(match));
  }
  const listMatches = memoizeBySymbol(symbol =>
    getBucket(symbol).filter(match => !isNegated(table, match)),
  );
  const createMaskGetter = (
    getRange: (match: Match) => OffsetRange,
  ): ((symbol: string) => Uint8Array) =>
    memoizeBySymbol(symbol => {
      const mask = new Uint8Array((offsets.at(-1) ?? 0) + 1);
      for (const match of listMatches(symbol)) {
        mask.fill(1, ...getRange(match));
      }
      return mask;
    });
  const getCoverageMask = createMaskGetter(match => getOffsetRange(match, 0));
  const getExceptionMask = createMaskGetter(match =>
    getOffsetRange(
      match,
      MAX_EXCEPTION_DISTANCE + 1,
      getExceptionScopeLength(table, match),
    ),
  );

  return {
    listMatches,
    hasNearbyMatch: (symbol, anchor, maxDistance) =>
      getCoverageMask(symbol)
        .subarray(...getOffsetRange(anchor, maxDistance + 1))
        .includes(1),
    hasException: (symbol, anchor) =>
      getExceptionMask(symbol)
        .subarray(...getOffsetRange(anchor, 0))
        .includes(1),
  };
}
