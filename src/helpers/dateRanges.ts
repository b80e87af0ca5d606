import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  countDaysBetween,
  formatDate,
  type IsoDate,
} from './dates';

const CALENDAR_DAY_COUNT = 4 * daysInWeek;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function getTrailingRange(
  endDate: IsoDate,
  dayCount: number,
): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}

export function filterByRange<Item extends { date: IsoDate }>(
  items: Item[],
  { startDate, endDate }: DateRange,
): Item[] {
  return items.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStartDate(date: IsoDate): IsoDate {
  const daysSinceMonday =
    (new Date(date).getUTCDay() + daysInWeek - 1) % daysInWeek;
  return addDaysToDate(date, -daysSinceMonday);
}

export function listWeekStartDates(range: DateRange): IsoDate[] {
  return listDates(range).filter(date => getWeekStartDate(date) === date);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate, 'short')} to ${formatDate(endDate, 'short')}`;
}

/** Returns 4 ISO weeks. Page 0 ends with this week, unless it would then start before the week of `firstDate`. */
export function getCalendarRange(
  firstDate: IsoDate,
  today: IsoDate,
  pageIndex: number,
): DateRange {
  const nextWeekStartDate = addDaysToDate(getWeekStartDate(today), daysInWeek);
  const trackedDayCount = countDaysBetween(
    getWeekStartDate(firstDate),
    nextWeekStartDate,
  );
  const futureDayCount = Math.max(CALENDAR_DAY_COUNT - trackedDayCount, 0);
  const endDate = addDaysToDate(
    nextWeekStartDate,
    futureDayCount - 1 - pageIndex * CALENDAR_DAY_COUNT,
  );
  return getTrailingRange(endDate, CALENDAR_DAY_COUNT);
}
