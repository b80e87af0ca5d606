import { CHECK_IN_HISTORY_DAY_COUNT } from '../constants/checkIn';
import type {
  CheckInWriteInput,
  DoctorNotice,
  HabitLogWriteInput,
  SupplementLogWriteInput,
} from '../types/api.generated';
import { countDaysBetween, type IsoDate } from './dates';

type EntryStamp = Pick<CheckInWriteInput, 'updatedAt' | 'timezone'>;

/** The whole value of one record, as a screen submits it. */
export type NewWrite =
  | ({ kind: 'checkIn'; doctorNotice?: DoctorNotice | null } & Omit<
      CheckInWriteInput,
      keyof EntryStamp
    >)
  | ({ kind: 'supplementLog' } & Omit<
      Required<SupplementLogWriteInput>,
      keyof EntryStamp
    >)
  | ({ kind: 'habitLog'; title: string } & Omit<
      HabitLogWriteInput,
      keyof EntryStamp
    >);

export type QueuedWrite = NewWrite & EntryStamp;
export type WriteKind = QueuedWrite['kind'];
export type WriteOfKind<Kind extends WriteKind> = Extract<
  QueuedWrite,
  { kind: Kind }
>;

export interface RejectedWrite {
  write: QueuedWrite;
  reason: string;
}

export type WriteResult = { doctorNotice: DoctorNotice | null } & (
  | { status: 'stored'; write: QueuedWrite; storedWrite: QueuedWrite }
  | ({ status: 'rejected' } & RejectedWrite)
);

/** A warning about a check-in's note, until the user acknowledges it. */
export interface UnreadNotice {
  date: IsoDate;
  note: string;
  notice: DoctorNotice;
}

/** Each list holds at most one element for each record. */
export interface SyncQueue {
  pendingWrites: QueuedWrite[];
  /** The server's value after each sync. It covers for a query cache that is older than the sync. */
  syncedWrites: QueuedWrite[];
  rejectedWrites: RejectedWrite[];
  unreadNotices: UnreadNotice[];
}

/** The writes that screens merge into fetched data. */
export type LocalWrites = Pick<SyncQueue, 'pendingWrites' | 'syncedWrites'>;

export const EMPTY_QUEUE: SyncQueue = {
  pendingWrites: [],
  syncedWrites: [],
  rejectedWrites: [],
  unreadNotices: [],
};

/** A synced write is kept for as long as a screen can show its date. */
const RETENTION_DAY_COUNTS: Record<WriteKind, number> = {
  checkIn: CHECK_IN_HISTORY_DAY_COUNT,
  supplementLog: 2,
  habitLog: 2,
};

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export function getRecordKey(write: NewWrite): string {
  switch (write.kind) {
    case 'checkIn':
      return write.date;
    case 'supplementLog':
      return `${write.date}/${write.entryId}`;
    case 'habitLog':
      return `${write.date}/${write.planItemId}`;
  }
}

function isSameRecord(first: NewWrite, second: NewWrite): boolean {
  return getRecordKey(first) === getRecordKey(second);
}

export function filterWrites<Kind extends WriteKind>(
  writes: QueuedWrite[],
  kind: Kind,
): WriteOfKind<Kind>[] {
  return writes.filter(
    (write): write is WriteOfKind<Kind> => write.kind === kind,
  );
}

export function selectLocalWrites(
  queue: SyncQueue,
  kinds: WriteKind[],
): LocalWrites {
  const isSelected = ({ kind }: QueuedWrite): boolean => kinds.includes(kind);
  return {
    pendingWrites: queue.pendingWrites.filter(isSelected),
    syncedWrites: queue.syncedWrites.filter(isSelected),
  };
}

export function removeRejection(queue: SyncQueue, write: NewWrite): SyncQueue {
  return {
    ...queue,
    rejectedWrites: queue.rejectedWrites.filter(
      rejected => !isSameRecord(rejected.write, write),
    ),
  };
}

export function removeNotice(queue: SyncQueue, date: IsoDate): SyncQueue {
  return {
    ...queue,
    unreadNotices: queue.unreadNotices.filter(unread => unread.date !== date),
  };
}

/** Replaces the record's pending write. Its `updatedAt` strictly increases, even when `now` has moved back. */
export function addWrite(
  queue: SyncQueue,
  write: NewWrite,
  now: Date,
  timezone: string,
): SyncQueue {
  const minimumTimesMs = [...queue.pendingWrites, ...queue.syncedWrites]
    .filter(earlier => isSameRecord(earlier, write))
    .map(earlier => Date.parse(earlier.updatedAt) + 1);
  const updatedAt = new Date(
    Math.max(now.getTime(), ...minimumTimesMs),
  ).toISOString();

  return {
    ...removeRejection(queue, write),
    pendingWrites: [
      ...queue.pendingWrites.filter(pending => !isSameRecord(pending, write)),
      { ...write, updatedAt, timezone },
    ],
  };
}

function addNotice(
  queue: SyncQueue,
  { write, doctorNotice }: WriteResult,
): SyncQueue {
  const syncedCheckIn = filterWrites(queue.syncedWrites, 'checkIn').find(
    ({ date }) => date === write.date,
  );
  if (
    write.kind !== 'checkIn' ||
    doctorNotice === null ||
    doctorNotice.message === syncedCheckIn?.doctorNotice?.message
  ) {
    return queue;
  }
  const { unreadNotices } = removeNotice(queue, write.date);
  return {
    ...queue,
    unreadNotices: [
      ...unreadNotices,
      { date: write.date, note: write.note, notice: doctorNotice },
    ],
  };
}

/** Settles the write that was sent. An edit made while it was in flight stays pending. */
export function applyResult(queue: SyncQueue, result: WriteResult): SyncQueue {
  const { write } = result;
  const pendingWrites = queue.pendingWrites.filter(
    pending =>
      !isSameRecord(pending, write) || pending.updatedAt !== write.updatedAt,
  );
  const settledQueue = { ...addNotice(queue, result), pendingWrites };

  if (result.status === 'stored') {
    const otherWrites = queue.syncedWrites.filter(
      synced => !isSameRecord(synced, write),
    );
    return {
      ...settledQueue,
      syncedWrites: [...otherWrites, result.storedWrite],
    };
  }
  const isSuperseded = pendingWrites.length === queue.pendingWrites.length;
  if (isSuperseded) {
    return settledQueue;
  }
  return {
    ...settledQueue,
    rejectedWrites: [...queue.rejectedWrites, { write, reason: result.reason }],
  };
}

export function pruneSyncedWrites(queue: SyncQueue, today: IsoDate): SyncQueue {
  return {
    ...queue,
    syncedWrites: queue.syncedWrites.filter(
      ({ kind, date }) =>
        countDaysBetween(date, today) <= RETENTION_DAY_COUNTS[kind],
    ),
  };
}

export function getRetryDelayMs(retryIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}
