import type { ReactElement } from 'react';
import { fetchDoctorSummary } from '../../services/export.service';
import { DataList } from './DataList';
import { FileExportSheet } from './FileExportSheet';

const SECTION_LABELS = [
  'Symptoms and health history',
  'Medicines and supplements',
  'A chart of your check-ins',
];

interface DoctorSummarySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The disclosure is the sheet's `message`, so it comes before anything that scrolls out of view. */
export function DoctorSummarySheet(
  sheetProps: DoctorSummarySheetProps,
): ReactElement {
  return (
    <FileExportSheet
      {...sheetProps}
      title="Before you share"
      message="Any warning from your chat or notes, including self-harm, is listed with its date. Those notes are quoted, but your chat never is. The page also has:"
      confirmLabel="Create summary"
      successMessage="Summary created"
      fetchFile={fetchDoctorSummary}
    >
      <DataList kind="included" labels={SECTION_LABELS} />
    </FileExportSheet>
  );
}
