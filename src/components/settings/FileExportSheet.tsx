import type { PropsWithChildren, ReactElement } from 'react';
import { useToast } from '../../context/ToastContext';
import { useFileExport, type FetchFile } from '../../hooks/useFileExport';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { UnsentEntriesBanner } from './UnsentEntriesBanner';

interface FileExportSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  fetchFile: FetchFile;
  onClose: () => void;
}

/** Describes a file before sharing it. It stays open under the share sheet, which iOS cannot present from a closing modal. */
export function FileExportSheet({
  confirmLabel,
  successMessage,
  fetchFile,
  onClose,
  children,
  ...sheetProps
}: FileExportSheetProps): ReactElement {
  const showToast = useToast();
  const { omittedCount, isPending, error, startExport, resetExport } =
    useFileExport(fetchFile);

  function closeSheet(): void {
    resetExport();
    onClose();
  }

  function handleShared(): void {
    closeSheet();
    showToast(successMessage);
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel={omittedCount > 0 ? 'Create it anyway' : confirmLabel}
      isBusy={isPending}
      error={error}
      onConfirm={() => startExport(handleShared)}
      onClose={closeSheet}
    >
      {omittedCount > 0 && (
        <UnsentEntriesBanner
          entryCount={omittedCount}
          message="Sending failed, so the file would be incomplete. Try again later to get everything."
        />
      )}
      {children}
    </ConfirmationSheet>
  );
}
