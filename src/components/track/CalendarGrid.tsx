import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import {
  getWeekStartDate,
  listDates,
  listWeekStartDates,
  type DateRange,
} from '../../helpers/dateRanges';
import { addDaysToDate, formatDate, type IsoDate } from '../../helpers/dates';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const DISC_SIZE = 34;
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALES = { date: 1.4, weekday: 1.15 };

function listWeekDates(startDate: IsoDate): IsoDate[] {
  return listDates({
    startDate,
    endDate: addDaysToDate(startDate, daysInWeek - 1),
  });
}

interface CalendarProps {
  history: CheckInHistory;
  /** From the first check-in to today. */
  trackedRange: DateRange;
  onSelect: (date: IsoDate) => void;
}

/** Consecutive check-ins join into one band. */
function CalendarDay({
  date,
  history,
  trackedRange,
  onSelect,
}: CalendarProps & { date: IsoDate }): ReactElement {
  const styles = useStyles();
  const hasCheckInAt = (dayOffset: number): boolean =>
    findCheckIn(history, addDaysToDate(date, dayOffset)) !== undefined;
  const hasCheckIn = hasCheckInAt(0);
  const isToday = date === trackedRange.endDate;
  const isTracked =
    date >= trackedRange.startDate && date <= trackedRange.endDate;
  const isJoinedTo = (dayOffset: number): boolean =>
    hasCheckInAt(dayOffset) &&
    getWeekStartDate(addDaysToDate(date, dayOffset)) === getWeekStartDate(date);
  const checkedInColor = isToday ? 'onPrimary' : 'primary';

  return (
    <Touchable
      aria-label={`${formatDate(date, 'full')}, ${hasCheckIn ? 'checked in' : 'no check-in'}`}
      disabled={!isTracked}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {hasCheckIn && (
        <View
          style={[
            styles.band,
            !isJoinedTo(-1) && styles.bandStart,
            !isJoinedTo(1) && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          isTracked && !hasCheckIn && styles.missed,
          isToday && styles.today,
          isToday && hasCheckIn && styles.filled,
        ]}
      >
        <AppText
          variant={hasCheckIn ? 'smallStrong' : 'small'}
          color={hasCheckIn ? checkedInColor : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.date}
        >
          {new Date(date).getUTCDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

export function CalendarGrid({
  range,
  ...dayProps
}: CalendarProps & { range: DateRange }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekDates(range.startDate).map(date => (
          <AppText
            key={date}
            variant="label"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALES.weekday}
            style={styles.weekday}
          >
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {listWeekStartDates(range).map(startDate => (
        <View key={startDate} style={styles.week}>
          {listWeekDates(startDate).map(date => (
            <CalendarDay key={date} date={date} {...dayProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { marginHorizontal: -SPACE.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACE.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DISC_SIZE,
    backgroundColor: colors.primaryTint,
  },
  bandStart: {
    left: SPACE.xs,
    borderTopLeftRadius: DISC_SIZE / 2,
    borderBottomLeftRadius: DISC_SIZE / 2,
  },
  bandEnd: {
    right: SPACE.xs,
    borderTopRightRadius: DISC_SIZE / 2,
    borderBottomRightRadius: DISC_SIZE / 2,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  missed: { borderWidth: 1, borderColor: colors.border },
  today: { borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));
