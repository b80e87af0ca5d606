import { capitalizeText, formatList } from '../../common/text.ts';
import {
  SUSPECTED_FOOD_PHRASES,
  SYMPTOM_PHRASES,
} from '../../content/answerPhrases.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import { LOW_FODMAP_EXCEPTIONS } from '../../content/foods/triggerGroups.ts';
import type { Condition, IntakeAnswers } from '../../content/intakeAnswers.ts';
import { formatTriggerGroups, listTriggerGroups } from './foodReason.ts';
import type { FoodSignal } from './foodSignals.ts';

const MAX_CITED_SYMPTOMS = 3;
/** These can come with a fluid or potassium limit, so no food is encouraged. */
const DIET_LIMITING_CONDITIONS: Condition[] = [
  'kidney_disease',
  'heart_disease',
];

function describeTolerance(food: Food, answers: IntakeAnswers): string {
  const suspectedGroup = food.foodGroups?.find(group =>
    answers.suspectedFoods.includes(group),
  );
  if (suspectedGroup !== undefined) {
    return `You suspect ${SUSPECTED_FOOD_PHRASES[suspectedGroup]}, but ${LOW_FODMAP_EXCEPTIONS[suspectedGroup]}.`;
  }
  if (
    food.easedSymptom !== undefined &&
    answers.symptoms.includes(food.easedSymptom) &&
    !answers.conditions.some(condition =>
      DIET_LIMITING_CONDITIONS.includes(condition),
    )
  ) {
    return `This may even help with the ${SYMPTOM_PHRASES[food.easedSymptom]} you told us about.`;
  }
  const groups = listTriggerGroups(food);
  if (groups.length > 0) {
    return `Nothing you told us points to trouble with ${formatTriggerGroups(food.fodmaps ?? groups)}, so a usual serving should sit well.`;
  }
  // No trigger group covers constipation, so the catalog cannot say that a food has no effect on it.
  const symptoms = answers.symptoms
    .filter(symptom => symptom !== 'constipation')
    .slice(0, MAX_CITED_SYMPTOMS);
  if (symptoms.length === 0) {
    return 'None of your symptoms points to trouble with this.';
  }
  return `This has none of the usual triggers for your ${formatList(symptoms.map(symptom => SYMPTOM_PHRASES[symptom]))}.`;
}

/** Returns the "For you" text, which cites at most the first two of `signals`. */
export function describeSignals(
  food: Food,
  answers: IntakeAnswers,
  signals: FoodSignal[],
): string {
  const [firstSignal, secondSignal] = signals;
  if (firstSignal === undefined) {
    return describeTolerance(food, answers);
  }
  const opening = capitalizeText(firstSignal.clause);
  if (secondSignal !== undefined) {
    return `${opening}, and ${secondSignal.clause}.`;
  }
  const { explanation } = firstSignal;
  return explanation === undefined
    ? `${opening}.`
    : `${opening}. ${capitalizeText(explanation)}.`;
}
