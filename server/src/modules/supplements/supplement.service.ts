import { addDaysToDate } from '../../common/dates.ts';
import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import { hasActiveDate } from '../dailyLogs/adherence.ts';
import { findCurrentIntake } from '../intake/intake.repository.ts';
import type { IntakeProfile } from '../intake/redFlags.ts';
import { listPlanItemsInRange } from '../plan/planItem.repository.ts';
import { getCurrentRange } from '../sync/readRange.ts';
import { buildCautionCheck } from './cautionCheck.ts';
import type {
  CautionCheck,
  Supplement,
  SupplementEntry,
  SupplementList,
  SupplementWrite,
} from './supplement.schemas.ts';
import {
  endSupplementEntry,
  insertSupplementEntry,
  listActiveSupplementEntries,
  listSupplementEntriesById,
  selectEntriesWithProfile,
  updateSupplementEntry,
} from './supplementEntry.repository.ts';

const MAX_ACTIVE_ENTRY_COUNT = 30;

function buildSupplement(
  entry: SupplementEntry,
  profile: IntakeProfile | null,
): Supplement {
  return { ...entry, cautionCheck: buildCautionCheck(entry.name, profile) };
}

async function getInterventionKey(
  context: UserContext,
  planItemId: string,
): Promise<string> {
  const planItems = await listPlanItemsInRange(
    context,
    getCurrentRange(context.today),
  );
  const planItem = planItems.find(({ id }) => id === planItemId);
  if (planItem?.kind !== 'supplement' || planItem.endDate !== null) {
    throw new ApiError(
      'not_found',
      'This supplement is not in your current plan.',
    );
  }
  return planItem.interventionKey;
}

async function createEntry(
  context: UserContext,
  id: string,
  write: SupplementWrite,
): Promise<SupplementEntry> {
  const { planItemId } = write;
  const activeEntries = await listActiveSupplementEntries(context);
  if (activeEntries.length >= MAX_ACTIVE_ENTRY_COUNT) {
    throw new ApiError(
      'conflict',
      `You can track up to ${MAX_ACTIVE_ENTRY_COUNT} supplements at a time. Remove one to add another.`,
    );
  }
  if (
    planItemId !== null &&
    activeEntries.some(entry => entry.planItemId === planItemId)
  ) {
    throw new ApiError('conflict', 'This supplement is already on your list.');
  }
  return insertSupplementEntry(context, {
    ...write,
    id,
    interventionKey:
      planItemId === null
        ? null
        : await getInterventionKey(context, planItemId),
    startDate: context.today,
    endDate: null,
  });
}

function editEntry(
  context: UserContext,
  entry: SupplementEntry,
  { name, dose, slot }: SupplementWrite,
): Promise<SupplementEntry> {
  if (!entry.active) {
    throw new ApiError(
      'conflict',
      'This supplement was removed from your list. Add it again to keep tracking it.',
    );
  }
  return updateSupplementEntry(context, { ...entry, name, dose, slot });
}

/** Returns the active entries, and the ended ones that were still expected yesterday. */
export async function getSupplementList(
  context: UserContext,
): Promise<SupplementList> {
  const { entries, profile } = await selectEntriesWithProfile(
    context,
    getCurrentRange(context.today),
  );
  return {
    supplements: entries
      .filter(hasActiveDate)
      .map(entry => buildSupplement(entry, profile)),
  };
}

export async function checkSupplementName(
  context: UserContext,
  name: string,
): Promise<CautionCheck> {
  return buildCautionCheck(name, await findCurrentIntake(context));
}

export async function saveSupplement(
  context: UserContext,
  id: string,
  submitted: SupplementWrite,
): Promise<Supplement> {
  const write = {
    ...submitted,
    dose: submitted.dose === '' ? null : submitted.dose,
  };
  const entry = await runWithUserLock(context, async lockedContext => {
    const [stored] = await listSupplementEntriesById(lockedContext, [id]);
    return stored === undefined
      ? createEntry(lockedContext, id, write)
      : editEntry(lockedContext, stored, write);
  });
  return buildSupplement(entry, await findCurrentIntake(context));
}

/** Ends entry `id` as of yesterday, so today counts toward adherence only if the dose was taken. */
export function deleteSupplement(
  context: UserContext,
  id: string,
): Promise<void> {
  return runWithUserLock(context, async lockedContext => {
    const [stored] = await listSupplementEntriesById(lockedContext, [id]);
    if (stored === undefined) {
      throw new ApiError('not_found', 'We could not find this supplement.');
    }
    await endSupplementEntry(
      lockedContext,
      id,
      addDaysToDate(context.today, -1),
    );
  });
}
