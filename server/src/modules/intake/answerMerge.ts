import {
  CONDITIONS,
  DIETARY_RESTRICTIONS,
  MEDICATIONS,
  REMEDIES,
  SYMPTOMS,
  WARNING_SIGNS,
  type IntakeAnswers,
  type Symptom,
} from '../../content/intakeAnswers.ts';
import { SEVERE_PAIN_SCORE } from '../../content/redFlags.ts';
import { triageText, type Urgency } from '../triage/triageText.ts';
import { hasNewSymptomsOver50 } from './redFlags.ts';
import { listFailedRemedies } from './remedyOutcomes.ts';

const URGENCY_RANK: Record<Urgency, number> = {
  none: 0,
  doctor: 1,
  emergency: 2,
};

/** Returns the keys that are in either list, in the order of `optionKeys`. */
function mergeSelections<Key>(
  optionKeys: readonly Key[],
  first: Key[],
  second: Key[],
): Key[] {
  return optionKeys.filter(key => first.includes(key) || second.includes(key));
}

/** Lists the symptoms that exclude supplements, such as peppermint oil and magnesium. */
function listContraindicatingSymptoms({
  symptoms,
  stoolPattern,
}: IntakeAnswers): Symptom[] {
  const selectedSymptoms = symptoms.filter(
    symptom => symptom === 'heartburn' || symptom === 'loose_stools',
  );
  return stoolPattern === 'loose'
    ? [...selectedSymptoms, 'loose_stools']
    : selectedSymptoms;
}

/** Takes both answers from one intake, since a mixed pair could raise a flag that neither has. */
function mergeAgeAndDuration(
  current: IntakeAnswers,
  incoming: IntakeAnswers,
): Partial<IntakeAnswers> {
  const { ageBand, symptomDuration } =
    incoming.ageBand === 'over_50' && !hasNewSymptomsOver50(current)
      ? incoming
      : current;
  return { ageBand, symptomDuration };
}

function mergeGoalText(currentText: string, incomingText: string): string {
  const incomingRank = URGENCY_RANK[triageText(incomingText).urgency];
  const currentRank = URGENCY_RANK[triageText(currentText).urgency];
  return incomingRank > URGENCY_RANK.none && incomingRank >= currentRank
    ? incomingText
    : currentText;
}

function mergeFailedRemedies(
  current: IntakeAnswers,
  incoming: IntakeAnswers,
): Partial<IntakeAnswers> {
  const failedRemedies = listFailedRemedies(incoming);
  return {
    triedRemedies: mergeSelections(
      REMEDIES,
      current.triedRemedies,
      failedRemedies,
    ),
    helpfulRemedies: current.helpfulRemedies.filter(
      remedy => !failedRemedies.includes(remedy),
    ),
    worseningRemedies: mergeSelections(
      REMEDIES,
      current.worseningRemedies,
      incoming.worseningRemedies,
    ),
    completedTrials: mergeSelections(
      REMEDIES,
      current.completedTrials,
      incoming.completedTrials.filter(remedy =>
        failedRemedies.includes(remedy),
      ),
    ),
  };
}

/** Adds the red flags and exclusions of `incoming` to `current`, and keeps every other answer. */
export function mergeSafetyAnswers(
  current: IntakeAnswers,
  incoming: IntakeAnswers,
): IntakeAnswers {
  return {
    ...current,
    ...mergeAgeAndDuration(current, incoming),
    ...mergeFailedRemedies(current, incoming),
    symptoms: mergeSelections(
      SYMPTOMS,
      current.symptoms,
      listContraindicatingSymptoms(incoming),
    ),
    pain: incoming.pain >= SEVERE_PAIN_SCORE ? incoming.pain : current.pain,
    warningSigns: mergeSelections(
      WARNING_SIGNS,
      current.warningSigns,
      incoming.warningSigns,
    ),
    pregnancy:
      incoming.pregnancy === 'no' ? current.pregnancy : incoming.pregnancy,
    conditions: mergeSelections(
      CONDITIONS,
      current.conditions,
      incoming.conditions,
    ),
    prescriptionMedications: mergeSelections(
      MEDICATIONS,
      current.prescriptionMedications,
      incoming.prescriptionMedications,
    ),
    dietaryRestrictions: mergeSelections(
      DIETARY_RESTRICTIONS,
      current.dietaryRestrictions,
      incoming.dietaryRestrictions,
    ),
    goalText: mergeGoalText(current.goalText, incoming.goalText),
  };
}
