import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../helpers/text';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import {
  useHasBlockedReminders,
  useReminderSettings,
} from '../../hooks/useReminderSettings';
import { listEnabledKinds } from '../../notifications/reminderSettings';
import { SettingsRow } from '../settings/SettingsRow';

function useReminderSummary(): string {
  const status = useSubscriptionStatus();
  const hasBlockedReminders = useHasBlockedReminders();
  const enabledCount = listEnabledKinds(useReminderSettings()).length;

  if (status === 'free' || status === 'expired') {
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
    <SettingsRow
      icon="notifications-outline"
      title="Reminders"
      subtitle={summary}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
