import { useState, type ReactElement } from 'react';
import { BannerButton } from '../common/BannerButton';
import { DoctorSummarySheet } from './DoctorSummarySheet';

/** For use inside a `DoctorFirstBanner`. Requires a session. */
export function ShareDoctorSummaryButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <BannerButton
        label="Share a summary"
        accessibilityLabel="Share a summary with your doctor"
        icon="share-outline"
        color="text"
        onPress={() => setIsSheetOpen(true)}
      />
      <DoctorSummarySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
