import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import type { DateRange } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import type { RecordCipher } from '../../database/encryption.ts';
import { definePreparedQuery } from '../../database/preparedQuery.ts';
import { planItems } from '../../database/schema/plans.ts';
import type { PlanItem } from './planTypes.ts';

type StoredPlanItem = PlanItem & { planId: string };

const getRangeQuery = definePreparedQuery(database =>
  database
    .select()
    .from(planItems)
    .where(
      and(
        eq(planItems.userId, sql.placeholder('userId')),
        lte(planItems.startDate, sql.placeholder('endDate')),
        or(
          isNull(planItems.endDate),
          and(
            gte(planItems.endDate, sql.placeholder('startDate')),
            gte(planItems.endDate, planItems.startDate),
          ),
        ),
      ),
    )
    .orderBy(planItems.startDate, planItems.id)
    .prepare('select_plan_items_in_range'),
);

function decryptItem(
  cipher: RecordCipher,
  { id, planId, startDate, endDate, details }: typeof planItems.$inferSelect,
): StoredPlanItem {
  return { ...cipher.decrypt(details), id, planId, startDate, endDate };
}

/** Returns the items of every plan version that were current on any date of `range`, oldest first. */
export async function listPlanItemsInRange(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<StoredPlanItem[]> {
  const rows = await getRangeQuery(database).execute({ ...range, userId });
  return rows.map(row => decryptItem(cipher, row));
}

/** Returns every item of the version `planId`, or of all versions, oldest first. */
export async function listPlanItems(
  { database, cipher, userId }: UserContext,
  planId?: string,
): Promise<StoredPlanItem[]> {
  const rows = await database
    .select()
    .from(planItems)
    .where(
      and(
        eq(planItems.userId, userId),
        planId === undefined ? undefined : eq(planItems.planId, planId),
      ),
    )
    .orderBy(planItems.startDate, planItems.id);
  return rows.map(row => decryptItem(cipher, row));
}

export async function hasPlanItem(
  { database, userId }: UserContext,
  id: string,
): Promise<boolean> {
  return (
    (await database.$count(
      planItems,
      and(eq(planItems.userId, userId), eq(planItems.id, id)),
    )) > 0
  );
}

export async function upsertPlanItems(
  { database, cipher, userId }: UserContext,
  planId: string,
  items: PlanItem[],
): Promise<void> {
  for (const { id, startDate, endDate, ...details } of items) {
    const row = {
      id,
      userId,
      planId,
      startDate,
      endDate,
      details: cipher.encrypt(details),
    };
    await database
      .insert(planItems)
      .values(row)
      .onConflictDoUpdate({ target: planItems.id, set: row });
  }
}
