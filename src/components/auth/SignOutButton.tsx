import { useState, type ReactElement } from 'react';
import { useSignOut } from '../../hooks/useSessionEnd';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { INTAKE_DRAFT_KEY } from '../../storage/intakeDraftKey';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { TextButton } from '../common/TextButton';

/** Signs out from a screen before the tabs. It asks first only when something would be erased. */
export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const hasDraft = useStoredValue(INTAKE_DRAFT_KEY) !== null;
  const { queue, unsentCount } = useSyncQueue();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasUnsavedData =
    hasDraft || unsentCount + queue.rejectedWrites.length > 0;

  return (
    <>
      <TextButton
        label="Sign out"
        onPress={hasUnsavedData ? () => setIsSheetOpen(true) : signOut.mutate}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        isDestructive
        title="Sign out?"
        message={`This erases the ${hasDraft ? 'answers' : 'entries'} on this phone that have not reached your account.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
