import type { ComponentProps, ReactElement } from 'react';
import { Linking } from 'react-native';
import { APP_STORE } from '../../constants/appStore';
import { useToast } from '../../context/ToastContext';
import { TextButton } from '../common/TextButton';

type ManageSubscriptionButtonProps = Pick<
  ComponentProps<typeof TextButton>,
  'color' | 'isSmall' | 'style'
>;

export function ManageSubscriptionButton(
  buttonProps: ManageSubscriptionButtonProps,
): ReactElement {
  const showToast = useToast();

  function openStore(): void {
    Linking.openURL(APP_STORE.subscriptionsUrl).catch(() =>
      showToast(`Open ${APP_STORE.name} and choose Subscriptions.`, 'error'),
    );
  }

  return (
    <TextButton
      label="Manage subscription"
      icon="open-outline"
      onPress={openStore}
      {...buttonProps}
    />
  );
}
