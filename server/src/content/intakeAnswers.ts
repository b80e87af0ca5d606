// Option keys are stored in users' answers: add keys freely, but never rename or remove one.

export const MAX_GOAL_TEXT_LENGTH = 200;

export const SYMPTOMS = [
  'bloating',
  'gas',
  'constipation',
  'loose_stools',
  'heartburn',
  'cramps',
  'nausea',
] as const;
export const STOOL_PATTERNS = ['hard', 'regular', 'loose', 'mixed'] as const;
export const SYMPTOM_TIMINGS = [
  'morning',
  'after_meals',
  'evening',
  'under_stress',
  'around_period',
] as const;
export const SYMPTOM_DURATIONS = [
  'under_6_months',
  '6_to_24_months',
  'over_2_years',
] as const;
export const WARNING_SIGNS = [
  'blood_in_stool',
  'weight_loss',
  'night_pain',
  'difficulty_swallowing',
] as const;
export const SUSPECTED_FOODS = [
  'dairy',
  'wheat',
  'onion_garlic',
  'legumes',
  'fruit',
  'sweeteners',
  'fatty',
  'spicy',
] as const;
export const AGE_BANDS = [
  'under_18',
  '18_to_34',
  '35_to_50',
  'over_50',
] as const;
export const PREGNANCY_STATUSES = ['no', 'pregnant', 'breastfeeding'] as const;
export const CONDITIONS = [
  'ibs',
  'ibd',
  'celiac',
  'reflux_disease',
  'diabetes',
  'kidney_disease',
  'liver_or_gallbladder',
  'heart_disease',
  'immunocompromised',
  'eating_disorder',
  'other',
] as const;
export const MEDICATIONS = [
  'anticoagulant',
  'acid_reducer',
  'diabetes',
  'thyroid',
  'opioid',
  'antibiotic',
  'other',
] as const;
export const DIETARY_RESTRICTIONS = [
  'vegetarian',
  'vegan',
  'milk_allergy',
  'egg_allergy',
  'nut_allergy',
  'soy_allergy',
  'wheat_allergy',
  'seafood_allergy',
  'kiwi_or_latex_allergy',
] as const;
export const LIFESTYLE_FACTORS = [
  'skipped_meals',
  'fast_eating',
  'late_meals',
  'high_caffeine',
  'carbonated_drinks',
  'alcohol',
  'low_fluids',
  'low_activity',
  'short_sleep',
] as const;
export const REMEDIES = [
  'probiotics',
  'psyllium',
  'inulin',
  'peppermint_oil',
  'magnesium',
  'ginger',
  'digestive_enzymes',
  'low_fodmap',
  'dairy_free',
  'gluten_free',
] as const;
export const REMEDY_OUTCOMES = [
  'worsened',
  'helped',
  'no_effect',
  'stopped_early',
] as const;

export type Symptom = (typeof SYMPTOMS)[number];
export type StoolPattern = (typeof STOOL_PATTERNS)[number];
export type SymptomTiming = (typeof SYMPTOM_TIMINGS)[number];
export type SymptomDuration = (typeof SYMPTOM_DURATIONS)[number];
export type WarningSign = (typeof WARNING_SIGNS)[number];
export type SuspectedFood = (typeof SUSPECTED_FOODS)[number];
export type AgeBand = (typeof AGE_BANDS)[number];
export type PregnancyStatus = (typeof PREGNANCY_STATUSES)[number];
export type Condition = (typeof CONDITIONS)[number];
export type Medication = (typeof MEDICATIONS)[number];
export type DietaryRestriction = (typeof DIETARY_RESTRICTIONS)[number];
export type LifestyleFactor = (typeof LIFESTYLE_FACTORS)[number];
export type Remedy = (typeof REMEDIES)[number];
export type RemedyOutcome = (typeof REMEDY_OUTCOMES)[number];

/** A completed intake, keyed by question. Scores run from 0 to 10, and an empty list is "None of these". */
export interface IntakeAnswers {
  symptoms: Symptom[];
  bloating: number;
  gas: number;
  pain: number;
  energy: number;
  stoolPattern: StoolPattern;
  symptomTiming: SymptomTiming[];
  symptomDuration: SymptomDuration;
  warningSigns: WarningSign[];
  suspectedFoods: SuspectedFood[];
  ageBand: AgeBand;
  pregnancy: PregnancyStatus;
  conditions: Condition[];
  prescriptionMedications: Medication[];
  dietaryRestrictions: DietaryRestriction[];
  lifestyleFactors: LifestyleFactor[];
  stressLevel: number;
  triedRemedies: Remedy[];
  helpfulRemedies: Remedy[];
  worseningRemedies: Remedy[];
  /** Remedies that were taken for 4 weeks or more. */
  completedTrials: Remedy[];
  goalText: string;
}
