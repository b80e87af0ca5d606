import { capitalizeText, formatList } from '../../common/text.ts';
import {
  SUSPECTED_FOOD_PHRASES,
  TIMING_PHRASES,
} from '../../content/answerPhrases.ts';
import type { AnswerTerms, SignalKey } from '../../content/answerRules.ts';
import type {
  IntakeAnswers,
  StoolPattern,
  Symptom,
} from '../../content/intakeAnswers.ts';
import {
  LIFESTYLE_OPTIONS,
  SYMPTOM_OPTIONS,
} from '../../content/questionOptions.ts';
import {
  hasHardStools,
  isFiberIncreaseUnsafe,
  isFluidIncreaseUnsafe,
  isRestrictionUnsafe,
  listTestableFoods,
} from './dietSafety.ts';
import { requiresDoctorVisit } from './redFlags.ts';

/** From this score, a symptom counts even when it was not selected in `symptoms`. */
const MODERATE_SCORE = 5;
const MARKED_SCORE = 7;
const MAX_LOW_ENERGY_SCORE = 3;
const MAX_NAMED_FOODS = 4;

const disjunctionFormat = new Intl.ListFormat('en-US', { type: 'disjunction' });

const STOOL_PATTERN_LABELS: Record<StoolPattern, string[]> = {
  hard: ['Hard stools'],
  regular: [],
  loose: ['Loose stools'],
  mixed: ['Stools vary'],
};

interface Signal {
  key: SignalKey;
  isPresent: boolean;
  /** Short labels for the answers behind the signal. */
  labels?: string[];
}

export interface AnswerSignals {
  labelsBySignal: Map<SignalKey, string[]>;
  terms: AnswerTerms;
}

function listSymptomLabels(
  answers: IntakeAnswers,
  symptoms: Symptom[],
): string[] {
  return symptoms
    .filter(symptom => answers.symptoms.includes(symptom))
    .map(symptom => SYMPTOM_OPTIONS[symptom].label);
}

function listBloatingOrGas(answers: IntakeAnswers): ('bloating' | 'gas')[] {
  return (['bloating', 'gas'] as const).filter(
    symptom =>
      answers.symptoms.includes(symptom) || answers[symptom] >= MODERATE_SCORE,
  );
}

function listMarkedBloatingOrGas(answers: IntakeAnswers): string[] {
  return listBloatingOrGas(answers).filter(
    symptom => answers[symptom] >= MARKED_SCORE,
  );
}

function listBloatingOrGasSignals(answers: IntakeAnswers): Signal[] {
  const symptoms = listBloatingOrGas(answers);
  const labels = symptoms.map(symptom =>
    capitalizeText(
      answers[symptom] > 0 ? `${symptom} ${answers[symptom]}/10` : symptom,
    ),
  );
  return [
    ...symptoms.map(key => ({ key, isPresent: true })),
    { key: 'bloating_or_gas', isPresent: symptoms.length > 0, labels },
    {
      key: 'marked_bloating_or_gas',
      isPresent: listMarkedBloatingOrGas(answers).length > 0,
      labels,
    },
  ];
}

function listDiscomfortSignals(answers: IntakeAnswers): Signal[] {
  const { symptoms, pain } = answers;
  const labels = listSymptomLabels(answers, ['cramps']);
  if (pain > 0) {
    labels.push(`Pain ${pain}/10`);
  }
  return [
    {
      key: 'pain',
      isPresent: symptoms.includes('cramps') || pain >= MODERATE_SCORE,
      labels,
    },
    { key: 'marked_pain', isPresent: pain >= MARKED_SCORE, labels },
    ...(['heartburn', 'nausea'] as const).map(key => ({
      key,
      isPresent: symptoms.includes(key),
      labels: [SYMPTOM_OPTIONS[key].label],
    })),
  ];
}

/** Hard, loose and alternating are mutually exclusive: conflicting answers count as alternating. */
function listBowelSignals(answers: IntakeAnswers): Signal[] {
  const { symptoms, stoolPattern } = answers;
  const isHard = hasHardStools(answers);
  const isLoose = symptoms.includes('loose_stools') || stoolPattern === 'loose';
  const isAlternating = stoolPattern === 'mixed' || (isHard && isLoose);
  const symptomLabels = listSymptomLabels(answers, [
    'constipation',
    'loose_stools',
  ]);
  const labels = [...symptomLabels, ...STOOL_PATTERN_LABELS[stoolPattern]];
  return [
    { key: 'bowel_symptom', isPresent: symptomLabels.length > 0 },
    { key: 'hard_stools', isPresent: isHard && !isAlternating, labels },
    { key: 'loose_stools', isPresent: isLoose && !isAlternating, labels },
    { key: 'alternating_stools', isPresent: isAlternating, labels },
  ];
}

