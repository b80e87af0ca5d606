import type { Plan, PlanChange, PlanReview } from '../types/api.generated';
import { formatCount } from './text';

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

export function canHaveEarlierReviews({
  version,
  latestReview,
}: Plan): boolean {
  return version > 1 || (latestReview !== null && latestReview.weekNumber > 1);
}
