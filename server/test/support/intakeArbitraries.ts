import fc from 'fast-check';
import {
  AGE_BANDS,
  CONDITIONS,
  DIETARY_RESTRICTIONS,
  LIFESTYLE_FACTORS,
  MEDICATIONS,
  PREGNANCY_STATUSES,
  REMEDIES,
  STOOL_PATTERNS,
  SUSPECTED_FOODS,
  SYMPTOM_DURATIONS,
  SYMPTOM_TIMINGS,
  SYMPTOMS,
  WARNING_SIGNS,
  type IntakeAnswers,
} from '../../src/content/intakeAnswers.ts';

const scoreArbitrary = fc.integer({ min: 0, max: 10 });

/** Favors the empty list, so that intakes with no red flag, or with one, are common. */
function createSparseSubset<Key>(keys: readonly Key[]) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.subarray([...keys], { maxLength: 0 }) },
    { weight: 2, arbitrary: fc.subarray([...keys], { maxLength: 2 }) },
    { weight: 1, arbitrary: fc.subarray([...keys]) },
  );
}

const remedyAnswersArbitrary = fc.subarray([...REMEDIES]).chain(triedRemedies =>
  fc.subarray(triedRemedies).chain(helpfulRemedies =>
    fc.record({
      triedRemedies: fc.constant(triedRemedies),
      helpfulRemedies: fc.constant(helpfulRemedies),
      worseningRemedies: fc.subarray(
        triedRemedies.filter(remedy => !helpfulRemedies.includes(remedy)),
      ),
      completedTrials: fc.subarray(triedRemedies),
    }),
  ),
);

const independentAnswersArbitrary = fc.record({
  symptoms: fc.oneof(
    fc.subarray([...SYMPTOMS], { minLength: 1, maxLength: 2 }),
    fc.subarray([...SYMPTOMS], { minLength: 1 }),
  ),
  bloating: scoreArbitrary,
  gas: scoreArbitrary,
  pain: scoreArbitrary,
  energy: scoreArbitrary,
  stoolPattern: fc.constantFrom(...STOOL_PATTERNS),
  symptomTiming: fc.subarray([...SYMPTOM_TIMINGS]),
  symptomDuration: fc.constantFrom(...SYMPTOM_DURATIONS),
  warningSigns: createSparseSubset(WARNING_SIGNS),
  suspectedFoods: fc.subarray([...SUSPECTED_FOODS]),
  ageBand: fc.constantFrom(...AGE_BANDS.filter(band => band !== 'under_18')),
  pregnancy: fc.oneof(
    { weight: 3, arbitrary: fc.constant('no') },
    { weight: 1, arbitrary: fc.constantFrom(...PREGNANCY_STATUSES) },
  ),
  conditions: createSparseSubset(CONDITIONS),
  prescriptionMedications: createSparseSubset(MEDICATIONS),
  dietaryRestrictions: createSparseSubset(DIETARY_RESTRICTIONS),
  lifestyleFactors: fc.subarray([...LIFESTYLE_FACTORS]),
  stressLevel: scoreArbitrary,
  goalText: fc.oneof(
    { weight: 19, arbitrary: fc.constantFrom('', 'Enjoy dinner out again') },
    {
      weight: 1,
      arbitrary: fc.constantFrom('I have a fever', 'I am vomiting blood'),
    },
  ),
});

/** Generates the valid answers of an adult, with every list in option order. */
export const intakeAnswersArbitrary: fc.Arbitrary<IntakeAnswers> = fc
  .tuple(independentAnswersArbitrary, remedyAnswersArbitrary)
  .map(([answers, remedyAnswers]) => ({ ...answers, ...remedyAnswers }));
