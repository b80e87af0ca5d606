import { eq } from 'drizzle-orm';
import type { IsoDate } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { sessions } from '../../database/schema/auth.ts';
import { modelCallCounts } from '../../database/schema/coach.ts';

/** Runs `task` on one snapshot of the database, so its records refer to each other consistently. */
export function runWithSnapshot<Result>(
  context: UserContext,
  task: (snapshotContext: UserContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction(
    database => task({ ...context, database }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Omits the token hash. */
export function listSessions({
  database,
  userId,
}: UserContext): Promise<{ lastUsedAt: Date }[]> {
  return database
    .select({ lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.lastUsedAt);
}

export function listModelCallCounts({
  database,
  userId,
}: UserContext): Promise<{ date: IsoDate; callCount: number }[]> {
  return database
    .select({
      date: modelCallCounts.date,
      callCount: modelCallCounts.callCount,
    })
    .from(modelCallCounts)
    .where(eq(modelCallCounts.userId, userId))
    .orderBy(modelCallCounts.date);
}
