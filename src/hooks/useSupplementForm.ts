import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { usePlatform } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { getErrorMessage, getFieldErrors } from '../services/apiError';
import type { Supplement, SupplementSlot } from '../types/api.generated';
import { useSaveSupplement } from './useSupplements';

const TEXT_FIELDS = ['name', 'dose'] as const;

export interface SupplementFormValues {
  name: string;
  dose: string;
  slot: SupplementSlot;
}

interface SupplementFormState {
  form: UseFormReturn<SupplementFormValues>;
  submitForm: () => void;
}

/** Edits `supplement`, or creates one when it is undefined. */
export function useSupplementForm(
  supplement: Supplement | undefined,
): SupplementFormState {
  const { haptics } = usePlatform();
  const showToast = useToast();
  // A retry reuses the id, so a lost response creates no second entry.
  const [id] = useState(() => supplement?.id ?? uuid.v4());
  const { mutateAsync: saveSupplement } = useSaveSupplement(id);
  const form = useForm<SupplementFormValues>({
    mode: 'onChange',
    defaultValues: {
      name: supplement?.name ?? '',
      dose: supplement?.dose ?? '',
      slot: supplement?.slot ?? 'morning',
    },
  });

  function showError(error: unknown): void {
    const fields = getFieldErrors(error);
    const fieldName = TEXT_FIELDS.find(name => name in fields) ?? 'root';
    form.setError(fieldName, {
      message: fields[fieldName] ?? getErrorMessage(error),
    });
  }

  async function saveValues(values: SupplementFormValues): Promise<void> {
    try {
      const { cautionCheck } = await saveSupplement({
        ...values,
        planItemId: null,
      });
      haptics.playFeedback('success');
      showToast(
        cautionCheck.requiresClinician
          ? 'Saved. Ask your clinician before you take it.'
          : 'Supplement saved',
      );
    } catch (error) {
      showError(error);
    }
  }

  return { form, submitForm: () => void form.handleSubmit(saveValues)() };
}
