import { formatList } from '../../common/text.ts';
import { REMEDY_PHRASES } from '../../content/answerPhrases.ts';
import {
  REMEDY_OUTCOMES,
  type IntakeAnswers,
  type Remedy,
} from '../../content/intakeAnswers.ts';
import { REMEDY_OPTIONS } from '../../content/questionOptions.ts';
import {
  REMEDY_INSIGHTS,
  REMEDY_OUTCOME_LABELS,
  REQUIRED_DIET_INSIGHTS,
  REQUIRED_DIET_LABEL,
} from '../../content/remedyInsights.ts';
import type { PastAttempt, PastAttempts } from './intakeResult.schemas.ts';
import { listRedFlags } from './redFlags.ts';
import { getRemedyOutcome, listFailedRemedies } from './remedyOutcomes.ts';

const MAX_NAMED_REMEDIES = 3;

function findRequiredDietInsight(
  { conditions, dietaryRestrictions }: IntakeAnswers,
  remedy: Remedy,
): string | null {
  if (remedy === 'gluten_free' && conditions.includes('celiac')) {
    return REQUIRED_DIET_INSIGHTS.celiac;
  }
  if (
    remedy === 'gluten_free' &&
    dietaryRestrictions.includes('wheat_allergy')
  ) {
    return REQUIRED_DIET_INSIGHTS.wheat_allergy;
  }
  if (remedy === 'dairy_free' && dietaryRestrictions.includes('milk_allergy')) {
    return REQUIRED_DIET_INSIGHTS.milk_allergy;
  }
  if (remedy === 'dairy_free' && dietaryRestrictions.includes('vegan')) {
    return REQUIRED_DIET_INSIGHTS.vegan;
  }
  return null;
}

function buildPastAttempt(answers: IntakeAnswers, remedy: Remedy): PastAttempt {
  const { label, pictureKey } = REMEDY_OPTIONS[remedy];
  const outcome = getRemedyOutcome(answers, remedy);
  const requiredDietInsight = findRequiredDietInsight(answers, remedy);
  return {
    remedyKey: remedy,
    title: label,
    pictureKey,
    outcome,
    outcomeLabel:
      requiredDietInsight === null
        ? REMEDY_OUTCOME_LABELS[outcome]
        : REQUIRED_DIET_LABEL,
    insight: requiredDietInsight ?? REMEDY_INSIGHTS[remedy][outcome],
  };
}

export function formatRemedies(remedies: Remedy[]): string {
  return formatList(remedies.map(remedy => REMEDY_PHRASES[remedy]));
}

/** Says what the attempts mean for the plan. It never questions a diet that the user must follow. */
function summarizeAttempts(answers: IntakeAnswers): string | null {
  const isOptional = (remedy: Remedy): boolean =>
    findRequiredDietInsight(answers, remedy) === null;
  const failedRemedies = listFailedRemedies(answers).filter(isOptional);
  const sentences = [];
  if (failedRemedies.length > MAX_NAMED_REMEDIES) {
    sentences.push(
      'You have tried a lot that did not work, and we will not ask you to repeat it.',
    );
  } else if (failedRemedies.length > 0) {
    sentences.push(`Your plan leaves out ${formatRemedies(failedRemedies)}.`);
  }
  if (
    answers.helpfulRemedies.some(isOptional) &&
    listRedFlags(answers).length > 0
  ) {
    sentences.push(
      'Ask your doctor whether what helped before is still right for you.',
    );
  }
  return sentences.length === 0 ? null : sentences.join(' ');
}

export function describePastAttempts(
  answers: IntakeAnswers,
): PastAttempts | null {
  if (answers.triedRemedies.length === 0) {
    return null;
  }
  const attempts = answers.triedRemedies.map(remedy =>
    buildPastAttempt(answers, remedy),
  );
  return {
    summary: summarizeAttempts(answers),
    items: REMEDY_OUTCOMES.flatMap(outcome =>
      attempts.filter(attempt => attempt.outcome === outcome),
    ),
  };
}
