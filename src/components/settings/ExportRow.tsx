import { useState, type ReactElement } from 'react';
import { useToast } from '../../context/ToastContext';
import { useDataExport } from '../../hooks/useExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ACCOUNT_DATA_LABELS, DataList } from './DataList';
import { SettingsRow } from './SettingsRow';
import { UnsentEntriesBanner } from './UnsentEntriesBanner';

export function ExportRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const dataExport = useDataExport();
  const { unsentCount } = useSyncQueue();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const isIncomplete =
    unsentCount > 0 &&
    (dataExport.data === 'incomplete' ||
      dataExport.variables?.canOmitUnsent === true);
  const canOmitUnsent = isIncomplete && isOnline;

  function closeSheet(): void {
    setIsOpen(false);
    dataExport.reset();
  }

  function handleOutcome(outcome: 'shared' | 'incomplete'): void {
    if (outcome === 'shared') {
      closeSheet();
      showToast('Export created');
    }
  }

  return (
    <>
      <SettingsRow
        icon="download-outline"
        tone="info"
        title="Export data"
        subtitle="A copy of everything you saved"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        title="Export your data"
        message="You get one JSON file. Anyone who has it can read it, so keep it somewhere private."
        confirmLabel={canOmitUnsent ? 'Export the rest' : 'Create export'}
        isBusy={dataExport.isPending}
        error={dataExport.error}
        onConfirm={() =>
          dataExport.mutate({ canOmitUnsent }, { onSuccess: handleOutcome })
        }
        onClose={closeSheet}
      >
        {isIncomplete ? (
          <UnsentEntriesBanner
            entryCount={unsentCount}
            message="Sending failed, so an export now would be incomplete. Try again later to get everything."
          />
        ) : (
          <DataList kind="included" labels={ACCOUNT_DATA_LABELS} />
        )}
      </ConfirmationSheet>
    </>
  );
}
