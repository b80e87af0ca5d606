import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { Banner } from '../common/Banner';
import { TextButton } from '../common/TextButton';

export function PermissionBanner(): ReactElement {
  const { notifications } = usePlatform();

  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Your reminders are saved. They start once you allow notifications for Lovage."
    >
      <TextButton
        label="Open phone settings"
        icon="open-outline"
        color="caution"
        onPress={() => void notifications.openSystemSettings()}
      />
    </Banner>
  );
}
