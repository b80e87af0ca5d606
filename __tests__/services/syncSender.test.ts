import { createFakeClock, createFakePlatform } from '../support/fakePlatform';
import { createFakeSyncServer, startDevice } from '../support/fakeSyncServer';
import { createErrorHandler, mockApi } from '../support/mockApi';
import {
  buildCheckIn,
  buildCheckInWrite,
  buildHabitLogWrite,
  buildSupplementLogWrite,
} from '../support/trackingBuilders';

const OTHER_SESSION = { accountId: 'second-account', token: 'second-token' };

function startServer(overrides = {}, deliverRequest = undefined) {
  const { records, handlers } = createFakeSyncServer(deliverRequest);
  return { records, requests: mockApi({ ...handlers, ...overrides }) };
}

function failCheckIns(status, body) {
  return startServer({ 'POST /checkins': createErrorHandler(status, body) });
}

async function startDeviceWithCheckIn(overrides = {}) {
  const device = await startDevice();
  await device.enqueueWrite(buildCheckInWrite(overrides));
  return device;
}

it('sends a write that was queued before a restart', async () => {
  const { records } = startServer();
  const { platform } = await startDeviceWithCheckIn({ pain: 4 });

  await (await startDevice(platform)).sendQueue();

  expect(records.get('2027-01-15').pain).toBe(4);
});

it("sends Monday's check-in on Friday with its time and zone of entry", async () => {
  const { requests } = startServer();
  const clock = createFakeClock('2027-01-11T01:00:00Z', 'Asia/Tokyo');
  const device = await startDevice(createFakePlatform({ clock }));
  await device.enqueueWrite(buildCheckInWrite({ date: '2027-01-11' }));

  Object.assign(clock, {
    time: '2027-01-15T20:00:00Z',
    timezone: 'America/Los_Angeles',
  });
  await device.sendQueue();

  expect(requests[0].body).toMatchObject({
    date: '2027-01-11',
    updatedAt: '2027-01-11T01:00:00.000Z',
    timezone: 'Asia/Tokyo',
  });
});

it('sends only the last whole value of a log', async () => {
  const { requests } = startServer();
  const device = await startDevice();
  await device.enqueueWrite(buildSupplementLogWrite({ taken: true }));
  await device.enqueueWrite(buildSupplementLogWrite({ taken: false }));

  await device.sendQueue();

  expect(requests[0].body.items).toMatchObject([{ taken: false }]);
});

it('splits 201 logs into batches of at most 200', async () => {
  const { requests } = startServer();
  const device = await startDevice();
  for (let index = 0; index < 201; index += 1) {
    await device.enqueueWrite(
      buildHabitLogWrite({ planItemId: `item-${index}` }),
    );
  }

  await device.sendQueue();

  expect(requests.map(({ body }) => body.items.length)).toEqual([200, 1]);
});

it('shares one request between concurrent sends', async () => {
  const { requests } = startServer();
  const device = await startDeviceWithCheckIn();

  await Promise.all([device.sendQueue(), device.sendQueue()]);

  expect(requests).toHaveLength(1);
});

it('ends with pain 6 on both sides when 4 is edited in flight', async () => {
  const device = await startDeviceWithCheckIn({ pain: 4 });
  const { records, requests } = startServer({}, async processRequest => {
    if (requests.length === 1) {
      await device.enqueueWrite(buildCheckInWrite({ pain: 6 }));
    }
    return processRequest();
  });

  await device.sendQueue();

  expect(records.get('2027-01-15').pain).toBe(6);
  expect(device.getQueue()).toMatchObject({
    pendingWrites: [],
    syncedWrites: [{ pain: 6 }],
  });
});

