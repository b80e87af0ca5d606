import type { Food } from '../../content/foods/foodTypes.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import type { SymptomMetric } from '../../content/metrics.ts';

/** In order of severity. */
export const FOOD_VERDICTS = ['fine', 'caution', 'trigger'] as const;
export const FOOD_MARKINGS = ['agrees', 'bothers'] as const;

export type FoodVerdict = (typeof FOOD_VERDICTS)[number];
export type FoodMarking = (typeof FOOD_MARKINGS)[number];

export interface FoodProfile {
  answers: IntakeAnswers;
  /** Means of the last 7 days' check-ins, or null when there are none. */
  recentMeans: Record<SymptomMetric, number> | null;
  /** All of the user's markings by food key, since swaps are judged too. */
  markings: ReadonlyMap<string, FoodMarking>;
}

export interface FoodAssessment {
  verdict: FoodVerdict;
  /** The rule that decided. `allergy` includes celiac disease. */
  basis: 'allergy' | 'hazard' | 'marking' | 'answers';
  reason: string;
  /** The "For you" text. */
  personalReason: string;
  relatedMetrics: SymptomMetric[];
}

export interface FoodJudgment extends FoodAssessment {
  portion: string | null;
  swaps: Food[];
  /** What to ask a clinician before acting on the verdict. */
  clinicianNote: string | null;
  /** A conflict with a vegetarian or vegan diet, or else a reminder to check for the user's allergens. */
  dietNote: string | null;
}
