import { capitalizeText, formatList } from '../../common/text.ts';
import {
  DIETARY_RESTRICTION_PHRASES,
  WARNING_SIGN_PHRASES,
} from '../../content/answerPhrases.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import type {
  ListedSupplement,
  SupplementCaution,
} from '../../content/supplementCautions.ts';
import { listMedicalClauses, type IntakeProfile } from '../intake/redFlags.ts';
import type { CautionCheck } from './supplement.schemas.ts';
import { findListedSupplements } from './supplementMatching.ts';

const CAUTION_ADVICE = 'Ask your clinician or pharmacist before you take this.';
const UNLISTED_MESSAGE =
  'This is not on our caution list, so we have not checked it. A pharmacist can tell you whether it suits you.';
const NO_INTAKE_MESSAGE =
  'We have not checked this, because we do not have your health answers yet.';

function intersectOptions<Option>(
  selected: Option[],
  listed: readonly Option[] = [],
): Option[] {
  return selected.filter(option => listed.includes(option));
}

/** Returns a phrase that completes "you …" for each answer to which `caution` applies. */
function describeMatchingAnswers(
  caution: SupplementCaution,
  answers: IntakeAnswers,
): string[] {
  const phrases = listMedicalClauses({
    ...answers,
    conditions: intersectOptions(answers.conditions, caution.conditions),
    prescriptionMedications: intersectOptions(
      answers.prescriptionMedications,
      caution.medications,
    ),
  });
  if (caution.pregnancyStatuses?.includes(answers.pregnancy)) {
    phrases.push(`are ${answers.pregnancy}`);
  }
  const allergies = intersectOptions(
    answers.dietaryRestrictions,
    caution.allergies,
  );
  const warningSigns = intersectOptions(
    answers.warningSigns,
    caution.warningSigns,
  );
  const reportedPhrases = [
    ...allergies.map(key => `your ${DIETARY_RESTRICTION_PHRASES[key]}`),
    ...warningSigns.map(key => WARNING_SIGN_PHRASES[key]),
  ];
  if (reportedPhrases.length > 0) {
    phrases.push(`told us about ${formatList(reportedPhrases)}`);
  }
  return phrases;
}

function listCautionSentences(
  { name, cautions }: ListedSupplement,
  answers: IntakeAnswers,
): string[] {
  return cautions.flatMap(caution => {
    const phrases = describeMatchingAnswers(caution, answers);
    return phrases.length === 0
      ? []
      : `${capitalizeText(name)} ${caution.effect}, and you ${formatList(phrases)}.`;
  });
}

function assessSupplement(
  name: string,
  answers: IntakeAnswers,
): Omit<CautionCheck, 'requiresClinician'> {
  const supplements = findListedSupplements(name);
  if (supplements.length === 0) {
    return { status: 'not_checked', message: UNLISTED_MESSAGE };
  }
  const sentences = supplements.flatMap(supplement =>
    listCautionSentences(supplement, answers),
  );
  if (sentences.length > 0) {
    return {
      status: 'caution',
      message: [...sentences, CAUTION_ADVICE].join(' '),
    };
  }
  const checkedNames = formatList(
    supplements.map(supplement => supplement.name),
  );
  return {
    status: 'nothing_found',
    message: `We checked ${checkedNames} against your answers and found nothing on our caution list. It does not cover every ingredient, dose, medicine or condition.`,
  };
}

/** Checks every listed supplement in `name`. `profile` is null for a user with no intake. */
export function buildCautionCheck(
  name: string,
  profile: IntakeProfile | null,
): CautionCheck {
  if (profile === null) {
    return {
      status: 'not_checked',
      message: NO_INTAKE_MESSAGE,
      requiresClinician: false,
    };
  }
  const assessment = assessSupplement(name, profile.answers);
  return {
    ...assessment,
    requiresClinician: profile.hasRedFlag || assessment.status === 'caution',
  };
}
