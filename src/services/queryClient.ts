import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { QUERY_KEYS } from '../constants/queryKeys';
import { hasErrorCode, isTransientError } from './apiError';

const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 1;

/** Tells React Query when the device is online and when the app is in the foreground. */
export function connectQueryManagers(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves the connection. A failing server is an error, not "offline".
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    // Both fields are null until they are known, which is not offline.
    NetInfo.addEventListener(state =>
      setOnline(
        state.isConnected !== false && state.isInternetReachable !== false,
      ),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}

export function createQueryClient(): QueryClient {
  function handleError(error: Error): void {
    if (hasErrorCode(error, 'subscription_required')) {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.entitlement });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once instead of waiting. Durable writes use the sync queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
