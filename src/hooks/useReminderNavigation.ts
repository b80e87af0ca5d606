import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { addDaysToDate, getLocalDate } from '../helpers/dates';
import { parseCheckInDate } from '../notifications/reminderNotification';

/** On a cold start the main navigator mounts after the press has arrived. */
function useIsMainNavigatorMounted(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    function readRootState(): void {
      setIsMounted(
        container?.isReady() === true &&
          container.getRootState()?.routeNames.includes('Tabs') === true,
      );
    }
    readRootState();
    return container?.addListener('state', readRootState);
  }, [container]);

  return isMounted;
}

/** Opens Today for a supplement reminder, and the form for a check-in reminder. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { platform, clock } = useRuntime();
  const canNavigate = useIsMainNavigatorMounted();

  useEffect(() => {
    function openReminder(notificationId: string): void {
      const checkInDate = parseCheckInDate(notificationId);
      if (checkInDate === undefined) {
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        return;
      }
      // A press arrives before the resume that refreshes `useLocalDay`.
      const today = getLocalDate(clock.getCurrentTime(), clock.getTimezone());
      const isYesterday = checkInDate === addDaysToDate(today, -1);
      navigation.navigate('CheckIn', {
        date: isYesterday ? checkInDate : today,
      });
    }

    if (!canNavigate) {
      return;
    }
    platform.notifications.setPressListener(openReminder);
    return () => platform.notifications.setPressListener(null);
  }, [canNavigate, clock, navigation, platform]);
}
