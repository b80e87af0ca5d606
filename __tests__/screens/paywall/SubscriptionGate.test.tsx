import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { SubscriptionGate } from '../../../src/screens/paywall/SubscriptionGate';
import { mockApi } from '../../support/mockApi';
import { createProviders } from '../../support/render';
import { buildEntitlement } from '../../support/subscriptionBuilders';

const RECONNECT_TITLE = 'Reconnect to confirm your subscription';
const STALE_TIME = '2027-01-16T09:00:00Z';

function NoteForm() {
  const [note, setNote] = useState('');
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

async function renderUnlockedGate() {
  const { wrapper, platform } = await createProviders();
  await render(
    <SubscriptionGate routeName="CheckIn">
      <NoteForm />
    </SubscriptionGate>,
    { wrapper },
  );
  await screen.findByLabelText('Note');

  /** Moves the clock, then runs the clock poll and any request that it starts. */
  async function setTime(time: string) {
    platform.clock.time = time;
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await act(() => jest.advanceTimersByTimeAsync(5000));
  }
  return { setTime };
}

function setOnline(isOnline: boolean) {
  return act(() => onlineManager.setOnline(isOnline));
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await setOnline(true);
  jest.useRealTimers();
});

it('stays unlocked offline within 24 hours of the last check', async () => {
  const { setTime } = await renderUnlockedGate();
  mockApi();
  await setOnline(false);

  await setTime('2027-01-16T08:59:00Z');

  expect(screen.getByLabelText('Note')).toBeVisible();
});

it.each([
  ['offline', false],
  ['online with an unreachable server', true],
])('locks an open screen after 24 hours %s', async (_description, isOnline) => {
  const { setTime } = await renderUnlockedGate();
  mockApi();
  await setOnline(isOnline);

  await setTime(STALE_TIME);

  expect(screen.getByText(RECONNECT_TITLE)).toBeVisible();
});

it('stays unlocked while a stale entitlement is being revalidated', async () => {
  const { setTime } = await renderUnlockedGate();
  const requests = mockApi({
    'GET /entitlement': () => new Promise(() => undefined),
  });

  await setTime(STALE_TIME);

  expect(requests).toHaveLength(1);
  expect(screen.queryByText(RECONNECT_TITLE)).toBeNull();
});

it('locks with a back button when revalidation reports an expiry', async () => {
  const { setTime } = await renderUnlockedGate();
  mockApi({
    'GET /entitlement': buildEntitlement({
      active: false,
      checkedAt: STALE_TIME,
    }),
  });

  await setTime(STALE_TIME);

  expect(screen.getByText('Your subscription has ended')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
});

it('keeps typed text through a lock', async () => {
  const { setTime } = await renderUnlockedGate();
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Late dinner');
  mockApi();
  await setOnline(false);
  await setTime(STALE_TIME);

  mockApi({ 'GET /entitlement': buildEntitlement({ checkedAt: STALE_TIME }) });
  await setOnline(true);

  expect(await screen.findByDisplayValue('Late dinner')).toBeVisible();
});
