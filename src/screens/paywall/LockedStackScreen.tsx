import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { ConfirmationState } from '../../components/paywall/ConfirmationState';
import {
  isAwaitingServer,
  type SubscriptionStatus,
} from '../../hooks/useEntitlement';
import type { Offer } from './lockedTabs';

const DEFAULT_OFFER: Offer = {
  title: 'This opens with a subscription',
  message: 'It comes with your plan, your coach and daily tracking.',
};

const EXPIRED_OFFER: Offer = {
  title: 'Your subscription has ended',
  message:
    'Everything you saved is still here, and opens when you subscribe again.',
};

interface LockedStackScreenProps {
  status: SubscriptionStatus;
  /** Shown to a member who has never subscribed. */
  offer?: Offer;
}

export function LockedStackScreen({
  status,
  offer = DEFAULT_OFFER,
}: LockedStackScreenProps): ReactElement {
  const navigation = useNavigation();
  const isExpired = status === 'expired';

  if (isAwaitingServer(status)) {
    return (
      <Screen header={<StackHeader />}>
        <ConfirmationState status={status} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={isExpired ? 'Subscribe again' : 'See subscriptions'}
          icon="lock-open-outline"
          onPress={() => navigation.navigate('Paywall')}
        />
      }
    >
      <EmptyState
        icon="lock-closed-outline"
        {...(isExpired ? EXPIRED_OFFER : offer)}
      />
    </Screen>
  );
}
