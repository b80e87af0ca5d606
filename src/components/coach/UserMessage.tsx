import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import type { UserRow } from '../../helpers/chatThread';
import { formatDate, getLocalDate } from '../../helpers/dates';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

/** Returns the day separator's text when `row` is the first of its local date, or null. */
function useDayLabel({ createdAt, previousCreatedAt }: UserRow): string | null {
  const { today, yesterday, timezone } = useLocalDay();
  const getDate = (time: string): string => getLocalDate(time, timezone);
  const date = createdAt === null ? today : getDate(createdAt);

  if (previousCreatedAt !== null && getDate(previousCreatedAt) === date) {
    return null;
  }
  if (date === today) {
    return 'Today';
  }
  if (date === yesterday) {
    return 'Yesterday';
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'full' : 'withYear');
}

export function UserMessage({ row }: { row: UserRow }): ReactElement {
  const styles = useStyles();
  const dayLabel = useDayLabel(row);

  return (
    <View style={styles.row}>
      {dayLabel !== null && (
        <AppText variant="small" color="textMuted" align="center">
          {dayLabel}
        </AppText>
      )}
      <View
        accessible
        role="group"
        aria-label={`You: ${row.text}`}
        style={styles.bubble}
      >
        <AppText color="onPrimary">{row.text}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderTopRightRadius: SPACE.xs,
    backgroundColor: colors.primary,
  },
}));
