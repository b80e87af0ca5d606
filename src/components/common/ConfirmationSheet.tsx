import type { PropsWithChildren, ReactElement } from 'react';
import { getErrorMessage } from '../../services/apiError';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { TextButton } from './TextButton';

interface ConfirmationSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  // Closing cannot stop a request that is in flight, and would hide its failure.
  function handleClose(): void {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      onClose={handleClose}
      footer={
        <>
          <InlineError message={error && getErrorMessage(error)} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <TextButton
            label={cancelLabel}
            isDisabled={isBusy}
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
