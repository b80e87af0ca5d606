import type { ReactNode } from 'react';
import type { DerivedQuery } from '../../hooks/useMergedQuery';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { StackHeader } from './StackHeader';

const SKELETON_SHAPES = {
  form: [280, 'heading', 60, 'heading', 96],
  intake: [68, 'heading', 'row', 'row', 'row', 'row'],
} as const;

interface ScreenLoaderProps<Data> {
  query: DerivedQuery<Data>;
  variant: keyof typeof SKELETON_SHAPES;
  children: (data: Data) => ReactNode;
}

/** Like `QueryContent`, for `children` that render their own `Screen`. */
export function ScreenLoader<Data>({
  query,
  variant,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<StackHeader isModal={variant === 'form'} />}>
      <QueryContent
        query={query}
        skeleton={<Skeleton shapes={SKELETON_SHAPES[variant]} />}
      >
        {children}
      </QueryContent>
    </Screen>
  );
}
