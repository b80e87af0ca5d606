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

/**
 * Tells React Query when the device is online and when the app is in the foreground.
 * Offline means that there is no network. A network that cannot reach the server fails its requests instead.
 */
export function connectQueryManagers(): void {
  // By default the library polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(setOnline =>
    // `isConnected` is null until it is known, which is not offline.
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status => {
      // iOS sends no network events to a suspended app.
      void NetInfo.refresh();
      setFocused(status === 'active');
    });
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
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
