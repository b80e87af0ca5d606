import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const PENDING_TITLE = 'Confirming your purchase';

function PendingState(): ReactElement {
  const colors = useColors();
  useAnnouncement(PENDING_TITLE);

  return (
    <EmptyState
      icon="receipt-outline"
      title={PENDING_TITLE}
      message="Your receipt is saved, so there is no need to pay again. We keep trying until it is confirmed, even if you leave this screen."
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
    </EmptyState>
  );
}

function UnverifiedState(): ReactElement {
  const { refetch, isFetching } = useEntitlement();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      tone="info"
      icon="cloud-offline-outline"
      title="Reconnect to confirm your subscription"
      message="Lovage works offline for up to a day. Everything you entered is saved, and this opens again once we can check."
    >
      {isOnline && (
        <Button
          label="Check again"
          variant="secondary"
          isCompact
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
      )}
    </EmptyState>
  );
}

interface ConfirmationStateProps {
  status: 'pending' | 'unverified';
}

export function ConfirmationState({
  status,
}: ConfirmationStateProps): ReactElement {
  return status === 'pending' ? <PendingState /> : <UnverifiedState />;
}
