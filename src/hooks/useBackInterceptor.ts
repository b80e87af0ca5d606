import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Calls `onBack` in place of `goBack`, which Android's back button also dispatches. `pop` still leaves the screen. */
export function useBackInterceptor(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
