import { FOOD_TEST_INTERVENTIONS } from './foodTests.ts';
import { LIFESTYLE_INTERVENTIONS } from './lifestyle.ts';
import { NUTRITION_INTERVENTIONS } from './nutrition.ts';
import { SUPPLEMENT_INTERVENTIONS } from './supplements.ts';
import type { Intervention } from './types.ts';

/** The order breaks ties between equally ranked interventions. */
export const INTERVENTIONS: Intervention[] = [
  ...SUPPLEMENT_INTERVENTIONS,
  ...NUTRITION_INTERVENTIONS,
  ...LIFESTYLE_INTERVENTIONS,
  ...FOOD_TEST_INTERVENTIONS,
];

const INTERVENTION_BY_KEY = new Map(
  INTERVENTIONS.map(intervention => [intervention.key, intervention]),
);

export function getIntervention(key: string): Intervention {
  const intervention = INTERVENTION_BY_KEY.get(key);
  if (intervention === undefined) {
    throw new Error(`No intervention has the key "${key}"`);
  }
  return intervention;
}
