import { getIntervention } from '../../content/interventions/index.ts';
import {
  addBestItem,
  addFindingItem,
  addPhaseItem,
  applyFirstAdjustment,
} from './adjustments.ts';
import type { Assessment } from './assessment.ts';
import { updateItem, type PlanDraft } from './planDraft.ts';
import { compareItem } from './planItems.ts';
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
  const isWorking = verdict === 'improved' || verdict === 'clearly_helpful';
  if (
    !isWorking ||
    comparison?.trend !== 'improved' ||
    indication === undefined
  ) {
    return draft;
  }
  return updateItem(draft, item, {
    reason: `This stays because things have improved since you started it: ${comparison.clause}. ${indication.benefit}`,
  });
}

/** Regenerates the items for `draft.state.phase`: keeps what works, drops what does not, and adds the phase's first step. */
export function regenerateItems(
  draft: PlanDraft,
  assessments: Assessment[],
): PlanDraft {
  const refreshed = assessments.reduce(refreshReason, draft);
  if (findRunningTrial(refreshed.state) !== undefined) {
    return refreshed;
  }
  const pruned = listUnhelpfulItems(refreshed, assessments)
    .slice(0, MAX_STOPPED_ITEM_COUNT)
    .reduce(stopUnhelpfulItem, refreshed);
  return applyFirstAdjustment(pruned, assessments, [
    addPhaseItem,
    addFindingItem,
    addBestItem,
  ]);
}
