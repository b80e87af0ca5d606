import type { Assessment } from './assessment.ts';
import {
  addReportedItem,
  endItem,
  recordChange,
  type PlanDraft,
} from './planDraft.ts';
import {
  countActiveDays,
  createCandidateItem,
  MIN_ITEM_COUNT,
} from './planItems.ts';
import { findSubstitute, rankSpecificCandidates } from './selection.ts';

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
  return item.kind === 'supplement'
    ? `${observation} It has had a fair try without a clear gain, so you can stop taking it.`
    : `${observation} It has had a fair try, so it comes off your daily list. Keep it up only if it feels good.`;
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
  const ended = endUnhelpfulItem(draft, assessment);
  const candidate = findSubstitute(
    rankSpecificCandidates(ended),
    assessment.item,
    draft.state,
  );
  if (candidate === undefined) {
    return assessments.length > MIN_ITEM_COUNT
      ? stopUnhelpfulItem(draft, assessment)
      : null;
  }
  const swapped = recordChange(
    ended,
    assessment.item,
    'swapped',
    explainUnhelpfulItem(assessment),
  );
  return addReportedItem(swapped, createCandidateItem(ended, candidate));
}
