import { and, between, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import {
  addDaysToDate,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { checkIns } from '../../database/schema/checkIns.ts';
import type { CheckIn, CheckInList } from './checkIn.schemas.ts';

/** Formats as `toISOString` does, which saves a `Date` for each value. */
function formatTimestamp(column: PgColumn): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const ROW_FIELDS = {
  id: checkIns.id,
  date: checkIns.date,
  details: checkIns.details,
  streakStartDate: checkIns.streakStartDate,
  createdAt: formatTimestamp(checkIns.createdAt),
  updatedAt: formatTimestamp(checkIns.updatedAt),
};

type CheckInRow = SelectResultFields<typeof ROW_FIELDS>;

const getRangeQuery = definePreparedQuery(database =>
  database
    .select(ROW_FIELDS)
    .from(checkIns)
    .where(
      and(
        eq(checkIns.userId, sql.placeholder('userId')),
        between(
          checkIns.date,
          sql.placeholder('startDate'),
          sql.placeholder('endDate'),
        ),
      ),
    )
    .orderBy(checkIns.date)
    .prepare('select_check_ins_in_range'),
);

function selectRows(
  { database, userId }: UserContext,
  range: DateRange,
): Promise<CheckInRow[]> {
  return getRangeQuery(database).execute({ ...range, userId });
}

function decryptCheckIn(cipher: RecordCipher, row: CheckInRow): CheckIn {
  return {
    id: row.id,
    date: row.date,
    ...cipher.decrypt(row.details),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

/** Returns the check-ins in `range`, oldest first. */
export async function listCheckIns(
  context: UserContext,
  range: DateRange,
): Promise<CheckIn[]> {
  const rows = await selectRows(context, range);
  return rows.map(row => decryptCheckIn(context.cipher, row));
}

/** Reads one row before `range`, whose `streakStartDate` replaces a scan of the earlier history. */
export async function selectCheckInList(
  context: UserContext,
  range: DateRange,
): Promise<CheckInList> {
  const precedingDate = addDaysToDate(range.startDate, -1);
  const rows = await selectRows(context, {
    ...range,
    startDate: precedingDate,
  });
  const precedingRow = rows.find(row => row.date === precedingDate);
  return {
    ...range,
    checkIns: rows
      .filter(row => row !== precedingRow)
      .map(row => decryptCheckIn(context.cipher, row)),
    precedingStreakStartDate: precedingRow?.streakStartDate ?? null,
  };
}

export async function listAllCheckIns({
  database,
  cipher,
  userId,
}: UserContext): Promise<CheckIn[]> {
  const rows = await database
    .select(ROW_FIELDS)
    .from(checkIns)
    .where(eq(checkIns.userId, userId))
    .orderBy(checkIns.date);
  return rows.map(row => decryptCheckIn(cipher, row));
}

/** Joins the streaks on both sides of `date`, and returns the start date of the result. */
async function mergeStreaks(
  context: UserContext,
  date: IsoDate,
): Promise<IsoDate> {
  const previousDate = addDaysToDate(date, -1);
  const [previousRow] = await selectRows(context, {
    startDate: previousDate,
    endDate: previousDate,
  });
  const streakStartDate = previousRow?.streakStartDate ?? date;
  await context.database
    .update(checkIns)
    .set({ streakStartDate })
    .where(
      and(
        eq(checkIns.userId, context.userId),
        gt(checkIns.date, date),
        eq(checkIns.streakStartDate, addDaysToDate(date, 1)),
      ),
    );
  return streakStartDate;
}

/** Inserts or replaces the check-in of `date`. Concurrent callers must hold the user lock. */
export async function upsertCheckIn(
  context: UserContext,
  { date, updatedAt, ...details }: Omit<CheckIn, 'id' | 'createdAt'>,
): Promise<CheckIn> {
  const { database, cipher, userId } = context;
  const streakStartDate = await mergeStreaks(context, date);
  const changes = {
    details: cipher.encrypt(details),
    updatedAt: new Date(updatedAt),
  };
  const rows = await database
    .insert(checkIns)
    .values({
      ...changes,
      userId,
      date,
      streakStartDate,
      createdAt: changes.updatedAt,
    })
    .onConflictDoUpdate({
      target: [checkIns.userId, checkIns.date],
      set: changes,
    })
    .returning(ROW_FIELDS);
  return decryptCheckIn(cipher, getOnlyRow(rows));
}
