import {
  filterByDate,
  isDateInAnyRange,
  isDateInRange,
  listDates,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { DailyLog } from './dailyLog.schemas.ts';

/** A supplement entry or a plan item. `endDate` is inclusive, and null while the item is active. */
export interface TrackedItem {
  id: string;
  startDate: IsoDate;
  endDate: IsoDate | null;
}

export interface AdherencePeriod {
  range: DateRange;
  pausedRanges: DateRange[];
  today: IsoDate;
}

export interface Adherence {
  expectedCount: number;
  completedCount: number;
  /** A whole number from 0 to 100, or null when `expectedCount` is 0. */
  percentage: number | null;
}

/** False for an item that was removed on the day it was added. */
export function hasActiveDate({ startDate, endDate }: TrackedItem): boolean {
  return endDate === null || endDate >= startDate;
}

export function isSupplementTaken(
  dailyLog: DailyLog,
  entryId: string,
): boolean {
  return dailyLog.supplementLogs.some(
    log => log.entryId === entryId && log.taken,
  );
}

export function isHabitDone(dailyLog: DailyLog, planItemId: string): boolean {
  return dailyLog.habitLogs.some(
    log => log.planItemId === planItemId && log.done,
  );
}

function buildAdherence(
  completedCount: number,
  expectedCount: number,
): Adherence {
  const percentage =
    expectedCount === 0
      ? null
      : Math.round((100 * completedCount) / expectedCount);
  return { expectedCount, completedCount, percentage };
}

/** Returns whether `date` counts as missed when it has no completed log. */
function isRequiredDate(
  date: IsoDate,
  item: TrackedItem,
  { pausedRanges, today }: AdherencePeriod,
): boolean {
  return (
    date < today &&
    isDateInRange(date, {
      startDate: item.startDate,
      endDate: item.endDate ?? today,
    }) &&
    !isDateInAnyRange(date, pausedRanges)
  );
}

function calculateAdherence(
  item: TrackedItem,
  completedLogs: DailyLog[],
  period: AdherencePeriod,
): Adherence {
  const completedDates = new Set(
    filterByDate(completedLogs, period.range).map(log => log.date),
  );
  const expectedDates = listDates(period.range).filter(
    date => completedDates.has(date) || isRequiredDate(date, item, period),
  );
  return buildAdherence(completedDates.size, expectedDates.length);
}

export function calculateSupplementAdherence(
  entry: TrackedItem,
  dailyLogs: DailyLog[],
  period: AdherencePeriod,
): Adherence {
  const completedLogs = dailyLogs.filter(log =>
    isSupplementTaken(log, entry.id),
  );
  return calculateAdherence(entry, completedLogs, period);
}

export function calculateHabitAdherence(
  planItem: TrackedItem,
  dailyLogs: DailyLog[],
  period: AdherencePeriod,
): Adherence {
  const completedLogs = dailyLogs.filter(log => isHabitDone(log, planItem.id));
  return calculateAdherence(planItem, completedLogs, period);
}

/** Pools the counts of `adherences`, so each item weighs as much as its expected days. */
export function combineAdherence(adherences: Adherence[]): Adherence {
  return buildAdherence(
    adherences.reduce((sum, { completedCount }) => sum + completedCount, 0),
    adherences.reduce((sum, { expectedCount }) => sum + expectedCount, 0),
  );
}
