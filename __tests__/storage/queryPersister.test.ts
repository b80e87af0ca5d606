import { startRuntime } from '../../src/services/runtime';
import { createQueryPersister } from '../../src/storage/queryPersister';
import { createFakePlatform } from '../support/fakePlatform';

const PLAN = { planDay: 12 };

function buildClient(timestamp, values) {
  const queries = values.map(data => ({ state: { data } }));
  return { timestamp, buster: '', clientState: { queries, mutations: [] } };
}

it.each([
  ['skips a write whose data is unchanged', [PLAN], 1],
  ['writes changed data', [{ planDay: 13 }], 2],
  ['writes the removal of a query', [], 2],
])('%s', async (_title, values, expectedTimestamp) => {
  const { storage, sessionStore } = await startRuntime(createFakePlatform());
  const persister = createQueryPersister(storage, sessionStore);
  await persister.persistClient(buildClient(1, [PLAN]));

  await persister.persistClient(buildClient(2, values));

  expect((await persister.restoreClient()).timestamp).toBe(expectedTimestamp);
});
