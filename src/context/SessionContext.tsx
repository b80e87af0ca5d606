import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { APP_VERSION } from '../constants/appVersion';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createQueryClient } from '../services/queryClient';
import { createQueryPersister } from '../storage/queryPersister';
import type { Session } from '../storage/sessionStore';
import { useRuntime } from './RuntimeContext';

const SessionContext = createContext<Session | null>(null);

/** Includes a query whose last refetch failed: its data is still the best that the device has. */
function isQueryPersisted(query: Query): boolean {
  return query.state.data !== undefined && !query.meta?.isMemoryOnly;
}

function QueryCacheProvider({ children }: PropsWithChildren): ReactElement {
  const { storage, sessionStore } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createQueryPersister(storage, sessionStore),
    maxAge: Infinity,
    buster: APP_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: isQueryPersisted,
      // A restored mutation has no function to run, and would block the others in its scope.
      shouldDehydrateMutation: () => false,
    },
  }));

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // The stored cache can miss the last responses before the app closed.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Remounts `children` with a new query cache for each session, so no state passes between accounts. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const { sessionStore } = useRuntime();
  const session = useSyncExternalStore(
    sessionStore.addListener,
    sessionStore.getSession,
  );

  return (
    <SessionContext key={session?.token} value={session}>
      <QueryCacheProvider>{children}</QueryCacheProvider>
    </SessionContext>
  );
}

export function useIsSignedIn(): boolean {
  return useContext(SessionContext) !== null;
}

/** For components that render only while signed in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
