import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import type { DateRange, IsoDate } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import { planItems } from '../../database/schema/plans.ts';
import type { PlanItemDetails } from './planTypes.ts';

interface PlanItem extends PlanItemDetails {
  id: string;
  startDate: IsoDate;
  endDate: IsoDate | null;
}

/** Returns the items of every plan version that were current on any date of `range`, oldest first. */
export async function listPlanItemsInRange(
  { database, cipher, userId }: UserContext,
  range: DateRange,
): Promise<PlanItem[]> {
  const rows = await database
    .select()
    .from(planItems)
    .where(
      and(
        eq(planItems.userId, userId),
        lte(planItems.startDate, range.endDate),
        or(
          isNull(planItems.endDate),
          and(
            gte(planItems.endDate, range.startDate),
            gte(planItems.endDate, planItems.startDate),
          ),
        ),
      ),
    )
    .orderBy(planItems.startDate, planItems.id);
  return rows.map(({ id, startDate, endDate, details }) => ({
    ...cipher.decrypt(details),
    id,
    startDate,
    endDate,
  }));
}
