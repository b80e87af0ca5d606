import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import {
  PREGNANCY_OPTIONS,
  WARNING_SIGN_OPTIONS,
} from '../../content/questionOptions.ts';
import {
  SEVERE_PAIN_SCORE,
  SYMPTOM_RED_FLAG_KEYS,
  type RedFlagKey,
} from '../../content/redFlags.ts';
import { listRedFlags } from '../intake/redFlags.ts';
import {
  buildFlaggedTextRows,
  describeWarnings,
  type FlaggedText,
} from './flaggedTexts.ts';
import { formatShortDate, joinItems } from './summaryFormat.ts';
import type {
  ContentLimits,
  RedFlagSection,
  SummaryRecords,
} from './summaryTypes.ts';

const TITLE = 'Red flags';
const NO_WARNING_SIGN_TEXT =
  'No warning signs (blood in stool, weight loss, pain at night, difficulty swallowing).';
const NO_INTAKE_TEXT =
  'Not asked yet. I have not completed the intake questions.';

function describeRedFlag(key: RedFlagKey, answers: IntakeAnswers): string {
  switch (key) {
    case 'over_50_new_symptoms':
      return 'New symptoms after age 50';
    case 'severe_pain':
      return `Belly pain at ${answers.pain} out of 10`;
    case 'severe_symptom_text':
      return describeWarnings(answers.goalText);
    case 'pregnancy':
    case 'breastfeeding':
      return PREGNANCY_OPTIONS[answers.pregnancy].label;
    case 'prescription_medications':
      return 'Prescription medicine';
    case 'chronic_condition':
      return 'Long-term condition';
    default:
      return WARNING_SIGN_OPTIONS[key].label;
  }
}

function describeIntakeFlags(
  { intake }: SummaryRecords,
  category: 'symptom' | 'precaution',
): string {
  if (intake === null) {
    return '';
  }
  const symptomKeys = new Set<RedFlagKey>(SYMPTOM_RED_FLAG_KEYS);
  return joinItems(
    listRedFlags(intake.answers)
      .filter(key => symptomKeys.has(key) === (category === 'symptom'))
      .map(key => describeRedFlag(key, intake.answers)),
  );
}

function describeSeverePain({ checkIns, today }: SummaryRecords): string {
  const severeCheckIns = checkIns.filter(
    ({ pain }) => pain >= SEVERE_PAIN_SCORE,
  );
  const latest = severeCheckIns.at(-1);
  if (latest === undefined) {
    return '';
  }
  const latestDate = formatShortDate(latest.date, today);
  return severeCheckIns.length === 1
    ? `Pain at ${latest.pain} out of 10 on ${latestDate}`
    : `Pain at ${SEVERE_PAIN_SCORE} or more out of 10 on ${severeCheckIns.length} days, most recently ${latestDate}`;
}

/** Every red flag is named or quoted, whatever `limits` allows. */
export function buildRedFlagSection(
  records: SummaryRecords,
  flaggedTexts: FlaggedText[],
  limits: ContentLimits,
): RedFlagSection {
  const warningRows = [
    { label: 'At intake', text: describeIntakeFlags(records, 'symptom') },
    { label: 'In check-ins', text: describeSeverePain(records) },
    ...buildFlaggedTextRows(flaggedTexts, records.today, limits),
  ]
    .filter(({ text }) => text !== '')
    .map(row => ({ ...row, isEmphasized: true }));
  const precautionRow = {
    label: 'Precautions',
    text: describeIntakeFlags(records, 'precaution'),
    isEmphasized: true,
  };
  if (warningRows.length > 0) {
    return {
      title: TITLE,
      tone: 'danger',
      rows: [...warningRows, precautionRow],
    };
  }
  const text = records.intake === null ? NO_INTAKE_TEXT : NO_WARNING_SIGN_TEXT;
  return {
    title: TITLE,
    tone: precautionRow.text === '' ? 'neutral' : 'caution',
    rows: [precautionRow, { label: 'At intake', text }],
  };
}
