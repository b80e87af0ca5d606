import { and, between, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { checkInWeeks } from '../../database/schema/checkIns.ts';
import { dailyLogs } from '../../database/schema/dailyLogs.ts';
import { supplementEntries } from '../../database/schema/supplements.ts';

/** The first 16 bytes of a `ciphertext` contain its random nonce, so any write to a matching row changes the hash. */
export function buildHashQuery(
  ciphertext: PgColumn,
  sortColumn: PgColumn,
  conditions: SQL[],
): SQL {
  return sql`(
    select md5(string_agg(substring(${ciphertext} for 16), '' order by ${sortColumn}))
    from ${ciphertext.table}
    where ${and(...conditions)}
  )`;
}

/**
 * Hashes the diary of the placeholder `userId` from `startDate`, a Monday, to `endDate`, a Sunday.
 * Covers supplement entries because their names label and group the factors.
 */
export function buildDiaryFingerprint(): SQL<string> {
  const userId = sql.placeholder('userId');
  const startDate = sql.placeholder('startDate');
  const endDate = sql.placeholder('endDate');
  const checkInHash = buildHashQuery(
    checkInWeeks.checkIns,
    checkInWeeks.startDate,
    [
      eq(checkInWeeks.userId, userId),
      between(checkInWeeks.startDate, startDate, endDate),
    ],
  );
  const logHash = buildHashQuery(dailyLogs.logs, dailyLogs.date, [
    eq(dailyLogs.userId, userId),
    between(dailyLogs.date, startDate, endDate),
  ]);
  const entryHash = buildHashQuery(
    supplementEntries.details,
    supplementEntries.id,
    [
      eq(supplementEntries.userId, userId),
      lte(supplementEntries.startDate, endDate),
    ],
  );
  return sql`concat(${checkInHash}, ${logHash}, ${entryHash})`;
}
