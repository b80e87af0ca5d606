import { SUPPLEMENT_SLOTS } from '../constants/supplementSlots';
import type { TimeOfDay } from '../helpers/timeOfDay';
import type { StorageKey } from '../storage/encryptedStorage';
import type { SupplementSlot } from '../types/api.generated';

export type ReminderKind = SupplementSlot | 'checkIn';

export interface ReminderSetting {
  isEnabled: boolean;
  time: TimeOfDay;
}

export type ReminderSettings = Record<ReminderKind, ReminderSetting>;

const REMINDER_KINDS: ReminderKind[] = [...SUPPLEMENT_SLOTS, 'checkIn'];

const DEFAULT_SETTINGS: ReminderSettings = {
  morning: { isEnabled: false, time: { hour: 8, minute: 0 } },
  afternoon: { isEnabled: false, time: { hour: 13, minute: 0 } },
  evening: { isEnabled: false, time: { hour: 18, minute: 0 } },
  checkIn: { isEnabled: false, time: { hour: 20, minute: 30 } },
};

export function getReminderSettingsKey(
  accountId: string,
): StorageKey<ReminderSettings> {
  return {
    name: `account/${accountId}/reminderSettings`,
    defaultValue: DEFAULT_SETTINGS,
  };
}

export function listEnabledKinds(settings: ReminderSettings): ReminderKind[] {
  return REMINDER_KINDS.filter(kind => settings[kind].isEnabled);
}
