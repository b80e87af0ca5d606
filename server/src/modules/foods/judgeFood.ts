import { getFood } from '../../content/foods/catalog.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { describeDietConflict, describeLabelCheck } from './dietNotes.ts';
import { describeFood } from './foodReason.ts';
import {
  assessAllergens,
  describeRestrictionRisk,
  findHazard,
} from './foodSafety.ts';
import {
  listFoodSignals,
  listRelatedMetrics,
  type FoodSignal,
} from './foodSignals.ts';
import { describeSignals } from './personalReason.ts';
import {
  FOOD_VERDICTS,
  type FoodAssessment,
  type FoodJudgment,
  type FoodMarking,
  type FoodProfile,
  type FoodVerdict,
} from './verdictTypes.ts';

type FoodAdvice = Pick<FoodJudgment, 'portion' | 'swaps' | 'clinicianNote'>;

const CELIAC_TEST_NOTE =
  'Before you cut back on wheat, ask your doctor about a celiac test. It only works while you still eat gluten.';
const HAZARD_NOTE = 'Your doctor or pharmacist can tell you more.';
const MARKING_RESULTS: Record<
  FoodMarking,
  Pick<FoodAssessment, 'verdict' | 'personalReason'>
> = {
  agrees: {
    verdict: 'fine',
    personalReason:
      'You said this agrees with you, and your own experience counts most.',
  },
  bothers: {
    verdict: 'trigger',
    personalReason:
      'You said this bothers you, and your own experience counts most.',
  },
};

function isLessSevere(
  verdict: FoodVerdict,
  otherVerdict: FoodVerdict,
): boolean {
  return FOOD_VERDICTS.indexOf(verdict) < FOOD_VERDICTS.indexOf(otherVerdict);
}

export function isSafetyConcern({ basis }: FoodAssessment): boolean {
  return basis === 'allergy' || basis === 'hazard';
}

function selectVerdict(
  signals: FoodSignal[],
  answers: IntakeAnswers,
): FoodVerdict {
  if (signals.length === 0) {
    return 'fine';
  }
  // "Likely trigger" reads as advice to remove the food.
  const canRestrict = describeRestrictionRisk(answers) === null;
  return canRestrict && signals.some(signal => signal.isStrong)
    ? 'trigger'
    : 'caution';
}

function assessDigestion(food: Food, profile: FoodProfile): FoodAssessment {
  const facts = {
    reason: describeFood(food),
    relatedMetrics: listRelatedMetrics(food, profile),
  };
  const marking = profile.markings.get(food.key);
  if (marking !== undefined) {
    return { ...facts, ...MARKING_RESULTS[marking], basis: 'marking' };
  }
  const signals = listFoodSignals(food, profile);
  return {
    ...facts,
    verdict: selectVerdict(signals, profile.answers),
    personalReason: describeSignals(food, profile.answers, signals),
    basis: 'answers',
  };
}

function assessFood(food: Food, profile: FoodProfile): FoodAssessment {
  const exclusion = assessAllergens(food, profile.answers);
  if (exclusion !== null) {
    return exclusion;
  }
  const digestion = assessDigestion(food, profile);
  const hazard = findHazard(food, profile.answers);
  if (hazard === null) {
    return digestion;
  }
  if (digestion.verdict === 'fine' || hazard.verdict === 'trigger') {
    return { ...digestion, ...hazard, basis: 'hazard' };
  }
  return {
    ...digestion,
    reason: hazard.reason,
    personalReason: `${hazard.personalReason} ${digestion.personalReason}`,
    basis: 'hazard',
  };
}

function listSwaps(
  food: Food,
  verdict: FoodVerdict,
  profile: FoodProfile,
): Food[] {
  return (food.swaps ?? []).map(getFood).filter(swap => {
    const assessment = assessFood(swap, profile);
    return (
      !isSafetyConcern(assessment) &&
      isLessSevere(assessment.verdict, verdict) &&
      describeDietConflict(swap, profile.answers) === null
    );
  });
}

function buildAdvice(
  food: Food,
  assessment: FoodAssessment,
  profile: FoodProfile,
): FoodAdvice {
  if (assessment.verdict === 'fine') {
    return { portion: null, swaps: [], clinicianNote: null };
  }
  const swaps = listSwaps(food, assessment.verdict, profile);
  if (isSafetyConcern(assessment)) {
    return {
      portion: null,
      swaps,
      clinicianNote: assessment.basis === 'hazard' ? HAZARD_NOTE : null,
    };
  }
  const restrictionRisk = describeRestrictionRisk(profile.answers);
  if (restrictionRisk !== null) {
    return { portion: null, swaps: [], clinicianNote: restrictionRisk };
  }
  return {
    portion: food.portion ?? null,
    swaps,
    clinicianNote: food.foodGroups?.includes('wheat') ? CELIAC_TEST_NOTE : null,
  };
}

/** Judges `food` for one user. Precedence: allergy or celiac disease, hazard, own marking, answers. */
export function judgeFood(food: Food, profile: FoodProfile): FoodJudgment {
  const assessment = assessFood(food, profile);
  const dietNote =
    assessment.basis === 'allergy'
      ? null
      : (describeDietConflict(food, profile.answers) ??
        describeLabelCheck(food, profile.answers));
  return { ...assessment, ...buildAdvice(food, assessment, profile), dietNote };
}
