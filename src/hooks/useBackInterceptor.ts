import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Calls `onBack` instead of `goBack`, which Android's back button also dispatches, and `onLeave` instead
 * of a `navigate` that would remove the screen, such as a pressed reminder's. `pop` still leaves.
 */
export function useBackInterceptor(
  onBack: () => void,
  onLeave: () => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      onBack();
    } else if (action.type === 'NAVIGATE') {
      onLeave();
    } else {
      navigation.dispatch(action);
    }
  });
}
