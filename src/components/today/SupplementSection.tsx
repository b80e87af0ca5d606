import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Routine } from '../../helpers/routine';
import { useSupplements } from '../../hooks/useSupplements';
import type { Plan } from '../../types/api.generated';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { IconTile, PictureTile } from '../common/Tile';
import { SupplementChecklist } from './SupplementChecklist';

interface SupplementSectionProps {
  plan: Plan;
  routine: Routine;
}

/** Today's supplements, or the reason why there are none. */
export function SupplementSection({
  plan,
  routine,
}: SupplementSectionProps): ReactElement {
  const navigation = useNavigation();
  const { isFetching } = useSupplements();
  const isEmpty = routine.supplements.length === 0;
  const withheldItems = plan.items.filter(
    item =>
      item.kind === 'supplement' && item.requiresClinician && !item.isOnToday,
  );

  // Reading the plan creates entries, so the first list can predate them.
  if (isEmpty && isFetching && plan.items.some(({ isOnToday }) => isOnToday)) {
    return <Skeleton shapes={['heading', 'row']} />;
  }
  return (
    <>
      {isEmpty ? (
        <SectionHeader title="Supplements" />
      ) : (
        <SupplementChecklist routine={routine} />
      )}
      {(isEmpty || withheldItems.length > 0) && (
        <ListCard>
          {withheldItems.map(item => (
            <ListRow
              key={item.id}
              leading={<IconTile icon="medkit-outline" tone="caution" />}
              title="Ask your clinician first"
              subtitle={`${item.title} is on hold because of your health answers. If your clinician agrees, add it from Plan.`}
              onPress={() => navigation.navigate('Plan')}
            />
          ))}
          {withheldItems.length === 0 && (
            <ListRow
              leading={<PictureTile pictureKey="pill" />}
              title="Nothing to take today"
              subtitle="Already taking something? Add it to track it here."
              onPress={() => navigation.navigate('SupplementForm')}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
