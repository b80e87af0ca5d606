import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { formatDate } from '../../helpers/dates';
import { isDeepEqual } from '../../helpers/equality';
import {
  formatProgress,
  listRoutineItems,
  type Routine,
} from '../../helpers/routine';
import { formatScores } from '../../helpers/todayText';
import type { CheckInRecord } from '../../helpers/trackingRecords';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { IconTile } from '../common/Tile';
import { HabitChecklist } from './HabitChecklist';
import { SupplementChecklist } from './SupplementChecklist';

function describeCheckIn(checkIn: CheckInRecord | undefined): string {
  if (checkIn === undefined) {
    return 'You can still add it';
  }
  return checkIn.isPending
    ? 'Saved on this phone'
    : formatScores(checkIn, ['bloating', 'gas', 'pain']);
}

interface YesterdaySectionProps {
  checkIn: CheckInRecord | undefined;
  routine: Routine;
}

export const YesterdaySection = memo(function YesterdaySection({
  checkIn,
  routine,
}: YesterdaySectionProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const items = listRoutineItems(routine);
  const { date } = routine;

  return (
    <>
      <SectionHeader title="Yesterday" detail={formatDate(date, 'weekday')} />
      <ListCard>
        <ListRow
          leading={
            <IconTile icon="pulse" tone={checkIn ? 'primary' : 'neutral'} />
          }
          title="Yesterday’s check-in"
          subtitle={describeCheckIn(checkIn)}
          onPress={() => navigation.navigate('CheckIn', { date })}
        />
        {items.length > 0 && (
          <ListRow
            leading={<IconTile icon="checkmark-done" />}
            title="Yesterday’s routine"
            subtitle={`${formatProgress(items)} done`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      <BottomSheet
        isOpen={isSheetOpen}
        title={`Yesterday, ${formatDate(date, 'short')}`}
        onClose={() => setIsSheetOpen(false)}
      >
        <SupplementChecklist routine={routine} />
        <HabitChecklist routine={routine} />
      </BottomSheet>
    </>
  );
}, isDeepEqual);
