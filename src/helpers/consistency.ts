import { TREND_PERIODS, type TrendPeriod } from '../constants/trends';
import { listDates, type DateRange } from './dateRanges';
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

/** Lists the dates of `range` from `firstDate`. Its last date, today, counts only with a check-in. */
export function listCountedDates(
  checkIns: DatedRecord[],
  range: DateRange,
  firstDate: IsoDate,
): IsoDate[] {
  return listDates(range).filter(
    date =>
      (date >= firstDate && date < range.endDate) ||
      checkIns.some(checkIn => checkIn.date === date),
  );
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
