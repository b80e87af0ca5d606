import { isNegated } from './negation.ts';
import { hasSymbol, type Match, type MatchTable } from './phraseMatcher.ts';

const SENTENCE_END_DISTANCE = 4;

/** Queries over the matches of a text that are not negated. */
export interface MatchIndex {
  listMatches: (symbol: string) => Match[];
  hasNearbyMatch: (
    symbol: string,
    anchor: Match,
    maxDistance: number,
  ) => boolean;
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

export function createMatchIndex(table: MatchTable): MatchIndex {
  const offsets = listOffsets(table);
  const getOffsetRange = (match: Match, margin: number): [number, number] => [
    Math.max((offsets[match.start] ?? 0) - margin, 0),
    (offsets[match.end - 1] ?? 0) + 1 + margin,
  ];

  const getBucket = memoizeBySymbol((): Match[] => []);
  for (const row of table) {
    row.forEach(match => getBucket(match.symbol).push(match));
  }
  const listMatches = memoizeBySymbol(symbol =>
    getBucket(symbol).filter(match => !isNegated(table, match)),
  );
  const getCoverageMask = memoizeBySymbol(symbol => {
    const mask = new Uint8Array((offsets.at(-1) ?? 0) + 1);
    for (const match of listMatches(symbol)) {
      mask.fill(1, ...getOffsetRange(match, 0));
    }
    return mask;
  });

  return {
    listMatches,
    hasNearbyMatch: (symbol, anchor, maxDistance) =>
      getCoverageMask(symbol)
        .subarray(...getOffsetRange(anchor, maxDistance + 1))
        .includes(1),
  };
}
