import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { Banner } from '../common/Banner';
import { BannerButton } from '../common/BannerButton';

export function PermissionBanner(): ReactElement {
  const { notifications } = usePlatform();

  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Your reminders are saved. They start once you allow notifications for Lovage."
    >
      <BannerButton
        label="Open phone settings"
        icon="open-outline"
        color="caution"
        onPress={() => void notifications.openSystemSettings()}
      />
    </Banner>
  );
}
