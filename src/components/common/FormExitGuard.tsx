import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from './ConfirmationSheet';

interface FormExitGuardProps {
  isDirty: boolean;
  isComplete: boolean;
  /** Names what will be lost. */
  message: string;
}

/** Leaves the screen once `isComplete`. Until then, asks before leaving with unsaved input. */
export function FormExitGuard({
  isDirty,
  isComplete,
  message,
}: FormExitGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isComplete, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title="Leave without saving?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
