import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TREND_PERIODS, type TrendPeriod } from '../../constants/trends';
import { useLocalDay } from '../../context/LocalDayContext';
import {
  getTrackingStartDate,
  listCountedDates,
} from '../../helpers/consistency';
import { filterByRange, getTrailingRange } from '../../helpers/dateRanges';
import { countStreakDays } from '../../helpers/streak';
import type { CheckInHistory } from '../../helpers/trackingRecords';
import type { Trends } from '../../types/api.generated';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { IconTile } from '../common/Tile';
import { AdherenceSection } from './AdherenceSection';
import { ConsistencyCalendar } from './ConsistencyCalendar';
import { DailyChart } from './DailyChart';
import { InsightsSection } from './InsightsSection';
import type { MetricSelection } from './MetricTiles';
import { OverviewHero } from './OverviewHero';
import { TrendCard } from './TrendCard';

interface TrackContentProps {
  trends: Trends;
  history: CheckInHistory;
  period: TrendPeriod;
  selection: MetricSelection;
}

export function TrackContent({
  trends,
  history,
  period,
  selection,
}: TrackContentProps): ReactElement {
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { dayCount, label } = TREND_PERIODS[period];
  const range = getTrailingRange(today, dayCount);
  const firstDate = getTrackingStartDate(
    trends.firstCheckInDate,
    history.checkIns,
    today,
  );

  return (
    <>
      <OverviewHero
        trends={trends}
        adherence={trends.adherence[period]}
        streakDayCount={countStreakDays(history, today)}
        checkInCount={filterByRange(history.checkIns, range).length}
        dayCount={listCountedDates(history.checkIns, range, firstDate).length}
      />
      <TrendCard week={trends.featuredWeek} selection={selection}>
        <DailyChart
          metric={selection.metric}
          range={range}
          firstDate={firstDate}
          history={history}
          trends={trends}
        />
      </TrendCard>
      <InsightsSection trends={trends} />
      <AdherenceSection report={trends.adherence[period]} periodLabel={label} />
      <SectionHeader title="Consistency" />
      <ConsistencyCalendar
        trackedRange={{ startDate: firstDate, endDate: today }}
        recentHistory={history}
        markers={trends.startMarkers}
      />
      <ListCard>
        <ListRow
          title="Earlier weeks"
          subtitle="Your averages, week by week"
          leading={<IconTile icon="time-outline" />}
          onPress={() => navigation.navigate('WeeklyHistory')}
        />
      </ListCard>
    </>
  );
}
