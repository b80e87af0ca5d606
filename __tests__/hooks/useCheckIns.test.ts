import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useCheckIns } from '../../src/hooks/useCheckIns';
import { useSyncActions } from '../../src/hooks/useSyncQueue';
import { createProviders } from '../support/render';
import {
  buildCheckInWrite,
  buildHabitLogWrite,
  buildTodayHandlers,
} from '../support/trackingBuilders';

async function renderCheckIns() {
  const { wrapper } = await createProviders({ handlers: buildTodayHandlers() });
  const { result } = await renderHook(
    () => ({ ...useSyncActions(), history: useCheckIns().data }),
    { wrapper },
  );
  await waitFor(() => expect(result.current.history).toBeDefined());
  return result;
}

it('includes a queued check-in', async () => {
  const result = await renderCheckIns();

  await act(() => result.current.enqueueWrite(buildCheckInWrite()));

  expect(result.current.history.checkIns).toMatchObject([
    { date: '2027-01-15', isPending: true },
  ]);
});

it('does not re-render for a queued habit log', async () => {
  const result = await renderCheckIns();
  const previousResult = result.current;

  await act(() => result.current.enqueueWrite(buildHabitLogWrite()));

  expect(result.current).toBe(previousResult);
});
