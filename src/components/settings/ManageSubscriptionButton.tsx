import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { APP_STORE } from '../../constants/appStore';
import type { ColorName } from '../../constants/colors';
import { useToast } from '../../context/ToastContext';
import { TextButton } from '../common/TextButton';

interface ManageSubscriptionButtonProps {
  color: ColorName;
}

export function ManageSubscriptionButton({
  color,
}: ManageSubscriptionButtonProps): ReactElement {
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
      color={color}
      onPress={openStore}
    />
  );
}
