import type { DoctorNotice } from '../../../common/schemas.ts';
import { formatList } from '../../../common/text.ts';
import {
  CONDITION_PHRASES,
  DIETARY_RESTRICTION_PHRASES,
  DURATION_PHRASES,
  LIFESTYLE_PHRASES,
  MEDICATION_PHRASES,
  REMEDY_PHRASES,
  STOOL_PATTERN_PHRASES,
  SUSPECTED_FOOD_PHRASES,
  SYMPTOM_PHRASES,
  TIMING_PHRASES,
  WARNING_SIGN_PHRASES,
} from '../../../content/answerPhrases.ts';
import type {
  IntakeAnswers,
  RemedyOutcome,
} from '../../../content/intakeAnswers.ts';
import type { Trait } from '../../../content/interventions/traits.ts';
import { METRICS } from '../../../content/metrics.ts';
import { buildDoctorNotice, isUrgentNotice } from '../../intake/redFlags.ts';
import { getRemedyOutcome } from '../../intake/remedyOutcomes.ts';
import { getSeverity, measureIntake } from './measurements.ts';

/** A `resolved` trait still excludes interventions, but no longer justifies one. A review adds an item for a `priority` trait first. */
export const TRAIT_WEIGHTS = {
  resolved: 0,
  general: 0.25,
  context: 1.25,
  complaint: 2,
  behavior: 2.25,
  pastAttempt: 2.5,
  priority: 5,
};

const MIN_NOTABLE_SEVERITY = {
  bloating: 4,
  gas: 4,
  pain: 4,
  energy: 6,
  stress: 6,
};
const WEIGHT_PER_SEVERITY_POINT = 0.35;
const MAX_LISTED_SYMPTOM_COUNT = 2;

const REMEDY_OUTCOME_PHRASES: Record<RemedyOutcome, string> = {
  helped: 'helped you before',
  worsened: 'made things worse',
  no_effect: 'did not help after four weeks or more',
  stopped_early: 'had less than four weeks to work',
};

export interface TraitEvidence {
  /** How a reason cites the trait: "you eat quickly". */
  clause: string;
  weight: number;
}

export type UserTraits = ReadonlyMap<Trait, TraitEvidence>;
export type TraitEntry = [Trait, TraitEvidence];

export function createTraitEntry(
  trait: Trait,
  clause: string,
  weight = TRAIT_WEIGHTS.context,
): TraitEntry {
  return [trait, { clause, weight }];
}

/** Returns no entry when `severity` is too low to act on. */
export function createScoreEntries(
  scale: keyof typeof MIN_NOTABLE_SEVERITY,
  severity: number,
  clause: string,
): TraitEntry[] {
  return severity < MIN_NOTABLE_SEVERITY[scale]
    ? []
    : [
        createTraitEntry(
          `score:${scale}`,
          clause,
          severity * WEIGHT_PER_SEVERITY_POINT,
        ),
      ];
}

function listScoreEntries(answers: IntakeAnswers): TraitEntry[] {
  const { stressLevel } = answers;
  return [
    ...METRICS.flatMap(metric =>
      createScoreEntries(
        metric,
        getSeverity(measureIntake(answers, metric)),
        `you rated your ${metric} ${answers[metric]} out of 10`,
      ),
    ),
    ...createScoreEntries(
      'stress',
      stressLevel,
      `you rated your stress ${stressLevel} out of 10`,
    ),
  ];
}

function listComplaintEntries(answers: IntakeAnswers): TraitEntry[] {
  const { behavior, complaint, general } = TRAIT_WEIGHTS;
  const { symptoms, stoolPattern, symptomDuration } = answers;
  const symptomList = formatList(
    symptoms
      .slice(0, MAX_LISTED_SYMPTOM_COUNT)
      .map(key => SYMPTOM_PHRASES[key]),
  );
  return [
    createTraitEntry(
      'general',
      `you have had ${symptomList} for ${DURATION_PHRASES[symptomDuration]}`,
      general,
    ),
    createTraitEntry(
      `stool:${stoolPattern}`,
      `your stools ${STOOL_PATTERN_PHRASES[stoolPattern]}`,
      complaint,
    ),
    ...symptoms.map(key =>
      createTraitEntry(
        `symptom:${key}`,
        `you have ${SYMPTOM_PHRASES[key]}`,
        complaint,
      ),
    ),
    ...answers.suspectedFoods.map(key =>
      createTraitEntry(
        `food:${key}`,
        `you suspect ${SUSPECTED_FOOD_PHRASES[key]}`,
        complaint,
      ),
    ),
    ...answers.lifestyleFactors.map(key =>
      createTraitEntry(
        `lifestyle:${key}`,
        `you ${LIFESTYLE_PHRASES[key]}`,
        behavior,
      ),
    ),
    ...answers.symptomTiming.map(key =>
      createTraitEntry(
        `timing:${key}`,
        `you feel worse ${TIMING_PHRASES[key]}`,
        complaint,
      ),
    ),
  ];
}

function listHistoryEntries(
  answers: IntakeAnswers,
  doctorNotice: DoctorNotice | null,
): TraitEntry[] {
  const { pregnancy } = answers;
  return [
    ...(pregnancy === 'no'
      ? []
      : [createTraitEntry(`pregnancy:${pregnancy}`, `you are ${pregnancy}`)]),
    ...(pregnancy === 'pregnant' && answers.lifestyleFactors.includes('alcohol')
      ? [
          createTraitEntry(
            'alcohol_in_pregnancy',
            `you are pregnant and ${LIFESTYLE_PHRASES.alcohol}`,
            TRAIT_WEIGHTS.priority,
          ),
        ]
      : []),
    ...(isUrgentNotice(doctorNotice)
      ? [
          createTraitEntry(
            'doctor_visit',
            'you told us about a symptom that needs checking',
          ),
        ]
      : []),
    ...answers.warningSigns.map(key =>
      createTraitEntry(
        `warning:${key}`,
        `you told us about ${WARNING_SIGN_PHRASES[key]}`,
      ),
    ),
    ...answers.conditions.map(key =>
      createTraitEntry(
        `condition:${key}`,
        `you have ${CONDITION_PHRASES[key]}`,
      ),
    ),
    ...answers.prescriptionMedications.map(key =>
      createTraitEntry(
        `medication:${key}`,
        `you take ${MEDICATION_PHRASES[key]}`,
      ),
    ),
    ...answers.dietaryRestrictions.map(key =>
      createTraitEntry(
        `diet:${key}`,
        `you told us about your ${DIETARY_RESTRICTION_PHRASES[key]}`,
      ),
    ),
    ...answers.triedRemedies.map(key => {
      const outcome = getRemedyOutcome(answers, key);
      return createTraitEntry(
        `${outcome}:${key}`,
        `${REMEDY_PHRASES[key]} ${REMEDY_OUTCOME_PHRASES[outcome]}`,
        TRAIT_WEIGHTS.pastAttempt,
      );
    }),
  ];
}

/** Passing the stored `doctorNotice` of `answers` saves triaging their text again. */
export function deriveIntakeTraits(
  answers: IntakeAnswers,
  doctorNotice = buildDoctorNotice(answers),
): UserTraits {
  return new Map([
    ...listScoreEntries(answers),
    ...listComplaintEntries(answers),
    ...listHistoryEntries(answers, doctorNotice),
  ]);
}
