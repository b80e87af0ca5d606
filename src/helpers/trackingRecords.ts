import type {
  CheckIn,
  CheckInList,
  DailyLogList,
} from '../types/api.generated';
import type { IsoDate } from './dates';
import { filterWrites, type LocalWrites, type QueuedWrite } from './syncQueue';

interface SyncState {
  /** True while the value is saved only on this device. */
  isPending: boolean;
}

type CheckInValue = Omit<CheckIn, 'id' | 'createdAt'>;

export type CheckInRecord = CheckInValue & SyncState;

export interface CheckInHistory extends Omit<CheckInList, 'checkIns'> {
  /** Oldest first. */
  checkIns: CheckInRecord[];
}

interface LogValue {
  date: IsoDate;
  /** A supplement entry's id, or a habit's plan item id. */
  itemId: string;
  isCompleted: boolean;
  updatedAt: string;
}

/** A supplement log or a habit log. */
export type LogRecord = LogValue & SyncState;

/** For each key, returns the pending value, or else the newest value that the server has confirmed. */
function mergeValues<Value extends { updatedAt: string }>(
  confirmedValues: Value[],
  pendingValues: Value[],
  getKey: (value: Value) => string,
): (Value & SyncState)[] {
  const recordByKey = new Map<string, Value & SyncState>();
  for (const value of confirmedValues) {
    const current = recordByKey.get(getKey(value));
    if (current === undefined || value.updatedAt >= current.updatedAt) {
      recordByKey.set(getKey(value), { ...value, isPending: false });
    }
  }
  for (const value of pendingValues) {
    recordByKey.set(getKey(value), { ...value, isPending: true });
  }
  return [...recordByKey.values()];
}

function listCheckInValues(writes: QueuedWrite[]): CheckInValue[] {
  return filterWrites(writes, 'checkIn').map(write => ({
    doctorNotice: null,
    ...write,
  }));
}

export function mergeCheckIns(
  list: CheckInList,
  { pendingWrites, syncedWrites }: LocalWrites,
): CheckInHistory {
  const checkIns = mergeValues(
    [...listCheckInValues(syncedWrites), ...list.checkIns],
    listCheckInValues(pendingWrites),
    ({ date }) => date,
  ).sort((first, second) => (first.date < second.date ? -1 : 1));
  return { ...list, checkIns };
}

function convertToLogValue(
  date: IsoDate,
  log: { updatedAt: string } & (
    { entryId: string; taken: boolean } | { planItemId: string; done: boolean }
  ),
): LogValue {
  const { updatedAt } = log;
  return 'entryId' in log
    ? { date, updatedAt, itemId: log.entryId, isCompleted: log.taken }
    : { date, updatedAt, itemId: log.planItemId, isCompleted: log.done };
}

function listLogValues(writes: QueuedWrite[]): LogValue[] {
  return writes.flatMap(write =>
    write.kind === 'checkIn' ? [] : convertToLogValue(write.date, write),
  );
}

export function mergeDailyLogs(
  list: DailyLogList,
  { pendingWrites, syncedWrites }: LocalWrites,
): LogRecord[] {
  const fetchedValues = list.dailyLogs.flatMap(
    ({ date, supplementLogs, habitLogs }) =>
      [...supplementLogs, ...habitLogs].map(log =>
        convertToLogValue(date, log),
      ),
  );
  return mergeValues(
    [...listLogValues(syncedWrites), ...fetchedValues],
    listLogValues(pendingWrites),
    ({ date, itemId }) => `${date}/${itemId}`,
  );
}

export function findCheckIn(
  history: CheckInHistory,
  date: IsoDate,
): CheckInRecord | undefined {
  return history.checkIns.find(checkIn => checkIn.date === date);
}

export function findLog(
  logs: LogRecord[],
  date: IsoDate,
  itemId: string,
): LogRecord | undefined {
  return logs.find(log => log.date === date && log.itemId === itemId);
}
