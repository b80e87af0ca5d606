import {
  filterWrites,
  type QueuedWrite,
  type WriteOfKind,
  type WriteResult,
} from '../helpers/syncQueue';
import type {
  HabitLogSyncResponse,
  SupplementLogSyncResponse,
} from '../types/api.generated';
import { ApiError } from './apiError';
import { saveCheckIn } from './checkIn.service';
import { syncHabitLogs, syncSupplementLogs } from './dailyLog.service';

const MAX_BATCH_SIZE = 200;

/** Whether the server refused the value itself. Every other failure is retried. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    (error.code === 'validation_failed' ||
      error.code === 'subscription_required')
  );
}

function convertToRejection(write: QueuedWrite, error: ApiError): WriteResult {
  const [fieldMessage] = Object.values(error.fields);
  return {
    status: 'rejected',
    write,
    reason: fieldMessage ?? error.message,
    doctorNotice: error.doctorNotice,
  };
}

async function sendCheckIn(
  write: WriteOfKind<'checkIn'>,
): Promise<WriteResult[]> {
  try {
    const checkIn = await saveCheckIn(write);
    const { doctorNotice } = checkIn;
    return [
      {
        status: 'stored',
        write,
        storedWrite: { ...write, ...checkIn },
        doctorNotice,
      },
    ];
  } catch (error) {
    if (isRejection(error)) {
      return [convertToRejection(write, error)];
    }
    throw error;
  }
}

async function sendLogs<Write extends QueuedWrite>(
  writes: Write[],
  syncLogs: (
    items: Write[],
  ) => Promise<SupplementLogSyncResponse | HabitLogSyncResponse>,
): Promise<WriteResult[]> {
  if (writes.length === 0) {
    return [];
  }
  const batch = writes.slice(0, MAX_BATCH_SIZE);
  const { results } = await syncLogs(batch);
  return batch.map((write, index) => {
    const result = results[index];
    if (result === undefined) {
      throw new Error(
        `Expected ${batch.length} sync results, received ${results.length}`,
      );
    }
    return result.status === 'stored'
      ? {
          status: 'stored',
          write,
          storedWrite: { ...write, ...result.log },
          doctorNotice: null,
        }
      : {
          status: 'rejected',
          write,
          reason: result.message,
          doctorNotice: null,
        };
  });
}

/** Starts one request for each check-in in `writes`, and one batch for each kind of log. */
export function startSyncRequests(
  writes: QueuedWrite[],
): Promise<WriteResult[]>[] {
  return [
    ...filterWrites(writes, 'checkIn').map(sendCheckIn),
    sendLogs(filterWrites(writes, 'supplementLog'), syncSupplementLogs),
    sendLogs(filterWrites(writes, 'habitLog'), syncHabitLogs),
  ];
}
