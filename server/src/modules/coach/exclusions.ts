import { capitalizeText, formatList } from '../../common/text.ts';
import { DIETARY_RESTRICTION_PHRASES } from '../../content/answerPhrases.ts';
import { FOODS } from '../../content/foods/catalog.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { INTERVENTIONS } from '../../content/interventions/index.ts';
import { LISTED_SUPPLEMENTS } from '../../content/supplementCautions.ts';
import { findHazard } from '../foods/foodSafety.ts';
import type { FoodProfile } from '../foods/verdictTypes.ts';
import { isRestrictionUnsafe } from '../intake/dietSafety.ts';
import type { IntakeProfile } from '../intake/redFlags.ts';
import type { Plan } from '../plan/plan.schemas.ts';
import { explainContraindication } from '../plan/selection/exclusions.ts';
import { deriveIntakeTraits } from '../plan/traits/intakeTraits.ts';
import { buildCautionCheck } from '../supplements/cautionCheck.ts';
import type { Exclusion } from './coachModel.ts';

/** A candidate whose `reason` is null does not apply to the user. */
interface Candidate {
  title: string;
  reason: string | null;
}

function listDietCandidates(answers: IntakeAnswers): Candidate[] {
  return [
    ...answers.dietaryRestrictions.map(restriction => ({
      title: `Anything that conflicts with your ${DIETARY_RESTRICTION_PHRASES[restriction]}`,
      reason: 'You told us about this in the intake.',
    })),
    {
      title: 'Gluten',
      reason: answers.conditions.includes('celiac')
        ? 'You have celiac disease.'
        : null,
    },
    {
      title: 'Cutting out foods, fasting or any restrictive diet',
      reason: isRestrictionUnsafe(answers)
        ? 'With your health answers, talk with your doctor before changing what you eat.'
        : null,
    },
  ];
}

function listFoodCandidates({ answers, markings }: FoodProfile): Candidate[] {
  return FOODS.map(food => ({
    title: food.label,
    reason:
      findHazard(food, answers)?.personalReason ??
      (markings.get(food.key) === 'bothers'
        ? 'You said this bothers you.'
        : null),
  }));
}

function listInterventionCandidates(answers: IntakeAnswers): Candidate[] {
  const traits = deriveIntakeTraits(answers);
  return INTERVENTIONS.map(({ title, contraindications }) => ({
    title,
    reason: explainContraindication(contraindications, traits),
  }));
}

function listSupplementCandidates(profile: IntakeProfile): Candidate[] {
  return LISTED_SUPPLEMENTS.filter(
    ({ name }) => buildCautionCheck(name, profile).status === 'caution',
  ).map(({ name }) => ({
    title: capitalizeText(name),
    reason: 'As a supplement, this can be a risk with your health answers.',
  }));
}

function groupByReason(candidates: Candidate[]): Exclusion[] {
  const titlesByReason = new Map<string, Set<string>>();
  for (const { title, reason } of candidates) {
    if (reason !== null) {
      const titles = titlesByReason.get(reason) ?? new Set();
      titlesByReason.set(reason, titles.add(title));
    }
  }
  return [...titlesByReason].map(([reason, titles]) => ({
    title: formatList([...titles]),
    reason,
  }));
}

/** Lists what the food, plan and supplement rules exclude for this user. */
export function listExclusions(
  foodProfile: FoodProfile,
  intakeProfile: IntakeProfile,
  plan: Plan,
): Exclusion[] {
  return groupByReason([
    ...listDietCandidates(foodProfile.answers),
    ...listFoodCandidates(foodProfile),
    ...plan.excludedItems,
    ...listInterventionCandidates(foodProfile.answers),
    ...listSupplementCandidates(intakeProfile),
  ]);
}
