import { findActiveEntry } from '../observations.ts';
import {
  addReportedItem,
  endItem,
  endReportedItem,
  hasRedFlag,
  listCurrentItems,
  recordChange,
  type PlanDraft,
} from '../planDraft.ts';
import {
  countActiveDays,
  createCandidateItem,
  MIN_ITEM_COUNT,
} from '../planItems.ts';
import {
  findSubstitute,
  rankSpecificCandidates,
} from '../selection/candidateRanking.ts';
import type { Assessment } from './assessment.ts';

const MAX_UNTRACKED_DAYS = 28;

/** Ends each supplement that is not on Today after `MAX_UNTRACKED_DAYS`. It needs no check-ins. */
export function removeUntrackedSupplements(draft: PlanDraft): PlanDraft {
  const explanation = `It is not on your Today list, so it leaves your plan. You can still add it in Track${hasRedFlag(draft.state) ? ' if your clinician agrees' : ''}.`;
  return listCurrentItems(draft.state)
    .filter(
      item =>
        item.kind === 'supplement' &&
        findActiveEntry(draft.observations, item.id) === undefined &&
        countActiveDays(item, draft) >= MAX_UNTRACKED_DAYS,
    )
    .reduce(
      (nextDraft, item) =>
        endReportedItem(nextDraft, item, 'stopped', {
          result: 'untracked',
          explanation,
        }),
      draft,
    );
}

/** An unused item is left alone while symptoms improve, since the user may follow it without logging. */
export function listUnhelpfulItems(
  { traits }: PlanDraft,
  assessments: Assessment[],
): Assessment[] {
  return assessments.filter(
    ({ verdict }) =>
      verdict === 'ineffective' ||
      (verdict === 'unused' && !traits.has('trend:improved')),
  );
}

function endUnhelpfulItem(
  draft: PlanDraft,
  { item, verdict, observation }: Assessment,
): PlanDraft {
  return verdict === 'ineffective'
    ? endItem(draft, item, {
        result: 'ineffective',
        explanation: `You gave it ${countActiveDays(item, draft)} days, and your check-ins did not improve.`,
      })
    : endItem(draft, item, { result: 'retired', explanation: observation });
}

function explainUnhelpfulItem({
  item,
  verdict,
  observation,
}: Assessment): string {
  if (verdict === 'unused') {
    return `${observation} It makes way for something that may suit you better.`;
  }
  const metric = item.baseline?.metric ?? 'symptoms';
  const advice =
    item.kind === 'supplement'
      ? 'you can stop taking it'
      : 'it comes off your daily list. Carry on if it suits you';
  return `${observation} A fair try has not improved your ${metric === 'stool' ? 'stools' : metric}, so ${advice}.`;
}

export function stopUnhelpfulItem(
  draft: PlanDraft,
  assessment: Assessment,
): PlanDraft {
  return recordChange(
    endUnhelpfulItem(draft, assessment),
    assessment.item,
    'stopped',
    explainUnhelpfulItem(assessment),
  );
}

/** Returns null when there is nothing to swap. */
export function swapUnhelpfulItem(
  draft: PlanDraft,
  assessments: Assessment[],
): PlanDraft | null {
  const [assessment] = listUnhelpfulItems(draft, assessments);
  if (assessment === undefined) {
    return null;
  }
  const draftWithoutItem = endUnhelpfulItem(draft, assessment);
  const candidate = findSubstitute(
    rankSpecificCandidates(draftWithoutItem),
    assessment.item,
    draft.state,
  );
  if (candidate === undefined) {
    return assessments.length > MIN_ITEM_COUNT
      ? stopUnhelpfulItem(draft, assessment)
      : null;
  }
  const reportedDraft = recordChange(
    draftWithoutItem,
    assessment.item,
    'swapped',
    explainUnhelpfulItem(assessment),
  );
  return addReportedItem(
    reportedDraft,
    createCandidateItem(draftWithoutItem, candidate),
  );
}
