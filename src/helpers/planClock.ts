import { daysInWeek } from 'date-fns/constants';
import type { Plan, PlanDay, PlanPhase } from '../types/api.generated';
import type { IsoDate } from './dates';
import { clampNumber } from './numbers';

type PauseStatus =
  | { kind: 'available' }
  | { kind: 'paused'; resumeDate: IsoDate }
  | { kind: 'unavailable'; reason: string };

/** Returns the plan day of `date`. Outside `plan.days`, returns the day on which `plan` was fetched. */
export function getPlanDay(plan: Plan, date: IsoDate): PlanDay {
  return plan.days.find(day => day.date === date) ?? plan.today;
}

/** Unlike `plan.pause`, this also holds for a `date` after the one on which `plan` was fetched. */
export function getPauseStatus(plan: Plan, date: IsoDate): PauseStatus {
  const { resumeDate, unavailableReason } = plan.pause;
  if (resumeDate !== null && date < resumeDate) {
    return { kind: 'paused', resumeDate };
  }
  if (getPlanDay(plan, date).canPause) {
    return { kind: 'available' };
  }
  return {
    kind: 'unavailable',
    reason: unavailableReason ?? 'The time for pausing this plan has ended.',
  };
}

/** Returns the filled fraction of each week of `phase`, or of each day of the week when `phase` has no end. */
export function listProgressFractions(
  { firstPlanDay, lastPlanDay }: PlanPhase,
  day: PlanDay,
): number[] {
  if (lastPlanDay === null) {
    return Array.from({ length: day.ringDayCount }, (_, dayIndex) =>
      dayIndex < day.ringDay ? 1 : 0,
    );
  }
  const weekCount = (lastPlanDay - firstPlanDay + 1) / daysInWeek;
  const elapsedDayCount = day.planDay - firstPlanDay + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const fraction = (elapsedDayCount - weekIndex * daysInWeek) / daysInWeek;
    return clampNumber(fraction, 0, 1);
  });
}

/** Returns the plan day of the first review after `planDay`. */
export function getNextReviewDay(planDay: number): number {
  return Math.ceil(planDay / daysInWeek) * daysInWeek + 1;
}
