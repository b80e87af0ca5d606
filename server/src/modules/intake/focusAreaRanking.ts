import { FOCUS_AREA_RULES } from '../../content/focusAreaRules.ts';
import {
  FOCUS_AREA_KEYS,
  type FocusAreaKey,
} from '../../content/focusAreas.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { deriveSignals, type AnswerSignals } from './answerSignals.ts';
import { listMatchingRules, renderRuleText } from './ruleMatching.ts';

const FOCUS_AREA_COUNT = 3;
const MAX_ANSWER_LABELS = 3;

interface RankedFocusArea {
  key: FocusAreaKey;
  reason: string;
  answerLabels: string[];
}

interface Candidate {
  focusArea: RankedFocusArea;
  score: number;
}

function buildCandidate(
  key: FocusAreaKey,
  signals: AnswerSignals,
): Candidate | null {
  const { unsafeWith, reasons } = FOCUS_AREA_RULES[key];
  if (unsafeWith !== undefined && signals.labelsBySignal.has(unsafeWith)) {
    return null;
  }
  const matchingRules = listMatchingRules(reasons, signals);
  const [mainRule] = matchingRules;
  if (mainRule === undefined) {
    return null;
  }
  const labels = matchingRules
    .flatMap(rule => rule.requires)
    .flatMap(signalKey => signals.labelsBySignal.get(signalKey) ?? []);
  const answerLabels = [...new Set(labels)].slice(0, MAX_ANSWER_LABELS);
  return {
    focusArea: { key, reason: renderRuleText(mainRule, signals), answerLabels },
    score: mainRule.weight + answerLabels.length,
  };
}

/** Returns the three safe focus areas that `answers` support most, strongest first. */
export function rankFocusAreas(answers: IntakeAnswers): RankedFocusArea[] {
  const signals = deriveSignals(answers);
  return FOCUS_AREA_KEYS.flatMap(key => buildCandidate(key, signals) ?? [])
    .sort((first, second) => second.score - first.score)
    .slice(0, FOCUS_AREA_COUNT)
    .map(candidate => candidate.focusArea);
}
