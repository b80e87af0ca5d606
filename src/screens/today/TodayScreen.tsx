import type { ReactElement } from 'react';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { RejectedWriteList } from '../../components/today/RejectedWriteList';
import { StreakPill } from '../../components/today/StreakPill';
import { TodayContent } from '../../components/today/TodayContent';
import { useLocalDay } from '../../context/LocalDayContext';
import { formatDate } from '../../helpers/dates';
import { getGreeting } from '../../helpers/todayText';
import { useStreak } from '../../hooks/useCheckIns';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTodayData } from '../../hooks/useTodayData';

export function TodayScreen(): ReactElement {
  const { today, hour } = useLocalDay();
  const todayQuery = useTodayData();
  const streakDayCount = useStreak();
  // At large text sizes, a fixed header would cover half of a small screen.
  const isHeaderFixed = !useHasLargeText();
  const header = (
    <TabHeader
      overline={formatDate(today, 'full')}
      title={getGreeting(hour)}
      titleVariant="title"
    >
      {streakDayCount !== undefined && <StreakPill dayCount={streakDayCount} />}
    </TabHeader>
  );

  return (
    <Screen
      header={isHeaderFixed ? header : undefined}
      onRefresh={todayQuery.refetch}
    >
      {!isHeaderFixed && header}
      <RejectedWriteList />
      <QueryContent
        query={todayQuery}
        skeleton={
          <Skeleton shapes={[110, 132, 'heading', 'row', 'heading', 'row']} />
        }
      >
        {data => <TodayContent {...data} />}
      </QueryContent>
    </Screen>
  );
}
