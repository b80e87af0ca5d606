import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { getLocalTime, type LocalTime } from './dates';

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "8:05 PM", or "20:05" on a 24-hour clock. */
export function formatTimeOfDay(
  { hour, minute }: TimeOfDay,
  is24HourClock: boolean,
): string {
  const minuteText = formatTwoDigits(minute);
  if (is24HourClock) {
    return `${formatTwoDigits(hour)}:${minuteText}`;
  }
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

function parseAsUtc({ date, hour, minute }: LocalTime): number {
  return (
    Date.parse(date) + hour * millisecondsInHour + minute * millisecondsInMinute
  );
}

/** `timestamp` must be a whole number of minutes. */
function getUtcOffsetMs(timestamp: number, timezone: string): number {
  return parseAsUtc(getLocalTime(new Date(timestamp), timezone)) - timestamp;
}

/**
 * Returns the instant at which clocks in `timezone` show `localTime`. A time that DST repeats
 * resolves to its first occurrence, and a time that DST skips moves forward by the gap.
 */
export function convertToTimestamp(
  localTime: LocalTime,
  timezone: string,
): number {
  const wallClockMs = parseAsUtc(localTime);
  const previousOffsetMs = getUtcOffsetMs(
    wallClockMs - millisecondsInDay,
    timezone,
  );
  const estimate = wallClockMs - previousOffsetMs;
  const offsetMs = getUtcOffsetMs(estimate, timezone);
  const isAfterTransition =
    offsetMs !== previousOffsetMs &&
    getUtcOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs;
  return isAfterTransition ? wallClockMs - offsetMs : estimate;
}
