import type { ReactElement } from 'react';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { RejectedWriteList } from '../../components/today/RejectedWriteList';
import { TodayContent } from '../../components/today/TodayContent';
import { TodayHeader } from '../../components/today/TodayHeader';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTodayData } from '../../hooks/useTodayData';

export function TodayScreen(): ReactElement {
  const todayQuery = useTodayData();
  // At large text sizes, a fixed header would cover half of a small screen.
  const isHeaderFixed = !useHasLargeText();

  return (
    <Screen
      header={isHeaderFixed ? <TodayHeader /> : undefined}
      onRefresh={todayQuery.refetch}
    >
      {!isHeaderFixed && <TodayHeader />}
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
