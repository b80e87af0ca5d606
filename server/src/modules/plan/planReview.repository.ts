import { desc, eq } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import { planReviews } from '../../database/schema/plans.ts';
import type { PlanReview } from './plan.schemas.ts';

export async function insertReview(
  { database, cipher, userId }: UserContext,
  planId: string,
  { id, weekNumber, date, ...details }: PlanReview,
): Promise<void> {
  await database.insert(planReviews).values({
    id,
    userId,
    planId,
    weekNumber,
    date,
    details: cipher.encrypt(details),
  });
}

/** Returns the reviews of every plan version, newest first. */
export async function listReviews(
  { database, cipher, userId }: UserContext,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<(PlanReview & { planId: string })[]> {
  const rows = await database
    .select()
    .from(planReviews)
    .where(eq(planReviews.userId, userId))
    .orderBy(desc(planReviews.date))
    .limit(limit);
  return rows.map(({ id, planId, weekNumber, date, details }) => ({
    ...cipher.decrypt(details),
    id,
    planId,
    weekNumber,
    date,
  }));
}
