import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

export interface LocalTime {
  date: IsoDate;
  hour: number;
  minute: number;
}

const HOURS_IN_DAY = 24;

const DATE_FORMATS = {
  /** Friday, January 15 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 15, 2027 */
  withYear: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Jan 15 */
  short: { month: 'short', day: 'numeric' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** Fri */
  shortWeekday: { weekday: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** 01/15/2027, 09:30 */
  numeric: {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMATS;

/** Constructing an `Intl.DateTimeFormat` takes milliseconds on Hermes. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  formatName: DateFormatName,
  timeZone: string,
): Intl.DateTimeFormat {
  const cacheKey = `${formatName}:${timeZone}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', { ...DATE_FORMATS[formatName], timeZone });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Returns the calendar date and wall-clock time at `time` in the IANA zone `timezone`. */
export function getLocalTime(time: Date, timezone: string): LocalTime {
  const [month, day, year, hour, minute] = getFormatter('numeric', timezone)
    .format(time)
    .split(/\D+/);
  return {
    date: [year, month, day].join('-'),
    // Hermes on Android treats `h23` as `h24`, which formats midnight as 24.
    hour: Number(hour) % HOURS_IN_DAY,
    minute: Number(minute),
  };
}

/** `time` is a `Date` or an ISO 8601 timestamp. */
export function getLocalDate(time: Date | string, timezone: string): IsoDate {
  return getLocalTime(new Date(time), timezone).date;
}

export function formatDate(date: IsoDate, formatName: DateFormatName): string {
  return getFormatter(formatName, 'UTC').format(new Date(date));
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns "Today", "Yesterday" or "Jan 15". */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDaysToDate(today, -1)
    ? 'Yesterday'
    : formatDate(date, 'short');
}

/** Returns "today", "yesterday" or "on Jan 15", to end a sentence. */
export function formatDatePhrase(date: IsoDate, today: IsoDate): string {
  const label = formatRelativeDate(date, today);
  return label === formatDate(date, 'short')
    ? `on ${label}`
    : label.toLowerCase();
}
