import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useSyncQueue } from '../../src/hooks/useSyncQueue';
import { useSyncWorker } from '../../src/hooks/useSyncWorker';
import { useTrends } from '../../src/hooks/useTrends';
import { emitAppState } from '../support/appState';
import { createFakeSyncServer } from '../support/fakeSyncServer';
import { createProviders } from '../support/render';
import { buildCheckInWrite } from '../support/trackingBuilders';

async function renderWorker(handlers = {}) {
  const { wrapper, requests } = await createProviders({
    handlers: { 'GET /trends': {}, ...handlers },
  });
  const { result } = await renderHook(
    () => {
      useSyncWorker();
      return { ...useSyncQueue(), trends: useTrends().data };
    },
    { wrapper },
  );
  await waitFor(() => expect(result.current.trends).toBeDefined());
  return {
    enqueueCheckIn: () =>
      act(() => result.current.enqueueWrite(buildCheckInWrite())),
    countRequests: route =>
      requests.filter(request => request.route === route).length,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries a failed send after 2, 4 and 8 seconds', async () => {
  const { enqueueCheckIn, countRequests } = await renderWorker();
  await enqueueCheckIn();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(countRequests('POST /checkins')).toBe(4);
});

it('sends on reconnect what was queued offline', async () => {
  const { enqueueCheckIn, countRequests } = await renderWorker();
  await act(() => onlineManager.setOnline(false));
  await enqueueCheckIn();
  expect(countRequests('POST /checkins')).toBe(0);

  await act(() => onlineManager.setOnline(true));

  expect(countRequests('POST /checkins')).toBe(1);
});

it('sends on foreground without waiting for the backoff', async () => {
  const { enqueueCheckIn, countRequests } = await renderWorker();
  await enqueueCheckIn();

  await emitAppState('active');

  expect(countRequests('POST /checkins')).toBe(2);
});

it('refetches the trends after a sync', async () => {
  const { enqueueCheckIn, countRequests } = await renderWorker(
    createFakeSyncServer().handlers,
  );

  await enqueueCheckIn();

  await waitFor(() => expect(countRequests('GET /trends')).toBe(2));
});
