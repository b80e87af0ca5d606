import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { describeReviewOutcome } from '../../helpers/planReview';
import { useUnreadReview } from '../../hooks/useReviewReadState';
import { Banner } from '../common/Banner';

/** Links to the latest review until it has been read. */
export const WeeklyReviewBanner = memo(
  function WeeklyReviewBanner(): ReactElement | null {
    const navigation = useNavigation();
    const review = useUnreadReview();

    if (review === null) {
      return null;
    }
    return (
      <Banner
        tone="primary"
        icon="calendar-outline"
        title={review.title}
        message={describeReviewOutcome(review)}
        action={{
          label: 'Read',
          onPress: () => navigation.navigate('WeeklyReview'),
        }}
      />
    );
  },
);
