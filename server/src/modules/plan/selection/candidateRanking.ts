import type { FocusAreaKey } from '../../../content/focusAreas.ts';
import {
  getIntervention,
  INTERVENTIONS,
} from '../../../content/interventions/index.ts';
import type { EvidenceGrade } from '../../../content/interventions/sources.ts';
import type { Trait } from '../../../content/interventions/traits.ts';
import type { Intervention } from '../../../content/interventions/types.ts';
import { listCurrentItems, type PlanDraft } from '../planDraft.ts';
import type { OutcomeResult, PlanItem, PlanState } from '../planTypes.ts';
import { TRAIT_WEIGHTS, type TraitEvidence } from '../traits/intakeTraits.ts';
import { isEligible } from './eligibility.ts';

/** Discounting a trait that an item already cites spreads the plan over the user's answers. */
const CITED_TRAIT_FACTOR = 0.55;
const ADDITIONAL_TRAIT_FACTOR = 0.4;
const MAX_SCORED_ADDITIONAL_TRAITS = 2;
const UNCOVERED_FOCUS_AREA_SCORE = 1.5;
const COVERED_FOCUS_AREA_SCORE = 0.25;
const EVIDENCE_SCORES: Record<EvidenceGrade, number> = {
  moderate: 2,
  low: 0.5,
  consensus: 0.25,
  very_low: 0,
};
const OUTCOME_SCORES: Partial<Record<OutcomeResult, number>> = {
  required: 3,
  helpful: 3,
  retired: -10,
};

export interface MatchedTrait extends TraitEvidence {
  trait: Trait;
}

export interface Candidate {
  intervention: Intervention;
  benefit: string;
  mainTrait: MatchedTrait;
  /** Heaviest first. */
  additionalTraits: MatchedTrait[];
}

function matchTraits(
  candidates: Trait[],
  { state, traits }: PlanDraft,
): MatchedTrait[] {
  const citedTraits = listCurrentItems(state).flatMap(item => item.citedTraits);
  return [...new Set(candidates)]
    .flatMap(trait => {
      const evidence = traits.get(trait);
      if (
        evidence === undefined ||
        evidence.weight === TRAIT_WEIGHTS.resolved
      ) {
        return [];
      }
      const citationCount = citedTraits.filter(
        citedTrait => citedTrait === trait,
      ).length;
      return {
        ...evidence,
        trait,
        weight: evidence.weight * CITED_TRAIT_FACTOR ** citationCount,
      };
    })
    .sort((first, second) => second.weight - first.weight);
}

/** Matches the first indication that applies, or returns null. */
function matchIntervention(
  intervention: Intervention,
  draft: PlanDraft,
): Candidate | null {
  for (const { traits, benefit } of intervention.indications) {
    const [mainTrait] = matchTraits(traits, draft);
    if (mainTrait !== undefined) {
      const otherTraits = [
        ...(intervention.supportingTraits ?? []),
        ...traits,
      ].filter(trait => trait !== mainTrait.trait && trait !== 'general');
      return {
        intervention,
        benefit,
        mainTrait,
        additionalTraits: matchTraits(otherTraits, draft),
      };
    }
  }
  return null;
}

function scoreFocusArea(key: FocusAreaKey, state: PlanState): number {
  if (!state.focusAreaKeys.includes(key)) {
    return 0;
  }
  const isCovered = listCurrentItems(state).some(item =>
    getIntervention(item.interventionKey).focusAreaKeys.includes(key),
  );
  return isCovered ? COVERED_FOCUS_AREA_SCORE : UNCOVERED_FOCUS_AREA_SCORE;
}

function scoreCandidate(
  { intervention, mainTrait, additionalTraits }: Candidate,
  state: PlanState,
): number {
  const outcome = state.outcomes[intervention.key];
  return (
    mainTrait.weight +
    ADDITIONAL_TRAIT_FACTOR *
      additionalTraits
        .slice(0, MAX_SCORED_ADDITIONAL_TRAITS)
        .reduce((sum, { weight }) => sum + weight, 0) +
    Math.max(
      0,
      ...intervention.focusAreaKeys.map(key => scoreFocusArea(key, state)),
    ) +
    EVIDENCE_SCORES[intervention.evidenceGrade] +
    ((outcome && OUTCOME_SCORES[outcome.result]) ?? 0)
  );
}

/** Lists the interventions that could be added now, best first. */
export function rankCandidates(draft: PlanDraft): Candidate[] {
  return INTERVENTIONS.filter(intervention => isEligible(intervention, draft))
    .flatMap(intervention => matchIntervention(intervention, draft) ?? [])
    .map(candidate => ({
      ...candidate,
      score: scoreCandidate(candidate, draft.state),
    }))
    .sort((first, second) => second.score - first.score);
}

/** Leaves out the candidates that only serve to reach the minimum item count. */
export function rankSpecificCandidates(draft: PlanDraft): Candidate[] {
  return rankCandidates(draft).filter(
    ({ intervention, mainTrait }) =>
      mainTrait.trait !== 'general' &&
      draft.state.outcomes[intervention.key]?.result !== 'retired',
  );
}

/** Returns the best of `candidates` that serves the same focus area of the user as `item`, or else the best one. */
export function findSubstitute(
  candidates: Candidate[],
  item: PlanItem,
  state: PlanState,
): Candidate | undefined {
  const servedKeys = getIntervention(item.interventionKey).focusAreaKeys.filter(
    key => state.focusAreaKeys.includes(key),
  );
  return (
    candidates.find(({ intervention }) =>
      intervention.focusAreaKeys.some(key => servedKeys.includes(key)),
    ) ?? candidates[0]
  );
}
