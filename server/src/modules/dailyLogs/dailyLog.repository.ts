import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { DateRange, IsoDate } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { dailyLogs } from '../../database/schema/dailyLogs.ts';
import type { DailyLog } from './dailyLog.schemas.ts';

const getRangeQuery = definePreparedQuery(database =>
  database
    .select()
    .from(dailyLogs)
    .where(
      and(
        eq(dailyLogs.userId, sql.placeholder('userId')),
        between(
          dailyLogs.date,
          sql.placeholder('startDate'),
          sql.placeholder('endDate'),
        ),
      ),
    )
    .orderBy(dailyLogs.date)
    .prepare('select_daily_logs_in_range'),
);

function decryptDailyLog(
  cipher: RecordCipher,
  row: typeof dailyLogs.$inferSelect,
): DailyLog {
  return { date: row.date, ...cipher.decrypt(row.logs) };
}

async function selectDailyLogs(
  { database, cipher, userId }: UserContext,
  condition?: SQL,
): Promise<DailyLog[]> {
  const rows = await database
    .select()
    .from(dailyLogs)
    .where(and(eq(dailyLogs.userId, userId), condition))
    .orderBy(dailyLogs.date);
  return rows.map(row => decryptDailyLog(cipher, row));
}

/** Returns the dates in `range` that have a log, oldest first. */
export async function listDailyLogs(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<DailyLog[]> {
  const rows = await getRangeQuery(database).execute({ ...range, userId });
  return rows.map(row => decryptDailyLog(cipher, row));
}

export function listDailyLogsByDate(
  context: UserContext,
  dates: IsoDate[],
): Promise<DailyLog[]> {
  return selectDailyLogs(context, inArray(dailyLogs.date, dates));
}

export function listAllDailyLogs(context: UserContext): Promise<DailyLog[]> {
  return selectDailyLogs(context);
}

/** Replaces all logs of `date`. Concurrent callers must hold the user lock. */
export async function upsertDailyLog(
  { database, cipher, userId }: UserContext,
  { date, supplementLogs, habitLogs }: DailyLog,
): Promise<void> {
  const logs = cipher.encrypt({ supplementLogs, habitLogs });
  await database
    .insert(dailyLogs)
    .values({ userId, date, logs })
    .onConflictDoUpdate({
      target: [dailyLogs.userId, dailyLogs.date],
      set: { logs },
    });
}
