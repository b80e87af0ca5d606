import { getIntervention } from '../../../content/interventions/index.ts';
import {
  addReportedItem,
  endReportedItem,
  hasRedFlag,
  listCurrentItems,
  recordChange,
  updateItem,
  type PlanDraft,
} from '../planDraft.ts';
import {
  compareItem,
  countActiveDays,
  createCandidateItem,
  isExemptFromRemoval,
  MAX_ITEM_COUNT,
} from '../planItems.ts';
import {
  rankCandidates,
  rankSpecificCandidates,
  type Candidate,
} from '../selection/candidateRanking.ts';
import { TRAIT_WEIGHTS } from '../traits/intakeTraits.ts';
import type { Assessment } from './assessment.ts';
import { startWithdrawal } from './trials.ts';

const MIN_ESTABLISHED_DAYS = 28;
const FIRST_EXPANSION_WEEK = 2;

/** Makes one change to the plan, or returns null when it does not apply. `assessments` cover current items only. */
type Adjustment = (
  draft: PlanDraft,
  assessments: Assessment[],
) => PlanDraft | null;

/** Returns the latest established habit that the check-ins do not call for and that is not specific to the phase. */
function findRetirableHabit(
  draft: PlanDraft,
  assessments: Assessment[],
): Assessment | undefined {
  const habits = assessments.filter(({ item, verdict }) => {
    const { phases } = getIntervention(item.interventionKey);
    return (
      item.kind !== 'supplement' &&
      verdict !== 'clearly_helpful' &&
      !item.citedTraits.some(trait => trait.startsWith('tag:')) &&
      !isExemptFromRemoval(item, draft) &&
      phases.length > 1 &&
      countActiveDays(item, draft) >= MIN_ESTABLISHED_DAYS
    );
  });
  return (
    habits.findLast(({ verdict }) => verdict !== 'improved') ?? habits.at(-1)
  );
}

function retireHabit(
  draft: PlanDraft,
  { item }: Assessment,
  explanation: string,
): PlanDraft {
  return endReportedItem(draft, item, 'completed', {
    result: 'retired',
    explanation,
  });
}

/** Adds `candidate`, and retires a habit first when the plan is full. */
function addCandidateWithinLimit(
  draft: PlanDraft,
  assessments: Assessment[],
  candidate: Candidate | undefined,
): PlanDraft | null {
  if (candidate === undefined) {
    return null;
  }
  const item = createCandidateItem(draft, candidate);
  if (listCurrentItems(draft.state).length < MAX_ITEM_COUNT) {
    return addReportedItem(draft, item);
  }
  const habit = findRetirableHabit(draft, assessments);
  const explanation =
    'It leaves your daily list to make room for the next step. Carry on with it if it suits you.';
  return habit === undefined
    ? null
    : addReportedItem(retireHabit(draft, habit, explanation), item);
}

/** Adds an item for a priority trait that no item cites yet, such as a tag that clearly goes with worse days. */
export const addPriorityItem: Adjustment = (draft, assessments) =>
  addCandidateWithinLimit(
    draft,
    assessments,
    rankSpecificCandidates(draft).find(
      ({ mainTrait }) => mainTrait.weight === TRAIT_WEIGHTS.priority,
    ),
  );

/** Adds a food test in Rebalance. In Maintenance it widens the diet, unless symptoms persist. */
export const addPhaseItem: Adjustment = (draft, assessments) => {
  const { state, traits } = draft;
  if (state.phase === 'maintenance' && traits.has('trend:not_improved')) {
    return null;
  }
  const candidate = rankCandidates(draft).find(
    ({ intervention: { key, kind, phases } }) =>
      phases.length === 1 && kind === 'nutrition' && !(key in state.outcomes),
  );
  return addCandidateWithinLimit(draft, assessments, candidate);
};

export const addBestItem: Adjustment = (draft, assessments) =>
  addCandidateWithinLimit(draft, assessments, rankSpecificCandidates(draft)[0]);

/** Adds an item when the user follows the plan and symptoms have not improved. */
export const expandPlan: Adjustment = (draft, assessments) => {
  const canExpand =
    draft.traits.has('trend:not_improved') &&
    draft.state.reviewedWeekCount >= FIRST_EXPANSION_WEEK &&
    assessments.length < MAX_ITEM_COUNT &&
    !assessments.some(
      ({ verdict }) => verdict === 'inconsistent' || verdict === 'unused',
    );
  return canExpand ? addBestItem(draft, assessments) : null;
};

/** Under a red flag, the amount of a supplement is left to the user's clinician. */
export const increaseAmount: Adjustment = (draft, assessments) => {
  for (const { item, verdict, observation } of assessments) {
    const { increasedAmount } = getIntervention(item.interventionKey);
    const canIncrease =
      !item.isAmountIncreased &&
      !(hasRedFlag(draft.state) && item.kind === 'supplement');
    if (
      verdict === 'unchanged' &&
      canIncrease &&
      increasedAmount !== undefined
    ) {
      const explanation = `${observation} With no clear change yet, the next step is ${increasedAmount.toLowerCase()}.`;
      return recordChange(
        updateItem(draft, item, { isAmountIncreased: true }),
        item,
        'stepped_up',
        explanation,
      );
    }
  }
  return null;
};

/** In Maintenance, tests going without a supplement whose symptom has improved. */
export const withdrawSupplement: Adjustment = (draft, assessments) => {
  const { phase, outcomes } = draft.state;
  const assessment = assessments.find(
    ({ item, verdict }) =>
      item.kind === 'supplement' &&
      verdict === 'improved' &&
      outcomes[item.interventionKey]?.result !== 'required' &&
      countActiveDays(item, draft) >= MIN_ESTABLISHED_DAYS,
  );
  const comparison = assessment && compareItem(assessment.item, draft);
  return phase === 'maintenance' && comparison
    ? startWithdrawal(draft, assessment.item, comparison.clause)
    : null;
};

/** In Maintenance, shortens the daily list while symptoms stay improved. */
export const simplifyPlan: Adjustment = (draft, assessments) => {
  const habit = findRetirableHabit(draft, assessments);
  const canSimplify =
    draft.state.phase === 'maintenance' &&
    draft.traits.has('trend:improved') &&
    assessments.length === MAX_ITEM_COUNT;
  return canSimplify && habit?.item.baseline
    ? retireHabit(
        draft,
        habit,
        'You are doing better, so your daily list can be shorter. Carry on with this if it suits you.',
      )
    : null;
};

/** Applies the first of `adjustments` that makes a change. */
export function applyFirstAdjustment(
  draft: PlanDraft,
  assessments: Assessment[],
  adjustments: Adjustment[],
): PlanDraft {
  const currentIds = listCurrentItems(draft.state).map(({ id }) => id);
  const currentAssessments = assessments.filter(({ item }) =>
    currentIds.includes(item.id),
  );
  for (const applyAdjustment of adjustments) {
    const adjustedDraft = applyAdjustment(draft, currentAssessments);
    if (adjustedDraft !== null) {
      return adjustedDraft;
    }
  }
  return draft;
}
