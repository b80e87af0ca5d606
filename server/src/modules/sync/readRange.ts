import {
  addDaysToDate,
  countDaysBetween,
  getTrailingRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import { createValidationError } from '../../common/errors.ts';

const MAX_RANGE_DAY_COUNT = 92;

/** Returns `dayCount` dates up to `today`, plus tomorrow, which can hold records after westward travel. */
export function getRecentRange(today: IsoDate, dayCount: number): DateRange {
  return getTrailingRange(addDaysToDate(today, 1), dayCount + 1);
}

/** Returns yesterday through tomorrow. */
export function getCurrentRange(today: IsoDate): DateRange {
  return getRecentRange(today, 2);
}

/** Completes `query` from `defaultRange`. Throws a validation error for a reversed or oversized range. */
export function resolveRange(
  query: Partial<DateRange>,
  defaultRange: DateRange,
): DateRange {
  const { endDate = defaultRange.endDate } = query;
  const shiftDayCount = countDaysBetween(defaultRange.endDate, endDate);
  const { startDate = addDaysToDate(defaultRange.startDate, shiftDayCount) } =
    query;
  if (startDate > endDate) {
    throw createValidationError({
      startDate: 'Choose a start date on or before the end date.',
    });
  }
  if (countDaysBetween(startDate, endDate) >= MAX_RANGE_DAY_COUNT) {
    throw createValidationError({
      startDate: `Choose up to ${MAX_RANGE_DAY_COUNT} days at a time.`,
    });
  }
  return { startDate, endDate };
}
