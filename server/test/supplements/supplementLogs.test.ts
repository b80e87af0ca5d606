import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildSupplementLogWrite,
  buildSupplementWrite,
  createSupplement,
  fetchDailyLog,
  syncSupplementLogs,
} from '../support/trackingBuilders.ts';

const server = await createTestServer();

async function createUserWithEntry() {
  const user = await server.createSubscriber();
  return { user, entryId: await createSupplement(user) };
}

function editDose(user, entryId, dose) {
  return user.put(`/supplements/${entryId}`, buildSupplementWrite({ dose }));
}

describe('POST /supplement-logs/sync', () => {
  it('returns the stored log', async () => {
    const { user, entryId } = await createUserWithEntry();

    const results = await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId),
    );

    expect(results).toEqual([
      {
        status: 'stored',
        date: '2027-01-01',
        log: {
          entryId,
          taken: true,
          name: 'Psyllium',
          dose: '5 g',
          updatedAt: '2027-01-01T12:00:00.000Z',
        },
      },
    ]);
  });

  it.each([
    [{ taken: 'yes' }, 'invalid_item'],
    [{ timezone: 'Mars/Olympus' }, 'invalid_item'],
    [{ date: '2027-01-05' }, 'date_out_of_range'],
    [{ date: '2026-12-20' }, 'subscription_required'],
    [{ entryId: '7b0c5a52-6f0e-4f6b-9d53-0d6f4c1a2b3c' }, 'not_found'],
  ])(
    'rejects %j as %s without blocking the next item',
    async (overrides, code) => {
      const { user, entryId } = await createUserWithEntry();

      const results = await syncSupplementLogs(
        user,
        buildSupplementLogWrite(entryId, overrides),
        buildSupplementLogWrite(entryId),
      );

      expect(results).toMatchObject([
        { status: 'rejected', code, message: expect.any(String) },
        { status: 'stored' },
      ]);
    },
  );

  it('reports the final value for every item of the same log', async () => {
    const { user, entryId } = await createUserWithEntry();

    const results = await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId, { updatedAt: '2027-01-01T11:59:00Z' }),
      buildSupplementLogWrite(entryId, { taken: false }),
    );

    expect(results.map(result => result.log.taken)).toEqual([false, false]);
  });

  it('accepts an uppercase id', async () => {
    const { user, entryId } = await createUserWithEntry();

    const [result] = await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId.toUpperCase()),
    );

    expect(result.status).toBe('stored');
  });

  it("stores nothing for another user's entry", async () => {
    const { user, entryId } = await createUserWithEntry();
    const otherUser = await server.createSubscriber();

    await syncSupplementLogs(otherUser, buildSupplementLogWrite(entryId));

    expect(await fetchDailyLog(user)).toBeUndefined();
    expect(await fetchDailyLog(otherUser)).toBeUndefined();
  });

  it('keeps an offline log of an entry that was deleted meanwhile', async () => {
    const { user, entryId } = await createUserWithEntry();
    await user.delete(`/supplements/${entryId}`);
    server.clock.setTime('2027-01-05T12:00:00Z');

    await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId, { date: '2027-01-03' }),
    );

    expect(await fetchDailyLog(user, '2027-01-03')).toMatchObject({
      supplementLogs: [{ entryId, taken: true }],
    });
  });

  it('keeps the dose of a log that is replayed after a dose edit', async () => {
    const { user, entryId } = await createUserWithEntry();
    await syncSupplementLogs(user, buildSupplementLogWrite(entryId));
    await editDose(user, entryId, '10 g');

    const [result] = await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId),
    );

    expect(result.log.dose).toBe('5 g');
  });

  it('records the dose at the time of entry for a log that syncs after a dose edit', async () => {
    const { user, entryId } = await createUserWithEntry();
    const entrySnapshot = { name: 'Psyllium', dose: '5 g' };
    await editDose(user, entryId, '10 g');

    const [result] = await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId, { entrySnapshot }),
    );

    expect(result.log.dose).toBe('5 g');
  });

  it.each([
    [0, 200],
    [200, 200],
    [201, 422],
  ])('answers %i items with %i', async (length, expectedStatus) => {
    const { user, entryId } = await createUserWithEntry();
    const items = Array.from({ length }, () =>
      buildSupplementLogWrite(entryId),
    );

    const { status } = await user.post('/supplement-logs/sync', { items });

    expect(status).toBe(expectedStatus);
  });

  it('stores no supplement detail as plain text', async () => {
    const { user, entryId } = await createUserWithEntry();

    await syncSupplementLogs(user, buildSupplementLogWrite(entryId));

    expect(await dumpDatabase(server.database)).not.toMatch(
      /Psyllium|morning|taken/,
    );
  });
});

describe('GET /daily-logs', () => {
  it('defaults to yesterday through tomorrow', async () => {
    const user = await server.createSubscriber();

    const { body } = await user.get('/daily-logs');

    expect(body).toEqual({
      startDate: '2026-12-31',
      endDate: '2027-01-02',
      dailyLogs: [],
    });
  });

  it('shows an edited dose in later logs only', async () => {
    const { user, entryId } = await createUserWithEntry();
    await syncSupplementLogs(user, buildSupplementLogWrite(entryId));
    server.clock.setTime('2027-01-02T12:00:00Z');
    await editDose(user, entryId, '10 g');
    await syncSupplementLogs(
      user,
      buildSupplementLogWrite(entryId, { date: '2027-01-02' }),
    );

    const { body } = await user.get('/daily-logs');

    expect(body.dailyLogs).toMatchObject([
      { date: '2027-01-01', supplementLogs: [{ dose: '5 g' }] },
      { date: '2027-01-02', supplementLogs: [{ dose: '10 g' }] },
    ]);
  });
});
