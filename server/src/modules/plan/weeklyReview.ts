import { randomUUID } from 'node:crypto';
import { PHASES } from '../../content/phases.ts';
import {
  addFindingItem,
  addPhaseItem,
  applyFirstAdjustment,
  expandPlan,
  increaseAmount,
  simplifyPlan,
  withdrawSupplement,
} from './adjustments.ts';
import { assessItem, type Assessment, type Verdict } from './assessment.ts';
import { buildDoctorSuggestion } from './doctorSuggestion.ts';
import { MIN_CHECK_IN_COUNT } from './measurements.ts';
import { regenerateItems } from './phaseChange.ts';
import {
  addReportedItem,
  endItem,
  listCurrentItems,
  recordChange,
  recordOutcome,
  updateState,
  type PlanDraft,
} from './planDraft.ts';
import { fillToMinimum } from './planItems.ts';
import { buildReviewSummary } from './reviewSummary.ts';
import { createReintroduction, findRunningTrial } from './trials.ts';
import { swapUnhelpfulItem } from './unhelpfulItems.ts';

/** In order of priority. A review applies at most one. */
const WEEKLY_ADJUSTMENTS = [
  addFindingItem,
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
  stalled: 'It needs more time.',
  worsened:
    'We will look again next week. If it seems to be the cause, tap “Not for me”.',
  ineffective: 'It stays for now, so that not too much changes at once.',
  inconsistent: 'Try tying it to something you already do each day.',
};

function stopUnsafeItem(
  draft: PlanDraft,
  { item, verdict, observation }: Assessment,
): PlanDraft {
  if (verdict !== 'harmful' && verdict !== 'contraindicated') {
    return draft;
  }
  const ended = endItem(draft, item, {
    result: verdict === 'harmful' ? 'worsened' : verdict,
    explanation: observation,
  });
  const stopped = recordChange(
    ended,
    item,
    'stopped',
    `${observation} ${verdict === 'harmful' ? 'It may not be the cause, but it is best to stop.' : 'It is best to stop.'}`,
  );
  if (item.kind === 'supplement') {
    return updateState(stopped, { supplementChangeDate: draft.today });
  }
  const reintroduction = createReintroduction(item, draft);
  return reintroduction === null
    ? stopped
    : addReportedItem(stopped, reintroduction);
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
  const kept = recordChange(
    draft,
    item,
    'kept',
    [observation, KEEP_ADVICE[verdict]].join(' ').trim(),
  );
  const isHelpful = verdict === 'improved' || verdict === 'clearly_helpful';
  return isHelpful && outcomes[item.interventionKey]?.result !== 'required'
    ? recordOutcome(kept, item.interventionKey, {
        result: 'helpful',
        explanation: observation,
      })
    : kept;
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
  const safe = assessments.reduce(stopUnsafeItem, draft);
  const adjusted = isPhaseChange
    ? regenerateItems(safe, assessments)
    : adjustItems(safe, assessments);
  return assessments.reduce(
    keepUnchangedItem,
    fillToMinimum(adjusted, addReportedItem),
  );
}

/** Judges no item. A new phase still gets its first step. */
function reviewWithoutCheckIns(
  draft: PlanDraft,
  isPhaseChange: boolean,
): PlanDraft {
  const assessments = listCurrentItems(draft.state).map((item): Assessment => ({
    item,
    verdict: 'unproven',
    observation: '',
  }));
  return fillToMinimum(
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
  const reviewed = hasEnoughCheckIns
    ? reviewWithCheckIns(draft, isPhaseChange)
    : reviewWithoutCheckIns(draft, isPhaseChange);
  const { phase, reviewedWeekCount, pendingChanges } = reviewed.state;
  return updateState(reviewed, {
    pendingChanges: [],
    doctorSuggestion: buildDoctorSuggestion(reviewed, isPhaseChange),
    latestReview: {
      id: randomUUID(),
      weekNumber: reviewedWeekCount,
      date: draft.today,
      title: isPhaseChange
        ? `Welcome to ${PHASES[phase].title}`
        : `Your week ${reviewedWeekCount} review`,
      summary: buildReviewSummary(reviewed, isPhaseChange),
      hasEnoughCheckIns,
      changes: pendingChanges,
    },
  });
}
