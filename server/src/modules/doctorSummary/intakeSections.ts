import { capitalizeText } from '../../common/text.ts';
import {
  MAX_GOAL_TEXT_LENGTH,
  type DietaryRestriction,
  type IntakeAnswers,
} from '../../content/intakeAnswers.ts';
import { METRICS } from '../../content/metrics.ts';
import {
  CONDITION_OPTIONS,
  DIETARY_RESTRICTION_OPTIONS,
  DURATION_OPTIONS,
  LIFESTYLE_OPTIONS,
  MEDICATION_OPTIONS,
  STOOL_PATTERN_OPTIONS,
  SUSPECTED_FOOD_OPTIONS,
  SYMPTOM_OPTIONS,
  TIMING_OPTIONS,
} from '../../content/questionOptions.ts';
import { joinItems, joinOptionLabels, quoteUserText } from './summaryFormat.ts';
import type {
  SummaryRecords,
  SummaryRow,
  SummarySection,
} from './summaryTypes.ts';

function buildUnansweredRows(labels: string[]): SummaryRow[] {
  return labels.map(label => ({ label, text: 'Not asked yet' }));
}

function buildSymptomRows(answers: IntakeAnswers): SummaryRow[] {
  const { stoolPattern, goalText } = answers;
  const scores = METRICS.map(
    metric => `${capitalizeText(metric)}\u00A0${answers[metric]}`,
  );
  return [
    {
      label: 'Main',
      text: joinOptionLabels(SYMPTOM_OPTIONS, answers.symptoms),
      isEmphasized: true,
    },
    {
      label: 'Duration',
      text: DURATION_OPTIONS[answers.symptomDuration].label,
      isEmphasized: true,
    },
    { label: 'Out of 10', text: joinItems(scores) },
    {
      label: 'Usual stool',
      text:
        stoolPattern === 'mixed'
          ? 'Varies between hard and loose'
          : STOOL_PATTERN_OPTIONS[stoolPattern].label,
    },
    {
      label: 'Worst',
      text: joinOptionLabels(TIMING_OPTIONS, answers.symptomTiming),
    },
    {
      label: 'I suspect',
      text: joinOptionLabels(SUSPECTED_FOOD_OPTIONS, answers.suspectedFoods),
    },
    {
      label: 'In my words',
      text: goalText && quoteUserText(goalText, MAX_GOAL_TEXT_LENGTH),
    },
  ];
}

function isAllergy(key: DietaryRestriction): boolean {
  return key.endsWith('_allergy');
}

/** An empty answer is information for a doctor, so the row stays. */
function buildRequiredRow(label: string, text: string): SummaryRow {
  return { label, text: text || 'None reported', isEmphasized: text !== '' };
}

function buildHistoryRows(answers: IntakeAnswers): SummaryRow[] {
  const allergies = answers.dietaryRestrictions.filter(isAllergy);
  const diets = answers.dietaryRestrictions.filter(key => !isAllergy(key));
  return [
    buildRequiredRow(
      'Conditions',
      joinOptionLabels(CONDITION_OPTIONS, answers.conditions),
    ),
    buildRequiredRow(
      'Medicines',
      joinOptionLabels(MEDICATION_OPTIONS, answers.prescriptionMedications),
    ),
    {
      ...buildRequiredRow(
        'Allergies',
        joinOptionLabels(DIETARY_RESTRICTION_OPTIONS, allergies),
      ),
      detail: 'Lovage does not ask about drug allergies.',
    },
    {
      label: 'Diet',
      text: joinOptionLabels(DIETARY_RESTRICTION_OPTIONS, diets),
    },
    {
      label: 'Habits',
      text: joinOptionLabels(LIFESTYLE_OPTIONS, answers.lifestyleFactors),
    },
    { label: 'Stress', text: `${answers.stressLevel} out of 10` },
  ];
}

export function buildSymptomSection({
  intake,
}: SummaryRecords): SummarySection {
  return {
    title: 'Symptoms at intake',
    rows: intake
      ? buildSymptomRows(intake.answers)
      : buildUnansweredRows(['Main', 'Duration']),
  };
}

export function buildHistorySection({
  intake,
}: SummaryRecords): SummarySection {
  return {
    title: 'Health history',
    rows: intake
      ? buildHistoryRows(intake.answers)
      : buildUnansweredRows(['Conditions', 'Medicines', 'Allergies']),
  };
}
