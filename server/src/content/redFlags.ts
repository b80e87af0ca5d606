import { WARNING_SIGNS } from './intakeAnswers.ts';

export const SEVERE_PAIN_SCORE = 8;

/** Red flags that describe a symptom for a doctor to examine. */
export const SYMPTOM_RED_FLAG_KEYS = [
  ...WARNING_SIGNS,
  'over_50_new_symptoms',
  'severe_pain',
  'severe_symptom_text',
] as const;

export const RED_FLAG_KEYS = [
  ...WARNING_SIGNS,
  'over_50_new_symptoms',
  'pregnancy',
  'prescription_medications',
  'chronic_condition',
  'breastfeeding',
  'severe_pain',
  'severe_symptom_text',
] as const;

export type RedFlagKey = (typeof RED_FLAG_KEYS)[number];

export const PRECAUTION_WORDING = {
  title: 'Check with your doctor first',
  advice:
    'That can affect what is safe for you, so speak with your doctor before you change your diet or add a supplement.',
};
