import { addWrite, getRecordKey } from '../../src/helpers/syncQueue';
import { startRuntime } from '../../src/services/runtime';
import { sendPendingWrites } from '../../src/services/syncSender';
import { getSyncQueueKey } from '../../src/storage/syncQueueKey';
import { createFakePlatform } from './fakePlatform';
import { TEST_SESSION } from './testAccount';

/** Keeps the newest write of each record, as the server does. `deliverRequest` can delay, repeat or fail a request. */
export function createFakeSyncServer(
  deliverRequest = processRequest => processRequest(),
) {
  const records = new Map();

  function mergeWrite(write) {
    const key = getRecordKey(write);
    if (!records.has(key) || write.updatedAt >= records.get(key).updatedAt) {
      records.set(key, write);
    }
    return records.get(key);
  }

  function syncLogs({ body }) {
    return deliverRequest(() => ({
      results: body.items.map(item => ({
        status: 'stored',
        date: item.date,
        log: mergeWrite(item),
      })),
    }));
  }

  return {
    records,
    handlers: {
      'POST /checkins': ({ body }) =>
        deliverRequest(() => ({ ...mergeWrite(body), doctorNotice: null })),
      'POST /supplement-logs/sync': syncLogs,
      'POST /habit-logs/sync': syncLogs,
    },
  };
}

/** Starts the app's runtime without its screens. Passing the same `platform` again is a restart. */
export async function startDevice(
  platform = createFakePlatform(),
  session = TEST_SESSION,
) {
  const runtime = await startRuntime(platform);
  const { storage, clock, sessionStore } = runtime;
  const currentSession = { ...session };
  const queueKey = getSyncQueueKey(session.accountId);
  await sessionStore.startSession(currentSession);

  return {
    ...runtime,
    getQueue: () => storage.getValue(queueKey),
    sendQueue: () => sendPendingWrites(runtime, currentSession),
    enqueueWrite: write =>
      storage.updateValue(queueKey, queue =>
        addWrite(queue, write, clock.getCurrentTime(), clock.getTimezone()),
      ),
  };
}