function listRoutineSignals(answers: IntakeAnswers): Signal[] {
  const { stressLevel, energy } = answers;
  return [
    ...answers.symptomTiming.map(key => ({
      key,
      isPresent: true,
      labels: [`Worse ${TIMING_PHRASES[key]}`],
    })),
    ...answers.lifestyleFactors.map(key => ({
      key,
      isPresent: true,
      labels: [LIFESTYLE_OPTIONS[key].label],
    })),
    {
      key: 'high_stress',
      isPresent: stressLevel >= MARKED_SCORE,
      labels: [`Stress ${stressLevel}/10`],
    },
    {
      key: 'low_energy',
      isPresent: energy <= MAX_LOW_ENERGY_SCORE,
      labels: [`Energy ${energy}/10`],
    },
  ];
}

function listFoodPhrases(answers: IntakeAnswers): string[] {
  return listTestableFoods(answers)
    .filter(food => food !== 'dairy')
    .map(food => SUSPECTED_FOOD_PHRASES[food]);
}

function listDietSignals(answers: IntakeAnswers): Signal[] {
  const foods = listTestableFoods(answers);
  const labels = listFoodPhrases(answers).map(capitalizeText);
  return [
    { key: 'testable_foods', isPresent: labels.length > 0, labels },
    { key: 'testable_wheat', isPresent: foods.includes('wheat') },
    {
      key: 'testable_dairy',
      isPresent: foods.includes('dairy'),
      labels: ['Dairy'],
    },
    {
      key: 'inulin_worsened',
      isPresent: answers.worseningRemedies.includes('inulin'),
      labels: ['Worse with inulin'],
    },
  ];
}

function listSafetySignals(answers: IntakeAnswers): Signal[] {
  return [
    {
      key: 'pregnant',
      isPresent: answers.pregnancy === 'pregnant',
      labels: ['Pregnant'],
    },
    {
      key: 'antibiotic',
      isPresent: answers.prescriptionMedications.includes('antibiotic'),
      labels: ['Antibiotic'],
    },
    { key: 'doctor_visit', isPresent: requiresDoctorVisit(answers) },
    { key: 'fiber_unsafe', isPresent: isFiberIncreaseUnsafe(answers) },
    { key: 'fluids_unsafe', isPresent: isFluidIncreaseUnsafe(answers) },
    { key: 'restriction_unsafe', isPresent: isRestrictionUnsafe(answers) },
  ];
}

/** Joins alternatives such as "onion or garlic" and "wheat" into one flat list. */
function formatFoods(phrases: string[]): string {
  const foods = phrases.flatMap(phrase => phrase.split(' or '));
  if (foods.length > MAX_NAMED_FOODS) {
    return 'several foods';
  }
  return foods.length > phrases.length
    ? disjunctionFormat.format(foods)
    : formatList(foods);
}

function buildTerms(answers: IntakeAnswers): AnswerTerms {
  const { symptoms } = answers;
  return {
    bloatingOrGas: formatList(listBloatingOrGas(answers)),
    markedBloatingOrGas: formatList(listMarkedBloatingOrGas(answers)),
    pain: symptoms.includes('cramps') ? 'cramps' : 'belly pain',
    hardStools: symptoms.includes('constipation')
      ? 'constipation'
      : 'hard stools',
    foods: formatFoods(listFoodPhrases(answers)),
  };
}

export function deriveSignals(answers: IntakeAnswers): AnswerSignals {
  const presentSignals = [
    ...listBloatingOrGasSignals(answers),
    ...listDiscomfortSignals(answers),
    ...listBowelSignals(answers),
    ...listRoutineSignals(answers),
    ...listDietSignals(answers),
    ...listSafetySignals(answers),
  ].filter(signal => signal.isPresent);
  return {
    labelsBySignal: new Map(
      presentSignals.map(({ key, labels = [] }) => [key, labels]),
    ),
    terms: buildTerms(answers),
  };
}
