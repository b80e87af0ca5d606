import { daysInWeek } from 'date-fns/constants';
import {
  getPrecedingRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { TrackedItem } from '../dailyLogs/adherence.ts';
import type { DailyLog } from '../dailyLogs/dailyLog.schemas.ts';
import type { Finding } from '../insights/findings.ts';
import type { CheckInScores } from './traits/measurements.ts';

/** A number of days up to yesterday, and how a sentence names them. */
export interface ObservationWindow {
  dayCount: number;
  phrase: string;
}

export const WEEK_WINDOW: ObservationWindow = {
  dayCount: daysInWeek,
  phrase: 'in the past week',
};
export const PHASE_CHANGE_WINDOW: ObservationWindow = {
  dayCount: 14,
  phrase: 'in the past two weeks',
};
export const MONTH_WINDOW: ObservationWindow = {
  dayCount: 30,
  phrase: 'in the past month',
};

/** A supplement entry that is on Today. */
export interface ActiveEntry extends TrackedItem {
  planItemId: string | null;
}

/** What the user logged in `MONTH_WINDOW`. */
export interface Observations {
  checkIns: CheckInScores[];
  dailyLogs: DailyLog[];
  activeEntries: ActiveEntry[];
  /** Findings with high confidence only. */
  findings: Finding[];
}

export const NO_OBSERVATIONS: Observations = {
  checkIns: [],
  dailyLogs: [],
  activeEntries: [],
  findings: [],
};

export function getWindowRange(
  { dayCount }: ObservationWindow,
  today: IsoDate,
): DateRange {
  return getPrecedingRange(today, dayCount);
}

export function findActiveEntry(
  { activeEntries }: Observations,
  itemId: string,
): ActiveEntry | undefined {
  return activeEntries.find(({ planItemId }) => planItemId === itemId);
}
