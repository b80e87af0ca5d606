import type {
  Plan,
  PlanChange,
  PlanChangeAction,
  PlanReview,
} from '../types/api.generated';
import { formatCount } from './text';

const CHANGE_GROUPS: { label: string; actions: PlanChangeAction[] }[] = [
  { label: 'Added', actions: ['added'] },
  { label: 'Stepped up', actions: ['stepped_up'] },
  { label: 'Ended', actions: ['swapped', 'stopped', 'completed'] },
  { label: 'Kept', actions: ['kept'] },
];

/** Returns the changes of `review` other than the items that it kept. */
export function listAdjustments(review: PlanReview): PlanChange[] {
  return review.changes.filter(({ action }) => action !== 'kept');
}

export function describeReviewOutcome(review: PlanReview): string {
  const adjustmentCount = listAdjustments(review).length;
  if (adjustmentCount > 0) {
    return `${formatCount(adjustmentCount, 'change')} to your plan`;
  }
  return review.hasEnoughCheckIns
    ? 'Your plan stays the same'
    : 'Too few check-ins to tell';
}

/** Counts the changes of `review` in each group that has any. */
export function countChangesByGroup(
  review: PlanReview,
): { label: string; count: number }[] {
  return CHANGE_GROUPS.map(({ label, actions }) => ({
    label,
    count: review.changes.filter(({ action }) => actions.includes(action))
      .length,
  })).filter(({ count }) => count > 0);
}

export function canHaveEarlierReviews({
  version,
  latestReview,
}: Plan): boolean {
  return version > 1 || (latestReview !== null && latestReview.weekNumber > 1);
}
