import { lt, sql } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import { modelCallCounts } from '../../database/schema/coach.ts';

/** Atomically adds one to today's count unless it has reached `maxCallCount`, and returns whether it did. */
export async function incrementModelCallCount(
  { database, userId, today }: UserContext,
  maxCallCount: number,
): Promise<boolean> {
  const { rowCount } = await database
    .insert(modelCallCounts)
    .values({ userId, date: today, callCount: 1 })
    .onConflictDoUpdate({
      target: [modelCallCounts.userId, modelCallCounts.date],
      set: { callCount: sql`${modelCallCounts.callCount} + 1` },
      setWhere: lt(modelCallCounts.callCount, maxCallCount),
    });
  return rowCount === 1;
}
