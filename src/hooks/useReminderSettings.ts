import { useSession } from '../context/SessionContext';
import {
  getReminderSettingsKey,
  type ReminderSettings,
} from '../notifications/reminderSettings';
import { useStoredValue } from './useStoredValue';

export function useReminderSettings(): ReminderSettings {
  return useStoredValue(getReminderSettingsKey(useSession().accountId));
}
