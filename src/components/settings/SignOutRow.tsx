import { useState, type ReactElement } from 'react';
import { useSignOut } from '../../hooks/useSessionEnd';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { SettingsRow } from './SettingsRow';
import { UnsentEntriesBanner } from './UnsentEntriesBanner';

export function SignOutRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const { queue, unsentCount, sendQueue } = useSyncQueue();
  const signOut = useSignOut();
  const localEntryCount = unsentCount + queue.rejectedWrites.length;
  const hasDataLoss = localEntryCount > 0 && !isSending;
  const signOutLabel = hasDataLoss ? 'Sign out anyway' : 'Sign out now';

  function openSheet(): void {
    setIsSheetOpen(true);
    if (unsentCount > 0) {
      setIsSending(true);
      void sendQueue().then(() => setIsSending(false));
    }
  }

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        onPress={openSheet}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Sign out?"
        message={
          hasDataLoss
            ? 'If you sign out now, anything not yet saved to your account is erased.'
            : 'This clears your data and reminders from this phone. What is saved to your account will be there when you sign back in.'
        }
        confirmLabel={isSending ? 'Saving your entries' : signOutLabel}
        cancelLabel="Stay signed in"
        isDestructive={hasDataLoss}
        isBusy={isSending || signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasDataLoss && (
          <UnsentEntriesBanner
            entryCount={localEntryCount}
            message="Stay signed in and nothing is erased."
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
