import { and, between, eq, sql, sum } from 'drizzle-orm';
import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { getOnlyRow } from '../../database/rows.ts';
import { checkInWeeks } from '../../database/schema/checkIns.ts';
import { weeklyFindings } from '../../database/schema/insights.ts';
import { users } from '../../database/schema/users.ts';
import { getNextAnalysisWindow } from './analysisWindow.ts';
import type { WeeklyFindings } from './findings.ts';
import { buildDiaryFingerprint } from './inputFingerprint.ts';

interface WindowState {
  inputFingerprint: string;
  /** Null unless the stored findings were computed from `inputFingerprint`. */
  cachedFindings: WeeklyFindings | null;
  /** The number of check-ins so far in the next analysis window. */
  nextCheckInCount: number;
}

const PLACEHOLDERS = {
  userId: sql.placeholder('userId'),
  endDate: sql.placeholder('endDate'),
  nextStartDate: sql.placeholder('nextStartDate'),
  nextEndDate: sql.placeholder('nextEndDate'),
};

const getWindowStateQuery = definePreparedQuery(database => {
  const { userId, endDate, nextStartDate, nextEndDate } = PLACEHOLDERS;
  const nextCheckInCount = database
    .select({ count: sum(checkInWeeks.checkInCount) })
    .from(checkInWeeks)
    .where(
      and(
        eq(checkInWeeks.userId, userId),
        between(checkInWeeks.startDate, nextStartDate, nextEndDate),
      ),
    );
  return database
    .select({
      storedRow: weeklyFindings,
      inputFingerprint: buildDiaryFingerprint(),
      nextCheckInCount: sql`coalesce(${nextCheckInCount}, 0)`.mapWith(Number),
    })
    .from(users)
    .leftJoin(
      weeklyFindings,
      and(
        eq(weeklyFindings.userId, userId),
        eq(weeklyFindings.endDate, endDate),
      ),
    )
    .where(eq(users.id, userId))
    .prepare('select_insights_window_state');
});

function decryptWeeklyFindings(
  cipher: RecordCipher,
  { endDate, checkInCount, findings }: typeof weeklyFindings.$inferSelect,
): WeeklyFindings {
  return { endDate, checkInCount, findings: cipher.decrypt(findings) };
}

export async function selectWindowState(
  { database, cipher, userId }: UserContext,
  window: DateRange,
): Promise<WindowState> {
  const nextWindow = getNextAnalysisWindow(window);
  const rows = await getWindowStateQuery(database).execute({
    ...window,
    userId,
    nextStartDate: nextWindow.startDate,
    nextEndDate: nextWindow.endDate,
  });
  const { storedRow, inputFingerprint, nextCheckInCount } = getOnlyRow(rows);
  const cachedFindings =
    storedRow?.inputFingerprint === inputFingerprint
      ? decryptWeeklyFindings(cipher, storedRow)
      : null;
  return { inputFingerprint, cachedFindings, nextCheckInCount };
}

export async function upsertWeeklyFindings(
  { database, cipher, userId }: UserContext,
  { endDate, checkInCount, findings }: WeeklyFindings,
  inputFingerprint: string,
): Promise<void> {
  const changes = {
    checkInCount,
    inputFingerprint,
    findings: cipher.encrypt(findings),
  };
  await database
    .insert(weeklyFindings)
    .values({ ...changes, userId, endDate })
    .onConflictDoUpdate({
      target: [weeklyFindings.userId, weeklyFindings.endDate],
      set: changes,
    });
}

/** Returns every stored week, oldest first. */
export async function listWeeklyFindings({
  database,
  cipher,
  userId,
}: UserContext): Promise<WeeklyFindings[]> {
  const rows = await database
    .select()
    .from(weeklyFindings)
    .where(eq(weeklyFindings.userId, userId))
    .orderBy(weeklyFindings.endDate);
  return rows.map(row => decryptWeeklyFindings(cipher, row));
}
