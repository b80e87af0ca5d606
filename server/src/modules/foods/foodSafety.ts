import { formatList } from '../../common/text.ts';
import {
  CONDITION_PHRASES,
  DIETARY_RESTRICTION_PHRASES,
  MEDICATION_PHRASES,
  WARNING_SIGN_PHRASES,
} from '../../content/answerPhrases.ts';
import type { Food } from '../../content/foods/foodTypes.ts';
import {
  ALLERGY_RULES,
  GLUTEN_RULES,
  HAZARD_REASONS,
  HAZARD_RULES,
  type HazardRule,
} from '../../content/foods/safetyRules.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { describeFood } from './foodReason.ts';
import type { FoodAssessment } from './verdictTypes.ts';

function buildExclusion(
  reason: string,
  personalReason: string,
): FoodAssessment {
  return {
    verdict: 'trigger',
    basis: 'allergy',
    reason,
    personalReason,
    relatedMetrics: [],
  };
}

/** Returns the assessment of a food that an allergy or celiac disease excludes, or null. */
export function assessAllergens(
  { allergens = [] }: Food,
  answers: IntakeAnswers,
): FoodAssessment | null {
  const allergyRules = ALLERGY_RULES.filter(
    rule =>
      allergens.includes(rule.allergen) &&
      answers.dietaryRestrictions.includes(rule.restriction),
  );
  if (allergyRules.length > 0) {
    const nouns = formatList(allergyRules.map(rule => rule.noun));
    const allergies = formatList(
      allergyRules.map(rule => DIETARY_RESTRICTION_PHRASES[rule.restriction]),
    );
    return buildExclusion(
      `Expect this to contain ${nouns}. Even a trace can set off an allergic reaction.`,
      `You told us about your ${allergies}, so leave this one out.`,
    );
  }
  const glutenRule = GLUTEN_RULES.find(rule =>
    allergens.includes(rule.allergen),
  );
  if (glutenRule !== undefined && answers.conditions.includes('celiac')) {
    return buildExclusion(
      glutenRule.reason,
      'You have celiac disease, so even a little gluten matters, whether or not you feel it.',
    );
  }
  return null;
}

/** Returns a clause for each of the user's answers that `rule` lists. */
function listHazardAnswers(rule: HazardRule, answers: IntakeAnswers): string[] {
  return [
    ...(rule.pregnancy === answers.pregnancy
      ? [`You are ${answers.pregnancy}`]
      : []),
    ...answers.warningSigns
      .filter(sign => rule.warningSigns?.includes(sign))
      .map(sign => `You told us about ${WARNING_SIGN_PHRASES[sign]}`),
    ...answers.conditions
      .filter(condition => rule.conditions?.includes(condition))
      .map(condition => `You have ${CONDITION_PHRASES[condition]}`),
    ...answers.prescriptionMedications
      .filter(medication => rule.medications?.includes(medication))
      .map(medication =>
        medication === 'other'
          ? 'You take a prescription medicine'
          : `You take ${MEDICATION_PHRASES[medication]}`,
      ),
    ...answers.dietaryRestrictions
      .filter(restriction => rule.restrictions?.includes(restriction))
      .map(
        restriction =>
          `You told us about your ${DIETARY_RESTRICTION_PHRASES[restriction]}`,
      ),
  ];
}

/** Returns the most severe risk that `food` poses apart from digestion, such as alcohol in pregnancy. */
export function findHazard(
  food: Food,
  answers: IntakeAnswers,
): Pick<FoodAssessment, 'verdict' | 'reason' | 'personalReason'> | null {
  const traits = [...(food.hazards ?? []), ...(food.irritants ?? [])];
  for (const rule of HAZARD_RULES.filter(({ trait }) =>
    traits.includes(trait),
  )) {
    const [clause] = listHazardAnswers(rule, answers);
    if (clause !== undefined) {
      return {
        verdict: rule.verdict,
        reason: HAZARD_REASONS[rule.trait] ?? describeFood(food),
        personalReason: `${clause}, and ${rule.consequence}.`,
      };
    }
  }
  return null;
}

/** Returns the text that replaces portions and swaps for a user who must get no restriction advice, or null. */
export function describeRestrictionRisk(answers: IntakeAnswers): string | null {
  if (answers.warningSigns.length > 0) {
    const warningSigns = formatList(
      answers.warningSigns.map(sign => WARNING_SIGN_PHRASES[sign]),
    );
    return `You told us about ${warningSigns}, so see a doctor before changing what you eat.`;
  }
  if (answers.pregnancy === 'pregnant') {
    return 'Eating enough and eating widely matter in pregnancy. Talk with your midwife or doctor before changing what you eat.';
  }
  if (answers.conditions.includes('eating_disorder')) {
    return 'Regular, varied meals come first. If a food seems to bother you, talk it over with your doctor or dietitian.';
  }
  return null;
}
