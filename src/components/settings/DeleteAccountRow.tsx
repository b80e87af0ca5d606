import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { APP_STORE } from '../../constants/appStore';
import { SPACE } from '../../constants/layout';
import { useSubscriptionStatus } from '../../hooks/useEntitlement';
import { useDeleteAccount } from '../../hooks/useSessionEnd';
import { Banner } from '../common/Banner';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ACCOUNT_DATA_LABELS, DataList } from './DataList';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPurchased = useSubscriptionStatus() !== 'free';
  const deletion = useDeleteAccount();

  function closeSheet(): void {
    setIsSheetOpen(false);
    deletion.reset();
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        titleColor="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Delete account?"
        message="This erases your data now, for good. It does not stop billing."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={closeSheet}
      >
        <DataList kind="removed" labels={ACCOUNT_DATA_LABELS} />
        <Banner
          tone="caution"
          icon="card-outline"
          title="Have a subscription?"
          message={`Cancel it separately in ${APP_STORE.name}.`}
        >
          {hasPurchased && (
            <ManageSubscriptionButton
              color="caution"
              isSmall
              style={styles.link}
            />
          )}
        </Banner>
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({ link: { marginBottom: -SPACE.sm } });
