import type { CheckInList } from '../types/api.generated';
import { addDaysToDate, countDaysBetween, type IsoDate } from './dates';

/** Tomorrow, today and yesterday. Tomorrow has a check-in after westward travel. */
const LAST_DATE_OFFSETS = [1, 0, -1];

interface StreakHistory extends Pick<
  CheckInList,
  'startDate' | 'precedingStreakStartDate'
> {
  checkIns: { date: IsoDate }[];
}

function hasCheckIn({ checkIns }: StreakHistory, date: IsoDate): boolean {
  return checkIns.some(checkIn => checkIn.date === date);
}

/** Counts the consecutive days with a check-in up to `today`, or up to yesterday while `today` has none. */
export function countStreakDays(
  history: StreakHistory,
  today: IsoDate,
): number {
  const lastDate = LAST_DATE_OFFSETS.map(offset =>
    addDaysToDate(today, offset),
  ).find(date => hasCheckIn(history, date));
  if (lastDate === undefined) {
    return 0;
  }

  let firstDate = lastDate;
  while (hasCheckIn(history, addDaysToDate(firstDate, -1))) {
    firstDate = addDaysToDate(firstDate, -1);
  }
  if (firstDate <= history.startDate) {
    firstDate = history.precedingStreakStartDate ?? firstDate;
  }
  return countDaysBetween(firstDate, lastDate) + 1;
}

/** Returns the streak that a check-in for yesterday would restore, or 0 when yesterday did not end one. */
export function countRestorableDays(
  history: StreakHistory,
  today: IsoDate,
): number {
  const yesterday = addDaysToDate(today, -1);
  if (
    hasCheckIn(history, yesterday) ||
    !hasCheckIn(history, addDaysToDate(today, -2))
  ) {
    return 0;
  }
  return countStreakDays(
    { ...history, checkIns: [...history.checkIns, { date: yesterday }] },
    today,
  );
}
