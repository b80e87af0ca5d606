import { daysInWeek } from 'date-fns/constants';
import {
  addDaysToDate,
  getPrecedingRange,
  getWeekStartDate,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';

const WINDOW_DAY_COUNT = 26 * daysInWeek;

/** Returns the 26 ISO weeks before the week that contains `date`. */
export function getAnalysisWindow(date: IsoDate): DateRange {
  return getPrecedingRange(getWeekStartDate(date), WINDOW_DAY_COUNT);
}

/** Returns the window that replaces `window` on the next Monday. */
export function getNextAnalysisWindow(window: DateRange): DateRange {
  return {
    startDate: addDaysToDate(window.startDate, daysInWeek),
    endDate: addDaysToDate(window.endDate, daysInWeek),
  };
}
