import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useIsSubscribed } from '../../hooks/useEntitlement';
import type { MainStackParamList, TabParamList } from '../../navigation/routes';

interface SubscriptionGateProps extends PropsWithChildren {
  routeName: keyof MainStackParamList | keyof TabParamList;
}

/** Renders a Pro screen for a subscriber, and its locked state for anyone else. */
export function SubscriptionGate({
  routeName,
  children,
}: SubscriptionGateProps): ReactNode {
  const navigation = useNavigation();

  if (useIsSubscribed()) {
    return children;
  }
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={routeName}
        message="This opens with a subscription."
      >
        <Button
          label="See plans"
          onPress={() => navigation.navigate('Paywall')}
        />
      </EmptyState>
    </Screen>
  );
}
