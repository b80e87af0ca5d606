import { TREND_PERIODS, type TrendPeriod } from '../constants/trends';
import { filterByRange, listDates, type DateRange } from './dateRanges';
import { countDaysBetween, type IsoDate } from './dates';

interface DatedRecord {
  date: IsoDate;
}

/** Returns the date of the first stored or queued check-in, and `today` at the latest. */
export function getTrackingStartDate(
  firstStoredDate: IsoDate | null,
  checkIns: DatedRecord[],
  today: IsoDate,
): IsoDate {
  return [firstStoredDate ?? today, ...checkIns.map(({ date }) => date)].reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    today,
  );
}

/** Counts the days of `range` within `trackedRange`. Its last day, today, counts only with a check-in. */
export function countCheckInDays(
  checkIns: DatedRecord[],
  range: DateRange,
  trackedRange: DateRange,
): { checkInCount: number; dayCount: number } {
  const checkInDates = filterByRange(checkIns, range).map(({ date }) => date);
  const countedDates = listDates(range).filter(
    date =>
      checkInDates.includes(date) ||
      (date >= trackedRange.startDate && date < trackedRange.endDate),
  );
  return { checkInCount: checkInDates.length, dayCount: countedDates.length };
}

/** Returns the longer period once the history fills half of it. */
export function getDefaultPeriod(
  firstDate: IsoDate,
  today: IsoDate,
): TrendPeriod {
  return countDaysBetween(firstDate, today) <
    TREND_PERIODS.fourWeeks.dayCount / 2
    ? 'sevenDays'
    : 'fourWeeks';
}
