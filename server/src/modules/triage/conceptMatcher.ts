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
import { createMatchIndex, type MatchIndex } from './matchIndex.ts';
import { parseText } from './textParser.ts';

const DEFAULT_MAX_DISTANCE = 8;

function isRuleMatched(
  rule: SymptomRule,
  matchIndex: MatchIndex,
  context: TextContext,
): boolean {
  const { groups, unless, within = DEFAULT_MAX_DISTANCE } = rule;
  const [anchorGroup, ...otherGroups] = groups;
  return matchIndex
    .listMatches(anchorGroup)
    .some(
      anchor =>
        otherGroups.every(group =>
          matchIndex.hasNearbyMatch(group, anchor, within),
        ) &&
        (unless === undefined || !matchIndex.hasException(unless, anchor)) &&
        (rule.canBeHypothetical === true || !isHypothetical(context, anchor)) &&
        !isAttributedElsewhere(context, anchor),
    );
}

/** Returns the concepts that `text` states about its writer, most urgent first. */
export function findConcepts(text: string): SymptomConcept[] {
  const table = parseText(text);
  const matchIndex = createMatchIndex(table);
  const context = buildTextContext(table);
  const concepts = SYMPTOM_CONCEPTS.filter(concept =>
    concept.rules.some(rule => isRuleMatched(rule, matchIndex, context)),
  );
  return concepts.filter(
    ({ alongside }) =>
      alongside === undefined ||
      concepts.some(({ key }) => alongside.includes(key)),
  );
}
