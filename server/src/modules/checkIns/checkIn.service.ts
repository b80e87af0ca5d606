import type { DateRange } from '../../common/dates.ts';
import { ApiError } from '../../common/errors.ts';
import type { DoctorNotice } from '../../common/schemas.ts';
import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import { listEntitlementPeriods } from '../entitlements/entitlement.repository.ts';
import { getRecentRange, resolveRange } from '../sync/readRange.ts';
import type { SyncRejection } from '../sync/sync.schemas.ts';
import {
  clampUpdatedAt,
  findRejection,
  isSuperseded,
} from '../sync/syncRules.ts';
import { buildTextNotice } from '../triage/textNotice.ts';
import {
  listCheckIns,
  selectCheckInList,
  upsertCheckIn,
} from './checkIn.repository.ts';
import type { CheckIn, CheckInList, CheckInWrite } from './checkIn.schemas.ts';

const DEFAULT_RANGE_DAY_COUNT = 28;

/** The error carries `doctorNotice`, so that a rejected check-in still delivers its warning. */
function createRejectionError(
  rejection: SyncRejection,
  doctorNotice: DoctorNotice | null,
): ApiError {
  const { code, message } = rejection;
  if (code === 'subscription_required') {
    return new ApiError(code, message, { doctorNotice });
  }
  return new ApiError('validation_failed', message, {
    fields: { date: message },
    doctorNotice,
  });
}

export function getCheckInList(
  context: UserContext,
  query: Partial<DateRange>,
): Promise<CheckInList> {
  const defaultRange = getRecentRange(context.today, DEFAULT_RANGE_DAY_COUNT);
  return selectCheckInList(context, resolveRange(query, defaultRange));
}

/** Returns the check-in that is stored after the merge, which is not `submitted` when a newer one exists. */
export async function saveCheckIn(
  context: UserContext,
  submitted: CheckInWrite,
): Promise<CheckIn> {
  const { timezone, ...write } = clampUpdatedAt(submitted, context.now);
  const doctorNotice = buildTextNotice(write.note);
  const rejection = findRejection(
    { ...write, timezone },
    await listEntitlementPeriods(context),
  );
  if (rejection !== null) {
    throw createRejectionError(rejection, doctorNotice);
  }

  return runWithUserLock(context, async lockedContext => {
    const [stored] = await listCheckIns(lockedContext, {
      startDate: write.date,
      endDate: write.date,
    });
    if (stored === undefined || !isSuperseded(write, stored)) {
      const tags = [...new Set(write.tags)];
      return upsertCheckIn(lockedContext, { ...write, tags, doctorNotice });
    }
    // A superseded note is not stored, but the response carries the more urgent warning.
    const hasStoredPriority =
      doctorNotice === null || stored.doctorNotice?.level === 'emergency';
    return hasStoredPriority ? stored : { ...stored, doctorNotice };
  });
}
