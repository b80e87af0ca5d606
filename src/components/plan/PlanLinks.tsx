import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getNextReviewDay } from '../../helpers/planClock';
import { describeReviewOutcome } from '../../helpers/planReview';
import { describeExcludedItems } from '../../helpers/planText';
import { formatCount } from '../../helpers/text';
import { useUnreadReview } from '../../hooks/useReviewReadState';
import type { Plan } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { IconTile } from '../common/Tile';

export function PlanLinks({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const hasUnreadReview = useUnreadReview() !== null;

  return (
    <>
      <SectionHeader title="Behind your plan" />
      <ListCard>
        <ListRow
          leading={<IconTile icon="remove-circle-outline" tone="caution" />}
          title="What we left out"
          subtitle={describeExcludedItems(plan.excludedItems)}
          onPress={() => navigation.navigate('ExcludedItems')}
        />
        <ListRow
          leading={<IconTile icon="calendar-outline" />}
          title="Weekly review"
          subtitle={
            plan.latestReview === null
              ? `Your first one comes on day ${getNextReviewDay(plan.planDay)}`
              : describeReviewOutcome(plan.latestReview)
          }
          trailing={hasUnreadReview ? <Badge label="New" /> : undefined}
          onPress={() => navigation.navigate('WeeklyReview')}
        />
        {plan.version > 1 && (
          <ListRow
            leading={<IconTile icon="albums-outline" />}
            title="Earlier plans"
            subtitle={`${formatCount(plan.version - 1, 'plan')} before this one`}
            onPress={() => navigation.navigate('PlanHistory')}
          />
        )}
      </ListCard>
    </>
  );
}
