import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import {
  buildFormValues,
  isEditableDate,
  type CheckInAnswers,
  type CheckInFormValues,
} from '../helpers/checkInForm';
import type { IsoDate } from '../helpers/dates';
import { findCheckIn, type CheckInHistory } from '../helpers/trackingRecords';
import { STORAGE_FAILURE_MESSAGE, useSyncActions } from './useSyncQueue';

const DATE_ERROR_MESSAGE =
  'You can check in for today or yesterday only. Choose a day at the top to keep these answers.';

export interface CheckInFieldProps {
  control: Control<CheckInFormValues, unknown, CheckInAnswers>;
}

interface CheckInFormState {
  form: UseFormReturn<CheckInFormValues, unknown, CheckInAnswers>;
  /** Changes only by the user's choice, never at midnight. */
  date: IsoDate;
  /** Replaces the form's values with the check-in of `date`. */
  loadDate: (date: IsoDate) => void;
  /** Changes the date and keeps the form's values. */
  moveAnswers: (date: IsoDate) => void;
  submitForm: () => void;
}

export function useCheckInForm(
  initialDate: IsoDate,
  history: CheckInHistory,
): CheckInFormState {
  const { clock, platform } = useRuntime();
  const { enqueueWrite } = useSyncActions();
  const showToast = useToast();
  const [date, setDate] = useState(initialDate);
  const form = useForm<CheckInFormValues, unknown, CheckInAnswers>({
    mode: 'onChange',
    defaultValues: buildFormValues(findCheckIn(history, initialDate)),
  });

  async function saveAnswers(answers: CheckInAnswers): Promise<void> {
    if (!isEditableDate(date, clock.getCurrentTime(), clock.getTimezone())) {
      form.setError('root', { message: DATE_ERROR_MESSAGE });
      return;
    }
    const note = answers.note.trim();
    const savedCheckIn = findCheckIn(history, date);
    // An unchanged note keeps its warning while the edit is unsent.
    const doctorNotice =
      savedCheckIn?.note === note ? savedCheckIn.doctorNotice : null;
    try {
      await enqueueWrite({
        ...answers,
        kind: 'checkIn',
        date,
        note,
        doctorNotice,
      });
    } catch {
      form.setError('root', { message: STORAGE_FAILURE_MESSAGE });
      return;
    }
    platform.haptics.playFeedback('success');
    showToast('Check-in saved');
  }

  return {
    form,
    date,
    loadDate: nextDate => {
      setDate(nextDate);
      form.reset(buildFormValues(findCheckIn(history, nextDate)));
    },
    moveAnswers: nextDate => {
      setDate(nextDate);
      form.clearErrors('root');
    },
    submitForm: () => void form.handleSubmit(saveAnswers)(),
  };
}
