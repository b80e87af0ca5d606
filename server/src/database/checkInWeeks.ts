import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { filterByDate, type DateRange } from '../common/dates.ts';
import type { CheckIn } from '../modules/checkIns/checkIn.schemas.ts';
import type { Encrypted, RecordCipher } from './encryption.ts';
import { checkInWeeks } from './schema/checkIns.ts';

/** Matches the weeks of the placeholder `userId` that overlap `startDate` to `endDate`. */
export const WEEK_RANGE_CONDITION = and(
  eq(checkInWeeks.userId, sql.placeholder('userId')),
  gte(
    checkInWeeks.startDate,
    sql`date_trunc('week', ${sql.placeholder('startDate')}::date)::date`,
  ),
  lte(checkInWeeks.startDate, sql.placeholder('endDate')),
);

/** Returns the check-ins of `weeks` that are in `range`. */
export function decryptCheckIns(
  cipher: RecordCipher,
  weeks: { checkIns: Encrypted<CheckIn[]> }[],
  range: DateRange,
): CheckIn[] {
  const checkIns = weeks.flatMap(week => cipher.decrypt(week.checkIns));
  return filterByDate(checkIns, range);
}
