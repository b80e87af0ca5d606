import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import {
  addDaysToDate,
  getLocalDate,
  isDateInRange,
  type DateRange,
} from '../../common/dates.ts';
import type { QueuedWrite, SyncRejection } from './sync.schemas.ts';

/** The error of the app's estimate of the server's time. */
const FUTURE_TOLERANCE_SECONDS = 5;
const ENTITLEMENT_START_TOLERANCE_MINUTES = 5;
/** Covers a form that stays open across midnight, and a device whose date changes early. */
const MIDNIGHT_TOLERANCE_MINUTES = 15;

const REJECTION_MESSAGES: Record<SyncRejection['code'], string> = {
  invalid_item: 'We could not read this entry. Please enter it again.',
  date_out_of_range: 'You can log today or yesterday only.',
  subscription_required:
    'We could not save this because your subscription was not active when you entered it.',
  not_found: 'We could not find this item in your routine.',
};

interface Versioned {
  updatedAt: string;
}

export function createRejection(code: SyncRejection['code']): SyncRejection {
  return { status: 'rejected', code, message: REJECTION_MESSAGES[code] };
}

/** Returns `write` with `updatedAt` in UTC. A future value becomes `now`, or it would outrank later edits. */
export function clampUpdatedAt<Write extends Versioned>(
  write: Write,
  now: Date,
): Write {
  const enteredAt = new Date(write.updatedAt);
  const isFuture = enteredAt > addSeconds(now, FUTURE_TOLERANCE_SECONDS);
  return { ...write, updatedAt: (isFuture ? now : enteredAt).toISOString() };
}

/** The newest `updatedAt` wins. On a tie, the later arrival does. */
export function isSuperseded(write: Versioned, stored: Versioned): boolean {
  return Date.parse(write.updatedAt) < Date.parse(stored.updatedAt);
}

function getEditableRange(enteredAt: Date, timezone: string): DateRange {
  const earliestTime = subMinutes(enteredAt, MIDNIGHT_TOLERANCE_MINUTES);
  const latestTime = addMinutes(enteredAt, MIDNIGHT_TOLERANCE_MINUTES);
  return {
    startDate: addDaysToDate(getLocalDate(earliestTime, timezone), -1),
    endDate: getLocalDate(latestTime, timezone),
  };
}

/** Checks the date and the entitlement at the time of entry. Returns null for an acceptable `write`. */
export function findRejection(
  write: QueuedWrite,
  entitlementPeriods: { startsAt: Date; endsAt: Date }[],
): SyncRejection | null {
  const enteredAt = new Date(write.updatedAt);
  if (!isDateInRange(write.date, getEditableRange(enteredAt, write.timezone))) {
    return createRejection('date_out_of_range');
  }
  const isEntitled = entitlementPeriods.some(
    ({ startsAt, endsAt }) =>
      enteredAt >= subMinutes(startsAt, ENTITLEMENT_START_TOLERANCE_MINUTES) &&
      enteredAt < endsAt,
  );
  return isEntitled ? null : createRejection('subscription_required');
}
