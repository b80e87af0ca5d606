import { describe, expect, it } from 'vitest';
import { createPlanClient } from '../plan/planClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { createSupplement } from '../support/trackingBuilders.ts';
import { createDiaryWriter, fetchTrends } from './trendClient.ts';

const server = await createTestServer();
const { logDose } = createDiaryWriter(server);

describe('GET /trends adherence', () => {
  it('reports each period separately', async () => {
    const user = await server.createSubscriber();
    const entryId = await createSupplement(user);
    await logDose(user, '2027-01-01', entryId);
    await logDose(user, '2027-01-10', entryId);

    expect((await fetchTrends(user)).adherence).toMatchObject({
      sevenDays: { overall: { completedCount: 1, expectedCount: 7 } },
      fourWeeks: { overall: { completedCount: 2, expectedCount: 10 } },
    });
  });

  it('counts a dose of an entry that ended more than 26 weeks ago', async () => {
    const user = await server.createSubscriber();
    const entryId = await createSupplement(user);
    await user.delete(`/supplements/${entryId}`);
    for (const date of ['2027-03-15', '2027-06-01', '2027-08-15']) {
      await logDose(user, date, entryId);
    }

    expect(
      (await fetchTrends(user)).adherence.sevenDays.supplements,
    ).toMatchObject([
      { title: 'Psyllium', isActive: false, adherence: { percentage: 100 } },
    ]);
  });

  it('expects no dose while the subscription had lapsed', async () => {
    const user = createPlanClient(server, await server.createSubscriber());
    server.receiptVerifier.setAutoRenewal(false);
    await logDose(user, '2027-01-30', await createSupplement(user));
    server.clock.setTime('2027-02-05T12:00:00Z');

    await user.subscribe();

    expect((await fetchTrends(user)).adherence.sevenDays.overall).toEqual({
      expectedCount: 1,
      completedCount: 1,
      percentage: 100,
    });
  });

  it('leaves out a supplement that was deleted on the day it was added', async () => {
    const user = await server.createSubscriber();
    await user.delete(`/supplements/${await createSupplement(user)}`);

    expect(await fetchTrends(user)).toMatchObject({
      startMarkers: [],
      adherence: { sevenDays: { supplements: [] } },
    });
  });
});
