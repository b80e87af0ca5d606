import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useAddSupplementToToday, usePlan } from '../../src/hooks/usePlan';
import { useStarterQuestions } from '../../src/hooks/useStarterQuestions';
import { useSupplements } from '../../src/hooks/useSupplements';
import { useSyncQueue } from '../../src/hooks/useSyncQueue';
import { buildPlan } from '../support/planBuilders';
import { createProviders } from '../support/render';

const NEW_ENTRY = { id: 'new-entry' };

async function renderPlanHooks(handlers = {}) {
  const serverState = { plan: buildPlan(), supplements: [], questions: [] };
  const { wrapper, requests } = await createProviders({
    handlers: {
      'GET /plan': () => serverState.plan,
      'GET /supplements': () => ({ supplements: serverState.supplements }),
      'GET /chat/starters': () => ({ questions: serverState.questions }),
      ...handlers,
    },
  });
  const { result } = await renderHook(
    () => ({
      refetchPlan: usePlan().refetch,
      supplements: useSupplements().data,
      questions: useStarterQuestions().data,
      addSupplement: useAddSupplementToToday().mutateAsync,
      enqueueWrite: useSyncQueue().enqueueWrite,
    }),
    { wrapper },
  );
  await waitFor(() => expect(result.current.supplements).toBeDefined());
  await act(() => result.current.refetchPlan());
  requests.length = 0;
  return { result, requests, serverState };
}

it('refetches supplements when a read returns a different plan', async () => {
  const { result, serverState } = await renderPlanHooks();
  serverState.plan = buildPlan({ items: [] });
  serverState.supplements = [NEW_ENTRY];

  await act(() => result.current.refetchPlan());

  await waitFor(() => expect(result.current.supplements).toEqual([NEW_ENTRY]));
});

it('refetches nothing else when a read returns an equal plan', async () => {
  const { result, requests, serverState } = await renderPlanHooks();
  serverState.plan = buildPlan();

  await act(() => result.current.refetchPlan());

  expect(requests.map(({ route }) => route)).toEqual(['GET /plan']);
});

it.each(['supplements', 'questions'])(
  'refetches %s after a mutation',
  async resource => {
    const { result, serverState } = await renderPlanHooks({
      'POST /plan/items/first-item/supplement-entry': buildPlan({ items: [] }),
    });
    serverState[resource] = [NEW_ENTRY];

    await act(() => result.current.addSupplement('first-item'));

    await waitFor(() => expect(result.current[resource]).toEqual([NEW_ENTRY]));
  },
);

it('restarts a supplement request that predates the first plan response', async () => {
  const { result } = await renderPlanHooks({
    'GET /supplements': jest
      .fn()
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockReturnValue({ supplements: [NEW_ENTRY] }),
  });

  expect(result.current.supplements).toEqual([NEW_ENTRY]);
});

it('attempts to send queued check-ins before it reads the plan', async () => {
  const { result, requests } = await renderPlanHooks();
  await act(() =>
    result.current.enqueueWrite({ kind: 'checkIn', date: '2027-01-14' }),
  );

  await act(() => result.current.refetchPlan());

  expect(requests.map(({ route }) => route)).toEqual([
    'POST /checkins',
    'GET /plan',
  ]);
});
