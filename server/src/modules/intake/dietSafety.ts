import type {
  DietaryRestriction,
  IntakeAnswers,
  SuspectedFood,
} from '../../content/intakeAnswers.ts';
import { requiresDoctorVisit } from './redFlags.ts';
import { listFailedRemedies } from './remedyOutcomes.ts';

const LEGUME_TEST_EXCLUSIONS: DietaryRestriction[] = [
  'vegan',
  'vegetarian',
  'nut_allergy',
  'soy_allergy',
];

export function hasHardStools({
  symptoms,
  stoolPattern,
}: IntakeAnswers): boolean {
  return symptoms.includes('constipation') || stoolPattern === 'hard';
}

export function isRestrictionUnsafe(answers: IntakeAnswers): boolean {
  return (
    answers.pregnancy !== 'no' ||
    answers.conditions.includes('eating_disorder') ||
    requiresDoctorVisit(answers)
  );
}

/** Bulking fiber is a risk with an unexamined symptom, or where the gut may be narrowed or slowed. */
export function isFiberIncreaseUnsafe(answers: IntakeAnswers): boolean {
  return (
    requiresDoctorVisit(answers) ||
    answers.conditions.includes('ibd') ||
    answers.prescriptionMedications.includes('opioid')
  );
}

export function isFluidIncreaseUnsafe({ conditions }: IntakeAnswers): boolean {
  return (
    conditions.includes('kidney_disease') ||
    conditions.includes('heart_disease')
  );
}

/** Lists the suspected foods that are safe to test, and whose removal has not already failed. */
export function listTestableFoods(answers: IntakeAnswers): SuspectedFood[] {
  const { dietaryRestrictions, conditions } = answers;
  const failedRemedies = listFailedRemedies(answers);
  const hasLowFodmapFailed = failedRemedies.includes('low_fodmap');
  const isExcluded: Record<SuspectedFood, boolean> = {
    dairy:
      dietaryRestrictions.includes('vegan') ||
      dietaryRestrictions.includes('milk_allergy') ||
      failedRemedies.includes('dairy_free'),
    wheat:
      dietaryRestrictions.includes('wheat_allergy') ||
      conditions.includes('celiac') ||
      failedRemedies.includes('gluten_free') ||
      hasLowFodmapFailed,
    onion_garlic: hasLowFodmapFailed,
    legumes:
      hasLowFodmapFailed ||
      LEGUME_TEST_EXCLUSIONS.some(key => dietaryRestrictions.includes(key)),
    fruit: hasLowFodmapFailed,
    sweeteners: hasLowFodmapFailed || hasHardStools(answers),
    fatty: conditions.includes('liver_or_gallbladder'),
    spicy: false,
  };
  return answers.suspectedFoods.filter(food => !isExcluded[food]);
}
