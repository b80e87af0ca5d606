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

/** A fact about a user, from the intake or recent check-ins. Every user has `general`. */
export type Trait =
  | 'general'
  | 'doctor_visit'
  | `symptom:${Symptom}`
  | `score:${'bloating' | 'gas' | 'pain' | 'energy' | 'stress'}`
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
  | `trend:${'improved' | 'not_improved'}`;

/** Applies to a user who has any of `traits`. `risk` is shown after the trait's own sentence. */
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

const PREGNANCY: Trait[] = ['pregnancy:pregnant', 'pregnancy:breastfeeding'];

export const PREGNANCY_RISK: Contraindication = {
  traits: PREGNANCY,
  risk: 'There is too little safety data for us to suggest it right now.',
};
export const REFLUX_RISK: Contraindication = {
  traits: REFLUX,
  risk: 'It can make reflux worse.',
};
export const LOOSE_STOOL_RISK: Contraindication = {
  traits: [...LOOSE_STOOLS, 'stool:mixed'],
  risk: 'It can make stools looser.',
};
export const CONSTIPATION_RISK: Contraindication = {
  traits: CONSTIPATION,
  risk: 'It can slow things down further.',
};
export const FLUID_RISK: Contraindication = {
  traits: ['condition:kidney_disease', 'condition:heart_disease'],
  risk: 'It means drinking more, and your clinician may want you to limit fluids.',
};
export const SODIUM_RISK: Contraindication = {
  traits: ['condition:kidney_disease', 'condition:heart_disease'],
  risk: 'It adds sodium and other minerals that you may need to limit.',
};
export const POTASSIUM_RISK: Contraindication = {
  traits: ['condition:kidney_disease'],
  risk: 'This fruit is rich in potassium, which you may need to limit.',
};
export const LIVE_CULTURE_RISK: Contraindication = {
  traits: ['condition:immunocompromised'],
  risk: 'Live cultures can cause an infection when immunity is low.',
};
export const BLOOD_SUGAR_RISK: Contraindication = {
  traits: ['medication:diabetes'],
  risk: 'Together they can change your blood sugar.',
};
export const ABSORPTION_RISK: Contraindication = {
  traits: ['medication:thyroid', 'medication:antibiotic'],
  risk: 'It can keep your medicine from being absorbed.',
};

export const BLEEDING_RISK: Contraindication = {
  traits: ['warning:blood_in_stool'],
  risk: 'Added fiber should wait until a doctor has found the cause.',
};

export const OBSTRUCTION_RISKS: Contraindication[] = [
  {
    traits: ['warning:difficulty_swallowing'],
    risk: 'It swells in water and can stick on the way down.',
  },
  {
    traits: ['condition:ibd'],
    risk: 'Added fiber can block a narrowed bowel, so this is one for your specialist.',
  },
];

export const DAIRY_RISKS: Contraindication[] = [
  {
    traits: ['diet:milk_allergy'],
    risk: 'It involves dairy, and less lactose does not make milk safe for you.',
  },
  { traits: ['diet:vegan'], risk: 'It only applies if you eat dairy.' },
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

export const RESTRICTION_RISKS: Contraindication[] = [
  ...UNDEREATING_RISKS,
  {
    traits: [
      'warning:blood_in_stool',
      'warning:night_pain',
      'warning:difficulty_swallowing',
      'doctor_visit',
    ],
    risk: 'A doctor should look into that before you cut back on any food.',
  },
  { traits: PREGNANCY, risk: 'A full, varied diet matters more right now.' },
];
