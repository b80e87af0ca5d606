import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLocalDay } from '../../context/LocalDayContext';
import { usePlatform } from '../../context/RuntimeContext';
import { addDaysToDate, formatDate, type IsoDate } from '../../helpers/dates';
import { formatTimeOfDay } from '../../helpers/timeOfDay';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useReminderScheduleBuilder } from '../../hooks/useReminderSchedule';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { createStylesHook } from '../../hooks/useTheme';
import { REMINDER_TEXTS } from '../../notifications/reminderNotification';
import type { Reminder } from '../../notifications/reminderSchedule';
import { listEnabledKinds } from '../../notifications/reminderSettings';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { HeroHeading } from '../common/HeroHeading';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';

function formatUpcomingDate(date: IsoDate, today: IsoDate): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDaysToDate(today, 1)
    ? 'Tomorrow'
    : formatDate(date, 'short');
}

function useHeading(nextReminder: Reminder | undefined): {
  overline: string;
  title: string;
} {
  const { timePicker } = usePlatform();
  const { today } = useLocalDay();
  const settings = useReminderSettings();

  if (listEnabledKinds(settings).length === 0) {
    return { overline: 'Reminders are off', title: 'Want a gentle nudge?' };
  }
  if (nextReminder === undefined) {
    return { overline: 'Next reminder', title: 'None for now' };
  }
  const dateText = formatUpcomingDate(nextReminder.date, today);
  const timeText = formatTimeOfDay(
    settings[nextReminder.kind].time,
    timePicker.is24HourClock(),
  );
  return { overline: 'Next reminder', title: `${dateText} at ${timeText}` };
}

/** When the next reminder arrives, with a preview of its lock screen text. */
export function NextReminderCard(): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const buildSchedule = useReminderScheduleBuilder();
  const nextReminder = buildSchedule()?.[0];
  const heading = useHeading(nextReminder);
  const preview = REMINDER_TEXTS[nextReminder?.kind ?? 'checkIn'];

  return (
    <HeroCard>
      <HeroHeading {...heading} />
      <View
        accessible
        role="img"
        aria-label={`Preview: ${preview.title} ${preview.body}`}
        style={styles.preview}
      >
        {!hasLargeText && <Logo size={40} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="heroText">
            {preview.title}
          </AppText>
          <AppText variant="small" color="heroMuted">
            {preview.body}
          </AppText>
        </View>
      </View>
      <View style={styles.note}>
        <Icon name="lock-closed-outline" size={16} color="heroMuted" />
        <AppText variant="small" color="heroMuted" style={styles.text}>
          No health details on your lock screen
        </AppText>
      </View>
    </HeroCard>
  );
}

const useStyles = createStylesHook(colors => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.heroTile,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
}));
