import {
  act,
  cleanup,
  renderHook,
  waitFor,
} from '@testing-library/react-native';
import { useSubscriptionStatus } from '../../src/hooks/useEntitlement';
import { useHasNotificationPermission } from '../../src/hooks/useHasNotificationPermission';
import { useReminderSync } from '../../src/hooks/useReminderSync';
import { useSyncQueue } from '../../src/hooks/useSyncQueue';
import { emitAppState } from '../support/appState';
import { createFakeNotifications } from '../support/fakePlatform';
import { createErrorHandler } from '../support/mockApi';
import { buildPauseState, buildPlan } from '../support/planBuilders';
import {
  arrangeReminders,
  buildReminderSettings,
  SETTINGS_KEY,
} from '../support/reminderBuilders';
import { createProviders } from '../support/render';
import {
  buildEntitlement,
  FREE_ENTITLEMENT,
} from '../support/subscriptionBuilders';

async function renderReminderSync(options = {}) {
  const { wrapper, ...context } = await createProviders(
    await arrangeReminders({ timeByKind: { evening: '18:00' }, ...options }),
  );
  const { result } = await renderHook(
    () => {
      useReminderSync();
      return {
        hasPermission: useHasNotificationPermission(),
        syncQueue: useSyncQueue(),
        status: useSubscriptionStatus(),
      };
    },
    { wrapper },
  );
  await waitFor(() => expect(result.current.hasPermission).toBeDefined());
  return { ...context, ...context.platform, ...result.current, result };
}

function expectNextTime(notifications, time) {
  return waitFor(() =>
    expect(notifications.schedule[0]?.timestamp).toBe(Date.parse(time)),
  );
}

it('schedules a text that names no supplement at launch', async () => {
  const { notifications } = await renderReminderSync();

  await waitFor(() =>
    expect(notifications.schedule[0]).toMatchObject({
      title: 'Your evening routine',
      body: 'Check it off when done.',
    }),
  );
});

it('reschedules after an edit', async () => {
  const { notifications, runtime } = await renderReminderSync();

  await act(() =>
    runtime.storage.setValue(
      SETTINGS_KEY,
      buildReminderSettings({ evening: '19:45' }),
    ),
  );

  await expectNextTime(notifications, '2027-01-15T19:45Z');
});

it('moves to tomorrow after a supplement is logged offline', async () => {
  const { notifications, syncQueue } = await renderReminderSync();
  await expectNextTime(notifications, '2027-01-15T18:00Z');

  await act(() =>
    syncQueue.enqueueWrite({
      kind: 'supplementLog',
      date: '2027-01-15',
      entryId: 'evening-entry',
      taken: true,
    }),
  );

  await expectNextTime(notifications, '2027-01-16T18:00Z');
});

it('reschedules in the new time zone on resume', async () => {
  const { notifications, clock } = await renderReminderSync();
  await expectNextTime(notifications, '2027-01-15T18:00Z');

  clock.timezone = 'America/New_York';
  await emitAppState('active');

  await expectNextTime(notifications, '2027-01-15T23:00Z');
});

it('schedules on resume once permission is granted in system settings', async () => {
  const { notifications } = await renderReminderSync({
    notifications: createFakeNotifications(),
  });
  expect(notifications.schedule).toEqual([]);

  await emitAppState('background');
  notifications.isGranted = true;
  await emitAppState('active');

  await expectNextTime(notifications, '2027-01-15T18:00Z');
});

it('starts on the resume date of a paused plan', async () => {
  const pause = buildPauseState({ resumeDate: '2027-01-20' });
  const { notifications } = await renderReminderSync({
    handlers: { 'GET /plan': buildPlan({ status: 'paused', pause }) },
  });

  await expectNextTime(notifications, '2027-01-20T18:00Z');
});

it('leaves the pending notifications while the entitlement is unknown', async () => {
  const { notifications } = await renderReminderSync({
    handlers: { 'GET /entitlement': () => new Promise(() => undefined) },
  });

  expect(notifications.replaceSchedule).not.toHaveBeenCalled();
});

it('leaves the pending notifications when the subscription cannot be confirmed', async () => {
  const handleEntitlement = jest
    .fn(createErrorHandler(429, { code: 'rate_limited' }))
    .mockReturnValueOnce(buildEntitlement({ checkedAt: '2027-01-13T09:00Z' }));

  const { notifications, result } = await renderReminderSync({
    handlers: { 'GET /entitlement': handleEntitlement },
    timeByKind: { checkIn: '20:30' },
  });
  await waitFor(() => expect(result.current.status).toBe('unverified'));

  expect(notifications.replaceSchedule).not.toHaveBeenCalledWith([]);
});

describe('without a subscription', () => {
  const options = {
    handlers: { 'GET /entitlement': FREE_ENTITLEMENT },
    timeByKind: { checkIn: '20:30' },
  };

  it('empties the schedule', async () => {
    const { notifications } = await renderReminderSync(options);

    await waitFor(() =>
      expect(notifications.replaceSchedule).toHaveBeenLastCalledWith([]),
    );
  });

  it('requests no subscriber data', async () => {
    const { notifications, requests } = await renderReminderSync(options);
    await waitFor(() =>
      expect(notifications.replaceSchedule).toHaveBeenCalled(),
    );

    expect(requests.map(({ route }) => route)).toEqual(['GET /entitlement']);
  });
});

it.each(['expired', 'signedOut', 'accountDeleted'])(
  'leaves nothing scheduled when the session ends as %s',
  async reason => {
    const { notifications, runtime } = await renderReminderSync();
    await expectNextTime(notifications, '2027-01-15T18:00Z');
    await cleanup();

    await runtime.sessionStore.endSession(reason);

    expect(notifications.schedule).toEqual([]);
  },
);
