import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '../../constants/checkIn';
import { findTextError } from '../../helpers/textValidation';
import type { CheckInFieldProps } from '../../hooks/useCheckInForm';
import { TextField } from '../common/TextField';

export const NoteField = memo(function NoteField({
  control,
}: CheckInFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'note',
    rules: { validate: note => findTextError(note, MAX_NOTE_LENGTH) },
  });

  return (
    <TextField
      label="Note"
      placeholder="A meal, a symptom, anything else"
      multiline
      value={field.value}
      onChangeText={field.onChange}
      characterLimit={MAX_NOTE_LENGTH}
      errorMessage={fieldState.error?.message}
    />
  );
});
