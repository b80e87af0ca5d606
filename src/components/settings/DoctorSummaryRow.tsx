import { useState, type ReactElement } from 'react';
import { DoctorSummarySheet } from './DoctorSummarySheet';
import { SettingsRow } from './SettingsRow';

export function DoctorSummaryRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="medkit-outline"
        tone="info"
        title="Summary for your doctor"
        subtitle="One page to bring to a visit"
        onPress={() => setIsOpen(true)}
      />
      <DoctorSummarySheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
