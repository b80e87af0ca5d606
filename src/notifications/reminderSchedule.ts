import { addDaysToDate, getLocalDate, type IsoDate } from '../helpers/dates';
import { convertToTimestamp } from '../helpers/timeOfDay';
import { findLog, type LogRecord } from '../helpers/trackingRecords';
import type { Supplement } from '../types/api.generated';
import {
  listEnabledKinds,
  type ReminderKind,
  type ReminderSettings,
} from './reminderSettings';

/** Reaches past the longest pause, so reminders restart even if the app stays closed. */
const SCHEDULE_DAY_COUNT = 16;
/** iOS discards pending notifications beyond 64. */
const MAX_REMINDER_COUNT = 48;

interface ScheduleInput {
  settings: ReminderSettings;
  now: Date;
  timezone: string;
  checkIns: { date: IsoDate }[];
  supplements: Supplement[];
  logs: LogRecord[];
  /** While the plan is paused, the date on which it resumes by itself. */
  resumeDate: IsoDate | null;
}

export interface Reminder {
  kind: ReminderKind;
  date: IsoDate;
  timestamp: number;
}

function isReminderDue(
  kind: ReminderKind,
  date: IsoDate,
  { checkIns, supplements, logs, resumeDate }: ScheduleInput,
): boolean {
  if (kind === 'checkIn') {
    return !checkIns.some(checkIn => checkIn.date === date);
  }
  if (resumeDate !== null && date < resumeDate) {
    return false;
  }
  return supplements.some(
    ({ id, slot, active, startDate }) =>
      slot === kind &&
      active &&
      startDate <= date &&
      !findLog(logs, date, id)?.isCompleted,
  );
}

/** Returns the reminders after `input.now` whose task is still open, earliest first. */
export function buildReminderSchedule(input: ScheduleInput): Reminder[] {
  const { settings, now, timezone } = input;
  const today = getLocalDate(now, timezone);
  const dates = Array.from({ length: SCHEDULE_DAY_COUNT }, (_value, index) =>
    addDaysToDate(today, index),
  );

  return listEnabledKinds(settings)
    .flatMap(kind => dates.map(date => ({ kind, date })))
    .filter(({ kind, date }) => isReminderDue(kind, date, input))
    .map(({ kind, date }) => ({
      kind,
      date,
      timestamp: convertToTimestamp({ date, ...settings[kind].time }, timezone),
    }))
    .filter(({ timestamp }) => timestamp > now.getTime())
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
