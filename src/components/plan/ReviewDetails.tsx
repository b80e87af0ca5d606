import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { listAdjustments } from '../../helpers/planReview';
import { splitSentences } from '../../helpers/text';
import { useMarkReviewRead } from '../../hooks/useReviewReadState';
import type { PlanReview } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';
import { ChangeDetails } from './ChangeDetails';
import { ReviewHero } from './ReviewHero';

interface ReviewProps {
  review: PlanReview;
}

function ProgressSummary({ review }: ReviewProps): ReactElement {
  return (
    <>
      <SectionHeader title="How it went" />
      <Card style={styles.sentences}>
        {splitSentences(review.summary).map(sentence => (
          <View key={sentence} style={styles.sentenceRow}>
            <AppText aria-hidden variant="bodyStrong" color="primary">
              •
            </AppText>
            <AppText style={styles.sentence}>{sentence}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

function AdjustmentList({ review }: ReviewProps): ReactElement | null {
  const adjustments = listAdjustments(review);

  if (adjustments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="What changed" />
      {adjustments.map((change, index) => (
        <Card key={index}>
          <ChangeDetails change={change} />
        </Card>
      ))}
    </>
  );
}

function KeptItemList({ review }: ReviewProps): ReactElement | null {
  const keptItems = review.changes.filter(({ action }) => action === 'kept');

  if (keptItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="What stays" />
      <ListCard>
        {keptItems.map(({ key, title, pictureKey, explanation }) => (
          <ListRow
            key={key}
            leading={<PictureTile pictureKey={pictureKey} />}
            title={title}
            subtitle={explanation}
          />
        ))}
      </ListCard>
    </>
  );
}

/** The latest review in full. Rendering it marks it as read. */
export function ReviewDetails({ review }: ReviewProps): ReactElement {
  useMarkReviewRead(review.id);

  return (
    <>
      <ReviewHero review={review} />
      <ProgressSummary review={review} />
      <AdjustmentList review={review} />
      <KeptItemList review={review} />
    </>
  );
}

const styles = StyleSheet.create({
  sentences: { gap: SPACE.sm },
  sentenceRow: { flexDirection: 'row', gap: SPACE.sm },
  sentence: { flex: 1 },
});
