import { describe, expect, it } from 'vitest';
import { listAllCheckIns } from '../../src/modules/checkIns/checkIn.repository.ts';
import { calculateSupplementAdherence } from '../../src/modules/dailyLogs/adherence.ts';
import {
  listAllDailyLogs,
  listDailyLogs,
} from '../../src/modules/dailyLogs/dailyLog.repository.ts';
import {
  listAllSupplementEntries,
  listSupplementEntries,
} from '../../src/modules/supplements/supplementEntry.repository.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  buildSupplementLogWrite,
  createSupplement,
  loadUserContext,
  syncSupplementLogs,
} from '../support/trackingBuilders.ts';

const server = await createTestServer();

/** Adds a supplement on Thursday, logs two days, and deletes it on the next Wednesday. */
async function createHistory() {
  server.clock.setTime('2027-01-07T12:00:00Z');
  const user = await server.createSubscriber();
  const entryId = await createSupplement(user);
  server.clock.setTime('2027-01-13T12:00:00Z');
  for (const date of ['2027-01-07', '2027-01-08']) {
    await user.post('/checkins', buildCheckInWrite({ date }));
    await syncSupplementLogs(user, buildSupplementLogWrite(entryId, { date }));
  }
  await user.delete(`/supplements/${entryId}`);
  return loadUserContext(server, user);
}

describe('the history after a supplement is deleted', () => {
  it("keeps last week's adherence at 50 percent", async () => {
    const context = await createHistory();
    const range = { startDate: '2027-01-04', endDate: '2027-01-10' };
    const [entry] = await listSupplementEntries(context, range);
    const dailyLogs = await listDailyLogs(context, range);

    const adherence = calculateSupplementAdherence(entry, dailyLogs, {
      range,
      pausedRanges: [],
      today: context.today,
    });

    expect(adherence.percentage).toBe(50);
  });

  it.each([
    ['check-ins', listAllCheckIns, 2],
    ['daily logs', listAllDailyLogs, 2],
    ['supplement entries', listAllSupplementEntries, 1],
  ])(
    "lists exactly the user's own %s",
    async (_, listRecords, expectedCount) => {
      await createHistory();
      const context = await createHistory();

      expect(await listRecords(context)).toHaveLength(expectedCount);
    },
  );
});
