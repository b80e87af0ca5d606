import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while mounted. `BackHandler` calls its newest listener first. */
export function useBackButtonBlocker(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);
}