describe('a phone that is an hour fast', () => {
  const startFastDevice = () =>
    startDevice(
      createFakePlatform({ clock: createFakeClock('2027-01-15T10:00:00Z') }),
    );
  const correctClock = ({ clock }) =>
    clock.recordServerTime(
      new Date('2027-01-15T09:00:00Z'),
      clock.getDeviceTimeMs(),
    );

  it("loses to another phone's later edit", async () => {
    const { records } = startServer();
    const device = await startFastDevice();
    await correctClock(device);
    await device.enqueueWrite(buildCheckInWrite({ pain: 2 }));
    records.set(
      '2027-01-15',
      buildCheckIn({ pain: 5, updatedAt: '2027-01-15T09:10:00.000Z' }),
    );

    await device.sendQueue();

    expect(device.getQueue().syncedWrites).toMatchObject([{ pain: 5 }]);
  });

  it('keeps its own edits in order when its clock is corrected', async () => {
    const { records } = startServer();
    const device = await startFastDevice();
    await device.enqueueWrite(buildCheckInWrite({ pain: 2 }));
    await device.sendQueue();
    await correctClock(device);

    await device.enqueueWrite(buildCheckInWrite({ pain: 3 }));
    await device.sendQueue();

    expect(records.get('2027-01-15').pain).toBe(3);
  });
});

describe('a rejected write', () => {
  it('stays with its reason while the rest of its batch is stored', async () => {
    startServer({
      'POST /supplement-logs/sync': {
        results: [
          {
            status: 'rejected',
            code: 'not_found',
            message: 'Not in your routine.',
          },
          { status: 'stored', date: '2027-01-15', log: {} },
        ],
      },
    });
    const device = await startDevice();
    await device.enqueueWrite(buildSupplementLogWrite({ entryId: 'unknown' }));
    await device.enqueueWrite(buildSupplementLogWrite({ entryId: 'known' }));

    await device.sendQueue();

    expect(device.getQueue()).toMatchObject({
      pendingWrites: [],
      syncedWrites: [{ entryId: 'known' }],
      rejectedWrites: [
        { write: { entryId: 'unknown' }, reason: 'Not in your routine.' },
      ],
    });
  });

  it("keeps the warning of a rejected check-in's note", async () => {
    failCheckIns(402, {
      code: 'subscription_required',
      message: 'Not subscribed.',
      doctorNotice: { message: 'Please see a doctor.' },
    });
    const device = await startDeviceWithCheckIn();

    await device.sendQueue();

    expect(device.getQueue()).toMatchObject({
      unreadNotices: [{ notice: { message: 'Please see a doctor.' } }],
      rejectedWrites: [{ reason: 'Not subscribed.' }],
    });
  });
});

describe('a failed request', () => {
  it.each([
    [429, { code: 'rate_limited' }],
    [503, { code: 'database_unavailable' }],
    [404, '<html>Proxy error</html>'],
  ])('leaves its write pending after status %i', async (status, body) => {
    failCheckIns(status, body);
    const device = await startDeviceWithCheckIn();

    expect(await device.sendQueue()).toBe(false);
    expect(device.getQueue().pendingWrites).toHaveLength(1);
  });

  it('does not block another request', async () => {
    const { records } = failCheckIns(500, { code: 'internal_error' });
    const device = await startDeviceWithCheckIn();
    await device.enqueueWrite(buildHabitLogWrite());

    await device.sendQueue();

    expect([...records.keys()]).toEqual(['2027-01-15/walk-item']);
  });
});

describe('the end of a session', () => {
  it.each([
    ['the same account', undefined, 1],
    ['another account', OTHER_SESSION, 0],
  ])(
    'after a 401, gives %s only its own writes',
    async (_name, session, expectedCount) => {
      failCheckIns(401, { code: 'unauthenticated' });
      const device = await startDeviceWithCheckIn();
      await device.sendQueue();

      const nextDevice = await startDevice(device.platform, session);

      expect(nextDevice.getQueue().pendingWrites).toHaveLength(expectedCount);
    },
  );

  it("sends nothing with the next account's token", async () => {
    const { requests } = startServer();
    const device = await startDeviceWithCheckIn();
    await device.sessionStore.endSession('expired');
    await device.sessionStore.startSession(OTHER_SESSION);

    await device.sendQueue();

    expect(requests).toEqual([]);
  });

  it('stores no response that arrives after sign-out', async () => {
    const device = await startDeviceWithCheckIn();
    startServer({}, async processRequest => {
      await device.sessionStore.endSession('signedOut');
      return processRequest();
    });

    await device.sendQueue();

    expect(device.getQueue()).toMatchObject({
      pendingWrites: [],
      syncedWrites: [],
    });
  });
});
