import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';
import {
  buildHabitLogWrite,
  buildSupplementLogWrite,
  createSupplement,
  fetchDailyLog,
  insertPlanItem,
  syncSupplementLogs,
} from '../support/trackingBuilders.ts';

const server = await createTestServer();

async function syncHabitLog(user, planItemId, overrides = {}) {
  const { body } = await user.post('/habit-logs/sync', {
    items: [buildHabitLogWrite(planItemId, overrides)],
  });
  return body.results[0];
}

describe('POST /habit-logs/sync', () => {
  it.each(['nutrition', 'lifestyle'])(
    'returns the stored log of a %s item',
    async kind => {
      const user = await server.createSubscriber();
      const planItemId = await insertPlanItem(server, user, { kind });

      expect(await syncHabitLog(user, planItemId)).toEqual({
        status: 'stored',
        date: '2027-01-01',
        log: { planItemId, done: true, updatedAt: '2027-01-01T12:00:00.000Z' },
      });
    },
  );

  it('keeps an offline log of a habit that a review ended meanwhile', async () => {
    const user = await server.createSubscriber();
    const planItemId = await insertPlanItem(server, user, {
      endDate: '2027-01-07',
    });
    server.clock.setTime('2027-01-12T12:00:00Z');

    await syncHabitLog(user, planItemId, { date: '2027-01-10' });

    expect(await fetchDailyLog(user, '2027-01-10')).toMatchObject({
      habitLogs: [{ planItemId, done: true }],
    });
  });

  it('rejects a supplement item', async () => {
    const user = await server.createSubscriber();
    const planItemId = await insertPlanItem(server, user, {
      kind: 'supplement',
    });

    expect(await syncHabitLog(user, planItemId)).toMatchObject({
      code: 'not_found',
    });
  });

  it("rejects another user's habit", async () => {
    const planItemId = await insertPlanItem(
      server,
      await server.createSubscriber(),
    );
    const otherUser = await server.createSubscriber();

    expect(await syncHabitLog(otherUser, planItemId)).toEqual({
      status: 'rejected',
      code: 'not_found',
      message: 'We could not find this item in your routine.',
    });
  });

  it('loses no log to a concurrent supplement sync of the same date', async () => {
    const user = await server.createSubscriber();
    const planItemId = await insertPlanItem(server, user);
    const entryId = await createSupplement(user);

    await Promise.all([
      syncHabitLog(user, planItemId),
      syncSupplementLogs(user, buildSupplementLogWrite(entryId)),
    ]);

    expect(await fetchDailyLog(user)).toMatchObject({
      habitLogs: [{ planItemId }],
      supplementLogs: [{ entryId }],
    });
  });
});
