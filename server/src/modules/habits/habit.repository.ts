import { and, eq, inArray } from 'drizzle-orm';
import type { UserContext } from '../../common/userContext.ts';
import { planItems } from '../../database/schema/plans.ts';

/** Returns those of `planItemIds` that are the user's nutrition or lifestyle items, current or ended. */
export async function selectHabitIds(
  { database, cipher, userId }: UserContext,
  planItemIds: string[],
): Promise<string[]> {
  const rows = await database
    .select({ id: planItems.id, details: planItems.details })
    .from(planItems)
    .where(
      and(eq(planItems.userId, userId), inArray(planItems.id, planItemIds)),
    );
  return rows
    .filter(row => cipher.decrypt(row.details).kind !== 'supplement')
    .map(row => row.id);
}
