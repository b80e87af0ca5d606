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
import { triageText, URGENCY_RANKS } from '../triage/triageText.ts';
import { hasNewSymptomsOver50 } from './redFlags.ts';
import { listFailedRemedies } from './remedyOutcomes.ts';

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
  currentAnswers: IntakeAnswers,
  newAnswers: IntakeAnswers,
): Partial<IntakeAnswers> {
  const { ageBand, symptomDuration } =
    newAnswers.ageBand === 'over_50' && !hasNewSymptomsOver50(currentAnswers)
      ? newAnswers
      : currentAnswers;
  return { ageBand, symptomDuration };
}

function mergeGoalText(currentText: string, newText: string): string {
  const newRank = URGENCY_RANKS[triageText(newText).urgency];
  const currentRank = URGENCY_RANKS[triageText(currentText).urgency];
  return newRank > URGENCY_RANKS.none && newRank >= currentRank
    ? newText
    : currentText;
}

function mergeFailedRemedies(
  currentAnswers: IntakeAnswers,
  newAnswers: IntakeAnswers,
): Partial<IntakeAnswers> {
  const failedRemedies = listFailedRemedies(newAnswers);
  return {
    triedRemedies: mergeSelections(
      REMEDIES,
      currentAnswers.triedRemedies,
      failedRemedies,
    ),
    helpfulRemedies: currentAnswers.helpfulRemedies.filter(
      remedy => !failedRemedies.includes(remedy),
    ),
    worseningRemedies: mergeSelections(
      REMEDIES,
      currentAnswers.worseningRemedies,
      newAnswers.worseningRemedies,
    ),
    completedTrials: mergeSelections(
      REMEDIES,
      currentAnswers.completedTrials,
      newAnswers.completedTrials.filter(remedy =>
        failedRemedies.includes(remedy),
      ),
    ),
  };
}

/** Adds the red flags and exclusions of `newAnswers` to `currentAnswers`, and keeps every other answer. */
export function mergeSafetyAnswers(
  currentAnswers: IntakeAnswers,
  newAnswers: IntakeAnswers,
): IntakeAnswers {
  return {
    ...currentAnswers,
    ...mergeAgeAndDuration(currentAnswers, newAnswers),
    ...mergeFailedRemedies(currentAnswers, newAnswers),
    symptoms: mergeSelections(
      SYMPTOMS,
      currentAnswers.symptoms,
      listContraindicatingSymptoms(newAnswers),
    ),
    pain:
      newAnswers.pain >= SEVERE_PAIN_SCORE
        ? newAnswers.pain
        : currentAnswers.pain,
    warningSigns: mergeSelections(
      WARNING_SIGNS,
      currentAnswers.warningSigns,
      newAnswers.warningSigns,
    ),
    pregnancy:
      newAnswers.pregnancy === 'no'
        ? currentAnswers.pregnancy
        : newAnswers.pregnancy,
    conditions: mergeSelections(
      CONDITIONS,
      currentAnswers.conditions,
      newAnswers.conditions,
    ),
    prescriptionMedications: mergeSelections(
      MEDICATIONS,
      currentAnswers.prescriptionMedications,
      newAnswers.prescriptionMedications,
    ),
    dietaryRestrictions: mergeSelections(
      DIETARY_RESTRICTIONS,
      currentAnswers.dietaryRestrictions,
      newAnswers.dietaryRestrictions,
    ),
    goalText: mergeGoalText(currentAnswers.goalText, newAnswers.goalText),
  };
}
