import {
  getPrecedingRange,
  type DateRange,
  type IsoDate,
} from '../../common/dates.ts';
import type { IntakeAnswers } from '../../content/intakeAnswers.ts';
import type { CheckIn } from '../checkIns/checkIn.schemas.ts';
import type { DailyLog } from '../dailyLogs/dailyLog.schemas.ts';
import type { TrackedRemedy } from './trackedRemedies.ts';

export const RECENT_DAY_COUNT = 28;

const BASELINE_DAY_COUNT = 14;

export interface TrendRecords {
  today: IsoDate;
  firstCheckInDate: IsoDate | null;
  /** The summarized weeks, and the baseline range of each current remedy. */
  checkIns: CheckIn[];
  /** The last `RECENT_DAY_COUNT` days. */
  dailyLogs: DailyLog[];
  pausedRanges: DateRange[];
  remedies: TrackedRemedy[];
  /** The intakes that started a plan, oldest first, as submitted: a safety merge can raise `pain`. */
  intakes: { earliestDate: IsoDate; answers: IntakeAnswers }[];
}

export function getBaselineRange({ startDate }: TrackedRemedy): DateRange {
  return getPrecedingRange(startDate, BASELINE_DAY_COUNT);
}
