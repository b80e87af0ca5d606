import { formatList, formatSentence } from '../../common/text.ts';
import {
  DURATION_PHRASES,
  STOOL_PATTERN_PHRASES,
  SYMPTOM_PHRASES,
  TIMING_PHRASES,
} from '../../content/answerPhrases.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { SYMPTOM_METRICS } from '../../content/metrics.ts';
import { DOCTOR_VISIT_CLOSING, PROFILE_RULES } from '../../content/profiles.ts';
import type { AnswerSignals } from './answerSignals.ts';
import type { GutProfile } from './intakeResult.schemas.ts';
import { getFirstMatchingRule, renderRuleText } from './ruleMatching.ts';

/** Lists the selected symptoms, then those that were only rated. */
export function listSymptomPhrases(
  answers: IntakeAnswers,
  { labelsBySignal, terms }: AnswerSignals,
): string[] {
  const ratedPhrases = SYMPTOM_METRICS.filter(key =>
    labelsBySignal.has(key),
  ).map(key => (key === 'pain' ? terms.pain : SYMPTOM_PHRASES[key]));
  const selectedPhrases = answers.symptoms.map(
    symptom => SYMPTOM_PHRASES[symptom],
  );
  return [...new Set([...selectedPhrases, ...ratedPhrases])];
}

/** Returns whether the stool pattern adds anything to the list of symptoms. */
export function isStoolPatternInformative({
  symptoms,
  stoolPattern,
}: IntakeAnswers): boolean {
  return stoolPattern === 'loose'
    ? !symptoms.includes('loose_stools')
    : stoolPattern !== 'regular';
}

function listPatternClauses(answers: IntakeAnswers): string[] {
  const { stoolPattern, symptomTiming } = answers;
  const clauses = [];
  if (isStoolPatternInformative(answers)) {
    clauses.push(`your stools ${STOOL_PATTERN_PHRASES[stoolPattern]}`);
  }
  if (symptomTiming.length > 0) {
    clauses.push(
      `you feel worse ${formatList(symptomTiming.map(timing => TIMING_PHRASES[timing]))}`,
    );
  }
  return clauses;
}

export function buildGutProfile(
  answers: IntakeAnswers,
  signals: AnswerSignals,
): GutProfile {
  const rule = getFirstMatchingRule(PROFILE_RULES, signals);
  const symptoms = formatList(listSymptomPhrases(answers, signals));
  const sentences = [
    `You have been dealing with ${symptoms} for ${DURATION_PHRASES[answers.symptomDuration]}.`,
  ];
  const patternClauses = listPatternClauses(answers);
  if (patternClauses.length > 0) {
    sentences.push(formatSentence(...patternClauses));
  }
  sentences.push(
    signals.labelsBySignal.has('doctor_visit')
      ? DOCTOR_VISIT_CLOSING
      : renderRuleText(rule, signals),
  );
  return { key: rule.key, name: rule.name, summary: sentences.join(' ') };
}
