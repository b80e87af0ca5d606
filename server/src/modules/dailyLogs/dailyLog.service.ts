import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import { listEntitlementPeriods } from '../entitlements/entitlement.repository.ts';
import { getCurrentRange, resolveRange } from '../sync/readRange.ts';
import type { QueuedWrite, SyncResult } from '../sync/sync.schemas.ts';
import {
  clampUpdatedAt,
  createRejection,
  findRejection,
} from '../sync/syncRules.ts';
import {
  listDailyLogs,
  listDailyLogsByDate,
  upsertDailyLog,
} from './dailyLog.repository.ts';
import type { DailyLog, DailyLogList } from './dailyLog.schemas.ts';

/** Updates `dailyLog` in place and returns the merged log, or null when the item of `write` is unknown. */
type MergeWrite<Write, Log> = (dailyLog: DailyLog, write: Write) => Log | null;

export async function getDailyLogList(
  context: UserContext,
  query: Partial<DateRange>,
): Promise<DailyLogList> {
  const range = resolveRange(query, getCurrentRange(context.today));
  return { ...range, dailyLogs: await listDailyLogs(context, range) };
}

function applyWrite<Write extends QueuedWrite, Log>(
  dailyLogByDate: Map<string, DailyLog>,
  write: Write,
  mergeWrite: MergeWrite<Write, Log>,
): SyncResult<Log> {
  const { date } = write;
  const dailyLog = dailyLogByDate.get(date) ?? {
    date,
    supplementLogs: [],
    habitLogs: [],
  };
  const log = mergeWrite(dailyLog, write);
  if (log === null) {
    return createRejection('not_found');
  }
  dailyLogByDate.set(date, dailyLog);
  return { status: 'stored', date, log };
}

/** Merges the acceptable `items` in one transaction, and returns a result for each item in order. */
export async function syncDailyLogs<Write extends QueuedWrite, Log>(
  context: UserContext,
  items: (Write | null)[],
  mergeWrite: MergeWrite<Write, Log>,
): Promise<{ results: SyncResult<Log>[] }> {
  const entitlementPeriods = await listEntitlementPeriods(context);
  const dates = items.flatMap(item => item?.date ?? []);

  return runWithUserLock(context, async lockedContext => {
    const dailyLogs = await listDailyLogsByDate(lockedContext, dates);
    const dailyLogByDate = new Map(dailyLogs.map(log => [log.date, log]));
    const results = items.map(item => {
      if (item === null) {
        return createRejection('invalid_item');
      }
      const write = clampUpdatedAt(item, context.now);
      return (
        findRejection(write, entitlementPeriods) ??
        applyWrite(dailyLogByDate, write, mergeWrite)
      );
    });
    for (const dailyLog of dailyLogByDate.values()) {
      await upsertDailyLog(lockedContext, dailyLog);
    }
    return { results };
  });
}
