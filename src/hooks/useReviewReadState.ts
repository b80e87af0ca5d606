import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import type { StorageKey } from '../storage/encryptedStorage';
import type { PlanReview } from '../types/api.generated';
import { usePlan } from './usePlan';
import { useStoredValue } from './useStoredValue';

function getReadReviewKey(accountId: string): StorageKey<string | null> {
  return { name: `account/${accountId}/readReviewId`, defaultValue: null };
}

/** The latest review, until it has been opened on this device. */
export function useUnreadReview(): PlanReview | null {
  const review = usePlan().data?.latestReview ?? null;
  const readReviewId = useStoredValue(getReadReviewKey(useSession().accountId));
  return review?.id === readReviewId ? null : review;
}

export function useMarkReviewRead(reviewId: string): void {
  const { storage } = useRuntime();
  const { accountId } = useSession();

  useEffect(() => {
    void storage.setValue(getReadReviewKey(accountId), reviewId);
  }, [storage, accountId, reviewId]);
}
