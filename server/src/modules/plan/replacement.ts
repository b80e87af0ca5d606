import type { ReplacementReason } from './plan.schemas.ts';
import {
  addItem,
  createDraft,
  endItem,
  updateState,
  type PlanDraft,
  type PlanInputs,
} from './planDraft.ts';
import { createCandidateItem, ensureMinimumItemCount } from './planItems.ts';
import type { PlanItem, PlanState } from './planTypes.ts';
import { createReintroduction, restoreSupplement } from './review/trials.ts';
import {
  findSubstitute,
  rankCandidates,
} from './selection/candidateRanking.ts';

const EXPLANATIONS: Record<ReplacementReason, string> = {
  side_effect:
    'You told us it gave you a side effect. If that has not settled, speak with a doctor or pharmacist.',
  too_hard:
    'You told us it was too hard to keep up, so we will not suggest it again.',
  unavailable:
    'You told us you could not get it, so we will not suggest it again.',
};

/** After a side effect no supplement starts for a week. Otherwise the rejected one no longer counts as this week's. */
function resetSupplementInterval(
  draft: PlanDraft,
  item: PlanItem,
  reason: ReplacementReason,
): PlanDraft {
  if (item.kind !== 'supplement') {
    return draft;
  }
  if (reason === 'side_effect') {
    return updateState(draft, { supplementChangeDate: draft.today });
  }
  const hasSideEffectSinceStart = Object.values(draft.state.outcomes).some(
    ({ result, date }) => result === 'side_effect' && date >= item.startDate,
  );
  const isLatestChange =
    draft.state.supplementChangeDate === item.startDate &&
    !hasSideEffectSinceStart;
  return isLatestChange
    ? updateState(draft, { supplementChangeDate: null })
    : draft;
}

/** A habit is replaced by a habit, and a supplement by a supplement when one may start. */
function createSubstitute(draft: PlanDraft, item: PlanItem): PlanItem | null {
  const candidates = rankCandidates(draft);
  const supplements = candidates.filter(
    ({ intervention }) => intervention.kind === 'supplement',
  );
  const habits = candidates.filter(
    candidate => !supplements.includes(candidate),
  );
  const candidate = findSubstitute(
    item.kind === 'supplement' && supplements.length > 0 ? supplements : habits,
    item,
    draft.state,
  );
  return candidate === undefined ? null : createCandidateItem(draft, candidate);
}

/** Ends the current `item` permanently, and adds the best substitute. */
export function replaceItem(
  state: PlanState,
  item: PlanItem,
  reason: ReplacementReason,
  inputs: PlanInputs,
): PlanState {
  const draftWithoutItem = endItem(createDraft(state, inputs), item, {
    result: reason,
    explanation: EXPLANATIONS[reason],
  });
  const draft = resetSupplementInterval(draftWithoutItem, item, reason);
  if (item.withdrawnKey !== undefined) {
    return ensureMinimumItemCount(
      restoreSupplement(draft, item, 'going without it did not suit you'),
      addItem,
    ).state;
  }
  const substitute =
    createReintroduction(item, draft) ?? createSubstitute(draft, item);
  return substitute === null
    ? ensureMinimumItemCount(draft, addItem).state
    : addItem(draft, substitute).state;
}
