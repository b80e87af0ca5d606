import { useQueryClient } from '@tanstack/react-query';
import { useLocalDay } from '../context/LocalDayContext';
import { useChangeEffect } from './useChangeEffect';

/** Refetches every query when the date changes, since most responses depend on it. */
export function useDateChangeRefresh(): void {
  const queryClient = useQueryClient();
  const { today } = useLocalDay();

  useChangeEffect(today, () => void queryClient.invalidateQueries());
}
