import { getReminderSettingsKey } from '../../src/notifications/reminderSettings';
import { openEncryptedStorage } from '../../src/storage/encryptedStorage';
import { createFakeNotifications, createFakePlatform } from './fakePlatform';
import { TEST_SESSION } from './testAccount';
import { buildSupplement, buildTodayHandlers } from './trackingBuilders';

export const SETTINGS_KEY = getReminderSettingsKey(TEST_SESSION.accountId);

/** Enables the reminders in `timeByKind`, such as `{ morning: '08:00' }`. */
export function buildReminderSettings(timeByKind: Record<string, string>) {
  const settings = { ...SETTINGS_KEY.defaultValue };
  for (const [kind, time] of Object.entries(timeByKind)) {
    const [hour, minute] = time.split(':').map(Number);
    settings[kind] = { isEnabled: true, time: { hour, minute } };
  }
  return settings;
}

/** Returns `createProviders` options for a subscriber with stored reminders and one evening supplement. */
export async function arrangeReminders({
  timeByKind = {},
  handlers = {},
  notifications = createFakeNotifications({ isGranted: true }),
  ...platformOverrides
} = {}) {
  const platform = createFakePlatform({ notifications, ...platformOverrides });
  const storage = await openEncryptedStorage(platform.secureStore);
  await storage.setValue(SETTINGS_KEY, buildReminderSettings(timeByKind));
  return {
    platform,
    handlers: buildTodayHandlers({
      'GET /supplements': {
        supplements: [
          buildSupplement({ id: 'evening-entry', slot: 'evening' }),
        ],
      },
      ...handlers,
    }),
  };
}
