import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { trendSnapshots } from '../../src/database/schema/trends.ts';
import { createPlanUser } from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  buildSupplementWrite,
  createSupplement,
} from '../support/trackingBuilders.ts';
import { createDiaryWriter, fetchTrends } from './trendClient.ts';

const server = await createTestServer();
const { logDose, saveCheckIn, setDate } = createDiaryWriter(server);

async function createCachedUser() {
  const user = await createPlanUser(server);
  const entryId = await createSupplement(user, { name: 'Zinc' });
  await saveCheckIn(user, '2027-01-05');
  const { items } = await user.getPlan();
  return {
    ...user,
    entryId,
    planItemId: items[0].id,
    cachedTrends: await fetchTrends(user),
  };
}

function selectSnapshots({ userId }) {
  return server.database
    .select()
    .from(trendSnapshots)
    .where(eq(trendSnapshots.userId, userId));
}

describe('the trend snapshot', () => {
  it('is not rewritten while nothing changes', async () => {
    const user = await createCachedUser();
    const snapshots = await selectSnapshots(user);

    expect(await fetchTrends(user)).toEqual(user.cachedTrends);
    expect(await selectSnapshots(user)).toEqual([snapshots[0]]);
  });

  it.each([
    ['an edited check-in', user => saveCheckIn(user, '2027-01-05', { gas: 9 })],
    ['a late check-in', user => user.post('/checkins', buildCheckInWrite())],
    ['a dose', user => logDose(user, '2027-01-05', user.entryId)],
    ['a new supplement', user => createSupplement(user, { name: 'Iron' })],
    [
      'a renamed supplement',
      user =>
        user.put(
          `/supplements/${user.entryId}`,
          buildSupplementWrite({ name: 'Iron' }),
        ),
    ],
    [
      'a deleted supplement',
      user => user.delete(`/supplements/${user.entryId}`),
    ],
    [
      'a replaced plan item',
      user =>
        user.post(`/plan/items/${user.planItemId}/replace`, {
          reason: 'side_effect',
        }),
    ],
    ['a redone intake', user => user.claimIntake({ bloating: 9 })],
    ['midnight', () => setDate('2027-01-06')],
  ])('is recomputed after %s', async (_description, applyChange) => {
    const user = await createCachedUser();

    await applyChange(user);

    const { status, body } = await user.get('/trends');
    expect(status).toBe(200);
    expect(body).not.toEqual(user.cachedTrends);
  });
});
