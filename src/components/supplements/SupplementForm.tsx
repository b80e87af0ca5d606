import { useState, type ReactElement } from 'react';
import { useSupplementForm } from '../../hooks/useSupplementForm';
import type { Supplement } from '../../types/api.generated';
import { Button } from '../common/Button';
import { FormExitGuard } from '../common/FormExitGuard';
import { InlineError } from '../common/InlineError';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { DeleteSupplementButton } from './DeleteSupplementButton';
import { SupplementFields } from './SupplementFields';

export function SupplementForm({
  initialSupplement,
}: {
  initialSupplement: Supplement | undefined;
}): ReactElement {
  // The entry leaves the list when it is deleted, while this screen is still closing.
  const [supplement] = useState(initialSupplement);
  const [isDeleted, setIsDeleted] = useState(false);
  const { form, submitForm } = useSupplementForm(supplement);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  return (
    <Screen
      header={
        <StackHeader
          isModal
          title={supplement ? 'Edit supplement' : 'Add a supplement'}
        />
      }
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button
            label="Save supplement"
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={submitForm}
          />
        </>
      }
    >
      <SupplementFields control={form.control} supplement={supplement} />
      {supplement && (
        <DeleteSupplementButton
          supplement={supplement}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
      <FormExitGuard
        isDirty={isDirty}
        isComplete={isSubmitSuccessful || isDeleted}
        message="What you just entered for this supplement will be lost."
      />
    </Screen>
  );
}
