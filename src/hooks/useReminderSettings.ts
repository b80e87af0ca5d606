import { useMutation, useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import {
  getReminderSettingsKey,
  listEnabledKinds,
  type ReminderKind,
  type ReminderSetting,
  type ReminderSettings,
} from '../notifications/reminderSettings';
import { useHasNotificationPermission } from './useHasNotificationPermission';
import { useStoredValue } from './useStoredValue';

export function useReminderSettings(): ReminderSettings {
  return useStoredValue(getReminderSettingsKey(useSession().accountId));
}

/** Whether a reminder is on while the system refuses the app's notifications. */
export function useHasBlockedReminders(): boolean {
  const hasPermission = useHasNotificationPermission();
  const settings = useReminderSettings();
  return hasPermission === false && listEnabledKinds(settings).length > 0;
}

/** Enabling a reminder requests permission. A denial still saves it, so it starts once permission is granted. */
export function useSaveReminder(
  kind: ReminderKind,
): (setting: ReminderSetting) => void {
  const { platform, storage } = useRuntime();
  const { accountId } = useSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const hasPermission = useHasNotificationPermission();

  async function saveReminder(setting: ReminderSetting): Promise<void> {
    if (setting.isEnabled && !hasPermission) {
      queryClient.setQueryData(
        QUERY_KEYS.notificationPermission,
        await platform.notifications.requestPermission(),
      );
    }
    await storage.updateValue(getReminderSettingsKey(accountId), settings => ({
      ...settings,
      [kind]: setting,
    }));
  }

  return useMutation({
    mutationFn: saveReminder,
    onSuccess: () => platform.haptics.playFeedback('selection'),
    onError: () =>
      showToast('We could not save that reminder. Try again.', 'error'),
  }).mutate;
}
