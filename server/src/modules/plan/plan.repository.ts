import { eq } from 'drizzle-orm';
import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { plans } from '../../database/schema/plans.ts';

/** Returns the pauses that overlap `range`. A pause in progress ends on the day before its automatic resume. */
export async function listPausedRanges(
  { database, userId }: UserContext,
  range: DateRange,
): Promise<DateRange[]> {
  const rows = await database
    .select({ pausedRanges: plans.pausedRanges })
    .from(plans)
    .where(eq(plans.userId, userId))
    .orderBy(plans.version);
  return rows
    .flatMap(row => row.pausedRanges)
    .filter(
      pause =>
        pause.startDate <= range.endDate && pause.endDate >= range.startDate,
    );
}
