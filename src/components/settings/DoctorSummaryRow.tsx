import { useState, type ReactElement } from 'react';
import { DoctorSummarySheet } from './DoctorSummarySheet';
import { SettingsRow } from './SettingsRow';

export function DoctorSummaryRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="medkit-outline"
        tone="info"
        title="Summary for your doctor"
        subtitle="One page to bring to a visit"
        onPress={() => setIsSheetOpen(true)}
      />
      <DoctorSummarySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
