import { and, eq, lt, max, min } from 'drizzle-orm';
import type { DateRange, IsoDate } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { checkIns } from '../../database/schema/checkIns.ts';

/** Returns the first and last date with a check-in, optionally among those before `beforeDate`. */
export async function findCheckInRange(
  { database, userId }: UserContext,
  beforeDate?: IsoDate,
): Promise<DateRange | null> {
  const rows = await database
    .select({ startDate: min(checkIns.date), endDate: max(checkIns.date) })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.userId, userId),
        beforeDate === undefined ? undefined : lt(checkIns.date, beforeDate),
      ),
    );
  const { startDate, endDate } = getOnlyRow(rows);
  return startDate === null || endDate === null ? null : { startDate, endDate };
}
