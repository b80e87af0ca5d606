import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { TextButton } from '../../components/common/TextButton';
import { CheckoutNotice } from '../../components/paywall/CheckoutNotice';
import { ConfirmationState } from '../../components/paywall/ConfirmationState';
import { PackagePicker } from '../../components/paywall/PackagePicker';
import { PaywallIntroduction } from '../../components/paywall/PaywallIntroduction';
import { RenewalTerms } from '../../components/paywall/RenewalTerms';
import { findSelectedPackage } from '../../helpers/pricing';
import { useBillingPackages, useCheckout } from '../../hooks/useBilling';
import {
  isAwaitingServer,
  useSubscriptionStatus,
} from '../../hooks/useEntitlement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useCurrentIntake } from '../../hooks/useIntake';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MainScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../services/apiError';

export function PaywallScreen({
  navigation,
}: MainScreenProps<'Paywall'>): ReactElement {
  const status = useSubscriptionStatus();
  const intakeQuery = useCurrentIntake();
  const { data: packages = [] } = useBillingPackages();
  const checkout = useCheckout();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  useEffect(() => {
    if (status === 'active' && isFocused) {
      navigation.goBack();
    }
  }, [status, isFocused, navigation]);

  if (isAwaitingServer(status) && !checkout.isPending) {
    return (
      <Screen header={<StackHeader isModal />}>
        <ConfirmationState status={status} />
      </Screen>
    );
  }

  // Nothing is offered before the intake loads, because its result can hold a doctor-first notice.
  const selectedPackage =
    isOnline && intakeQuery.data !== undefined
      ? findSelectedPackage(packages, selectedId)
      : undefined;
  const pendingKind = checkout.isPending ? checkout.variables.kind : null;

  function startPurchase(): void {
    if (selectedPackage !== undefined && status !== 'active') {
      checkout.mutate({ kind: 'purchase', packageId: selectedPackage.id });
    }
  }

  // With large text these scroll, so the button cannot be reached before the warning and the prices.
  const purchaseControls = (
    <>
      <Button
        label={status === 'expired' ? 'Continue my plan' : 'Start my plan'}
        isBusy={pendingKind === 'purchase'}
        isDisabled={!selectedPackage || pendingKind === 'restore'}
        onPress={startPurchase}
      />
      <RenewalTerms billingPackage={selectedPackage} />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader isModal>
          <TextButton
            label="Restore"
            isBusy={pendingKind === 'restore'}
            isDisabled={!isOnline || pendingKind === 'purchase'}
            onPress={() => checkout.mutate({ kind: 'restore' })}
          />
        </StackHeader>
      }
      footer={
        <>
          <CheckoutNotice outcome={checkout.data} />
          <InlineError
            message={checkout.error && getErrorMessage(checkout.error)}
          />
          {!hasLargeText && purchaseControls}
        </>
      }
    >
      <QueryContent
        query={intakeQuery}
        skeleton={
          <Skeleton shapes={[160, 'heading', 'heading', 'row', 'row']} />
        }
      >
        {({ result }) => (
          <>
            <PaywallIntroduction result={result} />
            <PackagePicker
              selectedId={selectedPackage?.id}
              onSelect={setSelectedId}
            />
          </>
        )}
      </QueryContent>
      {hasLargeText && purchaseControls}
    </Screen>
  );
}
