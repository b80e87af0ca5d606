import { useState, type ReactElement } from 'react';
import {
  filterByRange,
  formatDateRange,
  getCalendarRange,
  type DateRange,
} from '../../helpers/dateRanges';
import { formatCount } from '../../helpers/text';
import type { CheckInHistory } from '../../helpers/trackingRecords';
import { useCheckInRange } from '../../hooks/useCheckInRange';
import type { StartMarker } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { QueryContent } from '../common/QueryContent';
import { Skeleton } from '../common/Skeleton';
import { CalendarGrid } from './CalendarGrid';
import { DaySheet } from './DaySheet';
import { Stepper } from './Stepper';

const GRID_HEIGHT = 196;

function describeCheckInCount(
  { checkIns }: CheckInHistory,
  range: DateRange,
): string {
  const checkInCount = filterByRange(checkIns, range).length;
  return checkInCount === 0
    ? 'No check-ins'
    : formatCount(checkInCount, 'check-in');
}

interface ConsistencyCalendarProps {
  /** From the first check-in to today. */
  trackedRange: DateRange;
  recentHistory: CheckInHistory;
  markers: StartMarker[];
}

export function ConsistencyCalendar({
  trackedRange,
  recentHistory,
  markers,
}: ConsistencyCalendarProps): ReactElement {
  const { startDate: firstDate, endDate: today } = trackedRange;
  const [pageIndex, setPageIndex] = useState(0);
  const [selection, setSelection] = useState({ date: today, isOpen: false });
  const range = getCalendarRange(firstDate, today, pageIndex);
  const historyQuery = useCheckInRange(range, recentHistory);

  return (
    <Card>
      <Stepper
        unit="4 weeks"
        hasPrevious={firstDate < range.startDate}
        hasNext={pageIndex > 0}
        onStep={direction => setPageIndex(pageIndex - direction)}
      >
        <AppText variant="bodyStrong" align="center">
          {formatDateRange(range)}
        </AppText>
        {historyQuery.data && (
          <AppText variant="small" color="textMuted" align="center">
            {describeCheckInCount(historyQuery.data, range)}
          </AppText>
        )}
      </Stepper>
      <QueryContent
        query={historyQuery}
        skeleton={<Skeleton shapes={[GRID_HEIGHT]} />}
      >
        {history => (
          <>
            <CalendarGrid
              range={range}
              history={history}
              trackedRange={trackedRange}
              onSelect={date => setSelection({ date, isOpen: true })}
            />
            <DaySheet
              selection={selection}
              range={range}
              history={history}
              markers={markers}
              onChange={setSelection}
            />
          </>
        )}
      </QueryContent>
    </Card>
  );
}
