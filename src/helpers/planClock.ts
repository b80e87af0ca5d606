import type { Plan, PlanDay } from '../types/api.generated';
import type { IsoDate } from './dates';

export type PauseStatus =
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
