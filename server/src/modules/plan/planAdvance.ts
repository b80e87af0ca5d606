import { isDeepStrictEqual } from 'node:util';
import type { IsoDate } from '../../common/dates.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import { buildDoctorNotice } from '../intake/redFlags.ts';
import { PHASE_CHANGE_WINDOW, WEEK_WINDOW } from './observations.ts';
import { countCompletedWeeks, getPhaseKey, getPlanDay } from './planClock.ts';
import {
  addReportedItem,
  createDraft,
  updateState,
  type PlanInputs,
} from './planDraft.ts';
import { ensureMinimumItemCount } from './planItems.ts';
import type { PlanSchedule, PlanState } from './planTypes.ts';
import { completeExpiredItems, listExpiredItems } from './review/trials.ts';
import { reviewPlan } from './review/weeklyReview.ts';
import { removeExcludedItems } from './selection/safetyUpdate.ts';

export function isUpdateDue(
  state: PlanState,
  answers: IntakeAnswers,
  schedule: PlanSchedule,
  today: IsoDate,
): boolean {
  return (
    countCompletedWeeks(schedule, today) > state.reviewedWeekCount ||
    listExpiredItems(state, schedule, today).length > 0 ||
    !isDeepStrictEqual(state.answers, answers)
  );
}

/**
 * Applies everything that is due: changed `answers`, expired items and the weekly review.
 * However many weeks have passed, there is one review, for the phase that the clock is in.
 */
export function advancePlan(
  state: PlanState,
  answers: IntakeAnswers,
  inputs: PlanInputs,
): PlanState {
  const { schedule, today } = inputs;
  const reviewedWeekCount = countCompletedWeeks(schedule, today);
  const isReviewDue = reviewedWeekCount > state.reviewedWeekCount;
  const phase = isReviewDue
    ? getPhaseKey(getPlanDay(schedule, today))
    : state.phase;
  const isPhaseChange = phase !== state.phase;

  let draft = createDraft(
    { ...state, answers, phase, doctorNotice: buildDoctorNotice(answers) },
    inputs,
    isPhaseChange ? PHASE_CHANGE_WINDOW : WEEK_WINDOW,
  );
  draft = completeExpiredItems(draft);
  if (!isDeepStrictEqual(state.answers, answers)) {
    draft = removeExcludedItems(draft);
  }
  return isReviewDue
    ? reviewPlan(updateState(draft, { reviewedWeekCount }), isPhaseChange).state
    : ensureMinimumItemCount(draft, addReportedItem).state;
}
