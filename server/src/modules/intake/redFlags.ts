import type { DoctorNotice } from '../../common/schemas.ts';
import { formatList, joinClauses } from '../../common/text.ts';
import {
  CONDITION_PHRASES,
  MEDICATION_PHRASES,
  WARNING_SIGN_PHRASES,
} from '../../content/answerPhrases.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import {
  PRECAUTION_WORDING,
  RED_FLAG_KEYS,
  SEVERE_PAIN_SCORE,
  type RedFlagKey,
} from '../../content/redFlags.ts';
import { NOTICE_WORDING } from '../../content/triage/notices.ts';
import { buildTextNotice } from '../triage/textNotice.ts';
import { triageText } from '../triage/triageText.ts';

export type RedFlagAnswers = Pick<
  IntakeAnswers,
  | 'pain'
  | 'symptomDuration'
  | 'warningSigns'
  | 'ageBand'
  | 'pregnancy'
  | 'conditions'
  | 'prescriptionMedications'
  | 'goalText'
>;

/** Stored together, because triaging `goalText` again would dominate a read. */
export interface IntakeProfile {
  answers: IntakeAnswers;
  hasRedFlag: boolean;
}

export function hasNewSymptomsOver50(answers: RedFlagAnswers): boolean {
  return (
    answers.ageBand === 'over_50' &&
    answers.symptomDuration === 'under_6_months'
  );
}

export function listRedFlags(answers: RedFlagAnswers): RedFlagKey[] {
  const { warningSigns } = answers;
  const isRaised: Record<RedFlagKey, boolean> = {
    blood_in_stool: warningSigns.includes('blood_in_stool'),
    weight_loss: warningSigns.includes('weight_loss'),
    night_pain: warningSigns.includes('night_pain'),
    difficulty_swallowing: warningSigns.includes('difficulty_swallowing'),
    over_50_new_symptoms: hasNewSymptomsOver50(answers),
    pregnancy: answers.pregnancy === 'pregnant',
    prescription_medications: answers.prescriptionMedications.length > 0,
    chronic_condition: answers.conditions.length > 0,
    breastfeeding: answers.pregnancy === 'breastfeeding',
    severe_pain: answers.pain >= SEVERE_PAIN_SCORE,
    severe_symptom_text: triageText(answers.goalText).urgency !== 'none',
  };
  return RED_FLAG_KEYS.filter(key => isRaised[key]);
}

export function buildIntakeProfile(answers: IntakeAnswers): IntakeProfile {
  return { answers, hasRedFlag: listRedFlags(answers).length > 0 };
}

export function isUrgentNotice(notice: DoctorNotice | null): boolean {
  return notice !== null && notice.level !== 'precaution';
}

export function requiresDoctorVisit(answers: RedFlagAnswers): boolean {
  return isUrgentNotice(buildDoctorNotice(answers));
}

/** Each phrase completes "You told us about …". */
function listWarningPhrases(answers: RedFlagAnswers): string[] {
  const phrases = answers.warningSigns.map(sign => WARNING_SIGN_PHRASES[sign]);
  if (answers.pain >= SEVERE_PAIN_SCORE) {
    phrases.push(`belly pain at ${answers.pain} out of 10`);
  }
  if (hasNewSymptomsOver50(answers)) {
    phrases.push('new symptoms after age 50');
  }
  return phrases;
}

/** Returns no clause for empty `phrases`. A leading "another" has no antecedent, so it becomes "a". */
function buildClauses(verb: string, phrases: string[]): string[] {
  return phrases.length === 0
    ? []
    : [`${verb} ${formatList(phrases).replace(/^another /, 'a ')}`];
}

/** Lists the conditions and medications as clauses that complete both "You …" and "I …". */
export function listMedicalClauses(answers: RedFlagAnswers): string[] {
  return [
    ...buildClauses(
      'have',
      answers.conditions.map(key => CONDITION_PHRASES[key]),
    ),
    ...buildClauses(
      'take',
      answers.prescriptionMedications.map(key => MEDICATION_PHRASES[key]),
    ),
  ];
}

/** Completes "You told us …". It is empty when no precaution applies. */
function describePrecautions(answers: RedFlagAnswers): string {
  const clauses = listMedicalClauses(answers);
  if (answers.pregnancy !== 'no') {
    clauses.unshift(`are ${answers.pregnancy}`);
  }
  return joinClauses(clauses.map(clause => `you ${clause}`));
}

/** Names the answers that `notice`, which has the highest level, does not name yet. */
function appendRemainingAnswers(
  notice: DoctorNotice,
  answers: RedFlagAnswers,
): DoctorNotice {
  const sentences = [notice.message];
  const symptoms = formatList(
    listWarningPhrases(answers).filter(
      phrase => !notice.message.includes(phrase),
    ),
  );
  if (symptoms !== '') {
    sentences.push(`A doctor also needs to hear about ${symptoms}.`);
  }
  const precautions = describePrecautions(answers);
  if (precautions !== '') {
    sentences.push(`When you get care, mention that ${precautions}.`);
  }
  return { ...notice, message: sentences.join(' ') };
}

function buildSymptomNotice(answers: RedFlagAnswers): DoctorNotice | null {
  const symptoms = formatList(listWarningPhrases(answers));
  if (symptoms === '') {
    return null;
  }
  const { title, advice } = NOTICE_WORDING.doctor;
  return {
    level: 'doctor',
    title,
    message: `You told us about ${symptoms}. ${advice}`,
  };
}

function buildPrecautionNotice(answers: RedFlagAnswers): DoctorNotice | null {
  const precautions = describePrecautions(answers);
  if (precautions === '') {
    return null;
  }
  const { title, advice } = PRECAUTION_WORDING;
  return {
    level: 'precaution',
    title,
    message: `You told us ${precautions}. ${advice}`,
  };
}

/** Builds one notice at the highest level that `answers` raise, naming every answer behind it. */
export function buildDoctorNotice(
  answers: RedFlagAnswers,
): DoctorNotice | null {
  const urgentNotice =
    buildTextNotice(answers.goalText) ?? buildSymptomNotice(answers);
  return urgentNotice === null
    ? buildPrecautionNotice(answers)
    : appendRemainingAnswers(urgentNotice, answers);
}
