import {
  MEDICATIONS,
  type Condition,
  type DietaryRestriction,
  type Medication,
  type PregnancyStatus,
  type WarningSign,
} from '../intakeAnswers.ts';
import type { Allergen, Hazard, Irritant } from './foodTypes.ts';

interface AllergyRule {
  restriction: DietaryRestriction;
  allergen: Allergen;
  /** Completes "Expect this to contain …". */
  noun: string;
}

export const ALLERGY_RULES: AllergyRule[] = [
  { restriction: 'milk_allergy', allergen: 'milk', noun: 'milk protein' },
  { restriction: 'egg_allergy', allergen: 'egg', noun: 'egg protein' },
  {
    restriction: 'nut_allergy',
    allergen: 'nuts',
    noun: 'nut or peanut protein',
  },
  { restriction: 'soy_allergy', allergen: 'soy', noun: 'soy' },
  { restriction: 'wheat_allergy', allergen: 'wheat', noun: 'wheat' },
  {
    restriction: 'seafood_allergy',
    allergen: 'seafood',
    noun: 'fish or shellfish protein',
  },
  {
    restriction: 'kiwi_or_latex_allergy',
    allergen: 'latex_fruit',
    noun: 'fruit proteins like those in kiwi and latex',
  },
];

/** The reason shown with celiac disease. The first allergen that the food has applies. */
export const GLUTEN_RULES: { allergen: Allergen; reason: string }[] = [
  {
    allergen: 'barley_or_rye',
    reason:
      'Contains gluten from barley, malt or rye, unless it is labeled gluten-free.',
  },
  {
    allergen: 'wheat',
    reason: 'Contains gluten from wheat, unless it is made gluten-free.',
  },
  {
    allergen: 'oats',
    reason:
      'Oats usually pick up gluten in the field or mill, unless they are labeled gluten-free.',
  },
];

/** Applies when the food has `trait` and the user gave any one of the listed answers. */
export interface HazardRule {
  trait: Hazard | Irritant;
  verdict: 'caution' | 'trigger';
  pregnancy?: Exclude<PregnancyStatus, 'no'>;
  warningSigns?: readonly WarningSign[];
  conditions?: readonly Condition[];
  medications?: readonly Medication[];
  restrictions?: readonly DietaryRestriction[];
  /** Completes "You are pregnant, and …". */
  consequence: string;
}

/** The first rule that applies is used, so `trigger` rules come first. */
export const HAZARD_RULES: HazardRule[] = [
  {
    trait: 'alcohol',
    verdict: 'trigger',
    pregnancy: 'pregnant',
    consequence: 'no amount of alcohol is known to be safe for the baby',
  },
  {
    trait: 'alcohol',
    verdict: 'trigger',
    medications: ['opioid'],
    consequence: 'mixing it with alcohol can be dangerous',
  },
  {
    trait: 'alcohol',
    verdict: 'trigger',
    conditions: ['liver_or_gallbladder'],
    consequence: 'alcohol puts extra strain on the liver',
  },
  {
    trait: 'mercury',
    verdict: 'trigger',
    pregnancy: 'pregnant',
    consequence: 'mercury can harm the baby’s developing nerves',
  },
  {
    trait: 'vitamin_a',
    verdict: 'trigger',
    pregnancy: 'pregnant',
    consequence: 'that much vitamin A can harm the baby',
  },
  {
    trait: 'star_fruit',
    verdict: 'trigger',
    conditions: ['kidney_disease'],
    consequence: 'even one fruit can be dangerous',
  },
  {
    trait: 'alcohol',
    verdict: 'caution',
    pregnancy: 'breastfeeding',
    consequence: 'alcohol passes into your milk',
  },
  {
    trait: 'mercury',
    verdict: 'caution',
    pregnancy: 'breastfeeding',
    consequence: 'some mercury passes into your milk',
  },
  {
    trait: 'alcohol',
    verdict: 'caution',
    medications: ['anticoagulant', 'diabetes', 'antibiotic', 'other'],
    consequence: 'alcohol may not mix well with it',
  },
  {
    trait: 'caffeine',
    verdict: 'caution',
    pregnancy: 'pregnant',
    consequence:
      'the usual advice is at most 200 mg of caffeine a day, or about two small coffees',
  },
  {
    trait: 'infection_risk',
    verdict: 'caution',
    pregnancy: 'pregnant',
    conditions: ['immunocompromised'],
    consequence: 'a food infection could be more serious for you',
  },
  {
    trait: 'live_cultures',
    verdict: 'caution',
    pregnancy: 'pregnant',
    conditions: ['immunocompromised'],
    consequence: 'a pasteurized kind is the safer choice',
  },
  {
    trait: 'grapefruit',
    verdict: 'caution',
    medications: MEDICATIONS,
    consequence: 'it is worth checking whether yours is one of them',
  },
  {
    trait: 'vitamin_k',
    verdict: 'caution',
    medications: ['anticoagulant'],
    consequence: 'if it is warfarin, what matters is eating a steady amount',
  },
  {
    trait: 'licorice',
    verdict: 'caution',
    pregnancy: 'pregnant',
    conditions: ['heart_disease', 'kidney_disease'],
    consequence: 'it is best kept for rare occasions',
  },
  {
    trait: 'swelling_fiber',
    verdict: 'caution',
    warningSigns: ['difficulty_swallowing'],
    consequence: 'these seeds could get stuck',
  },
  {
    trait: 'latex_related',
    verdict: 'caution',
    restrictions: ['kiwi_or_latex_allergy'],
    consequence: 'some people who have it react to this too',
  },
];

/** The general reason when a hazard decides the verdict. Alcohol and caffeine keep their usual reason. */
export const HAZARD_REASONS: Partial<Record<HazardRule['trait'], string>> = {
  infection_risk:
    'Can carry bacteria or parasites unless it is cooked until steaming hot.',
  live_cultures: 'Holds live microbes and is often sold unpasteurized.',
  mercury: 'Large, long-lived fish like this build up mercury.',
  vitamin_a: 'Liver is extremely rich in vitamin A.',
  vitamin_k:
    'Rich in vitamin K, which works against the blood thinner warfarin.',
  grapefruit: 'Grapefruit changes how the body breaks down some medicines.',
  star_fruit: 'Has a natural toxin that only healthy kidneys can clear.',
  licorice: 'Real licorice can raise blood pressure and lower potassium.',
  swelling_fiber: 'The seeds swell into a thick gel when they get wet.',
  latex_related: 'Has proteins that resemble those in latex.',
};
