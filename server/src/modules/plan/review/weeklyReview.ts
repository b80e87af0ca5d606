import { randomUUID } from 'node:crypto';
import { MIN_CHECK_IN_COUNT } from '../../../content/metrics.ts';
import { PHASES } from '../../../content/phases.ts';
import {
  addReportedItem,
  endItem,
  listCurrentItems,
  recordChange,
  recordOutcome,
  updateState,
  type PlanDraft,
} from '../planDraft.ts';
import { ensureMinimumItemCount } from '../planItems.ts';
import {
  addPhaseItem,
  addPriorityItem,
  applyFirstAdjustment,
  expandPlan,
  increaseAmount,
  simplifyPlan,
  withdrawSupplement,
} from './adjustments.ts';
import {
  assessItem,
  isHelpful,
  type Assessment,
  type Verdict,
} from './assessment.ts';
import { buildDoctorSuggestion } from './doctorSuggestion.ts';
import { regenerateItems } from './phaseChange.ts';
import { buildReviewSummary } from './reviewSummary.ts';
import { createReintroduction, findRunningTrial } from './trials.ts';
import {
  removeUntrackedSupplements,
  swapUnhelpfulItem,
} from './unhelpfulItems.ts';

/** In order of priority. A review applies at most one. */
const WEEKLY_ADJUSTMENTS = [
  addPriorityItem,
  swapUnhelpfulItem,
  withdrawSupplement,
  addPhaseItem,
  increaseAmount,
  expandPlan,
  simplifyPlan,
];

const KEEP_ADVICE: Partial<Record<Verdict, string>> = {
  clearly_helpful: 'This one is worth keeping.',
  improved: 'Keep going.',
  unchanged: 'It needs more time.',
  worsened: 'If it seems to make things worse, tap “Not for me”.',
  ineffective: 'No clear gain so far, but we change only a little at a time.',
  inconsistent: 'Try tying it to something you already do each day.',
};

function stopUnsafeItem(
  draft: PlanDraft,
  { item, verdict, observation }: Assessment,
): PlanDraft {
  if (verdict !== 'harmful' && verdict !== 'contraindicated') {
    return draft;
  }
  const draftWithoutItem = endItem(draft, item, {
    result: verdict === 'harmful' ? 'worsened' : verdict,
    explanation: observation,
  });
  const reportedDraft = recordChange(
    draftWithoutItem,
    item,
    'stopped',
    `${observation} ${verdict === 'harmful' ? 'It may not be the cause, but it is best to stop.' : 'It is best to stop.'}`,
  );
  if (item.kind === 'supplement') {
    return updateState(reportedDraft, { supplementChangeDate: draft.today });
  }
  const reintroduction = createReintroduction(item, draft);
  return reintroduction === null
    ? reportedDraft
    : addReportedItem(reportedDraft, reintroduction);
}

function keepUnchangedItem(
  draft: PlanDraft,
  { item, verdict, observation }: Assessment,
): PlanDraft {
  const { pendingChanges, outcomes } = draft.state;
  const isCurrent = listCurrentItems(draft.state).some(
    ({ id }) => id === item.id,
  );
  if (
    !isCurrent ||
    pendingChanges.some(({ key }) => key === item.interventionKey)
  ) {
    return draft;
  }
  const reportedDraft = recordChange(
    draft,
    item,
    'kept',
    [observation, KEEP_ADVICE[verdict]].join(' ').trim(),
  );
  return isHelpful(verdict) &&
    outcomes[item.interventionKey]?.result !== 'required'
    ? recordOutcome(reportedDraft, item.interventionKey, {
        result: 'helpful',
        explanation: observation,
      })
    : reportedDraft;
}

function adjustItems(draft: PlanDraft, assessments: Assessment[]): PlanDraft {
  const hasNewItem = listCurrentItems(draft.state).some(
    ({ startDate }) => startDate === draft.today,
  );
  return hasNewItem || findRunningTrial(draft.state) !== undefined
    ? draft
    : applyFirstAdjustment(draft, assessments, WEEKLY_ADJUSTMENTS);
}

function reviewWithCheckIns(
  draft: PlanDraft,
  isPhaseChange: boolean,
): PlanDraft {
  const assessments = listCurrentItems(draft.state).map(item =>
    assessItem(item, draft),
  );
  const draftWithoutUnsafeItems = assessments.reduce(stopUnsafeItem, draft);
  const adjustedDraft = isPhaseChange
    ? regenerateItems(draftWithoutUnsafeItems, assessments)
    : adjustItems(draftWithoutUnsafeItems, assessments);
  return assessments.reduce(
    keepUnchangedItem,
    ensureMinimumItemCount(adjustedDraft, addReportedItem),
  );
}

/** Assesses no item. A new phase still gets its first step. */
function reviewWithoutCheckIns(
  draft: PlanDraft,
  isPhaseChange: boolean,
): PlanDraft {
  const assessments = listCurrentItems(draft.state).map((item): Assessment => ({
    item,
    verdict: 'inconclusive',
    observation: '',
  }));
  return ensureMinimumItemCount(
    isPhaseChange ? regenerateItems(draft, assessments) : draft,
    addReportedItem,
  );
}

/** Reviews week `draft.state.reviewedWeekCount`, and stores the result as the latest review. */
export function reviewPlan(
  draft: PlanDraft,
  isPhaseChange: boolean,
): PlanDraft {
  const hasEnoughCheckIns = draft.checkIns.length >= MIN_CHECK_IN_COUNT;
  const reviewItems = hasEnoughCheckIns
    ? reviewWithCheckIns
    : reviewWithoutCheckIns;
  const reviewedDraft = reviewItems(
    removeUntrackedSupplements(draft),
    isPhaseChange,
  );
  const { phase, reviewedWeekCount, pendingChanges } = reviewedDraft.state;
  return updateState(reviewedDraft, {
    pendingChanges: [],
    doctorSuggestion: buildDoctorSuggestion(reviewedDraft, isPhaseChange),
    latestReview: {
      id: randomUUID(),
      weekNumber: reviewedWeekCount,
      date: draft.today,
      title: isPhaseChange
        ? `Welcome to ${PHASES[phase].title}`
        : `Your week ${reviewedWeekCount} review`,
      summary: buildReviewSummary(reviewedDraft, isPhaseChange),
      hasEnoughCheckIns,
      changes: pendingChanges,
    },
  });
}
