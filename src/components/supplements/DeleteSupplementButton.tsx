import { useState, type ReactElement } from 'react';
import { useToast } from '../../context/ToastContext';
import { useDeleteSupplement } from '../../hooks/useSupplements';
import type { Supplement } from '../../types/api.generated';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { TextButton } from '../common/TextButton';

interface DeleteSupplementButtonProps {
  supplement: Supplement;
  onDeleted: () => void;
}

export function DeleteSupplementButton({
  supplement,
  onDeleted,
}: DeleteSupplementButtonProps): ReactElement {
  const showToast = useToast();
  const deletion = useDeleteSupplement(supplement.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (deletion.isError) {
      deletion.reset();
    }
  }

  function handleDeleted(): void {
    closeSheet();
    showToast('Supplement deleted');
    onDeleted();
  }

  return (
    <>
      <TextButton
        label="Delete supplement"
        icon="trash-outline"
        color="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Delete this supplement?"
        message={`“${supplement.name}” will be removed from Today and your reminders. The days you already logged stay in your history.`}
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate(undefined, { onSuccess: handleDeleted })
        }
        onClose={closeSheet}
      />
    </>
  );
}
