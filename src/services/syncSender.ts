import { getLocalDate } from '../helpers/dates';
import {
  applyResult,
  pruneSyncedWrites,
  type WriteResult,
} from '../helpers/syncQueue';
import type { Session } from '../storage/sessionStore';
import { getSyncQueueKey } from '../storage/syncQueueKey';
import type { Runtime } from './runtime';
import { startSyncRequests } from './syncRequests';

const activeRuns = new WeakMap<Session, Promise<boolean>>();

async function storeResults(
  { storage, sessionStore, clock }: Runtime,
  session: Session,
  results: WriteResult[],
): Promise<void> {
  // A response that arrives after sign-out must not recreate the erased queue.
  if (results.length === 0 || sessionStore.getSession() !== session) {
    return;
  }
  const today = getLocalDate(clock.getCurrentTime(), clock.getTimezone());
  await storage.updateValue(getSyncQueueKey(session.accountId), queue =>
    pruneSyncedWrites(results.reduce(applyResult, queue), today),
  );
}

async function drainQueue(
  runtime: Runtime,
  session: Session,
): Promise<boolean> {
  // Requests carry the current session's token, so they stop when `session` ends.
  while (runtime.sessionStore.getSession() === session) {
    const { pendingWrites } = runtime.storage.getValue(
      getSyncQueueKey(session.accountId),
    );
    if (pendingWrites.length === 0) {
      return true;
    }
    const outcomes = await Promise.allSettled(
      startSyncRequests(pendingWrites).map(async request =>
        storeResults(runtime, session, await request),
      ),
    );
    if (outcomes.some(({ status }) => status === 'rejected')) {
      return false;
    }
  }
  return false;
}

/** Sends until nothing is pending (true) or a request fails (false). Concurrent calls share one run. */
export function sendPendingWrites(
  runtime: Runtime,
  session: Session,
): Promise<boolean> {
  const run =
    activeRuns.get(session) ??
    drainQueue(runtime, session).finally(() => activeRuns.delete(session));
  activeRuns.set(session, run);
  return run;
}
