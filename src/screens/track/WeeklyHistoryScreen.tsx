import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { WeekList } from '../../components/track/WeekList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWeekPages } from '../../hooks/useTrends';
import { getErrorMessage } from '../../services/apiError';

const SKELETON_SHAPES = [44, 220, 'heading', 160, 160] as const;

export function WeeklyHistoryScreen(): ReactElement {
  const isOnline = useIsOnline();
  const pagesQuery = useWeekPages();

  return (
    <Screen
      header={<StackHeader title="Earlier weeks" />}
      onRefresh={pagesQuery.refetch}
    >
      <QueryContent
        query={pagesQuery}
        skeleton={<Skeleton shapes={SKELETON_SHAPES} />}
      >
        {({ pages }) => <WeekList pages={pages} />}
      </QueryContent>
      {pagesQuery.isFetchNextPageError && (
        <InlineError message={getErrorMessage(pagesQuery.error)} />
      )}
      {pagesQuery.hasNextPage && (
        <Button
          label={isOnline ? 'Show more weeks' : 'More weeks need a connection'}
          variant="secondary"
          isBusy={pagesQuery.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={() => void pagesQuery.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
