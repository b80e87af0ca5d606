import type {
  Condition,
  DietaryRestriction,
  LifestyleFactor,
  Medication,
  Remedy,
  StoolPattern,
  SuspectedFood,
  Symptom,
  SymptomDuration,
  SymptomTiming,
  WarningSign,
} from './intakeAnswers.ts';

/** Completes "You told us about …". */
export const SYMPTOM_PHRASES: Record<Symptom, string> = {
  bloating: 'bloating',
  gas: 'gas',
  constipation: 'constipation',
  loose_stools: 'loose stools',
  heartburn: 'heartburn',
  cramps: 'cramps',
  nausea: 'nausea',
};

/** Completes "Your stools …". */
export const STOOL_PATTERN_PHRASES: Record<StoolPattern, string> = {
  hard: 'tend to be hard',
  regular: 'are usually well formed',
  loose: 'tend to be loose',
  mixed: 'swing between hard and loose',
};

/** Completes "You feel worse …". */
export const TIMING_PHRASES: Record<SymptomTiming, string> = {
  morning: 'in the morning',
  after_meals: 'after meals',
  evening: 'in the evening',
  under_stress: 'under stress',
  around_period: 'around your period',
};

/** Completes "You have had this for …". */
export const DURATION_PHRASES: Record<SymptomDuration, string> = {
  under_6_months: 'less than six months',
  '6_to_24_months': 'at least six months',
  over_2_years: 'more than two years',
};

/** Completes "You told us about …". */
export const WARNING_SIGN_PHRASES: Record<WarningSign, string> = {
  blood_in_stool: 'blood in your stool',
  weight_loss: 'unexplained weight loss',
  night_pain: 'pain that wakes you at night',
  difficulty_swallowing: 'difficulty swallowing',
};

/** Completes "You suspect …". */
export const SUSPECTED_FOOD_PHRASES: Record<SuspectedFood, string> = {
  dairy: 'dairy',
  wheat: 'wheat',
  onion_garlic: 'onion or garlic',
  legumes: 'beans or lentils',
  fruit: 'fruit',
  sweeteners: 'sweeteners',
  fatty: 'fatty food',
  spicy: 'spicy food',
};

/** Completes "You have …". */
export const CONDITION_PHRASES: Record<Condition, string> = {
  ibs: 'IBS',
  ibd: 'inflammatory bowel disease',
  celiac: 'celiac disease',
  reflux_disease: 'reflux disease',
  diabetes: 'diabetes',
  kidney_disease: 'kidney disease',
  liver_or_gallbladder: 'a liver or gallbladder condition',
  heart_disease: 'heart disease',
  immunocompromised: 'a weakened immune system',
  eating_disorder: 'a past or current eating disorder',
  other: 'another long-term condition',
};

/** Completes "You take …". */
export const MEDICATION_PHRASES: Record<Medication, string> = {
  anticoagulant: 'a blood thinner',
  acid_reducer: 'an acid reducer',
  diabetes: 'diabetes medicine',
  thyroid: 'thyroid medicine',
  opioid: 'an opioid pain medicine',
  antibiotic: 'an antibiotic',
  other: 'another prescription medicine',
};

/** Completes "You told us about your …". */
export const DIETARY_RESTRICTION_PHRASES: Record<DietaryRestriction, string> = {
  vegetarian: 'vegetarian diet',
  vegan: 'vegan diet',
  milk_allergy: 'milk allergy',
  egg_allergy: 'egg allergy',
  nut_allergy: 'nut or peanut allergy',
  soy_allergy: 'soy allergy',
  wheat_allergy: 'wheat allergy',
  seafood_allergy: 'seafood allergy',
  kiwi_or_latex_allergy: 'kiwi or latex allergy',
};

/** Completes "You …". */
export const LIFESTYLE_PHRASES: Record<LifestyleFactor, string> = {
  skipped_meals: 'often skip meals',
  fast_eating: 'eat quickly',
  late_meals: 'eat late',
  high_caffeine: 'drink a lot of caffeine',
  carbonated_drinks: 'have fizzy drinks most days',
  alcohol: 'drink alcohol most weeks',
  low_fluids: 'drink little water',
  low_activity: 'sit for most of the day',
  short_sleep: 'sleep less than seven hours',
};

/** Completes "You tried …". */
export const REMEDY_PHRASES: Record<Remedy, string> = {
  probiotics: 'probiotics',
  psyllium: 'psyllium',
  inulin: 'inulin',
  peppermint_oil: 'peppermint oil',
  magnesium: 'magnesium',
  ginger: 'ginger',
  digestive_enzymes: 'digestive enzymes',
  low_fodmap: 'a low-FODMAP diet',
  dairy_free: 'a dairy-free diet',
  gluten_free: 'a gluten-free diet',
};
