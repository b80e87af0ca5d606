import { addDaysToDate, countDaysBetween, type IsoDate } from './dates';
import type { CheckInHistory } from './trackingRecords';

/** Tomorrow, today and yesterday. Tomorrow has a check-in after westward travel. */
const LAST_DATE_OFFSETS = [1, 0, -1];

/** Counts the consecutive days with a check-in up to `today`, or up to yesterday while `today` has none. */
export function countStreakDays(
  { checkIns, startDate, precedingStreakStartDate }: CheckInHistory,
  today: IsoDate,
): number {
  const dates = new Set(checkIns.map(({ date }) => date));
  const lastDate = LAST_DATE_OFFSETS.map(offset =>
    addDaysToDate(today, offset),
  ).find(date => dates.has(date));
  if (lastDate === undefined) {
    return 0;
  }

  let firstDate = lastDate;
  while (dates.has(addDaysToDate(firstDate, -1))) {
    firstDate = addDaysToDate(firstDate, -1);
  }
  if (firstDate <= startDate && precedingStreakStartDate !== null) {
    firstDate = precedingStreakStartDate;
  }
  return countDaysBetween(firstDate, lastDate) + 1;
}
