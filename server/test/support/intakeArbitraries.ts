import fastCheck from 'fast-check';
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

const scoreArbitrary = fastCheck.integer({ min: 0, max: 10 });

/** Favors the empty list, so that intakes with no red flag, or with one, are common. */
function createSparseSubset<Key>(keys: readonly Key[]) {
  return fastCheck.oneof(
    { weight: 6, arbitrary: fastCheck.subarray([...keys], { maxLength: 0 }) },
    { weight: 2, arbitrary: fastCheck.subarray([...keys], { maxLength: 2 }) },
    { weight: 1, arbitrary: fastCheck.subarray([...keys]) },
  );
}

const remedyAnswersArbitrary = fastCheck
  .subarray([...REMEDIES])
  .chain(triedRemedies =>
    fastCheck.subarray(triedRemedies).chain(helpfulRemedies =>
      fastCheck.record({
        triedRemedies: fastCheck.constant(triedRemedies),
        helpfulRemedies: fastCheck.constant(helpfulRemedies),
        worseningRemedies: fastCheck.subarray(
          triedRemedies.filter(remedy => !helpfulRemedies.includes(remedy)),
        ),
        completedTrials: fastCheck.subarray(triedRemedies),
      }),
    ),
  );

const independentAnswersArbitrary = fastCheck.record({
  symptoms: fastCheck.oneof(
    fastCheck.subarray([...SYMPTOMS], { minLength: 1, maxLength: 2 }),
    fastCheck.subarray([...SYMPTOMS], { minLength: 1 }),
  ),
  bloating: scoreArbitrary,
  gas: scoreArbitrary,
  pain: scoreArbitrary,
  energy: scoreArbitrary,
  stoolPattern: fastCheck.constantFrom(...STOOL_PATTERNS),
  symptomTiming: fastCheck.subarray([...SYMPTOM_TIMINGS]),
  symptomDuration: fastCheck.constantFrom(...SYMPTOM_DURATIONS),
  warningSigns: createSparseSubset(WARNING_SIGNS),
  suspectedFoods: fastCheck.subarray([...SUSPECTED_FOODS]),
  ageBand: fastCheck.constantFrom(
    ...AGE_BANDS.filter(band => band !== 'under_18'),
  ),
  pregnancy: fastCheck.oneof(
    { weight: 3, arbitrary: fastCheck.constant('no') },
    { weight: 1, arbitrary: fastCheck.constantFrom(...PREGNANCY_STATUSES) },
  ),
  conditions: createSparseSubset(CONDITIONS),
  prescriptionMedications: createSparseSubset(MEDICATIONS),
  dietaryRestrictions: createSparseSubset(DIETARY_RESTRICTIONS),
  lifestyleFactors: fastCheck.subarray([...LIFESTYLE_FACTORS]),
  stressLevel: scoreArbitrary,
  goalText: fastCheck.oneof(
    {
      weight: 19,
      arbitrary: fastCheck.constantFrom('', 'Enjoy dinner out again'),
    },
    {
      weight: 1,
      arbitrary: fastCheck.constantFrom(
        'I have a fever',
        'I am vomiting blood',
      ),
    },
  ),
});

/** Generates the valid answers of an adult, with every list in option order. */
export const intakeAnswersArbitrary: fastCheck.Arbitrary<IntakeAnswers> =
  fastCheck
    .tuple(independentAnswersArbitrary, remedyAnswersArbitrary)
    .map(([answers, remedyAnswers]) => ({ ...answers, ...remedyAnswers }));
