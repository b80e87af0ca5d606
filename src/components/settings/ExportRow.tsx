import { useState, type ReactElement } from 'react';
import { fetchDataExport } from '../../services/export.service';
import { ACCOUNT_DATA_LABELS, DataList } from './DataList';
import { FileExportSheet } from './FileExportSheet';
import { SettingsRow } from './SettingsRow';

export function ExportRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="download-outline"
        tone="info"
        title="Export data"
        subtitle="A copy of everything you saved"
        onPress={() => setIsSheetOpen(true)}
      />
      <FileExportSheet
        isOpen={isSheetOpen}
        title="Export your data"
        message="You get one JSON file. Anyone who has it can read it, so keep it somewhere private."
        confirmLabel="Create export"
        successMessage="Export created"
        fetchFile={fetchDataExport}
        onClose={() => setIsSheetOpen(false)}
      >
        <DataList kind="included" labels={ACCOUNT_DATA_LABELS} />
      </FileExportSheet>
    </>
  );
}
