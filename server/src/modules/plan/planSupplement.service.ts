import { randomUUID } from 'node:crypto';
import { addDaysToDate } from '../../common/dates.ts';
import type { UserContext } from '../../common/userContext.ts';
import {
  endSupplementEntry,
  insertSupplementEntry,
  listActiveSupplementEntries,
  updateSupplementEntry,
} from '../supplements/supplementEntry.repository.ts';
import { hasRedFlag } from './planDraft.ts';
import {
  findMatchingEntry,
  listPlanSupplements,
  type PlanSupplement,
} from './planSupplements.ts';
import type { PlanState } from './planTypes.ts';

/** Links `supplement` to an active entry for the same substance, and returns whether there was one. */
async function linkExistingEntry(
  context: UserContext,
  supplement: PlanSupplement,
): Promise<boolean> {
  const entry = findMatchingEntry(
    await listActiveSupplementEntries(context),
    supplement,
  );
  if (entry !== undefined) {
    await updateSupplementEntry(context, {
      ...entry,
      planItemId: supplement.planItemId,
      interventionKey: supplement.interventionKey ?? entry.interventionKey,
    });
  }
  return entry !== undefined;
}

/** Puts `supplement` on Today, unless it is there already. */
export async function trackSupplement(
  context: UserContext,
  supplement: PlanSupplement,
): Promise<void> {
  if (!(await linkExistingEntry(context, supplement))) {
    await insertSupplementEntry(context, {
      ...supplement,
      id: randomUUID(),
      startDate: context.today,
      endDate: null,
    });
  }
}

/** A dose that the user edited is left as it is. */
async function updateDose(
  context: UserContext,
  supplement: PlanSupplement,
  previousDose: string | null,
): Promise<void> {
  const entry = findMatchingEntry(
    await listActiveSupplementEntries(context),
    supplement,
  );
  if (entry?.dose === previousDose) {
    await updateSupplementEntry(context, { ...entry, dose: supplement.dose });
  }
}

async function endOrphanedEntries(
  context: UserContext,
  supplements: PlanSupplement[],
): Promise<void> {
  for (const { id, planItemId } of await listActiveSupplementEntries(context)) {
    if (
      planItemId !== null &&
      !supplements.some(supplement => supplement.planItemId === planItemId)
    ) {
      await endSupplementEntry(context, id, addDaysToDate(context.today, -1));
    }
  }
}

/** Applies the change from `previousState` to `state` to Today. Under a red flag, no entry is created. */
export async function syncSupplementEntries(
  context: UserContext,
  state: PlanState,
  previousState?: PlanState,
): Promise<void> {
  const supplements = listPlanSupplements(state);
  const previousSupplements = previousState
    ? listPlanSupplements(previousState)
    : [];
  for (const supplement of supplements) {
    const previousSupplement = previousSupplements.find(
      ({ planItemId }) => planItemId === supplement.planItemId,
    );
    if (previousSupplement === undefined) {
      const requiresUserAction =
        hasRedFlag(state) || supplement.remedyKey !== null;
      await (requiresUserAction
        ? linkExistingEntry(context, supplement)
        : trackSupplement(context, supplement));
    } else if (previousSupplement.dose !== supplement.dose) {
      await updateDose(context, supplement, previousSupplement.dose);
    }
  }
  await endOrphanedEntries(context, supplements);
}
