import type { Tier } from '../../content/triage/types.ts';
import { findConcepts } from './conceptMatcher.ts';

export type Urgency = 'none' | 'doctor' | 'emergency';

/** Orders the urgencies together with the levels of a notice. */
export const URGENCY_RANKS = {
  none: 0,
  precaution: 1,
  doctor: 2,
  emergency: 3,
};

interface TriageResult {
  urgency: Urgency;
  conceptKeys: string[];
}

const URGENCY_BY_TIER: Record<Tier, Urgency> = {
  emergency: 'emergency',
  sameDay: 'doctor',
  doctor: 'doctor',
  precaution: 'none',
};

/** Screens `text` for red flags. A precaution, such as pregnancy, has a concept key and no urgency. */
export function triageText(text: string): TriageResult {
  const concepts = findConcepts(text);
  const [mostUrgentConcept] = concepts;
  return {
    urgency:
      mostUrgentConcept === undefined
        ? 'none'
        : URGENCY_BY_TIER[mostUrgentConcept.tier],
    conceptKeys: concepts.map(concept => concept.key),
  };
}
