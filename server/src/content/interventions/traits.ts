import type { ContextTagKey } from '../contextTags.ts';
import type {
  Condition,
  DietaryRestriction,
  LifestyleFactor,
  Medication,
  Remedy,
  RemedyOutcome,
  StoolPattern,
  SuspectedFood,
  Symptom,
  SymptomTiming,
  WarningSign,
} from '../intakeAnswers.ts';
import type { Metric } from '../metrics.ts';

/** A fact about a user, from the intake or recent check-ins. Every user has `general`. */
export type Trait =
  | 'general'
  | 'doctor_visit'
  | 'severe_pain_logged'
  | 'alcohol_in_pregnancy'
  | `symptom:${Symptom}`
  | `score:${Metric | 'stress'}`
  | `stool:${StoolPattern}`
  | `timing:${SymptomTiming}`
  | `warning:${WarningSign}`
  | `food:${SuspectedFood}`
  | `pregnancy:${'pregnant' | 'breastfeeding'}`
  | `condition:${Condition}`
  | `medication:${Medication}`
  | `diet:${DietaryRestriction}`
  | `lifestyle:${LifestyleFactor}`
  | `${RemedyOutcome}:${Remedy}`
  | `tag:${ContextTagKey}`
  | `trend:${'improved' | 'not_improved' | 'worsened'}`;

/**
 * Applies to a user who has any of `traits`. `risk` follows the trait's own sentence, so it
 * must name its subject: after "You have heartburn", "It" would mean the heartburn.
 */
export interface Contraindication {
  traits: Trait[];
  risk: string;
}

export const BLOATING: Trait[] = ['score:bloating', 'symptom:bloating'];
export const GAS: Trait[] = ['score:gas', 'symptom:gas'];
export const PAIN: Trait[] = ['score:pain', 'symptom:cramps'];
export const CONSTIPATION: Trait[] = ['stool:hard', 'symptom:constipation'];
export const LOOSE_STOOLS: Trait[] = ['stool:loose', 'symptom:loose_stools'];
export const REFLUX: Trait[] = [
  'symptom:heartburn',
  'condition:reflux_disease',
  'medication:acid_reducer',
];
export const STRESS: Trait[] = [
  'tag:stress',
  'timing:under_stress',
  'score:stress',
];

export const PREGNANCY: Trait[] = [
  'pregnancy:pregnant',
  'pregnancy:breastfeeding',
];

/** Returns a factory whose `subject` starts the sentence that `predicate` ends. */
function defineRisk(
  traits: Trait[],
  predicate: string,
): (subject: string) => Contraindication {
  return subject => ({ traits, risk: `${subject} ${predicate}` });
}

export const createPregnancyRisk = defineRisk(
  PREGNANCY,
  'has too little safety data for us to suggest it right now.',
);
export const createRefluxRisk = defineRisk(REFLUX, 'can make reflux worse.');
export const createLooseStoolRisk = defineRisk(
  [...LOOSE_STOOLS, 'stool:mixed'],
  'can make stools looser.',
);
export const createConstipationRisk = defineRisk(
  CONSTIPATION,
  'can slow things down further.',
);
export const createFluidRisk = defineRisk(
  ['condition:kidney_disease', 'condition:heart_disease'],
  'means drinking more, and your clinician may want you to limit fluids.',
);
export const createSodiumRisk = defineRisk(
  ['condition:kidney_disease', 'condition:heart_disease'],
  'can be high in sodium, which you may need to limit.',
);
export const createPotassiumRisk = defineRisk(
  ['condition:kidney_disease'],
  'are rich in potassium, which you may need to limit.',
);
export const createBloodSugarRisk = defineRisk(
  ['medication:diabetes'],
  'can change your blood sugar too.',
);
export const createAbsorptionRisk = defineRisk(
  ['medication:thyroid', 'medication:antibiotic'],
  'can keep your medicine from being absorbed.',
);

export const LIVE_CULTURE_RISK: Contraindication = {
  traits: ['condition:immunocompromised'],
  risk: 'Live cultures can cause an infection when immunity is low.',
};

export const BLEEDING_RISK: Contraindication = {
  traits: ['warning:blood_in_stool'],
  risk: 'Added fiber should wait until a doctor has found the cause.',
};

export const OBSTRUCTION_RISKS: Contraindication[] = [
  {
    traits: ['warning:difficulty_swallowing'],
    risk: 'Added fiber swells in water and can stick on the way down.',
  },
  {
    traits: ['condition:ibd'],
    risk: 'Added fiber can block a narrowed bowel, so this is one for your specialist.',
  },
];

export const DAIRY_RISKS: Contraindication[] = [
  {
    traits: ['diet:milk_allergy'],
    risk: 'Even with less lactose, milk is not safe for you.',
  },
  { traits: ['diet:vegan'], risk: 'There is no dairy in it to test.' },
];

export const UNDEREATING_RISKS: Contraindication[] = [
  {
    traits: ['condition:eating_disorder'],
    risk: 'Rules about food can do more harm than good, so your plan takes nothing off your plate.',
  },
  {
    traits: ['warning:weight_loss'],
    risk: 'Eating enough comes first until a doctor has looked into it.',
  },
];

export const PORTION_LIMIT_RISKS: Contraindication[] = [
  ...UNDEREATING_RISKS,
  {
    traits: [
      'warning:blood_in_stool',
      'warning:night_pain',
      'warning:difficulty_swallowing',
      'doctor_visit',
      'severe_pain_logged',
    ],
    risk: 'A doctor should look into that before you cut back on any food.',
  },
];

export const RESTRICTION_RISKS: Contraindication[] = [
  ...PORTION_LIMIT_RISKS,
  { traits: PREGNANCY, risk: 'A full, varied diet matters more right now.' },
];
