import type { ReactNode } from 'react';
import type { DerivedQuery } from '../../hooks/useMergedQuery';
import { ErrorState } from './ErrorState';

interface QueryContentProps<Data> {
  query: DerivedQuery<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data at once. With none, renders the skeleton, or the error or offline state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error !== null || query.isPaused) {
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    );
  }
  return skeleton;
}
