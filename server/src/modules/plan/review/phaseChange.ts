import { getIntervention } from '../../../content/interventions/index.ts';
import { updateItem, type PlanDraft } from '../planDraft.ts';
import { compareItem } from '../planItems.ts';
import {
  addBestItem,
  addPhaseItem,
  addPriorityItem,
  applyFirstAdjustment,
} from './adjustments.ts';
import { isHelpful, type Assessment } from './assessment.ts';
import { findRunningTrial } from './trials.ts';
import { listUnhelpfulItems, stopUnhelpfulItem } from './unhelpfulItems.ts';

const MAX_STOPPED_ITEM_COUNT = 2;

/** Rewrites the reason of an item that stays because check-ins improved, so that it cites them. */
function refreshReason(
  draft: PlanDraft,
  { item, verdict }: Assessment,
): PlanDraft {
  const comparison = compareItem(item, draft);
  const [mainTrait = 'general'] = item.citedTraits;
  const indication = getIntervention(item.interventionKey).indications.find(
    ({ traits }) => traits.includes(mainTrait),
  );
  if (
    !isHelpful(verdict) ||
    comparison?.trend !== 'improving' ||
    indication === undefined
  ) {
    return draft;
  }
  return updateItem(draft, item, {
    reason: `Since you started this, ${comparison.clause}. ${indication.benefit}`,
  });
}

/** Regenerates the items for `draft.state.phase`: keeps what works, drops what does not, and adds the phase's first step. */
export function regenerateItems(
  draft: PlanDraft,
  assessments: Assessment[],
): PlanDraft {
  const draftWithNewReasons = assessments.reduce(refreshReason, draft);
  if (findRunningTrial(draftWithNewReasons.state) !== undefined) {
    return draftWithNewReasons;
  }
  const stoppedItemCount = draft.state.pendingChanges.filter(
    ({ action }) => action === 'stopped',
  ).length;
  const draftWithoutUnhelpfulItems = listUnhelpfulItems(
    draftWithNewReasons,
    assessments,
  )
    .slice(0, Math.max(MAX_STOPPED_ITEM_COUNT - stoppedItemCount, 0))
    .reduce(stopUnhelpfulItem, draftWithNewReasons);
  return applyFirstAdjustment(draftWithoutUnhelpfulItems, assessments, [
    addPhaseItem,
    addPriorityItem,
    addBestItem,
  ]);
}
