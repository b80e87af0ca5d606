import { replaceEqualDeep } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { addDaysToDate, getLocalTime, type IsoDate } from '../helpers/dates';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Clock } from '../platform/platform';
import { useRuntime } from './RuntimeContext';

const POLL_INTERVAL_MS = 5000;

interface LocalDay {
  today: IsoDate;
  yesterday: IsoDate;
  hour: number;
  timezone: string;
}

const LocalDayContext = createContext<LocalDay | null>(null);

function readLocalDay(clock: Clock): LocalDay {
  const timezone = clock.getTimezone();
  const { date, hour } = getLocalTime(clock.getCurrentTime(), timezone);
  return { today: date, yesterday: addDaysToDate(date, -1), hour, timezone };
}

export function LocalDayProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { clock } = useRuntime();
  const [localDay, setLocalDay] = useState(() => readLocalDay(clock));

  useEffect(() => {
    function refreshLocalDay(): void {
      setLocalDay(previousDay =>
        replaceEqualDeep(previousDay, readLocalDay(clock)),
      );
    }
    const intervalId = setInterval(refreshLocalDay, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshLocalDay);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);

  return <LocalDayContext value={localDay}>{children}</LocalDayContext>;
}

/** The user's date, hour and time zone. Follows midnight, travel and a return from the background. */
export function useLocalDay(): LocalDay {
  return useRequiredContext(LocalDayContext, 'LocalDayContext');
}
