import { hasSymbol, type Match, type MatchTable } from './phraseMatcher.ts';

const MAX_CUE_DISTANCE = 20;

interface CueSearch {
  cue: string;
  /** The symbol that ends the search. */
  barrier: string;
  /** -1 searches before the match, 1 after it. */
  direction: -1 | 1;
}

/** Returns the number of tokens between `match` and the nearest `cue`, or Infinity. */
export function findCueDistance(
  table: MatchTable,
  match: Match,
  { cue, barrier, direction }: CueSearch,
): number {
  const firstIndex = direction === 1 ? match.end : match.start - 1;
  for (let distance = 0; distance <= MAX_CUE_DISTANCE; distance += 1) {
    const index = firstIndex + direction * distance;
    if (hasSymbol(table, index, cue)) {
      return distance;
    }
    if (hasSymbol(table, index, barrier)) {
      break;
    }
  }
  return Infinity;
}
