import type { DoctorNotice } from '../common/schemas.ts';
import { WARNING_SIGNS, type IntakeAnswers } from './intakeAnswers.ts';
import { NOTICE_WORDING } from './triage/notices.ts';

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
  advice: 'Ask your doctor before changing your diet or supplements.',
};

/** The notice of a question when several of its chosen options raise one. The app lists the options. */
export const COMBINED_NOTICES: Partial<
  Record<keyof IntakeAnswers, DoctorNotice>
> = {
  warningSigns: {
    level: 'doctor',
    title: NOTICE_WORDING.doctor.title,
    message: `A doctor needs to hear about each of these. ${NOTICE_WORDING.doctor.advice}`,
  },
  conditions: {
    level: 'precaution',
    title: PRECAUTION_WORDING.title,
    message: `You told us you have these conditions. ${PRECAUTION_WORDING.advice}`,
  },
  prescriptionMedications: {
    level: 'precaution',
    title: PRECAUTION_WORDING.title,
    message: `You told us you take these medicines. ${PRECAUTION_WORDING.advice}`,
  },
};
