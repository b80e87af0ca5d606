import { randomUUID } from 'node:crypto';
import { and, eq, gte, lt, lte, max, min, sql } from 'drizzle-orm';
import {
  addDaysToDate,
  getWeekRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import {
  decryptCheckIns,
  WEEK_RANGE_CONDITION,
} from '../../database/checkInWeeks.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { getOnlyRow } from '../../database/rows.ts';
import {
  checkInStreaks,
  checkInWeeks,
} from '../../database/schema/checkIns.ts';
import type { CheckIn, CheckInList } from './checkIn.schemas.ts';

const MAX_DATE = '9999-12-31';

const getWeeksQuery = definePreparedQuery(database => {
  const streakAtStartDate = database
    .select({ startDate: checkInStreaks.startDate })
    .from(checkInStreaks)
    .where(
      and(
        eq(checkInStreaks.userId, sql.placeholder('userId')),
        lte(checkInStreaks.startDate, sql.placeholder('startDate')),
        gte(checkInStreaks.endDate, sql.placeholder('startDate')),
      ),
    );
  return database
    .select({
      checkIns: checkInWeeks.checkIns,
      streakStartDate: sql<IsoDate | null>`${streakAtStartDate}`,
    })
    .from(checkInWeeks)
    .where(WEEK_RANGE_CONDITION)
    .orderBy(checkInWeeks.startDate)
    .prepare('select_check_in_weeks');
});

const getDateBoundsQuery = definePreparedQuery(database =>
  database
    .select({
      startDate: min(checkInStreaks.startDate),
      endDate: max(
        sql`least(${checkInStreaks.endDate}, ${sql.placeholder('beforeDate')}::date - 1)`,
      ),
    })
    .from(checkInStreaks)
    .where(
      and(
        eq(checkInStreaks.userId, sql.placeholder('userId')),
        lt(checkInStreaks.startDate, sql.placeholder('beforeDate')),
      ),
    )
    .prepare('select_check_in_range'),
);

/** Returns the check-ins in `range`, oldest first. */
export async function listCheckIns(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<CheckIn[]> {
  const weeks = await getWeeksQuery(database).execute({ ...range, userId });
  return decryptCheckIns(cipher, weeks, range);
}

/** Reads from the date before `range`, whose streak replaces a scan of the earlier history. */
export async function selectCheckInList(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<CheckInList> {
  const { startDate, endDate } = range;
  const weeks = await getWeeksQuery(database).execute({
    userId,
    startDate: addDaysToDate(startDate, -1),
    endDate,
  });
  return {
    startDate,
    endDate,
    checkIns: decryptCheckIns(cipher, weeks, range),
    precedingStreakStartDate: weeks[0]?.streakStartDate ?? null,
  };
}

export async function listAllCheckIns({
  database,
  cipher,
  userId,
}: UserContext): Promise<CheckIn[]> {
  const weeks = await database
    .select()
    .from(checkInWeeks)
    .where(eq(checkInWeeks.userId, userId))
    .orderBy(checkInWeeks.startDate);
  return weeks.flatMap(week => cipher.decrypt(week.checkIns));
}

/** Returns the first and last date with a check-in, optionally among those before `beforeDate`. */
export async function findCheckInRange(
  { database, userId }: UserContext,
  beforeDate: IsoDate = MAX_DATE,
): Promise<DateRange | null> {
  const rows = await getDateBoundsQuery(database).execute({
    userId,
    beforeDate,
  });
  const { startDate, endDate } = getOnlyRow(rows);
  return startDate === null || endDate === null ? null : { startDate, endDate };
}

/** Replaces the streaks that are adjacent to `date` with one that includes it. */
async function mergeStreaks(
  { database, userId }: UserContext,
  date: IsoDate,
): Promise<void> {
  const streaks = await database
    .delete(checkInStreaks)
    .where(
      and(
        eq(checkInStreaks.userId, userId),
        lte(checkInStreaks.startDate, addDaysToDate(date, 1)),
        gte(checkInStreaks.endDate, addDaysToDate(date, -1)),
      ),
    )
    .returning();
  const previousStreak = streaks.find(({ startDate }) => startDate < date);
  const nextStreak = streaks.find(({ endDate }) => endDate > date);
  await database.insert(checkInStreaks).values({
    userId,
    startDate: previousStreak?.startDate ?? date,
    endDate: nextStreak?.endDate ?? date,
  });
}

async function upsertWeek(
  { database, cipher, userId }: UserContext,
  startDate: IsoDate,
  checkIns: CheckIn[],
): Promise<void> {
  const sortedCheckIns = checkIns.toSorted((first, second) =>
    first.date.localeCompare(second.date),
  );
  const changes = {
    checkIns: cipher.encrypt(sortedCheckIns),
    checkInCount: checkIns.length,
  };
  await database
    .insert(checkInWeeks)
    .values({ ...changes, userId, startDate })
    .onConflictDoUpdate({
      target: [checkInWeeks.userId, checkInWeeks.startDate],
      set: changes,
    });
}

/** Inserts or replaces the check-in of `values.date`. It rewrites the week's row, so the caller must hold the user lock. */
export async function upsertCheckIn(
  context: UserContext,
  values: Omit<CheckIn, 'id' | 'createdAt'>,
): Promise<CheckIn> {
  const week = getWeekRange(values.date);
  const weekCheckIns = await listCheckIns(context, week);
  const stored = weekCheckIns.find(({ date }) => date === values.date);
  const updatedAt = new Date(values.updatedAt).toISOString();
  const checkIn = {
    ...values,
    id: stored?.id ?? randomUUID(),
    createdAt: stored?.createdAt ?? updatedAt,
    updatedAt,
  };
  await upsertWeek(context, week.startDate, [
    ...weekCheckIns.filter(({ date }) => date !== values.date),
    checkIn,
  ]);
  if (stored === undefined) {
    await mergeStreaks(context, values.date);
  }
  return checkIn;
}
