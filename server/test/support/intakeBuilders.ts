import type { IntakeAnswers } from '../../src/content/intakeAnswers.ts';

/** Builds the answers of an adult with bloating, no red flag and no tried remedy. */
export function buildAnswers(
  overrides: Partial<IntakeAnswers> = {},
): IntakeAnswers {
  return {
    symptoms: ['bloating'],
    bloating: 6,
    gas: 3,
    pain: 2,
    energy: 6,
    stoolPattern: 'regular',
    symptomTiming: [],
    symptomDuration: '6_to_24_months',
    warningSigns: [],
    suspectedFoods: [],
    ageBand: '18_to_34',
    pregnancy: 'no',
    conditions: [],
    prescriptionMedications: [],
    dietaryRestrictions: [],
    lifestyleFactors: [],
    stressLevel: 3,
    triedRemedies: [],
    helpfulRemedies: [],
    worseningRemedies: [],
    completedTrials: [],
    goalText: '',
    ...overrides,
  };
}

/** Builds the body of `POST /intakes/claim` with a new id. */
export function buildClaim(
  overrides: Partial<IntakeAnswers> = {},
  planChoice?: 'keep' | 'replace',
) {
  return {
    id: crypto.randomUUID(),
    answers: buildAnswers(overrides),
    planChoice,
  };
}

/** A row of an `it.each` table: overrides for `buildAnswers`, then the other columns. */
export type AnswerCase<Columns extends unknown[] = []> = [
  Partial<IntakeAnswers>,
  ...Columns,
];
