import { SYMPTOM_CONCEPTS } from '../../content/triage/concepts.ts';
import type {
  SymptomConcept,
  SymptomRule,
} from '../../content/triage/types.ts';
import {
  buildTextContext,
  isAttributedElsewhere,
  isHypothetical,
  type TextContext,
} from './attribution.ts';
import { isNegated } from './negation.ts';
import { hasSymbol, type Match, type MatchTable } from './phraseMatcher.ts';
import { parseText } from './textParser.ts';

const DEFAULT_MAX_DISTANCE = 8;
const SENTENCE_END_DISTANCE = 4;

interface SearchContext extends TextContext {
  /** The distance of each token from the start of the text. */
  offsets: number[];
  listAffirmedMatches: (symbol: string) => Match[];
}

function listOffsets(table: MatchTable): number[] {
  let offset = 0;
  return table.map((_matches, index) => {
    offset += hasSymbol(table, index, '.') ? SENTENCE_END_DISTANCE : 1;
    return offset;
  });
}

/** Creates a memoized lookup of the matches of a symbol that are not negated. */
function createMatchLookup(table: MatchTable): (symbol: string) => Match[] {
  const matchesBySymbol = new Map<string, Match[]>();
  for (const match of table.flat()) {
    const matches = matchesBySymbol.get(match.symbol) ?? [];
    matches.push(match);
    matchesBySymbol.set(match.symbol, matches);
  }
  const cache = new Map<string, Match[]>();
  return symbol => {
    const matches =
      cache.get(symbol) ??
      matchesBySymbol.get(symbol)?.filter(match => !isNegated(table, match)) ??
      [];
    cache.set(symbol, matches);
    return matches;
  };
}

function measureDistance(
  offsets: number[],
  first: Match,
  second: Match,
): number {
  const laterStart = offsets[Math.max(first.start, second.start)] ?? 0;
  const earlierEnd = offsets[Math.min(first.end, second.end) - 1] ?? 0;
  return laterStart - earlierEnd - 1;
}

function isRuleMatched(context: SearchContext, rule: SymptomRule): boolean {
  const { groups, unless, within = DEFAULT_MAX_DISTANCE } = rule;
  const [anchorGroup, ...otherGroups] = groups;
  const hasNearbyMatch = (
    anchor: Match,
    group: string,
    maxDistance: number,
  ): boolean =>
    context
      .listAffirmedMatches(group)
      .some(
        match => measureDistance(context.offsets, anchor, match) <= maxDistance,
      );

  return context
    .listAffirmedMatches(anchorGroup)
    .some(
      anchor =>
        otherGroups.every(group => hasNearbyMatch(anchor, group, within)) &&
        (unless === undefined ||
          !hasNearbyMatch(anchor, unless, DEFAULT_MAX_DISTANCE)) &&
        (rule.canBeHypothetical === true || !isHypothetical(context, anchor)) &&
        !isAttributedElsewhere(context, anchor),
    );
}

/** Returns the concepts that `text` states about its writer, most urgent first. */
export function findConcepts(text: string): SymptomConcept[] {
  const table = parseText(text);
  const context = {
    ...buildTextContext(table),
    offsets: listOffsets(table),
    listAffirmedMatches: createMatchLookup(table),
  };
  const concepts = SYMPTOM_CONCEPTS.filter(concept =>
    concept.rules.some(rule => isRuleMatched(context, rule)),
  );
  return concepts.filter(
    ({ alongside }) =>
      alongside === undefined ||
      concepts.some(({ key }) => alongside.includes(key)),
  );
}
