import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useIsSignedIn } from '../../../src/context/SessionContext';
import { EMPTY_QUEUE } from '../../../src/helpers/syncQueue';
import { SettingsScreen } from '../../../src/screens/settings/SettingsScreen';
import { getSyncQueueKey } from '../../../src/storage/syncQueueKey';
import { createProviders } from '../../support/render';
import { pressButton } from '../../support/screenActions';
import { TEST_SESSION } from '../../support/testAccount';
import { buildSupplementLogWrite } from '../../support/trackingBuilders';

const QUEUE_KEY = getSyncQueueKey(TEST_SESSION.accountId);

/** No handler answers its sync request, so it stays unsent. */
const UNSENT_WRITE = buildSupplementLogWrite({
  updatedAt: '2027-01-15T08:00:00Z',
  timezone: 'UTC',
});

function SignedInSettings(props) {
  return useIsSignedIn() && <SettingsScreen {...props} />;
}

async function renderSettings({ handlers = {}, pendingWrites = [] } = {}) {
  const { wrapper, runtime, platform, requests } = await createProviders({
    handlers,
  });
  await runtime.storage.setValue(QUEUE_KEY, { ...EMPTY_QUEUE, pendingWrites });
  await render(<SignedInSettings />, { wrapper });
  await screen.findByText('Paid through February 3, 2027');
  return { ...runtime, fileSharing: platform.fileSharing, requests };
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

it("opens the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderSettings();

  await pressButtons('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});

describe('export', () => {
  const handlers = { 'GET /export': { note: 'Crème brûlée' } };

  it('shares the JSON as UTF-8', async () => {
    const { fileSharing } = await renderSettings({ handlers });

    await pressButtons(/Export data/, 'Create export');

    await screen.findByText('Export created');
    expect(fileSharing.shareFile).toHaveBeenCalledWith({
      fileName: 'lovage-export-2027-01-15.json',
      mimeType: 'application/json',
      base64Content: Buffer.from('{\n  "note": "Crème brûlée"\n}').toString(
        'base64',
      ),
    });
  });

  it('shares nothing when the queue cannot be sent', async () => {
    const { fileSharing } = await renderSettings({
      handlers,
      pendingWrites: [UNSENT_WRITE],
    });

    await pressButtons(/Export data/, 'Create export');

    await screen.findByText('1 entry is only on this phone');
    expect(fileSharing.shareFile).not.toHaveBeenCalled();
  });

  it('shares an incomplete export on request', async () => {
    const { fileSharing } = await renderSettings({
      handlers,
      pendingWrites: [UNSENT_WRITE],
    });

    await pressButtons(/Export data/, 'Create export', 'Create it anyway');

    await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalledTimes(1));
  });

  it('shares no file that arrives after the session has ended', async () => {
    let resolveExport;
    const response = new Promise(resolve => (resolveExport = resolve));
    const { fileSharing, sessionStore } = await renderSettings({
      handlers: { 'GET /export': () => response },
    });
    await pressButtons(/Export data/, 'Create export');
    await screen.findByRole('button', { busy: true });
    await act(() => sessionStore.endSession('expired'));

    await act(async () => resolveExport({}));

    expect(fileSharing.shareFile).not.toHaveBeenCalled();
  });
});

it('discloses the warnings in the doctor summary before it is created', async () => {
  const { fileSharing } = await renderSettings({
    handlers: { 'GET /doctor-summary': '%PDF-' },
  });

  await pressButtons(/Summary for your doctor/);

  await screen.findByText(/chat or notes, including self-harm/);
  expect(fileSharing.shareFile).not.toHaveBeenCalled();
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { requests, sessionStore } = await renderSettings();

    await pressButtons(/Sign out/, 'Sign out now');

    await waitFor(() => expect(sessionStore.endReason).toBe('signedOut'));
    const request = requests.find(
      ({ route }) => route === 'POST /auth/sign-out',
    );
    expect(request.headers.Authorization).toBe('Bearer first-token');
  });

  it('warns about unsent entries', async () => {
    await renderSettings({ pendingWrites: [UNSENT_WRITE] });

    await pressButtons(/Sign out/);

    expect(
      await screen.findByText('1 entry is only on this phone'),
    ).toBeOnTheScreen();
  });

  it('erases the queue without a connection', async () => {
    const { storage } = await renderSettings({ pendingWrites: [UNSENT_WRITE] });

    await pressButtons(/Sign out/, 'Sign out anyway');

    await waitFor(() =>
      expect(storage.getValue(QUEUE_KEY).pendingWrites).toEqual([]),
    );
  });
});

describe('deletion', () => {
  it('ends the session after the server confirms', async () => {
    const { sessionStore } = await renderSettings({
      handlers: { 'DELETE /account': null },
    });

    await pressButtons(/Delete account/, 'Delete everything');

    await waitFor(() => expect(sessionStore.endReason).toBe('accountDeleted'));
  });

  it('keeps the session when the request fails', async () => {
    const { sessionStore } = await renderSettings();

    await pressButtons(/Delete account/, 'Delete everything');

    await screen.findByText(/^We could not reach Lovage/);
    expect(sessionStore.getSession()).toEqual(TEST_SESSION);
  });
});
