import { addDaysToDate, getLocalTime, type IsoDate } from '../helpers/dates';
import { convertToTimestamp } from '../helpers/timeOfDay';
import { findLog, type LogRecord } from '../helpers/trackingRecords';
import type { Supplement } from '../types/api.generated';
import {
  listEnabledKinds,
  type ReminderKind,
  type ReminderSettings,
} from './reminderSettings';

/** With four kinds this gives at most 48 triggers, under iOS's limit of 64. */
const SCHEDULE_DAY_COUNT = 12;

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
  const today = getLocalTime(now, timezone).date;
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
    .sort((first, second) => first.timestamp - second.timestamp);
}
