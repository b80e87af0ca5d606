import type { ReactElement } from 'react';
import { fetchDoctorSummary } from '../../services/export.service';
import { DataList } from './DataList';
import { FileExportSheet } from './FileExportSheet';

const SECTION_LABELS = [
  'Symptoms, conditions and medicines',
  'What you have tried and take now',
  'A chart of your check-ins',
];

interface DoctorSummarySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The disclosure is the sheet's `message`, so it is in view at every text size. */
export function DoctorSummarySheet(
  sheetProps: DoctorSummarySheetProps,
): ReactElement {
  return (
    <FileExportSheet
      {...sheetProps}
      title="Before you share"
      message="The summary names and dates any warning from your chat or notes, including self-harm. It quotes those notes, but never your chat. Also on the page:"
      confirmLabel="Create summary"
      successMessage="Summary created"
      fetchFile={fetchDoctorSummary}
    >
      <DataList kind="included" labels={SECTION_LABELS} />
    </FileExportSheet>
  );
}
