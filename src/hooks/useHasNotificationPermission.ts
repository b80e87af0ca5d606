import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { usePlatform } from '../context/RuntimeContext';

/** Undefined until known. Read again on each resume, since the user can change it in system settings. */
export function useHasNotificationPermission(): boolean | undefined {
  const { notifications } = usePlatform();
  return useQuery({
    queryKey: QUERY_KEYS.notificationPermission,
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { isMemoryOnly: true },
  }).data;
}
