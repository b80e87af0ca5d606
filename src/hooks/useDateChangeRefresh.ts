import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLocalDay } from '../context/LocalDayContext';

/** Refetches every query when the date changes, since most responses depend on it. */
export function useDateChangeRefresh(): void {
  const queryClient = useQueryClient();
  const { today } = useLocalDay();
  const fetchedDateRef = useRef(today);

  useEffect(() => {
    if (fetchedDateRef.current !== today) {
      fetchedDateRef.current = today;
      void queryClient.invalidateQueries();
    }
  }, [today, queryClient]);
}
