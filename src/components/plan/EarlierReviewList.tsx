import type { ReactElement } from 'react';
import { formatDate } from '../../helpers/dates';
import {
  describeReviewOutcome,
  listAdjustments,
} from '../../helpers/planReview';
import { usePlanReviews } from '../../hooks/usePlanHistory';
import type { PlanReview } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { ChangeDetails } from './ChangeDetails';
import { ExpandableCard } from './ExpandableCard';

function EarlierReviewCard({ review }: { review: PlanReview }): ReactElement {
  const adjustments = listAdjustments(review);

  return (
    <ExpandableCard
      pictureKey={adjustments.at(-1)?.pictureKey ?? 'seedling'}
      title={`Week ${review.weekNumber}`}
      subtitle={`${formatDate(review.date, 'short')} · ${describeReviewOutcome(review)}`}
    >
      <AppText variant="small">{review.summary}</AppText>
      {adjustments.map((change, index) => (
        <ChangeDetails key={index} change={change} />
      ))}
    </ExpandableCard>
  );
}

export function EarlierReviewList({
  latestReviewId,
}: {
  latestReviewId: string | undefined;
}): ReactElement | null {
  const { data: reviews, isFetching, refetch } = usePlanReviews();

  if (reviews === undefined) {
    return isFetching ? (
      <Skeleton shapes={['heading', 'row']} />
    ) : (
      <Banner
        tone="info"
        icon="cloud-offline-outline"
        title="Earlier reviews did not load"
        message="Nothing is lost. Check your connection."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }

  const earlierReviews = reviews.filter(({ id }) => id !== latestReviewId);
  if (earlierReviews.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Earlier reviews" />
      {earlierReviews.map(review => (
        <EarlierReviewCard key={review.id} review={review} />
      ))}
    </>
  );
}
