import { useState, type ReactElement } from 'react';
import { APP_STORE } from '../../constants/appStore';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import { useDeleteAccount } from '../../hooks/useSessionEnd';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ACCOUNT_DATA_LABELS, DataList } from './DataList';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasPurchased = useSubscriptionStatus() !== 'free';
  const deletion = useDeleteAccount();

  function closeSheet(): void {
    // Closing cannot stop a request that is in flight, so it must not appear to.
    if (!deletion.isPending) {
      setIsOpen(false);
      deletion.reset();
    }
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        titleColor="danger"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        title="Delete your account?"
        message={`Deleting does not stop a subscription. Cancel that separately in ${APP_STORE.name}. These are erased right away, and cannot be brought back:`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={closeSheet}
      >
        <DataList kind="removed" labels={ACCOUNT_DATA_LABELS} />
        {hasPurchased && <ManageSubscriptionButton color="primary" />}
      </ConfirmationSheet>
    </>
  );
}
