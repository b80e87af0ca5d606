import { QUERY_KEYS } from '../constants/queryKeys';
import { mergeDailyLogs, type LogRecord } from '../helpers/trackingRecords';
import { fetchDailyLogs } from '../services/dailyLog.service';
import { useMergedQuery, type DerivedQuery } from './useMergedQuery';

/** The stored and queued supplement and habit logs of yesterday through tomorrow. Read one with `findLog`. */
export function useDailyLogs(): DerivedQuery<LogRecord[]> {
  return useMergedQuery(
    QUERY_KEYS.dailyLogs,
    ({ signal }) => fetchDailyLogs(signal),
    ['supplementLog', 'habitLog'],
    mergeDailyLogs,
  );
}
