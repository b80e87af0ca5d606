import type { ReactElement } from 'react';
import type { DerivedQuery } from '../../hooks/useMergedQuery';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { StackHeader } from './StackHeader';

/** The loading, error or offline state of a form whose `query` has no data yet. */
export function FormPlaceholder({
  query,
}: {
  query: DerivedQuery<unknown>;
}): ReactElement {
  return (
    <Screen header={<StackHeader isModal />}>
      <QueryContent
        query={query}
        skeleton={<Skeleton shapes={[280, 'heading', 60, 'heading', 96]} />}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
