import { expect, it } from 'vitest';
import {
  listPlanOutcomes,
  listPausedRanges,
} from '../../src/modules/plan/plan.repository.ts';
import { listPlanItemsInRange } from '../../src/modules/plan/planItem.repository.ts';
import { createTestServer } from '../support/testServer.ts';
import { loadUserContext } from '../support/trackingBuilders.ts';
import { createPlanUser } from './planClient.ts';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const server = await createTestServer();

async function rejectFirstItem() {
  const user = await createPlanUser(server);
  server.clock.advanceTime({ days: 1 });
  const [item] = (await user.getPlan()).items;
  await user.post(`/plan/items/${item.id}/replace`, { reason: 'unavailable' });
  return { item, context: await loadUserContext(server, user) };
}

it('ends a pause in progress when a new version starts', async () => {
  const user = await createPlanUser(server);
  await user.post('/plan/pause');
  server.clock.advanceTime({ days: 3 });
  await user.claimIntake();
  await user.getPlan();

  expect(
    await listPausedRanges(await loadUserContext(server, user), JANUARY),
  ).toEqual([{ startDate: '2027-01-01', endDate: '2027-01-03' }]);
});

it('omits an item that was removed on its first day from a range', async () => {
  const { item, context } = await rejectFirstItem();

  const items = await listPlanItemsInRange(context, JANUARY);

  expect(items.map(({ id }) => id)).not.toContain(item.id);
});

it('lists the outcome of a rejected item', async () => {
  const { item, context } = await rejectFirstItem();

  expect(await listPlanOutcomes(context)).toMatchObject([
    { interventionKey: item.key, result: 'unavailable', date: '2027-01-02' },
  ]);
});
