import { useState, type ReactElement } from 'react';
import { useToast } from '../../context/ToastContext';
import { useAddSupplementToToday } from '../../hooks/usePlan';
import { getErrorMessage } from '../../services/apiError';
import type { PlanItem, WorkingItem } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { TextButton } from '../common/TextButton';
import { ActionRow } from './ActionRow';
import { ClinicianBadge } from './ClinicianBadge';
import { ItemHeading } from './ItemHeading';
import { WarningLine } from './WarningLine';

export function hasSupplementStatus(item: PlanItem | WorkingItem): boolean {
  return (
    item.kind === 'supplement' && (item.requiresClinician || !item.isOnToday)
  );
}

/** "Ask your clinician first" and "Add to Today". With `requiresClinician`, adding takes a confirmation. */
export function SupplementStatus({
  item,
}: {
  item: PlanItem | WorkingItem;
}): ReactElement {
  const showToast = useToast();
  const addition = useAddSupplementToToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleAdded(): void {
    setIsSheetOpen(false);
    showToast(`${item.title} added to Today`);
  }

  function handlePress(): void {
    if (item.requiresClinician) {
      addition.reset();
      setIsSheetOpen(true);
      return;
    }
    addition
      .mutateAsync(item.id)
      .then(handleAdded, (error: unknown) =>
        showToast(getErrorMessage(error), 'error'),
      );
  }

  return (
    <>
      <ActionRow>
        {item.requiresClinician ? (
          <ClinicianBadge />
        ) : (
          <Badge tone="neutral" label="Not tracked" />
        )}
        {item.isOnToday ? (
          <Badge icon="checkmark" label="On Today" />
        ) : (
          <TextButton
            label="Add to Today"
            accessibilityLabel={`Add to Today: ${item.title}`}
            icon="add-circle-outline"
            isSmall
            isBusy={addition.isPending}
            onPress={handlePress}
          />
        )}
      </ActionRow>
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title="Have you asked your clinician?"
        message="Because of your health answers, check with a doctor or pharmacist before you take this."
        confirmLabel="Yes, add it to Today"
        cancelLabel="Not yet"
        isBusy={addition.isPending}
        error={addition.error}
        onConfirm={() => addition.mutate(item.id, { onSuccess: handleAdded })}
        onClose={() => setIsSheetOpen(false)}
      >
        {'stopAdvice' in item && (
          <Card>
            <ItemHeading
              pictureKey={item.pictureKey}
              title={item.title}
              subtitle={item.amount}
            />
            <WarningLine text={item.skipIf} />
            <WarningLine text={item.stopAdvice} />
          </Card>
        )}
      </ConfirmationSheet>
    </>
  );
}
