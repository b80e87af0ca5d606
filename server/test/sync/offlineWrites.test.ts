import { describe, expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  buildHabitLogWrite,
  buildSupplementLogWrite,
  createSupplement,
  fetchDailyLog,
  insertPlanItem,
} from '../support/trackingBuilders.ts';

const server = await createTestServer();

const OLDER = { updatedAt: '2027-01-01T11:58:00.000Z' };
const NEWER = { updatedAt: '2027-01-01T11:59:00.000Z' };

async function syncItem(user, url, item) {
  const { body } = await user.post(url, { items: [item] });
  return body.results[0].code ?? 'stored';
}

/** Each client's `sendWrite` returns `stored` or the code of the rejection. */
const RECORD_TYPES = [
  {
    name: 'check-in',
    original: { pain: 4 },
    edited: { pain: 6 },
    createClient: async user => ({
      sendWrite: async overrides => {
        const { body } = await user.post(
          '/checkins',
          buildCheckInWrite(overrides),
        );
        return body.code ?? 'stored';
      },
      listRecords: async () => (await user.get('/checkins')).body.checkIns,
    }),
  },
  {
    name: 'supplement log',
    original: { taken: true },
    edited: { taken: false },
    createClient: async user => {
      const id = await createSupplement(user);
      return {
        sendWrite: overrides =>
          syncItem(
            user,
            '/supplement-logs/sync',
            buildSupplementLogWrite(id, overrides),
          ),
        listRecords: async () => (await fetchDailyLog(user)).supplementLogs,
      };
    },
  },
  {
    name: 'habit log',
    original: { done: true },
    edited: { done: false },
    createClient: async user => {
      const id = await insertPlanItem(server, user);
      return {
        sendWrite: overrides =>
          syncItem(user, '/habit-logs/sync', buildHabitLogWrite(id, overrides)),
        listRecords: async () => (await fetchDailyLog(user)).habitLogs,
      };
    },
  },
];

describe.each(RECORD_TYPES)(
  'a queued $name',
  ({ original, edited, createClient }) => {
    async function createSubscriberClient() {
      return createClient(await server.createSubscriber());
    }

    it('adds no record when replayed', async () => {
      const client = await createSubscriberClient();

      await client.sendWrite(original);
      await client.sendWrite(original);

      expect(await client.listRecords()).toMatchObject([original]);
    });

    it('replaces an older value', async () => {
      const client = await createSubscriberClient();

      await client.sendWrite({ ...original, ...OLDER });
      await client.sendWrite({ ...edited, ...NEWER });

      expect(await client.listRecords()).toMatchObject([edited]);
    });

    it('keeps a newer value that arrived first', async () => {
      const client = await createSubscriberClient();

      await client.sendWrite({ ...edited, ...NEWER });
      await client.sendWrite({
        ...original,
        updatedAt: '2027-01-01T20:58:00+09:00',
      });

      expect(await client.listRecords()).toMatchObject([edited]);
    });

    it('ends as the edit made while the first request is in flight', async () => {
      const client = await createSubscriberClient();

      await Promise.all([
        client.sendWrite({ ...original, ...OLDER }),
        client.sendWrite({ ...edited, ...NEWER }),
        client.sendWrite({ ...original, ...OLDER }),
      ]);

      expect(await client.listRecords()).toMatchObject([edited]);
    });

    it('cannot block a later edit with a future updatedAt', async () => {
      const client = await createSubscriberClient();
      await client.sendWrite({
        ...original,
        updatedAt: '2027-01-01T13:00:00Z',
      });
      server.clock.setTime('2027-01-01T12:01:00Z');

      await client.sendWrite({ ...edited, updatedAt: '2027-01-01T12:01:00Z' });

      expect(await client.listRecords()).toMatchObject([edited]);
    });

    it("takes the server's time in place of a future updatedAt", async () => {
      const client = await createSubscriberClient();

      await client.sendWrite({ updatedAt: '2031-01-01T12:00:00Z' });

      expect(await client.listRecords()).toMatchObject([
        { updatedAt: '2027-01-01T12:00:00.000Z' },
      ]);
    });

    it.each([
      ['Monday', 'stored', '2027-02-01'],
      ['Thursday', 'subscription_required', '2027-02-04'],
    ])(
      'from %s, sent on Friday after a Wednesday expiry, gives %s',
      async (_, expectedOutcome, date) => {
        server.clock.setTime('2027-01-04T12:00:00Z');
        const client = await createSubscriberClient();
        server.receiptVerifier.setAutoRenewal(false);
        server.clock.setTime('2027-02-05T12:00:00Z');

        expect(await client.sendWrite({ date })).toBe(expectedOutcome);
      },
    );

    it('is accepted after a renewal that happened while offline', async () => {
      const client = await createSubscriberClient();
      server.clock.setTime('2027-02-05T12:00:00Z');

      expect(await client.sendWrite({ date: '2027-02-04' })).toBe('stored');
    });
  },
);

describe('a check-in on February 9 in Tokyo, followed by February 8 in Los Angeles', () => {
  const TOKYO_CHECK_IN = buildCheckInWrite({
    date: '2027-02-09',
    updatedAt: '2027-02-09T01:00:00+09:00',
    timezone: 'Asia/Tokyo',
  });

  async function createTraveler() {
    const user = await server.createSubscriber({ timezone: 'Asia/Tokyo' });
    server.clock.setTime(TOKYO_CHECK_IN.updatedAt);
    return user;
  }

  async function moveToLosAngeles(user) {
    server.clock.setTime('2027-02-08T19:00:00-08:00');
    await user.patch('/account', { timezone: 'America/Los_Angeles' });
  }

  it('leaves the stored row unchanged', async () => {
    const user = await createTraveler();
    const stored = await user.post('/checkins', TOKYO_CHECK_IN);
    await moveToLosAngeles(user);

    const { body } = await user.get('/checkins');

    expect(body.checkIns).toEqual([stored.body]);
  });

  it('accepts the queued row', async () => {
    const user = await createTraveler();
    await moveToLosAngeles(user);

    const { body } = await user.post('/checkins', TOKYO_CHECK_IN);

    expect(body.date).toBe('2027-02-09');
  });
});

it.each([
  ['get', '/checkins'],
  ['post', '/checkins'],
  ['get', '/daily-logs'],
  ['post', '/supplement-logs/sync'],
  ['post', '/habit-logs/sync'],
  ['get', '/supplements'],
  ['put', '/supplements/7b0c5a52-6f0e-4f6b-9d53-0d6f4c1a2b3c'],
  ['delete', '/supplements/7b0c5a52-6f0e-4f6b-9d53-0d6f4c1a2b3c'],
])(
  'answers %s %s with 402 for a user who never subscribed',
  async (method, url) => {
    const user = await server.createMember();

    const { status } = await user[method](url);

    expect(status).toBe(402);
  },
);
