import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../helpers/text';
import { useIsSubscribed } from '../../hooks/useEntitlement';
import {
  useHasBlockedReminders,
  useReminderSettings,
} from '../../hooks/useReminderSettings';
import { listEnabledKinds } from '../../notifications/reminderSettings';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';

function useReminderSummary(): string {
  const isSubscribed = useIsSubscribed();
  const hasBlockedReminders = useHasBlockedReminders();
  const enabledCount = listEnabledKinds(useReminderSettings()).length;

  if (!isSubscribed) {
    return 'Included with a subscription';
  }
  if (hasBlockedReminders) {
    return 'Turned off in phone settings';
  }
  return enabledCount === 0
    ? 'Off'
    : `${formatCount(enabledCount, 'reminder')} on`;
}

/** The Settings row that opens the Reminders screen. */
export function RemindersRow(): ReactElement {
  const navigation = useNavigation();
  const summary = useReminderSummary();

  return (
    <ListRow
      title="Reminders"
      subtitle={summary}
      leading={<IconTile icon="notifications-outline" />}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
