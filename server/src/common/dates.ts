import { tzOffset } from '@date-fns/tz';
import { utc } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** `toISOString` is several times slower, and a plan read formats 20 dates. */
function formatUtcDate(time: Date): IsoDate {
  const year = String(time.getUTCFullYear()).padStart(4, '0');
  const month = String(time.getUTCMonth() + 1).padStart(2, '0');
  const day = String(time.getUTCDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar date at `time` in the IANA zone `timezone`. */
export function getLocalDate(time: Date, timezone: string): IsoDate {
  return formatUtcDate(addMinutes(time, tzOffset(timezone, time)));
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(
    new Date(Date.parse(date) + dayCount * millisecondsInDay),
  );
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates, negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStartDate(date: IsoDate): IsoDate {
  return formatUtcDate(startOfISOWeek(date, { in: utc }));
}

/** Returns the ISO week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const startDate = getWeekStartDate(date);
  return { startDate, endDate: addDaysToDate(startDate, daysInWeek - 1) };
}

/** Returns the `dayCount` dates that end on `endDate`. */
export function getTrailingRange(
  endDate: IsoDate,
  dayCount: number,
): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

/** Returns the `dayCount` dates that end on the day before `date`. */
export function getPrecedingRange(date: IsoDate, dayCount: number): DateRange {
  return getTrailingRange(addDaysToDate(date, -1), dayCount);
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    addDaysToDate(range.startDate, index),
  );
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function isDateInAnyRange(date: IsoDate, ranges: DateRange[]): boolean {
  return ranges.some(range => isDateInRange(date, range));
}

export function filterByDate<Item extends { date: IsoDate }>(
  items: Item[],
  range: DateRange,
): Item[] {
  return items.filter(({ date }) => isDateInRange(date, range));
}
