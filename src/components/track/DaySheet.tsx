import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLocalDay } from '../../context/LocalDayContext';
import type { DateRange } from '../../helpers/dateRanges';
import {
  addDaysToDate,
  countDaysBetween,
  formatDate,
  type IsoDate,
} from '../../helpers/dates';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StartMarker } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';
import { DayDetails } from './DayDetails';
import { StartedItems } from './StartedItems';
import { Stepper } from './Stepper';

/** `date` outlives `isOpen`, so the sheet keeps its content while it fades out. */
interface DaySelection {
  date: IsoDate;
  isOpen: boolean;
}

interface DaySheetProps {
  selection: DaySelection;
  /** The dates that the previous and next buttons reach. */
  range: DateRange;
  history: CheckInHistory;
  markers: StartMarker[];
  onChange: (selection: DaySelection) => void;
}

export function DaySheet({
  selection: { date, isOpen },
  range,
  history,
  markers,
  onChange,
}: DaySheetProps): ReactElement {
  const navigation = useNavigation();
  const { today, yesterday } = useLocalDay();
  const checkIn = findCheckIn(history, date);
  const canEdit = date >= yesterday;
  const title = formatDate(date, 'full');
  useAnnouncement(isOpen ? title : null);

  function closeSheet(): void {
    onChange({ date, isOpen: false });
  }

  function openCheckIn(): void {
    closeSheet();
    navigation.navigate('CheckIn', { date });
  }

  const footer = (
    <Stepper
      unit="day"
      hasPrevious={date > range.startDate}
      hasNext={date < range.endDate && date < today}
      onStep={direction =>
        onChange({ date: addDaysToDate(date, direction), isOpen })
      }
    >
      {canEdit ? (
        <Button
          label={checkIn ? 'Edit check-in' : 'Add check-in'}
          variant="secondary"
          isCompact
          onPress={openCheckIn}
        />
      ) : (
        <AppText variant="small" color="textMuted" align="center">
          {countDaysBetween(date, today)} days ago
        </AppText>
      )}
    </Stepper>
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      onClose={closeSheet}
      footer={footer}
    >
      <StartedItems
        markers={markers}
        range={{ startDate: date, endDate: date }}
      />
      {checkIn ? (
        <DayDetails checkIn={checkIn} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon="calendar-clear-outline" tone="neutral" />}
            title="No check-in"
            subtitle={
              canEdit
                ? 'There is still time to add one.'
                : 'This day is left out of your averages.'
            }
          />
        </ListCard>
      )}
    </BottomSheet>
  );
}
