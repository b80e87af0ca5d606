import { startRuntime } from '../../src/services/runtime';
import { createQueryPersister } from '../../src/storage/queryPersister';
import { createFakePlatform } from '../support/fakePlatform';

const PLAN = { planDay: 12 };
const TRENDS = { highlight: 'Less bloating' };

function buildClient(dataByQueryHash) {
  const queries = Object.entries(dataByQueryHash).map(([queryHash, data]) => ({
    queryHash,
    state: { data },
  }));
  return {
    timestamp: 1,
    buster: '1.0.0',
    clientState: { queries, mutations: [] },
  };
}

/** Starts a session whose stored cache holds the plan and the trends. */
async function createStoredCache() {
  const platform = createFakePlatform();
  const { storage, sessionStore } = await startRuntime(platform);
  await sessionStore.startSession({ accountId: 'account', token: 'token' });
  const persister = createQueryPersister(storage, sessionStore);
  await persister.persistClient(buildClient({ plan: PLAN, trends: TRENDS }));

  async function restoreAfterRestart() {
    const runtime = await startRuntime(platform);
    return createQueryPersister(
      runtime.storage,
      runtime.sessionStore,
    ).restoreClient();
  }
  return { storage, sessionStore, persister, restoreAfterRestart };
}

it.each([
  ['unchanged data', { plan: PLAN, trends: TRENDS }, 0],
  ['one changed query', { plan: PLAN, trends: { highlight: null } }, 1],
])(
  'writes only the changed records for %s',
  async (_title, data, expectedCount) => {
    const { storage, persister } = await createStoredCache();
    const setValue = jest.spyOn(storage, 'setValue');

    await persister.persistClient(buildClient(data));

    expect(setValue).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  ['changed', { plan: { planDay: 13 }, trends: TRENDS }],
  ['inserted', { plan: PLAN, chat: [], trends: TRENDS }],
  ['removed', { trends: TRENDS }],
])('restores the cache after a query is %s', async (_title, data) => {
  const { persister, restoreAfterRestart } = await createStoredCache();

  await persister.persistClient(buildClient(data));

  expect(await restoreAfterRestart()).toEqual(buildClient(data));
});

it('repeats a failed write on the next cache event', async () => {
  const { storage, persister, restoreAfterRestart } = await createStoredCache();
  const client = buildClient({ plan: { planDay: 13 }, trends: TRENDS });
  jest.spyOn(storage, 'setValue').mockRejectedValueOnce(new Error('Disk full'));
  await persister.persistClient(client);

  await persister.persistClient(client);

  expect(await restoreAfterRestart()).toEqual(client);
});

it('restores nothing after the cache is removed', async () => {
  const { persister, restoreAfterRestart } = await createStoredCache();

  await persister.removeClient();

  expect(await restoreAfterRestart()).toBeUndefined();
});

it('ignores a write after its session has ended', async () => {
  const { sessionStore, persister, restoreAfterRestart } =
    await createStoredCache();
  await sessionStore.endSession('signedOut');

  await persister.persistClient(buildClient({ plan: { planDay: 13 } }));

  expect(await restoreAfterRestart()).toBeUndefined();
});
