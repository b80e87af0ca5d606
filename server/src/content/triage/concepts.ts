import { DOCTOR_CONCEPTS } from './doctorConcepts.ts';
import { EMERGENCY_CONCEPTS } from './emergencyConcepts.ts';
import { NONSPECIFIC_CONCEPTS } from './nonspecificConcepts.ts';
import { PAIN_CONCEPTS } from './painConcepts.ts';
import { PRECAUTION_CONCEPTS } from './precautionConcepts.ts';
import { SAME_DAY_CONCEPTS } from './sameDayConcepts.ts';
import { SELF_HARM_CONCEPTS } from './selfHarmConcepts.ts';

/** Most urgent first: the first match sets the urgency and the wording. */
export const SYMPTOM_CONCEPTS = [
  ...SELF_HARM_CONCEPTS,
  ...EMERGENCY_CONCEPTS,
  ...PAIN_CONCEPTS,
  ...SAME_DAY_CONCEPTS,
  ...DOCTOR_CONCEPTS,
  ...NONSPECIFIC_CONCEPTS,
  ...PRECAUTION_CONCEPTS,
];
