import { DOCTOR_CONCEPTS } from './doctorConcepts.ts';
import { EMERGENCY_CONCEPTS } from './emergencyConcepts.ts';
import { PRECAUTION_CONCEPTS } from './precautionConcepts.ts';
import { SAME_DAY_CONCEPTS } from './sameDayConcepts.ts';

/** Most urgent first: the first match sets the urgency and the wording. */
export const SYMPTOM_CONCEPTS = [
  ...EMERGENCY_CONCEPTS,
  ...SAME_DAY_CONCEPTS,
  ...DOCTOR_CONCEPTS,
  ...PRECAUTION_CONCEPTS,
];
