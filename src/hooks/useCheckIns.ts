import { CHECK_IN_HISTORY_DAY_COUNT } from '../constants/checkIn';
import { QUERY_KEYS } from '../constants/queryKeys';
import { useLocalDay } from '../context/LocalDayContext';
import { addDaysToDate } from '../helpers/dates';
import { mergeCheckIns, type CheckInHistory } from '../helpers/trackingRecords';
import { fetchCheckIns } from '../services/checkIn.service';
import { useMergedQuery, type DerivedQuery } from './useMergedQuery';

/** The stored and queued check-ins. The query key has no date, so the cache still applies after midnight. */
export function useCheckIns(): DerivedQuery<CheckInHistory> {
  const { today } = useLocalDay();
  const startDate = addDaysToDate(today, 1 - CHECK_IN_HISTORY_DAY_COUNT);
  return useMergedQuery(
    QUERY_KEYS.checkIns,
    ({ signal }) => fetchCheckIns({ startDate }, signal),
    ['checkIn'],
    mergeCheckIns,
  );
}
