import type { ComponentProps, ReactNode } from 'react';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { StackHeader } from '../common/StackHeader';

/** Like `QueryContent`, for `children` that render their own `Screen`. */
export function IntakeLoader<Data>({
  query,
  children,
}: Omit<ComponentProps<typeof QueryContent<Data>>, 'skeleton'>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<StackHeader />}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton shapes={[68, 'heading', 'row', 'row', 'row', 'row']} />
        }
      >
        {children}
      </QueryContent>
    </Screen>
  );
}
