import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { SLOT_LABELS, SUPPLEMENT_SLOTS } from '../../constants/supplementSlots';
import { findTextError } from '../../helpers/textValidation';
import type { SupplementFormValues } from '../../hooks/useSupplementForm';
import type { Supplement } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { ChoicePicker } from '../common/ChoicePicker';
import { TextField } from '../common/TextField';
import { CautionNotice } from './CautionNotice';

const MAX_NAME_LENGTH = 60;
const MAX_DOSE_LENGTH = 120;

const SLOT_SEGMENTS = SUPPLEMENT_SLOTS.map(slot => ({
  value: slot,
  label: SLOT_LABELS[slot],
}));

function findNameError(name: string): string | undefined {
  return name.trim() === ''
    ? 'Enter a name.'
    : findTextError(name, MAX_NAME_LENGTH);
}

interface SupplementFieldsProps {
  control: Control<SupplementFormValues>;
  supplement: Supplement | undefined;
}

export function SupplementFields({
  control,
  supplement,
}: SupplementFieldsProps): ReactElement {
  const name = useController({
    control,
    name: 'name',
    rules: { validate: findNameError },
  });
  const dose = useController({
    control,
    name: 'dose',
    rules: { validate: text => findTextError(text, MAX_DOSE_LENGTH) },
  });
  const slot = useController({ control, name: 'slot' });

  return (
    <>
      <TextField
        label="Name"
        placeholder="For example, vitamin D"
        autoFocus={supplement === undefined}
        autoCorrect={false}
        returnKeyType="done"
        value={name.field.value}
        onChangeText={name.field.onChange}
        errorMessage={name.fieldState.error?.message}
      />
      {findNameError(name.field.value) === undefined && (
        <CautionNotice
          name={name.field.value.trim()}
          savedSupplement={supplement}
        />
      )}
      <TextField
        label="Dose (optional)"
        placeholder="For example, 1 capsule"
        returnKeyType="done"
        value={dose.field.value}
        onChangeText={dose.field.onChange}
        errorMessage={dose.fieldState.error?.message}
      />
      <AppText aria-hidden variant="bodyStrong">
        Time of day
      </AppText>
      <ChoicePicker
        accessibilityLabel="Time of day"
        segments={SLOT_SEGMENTS}
        selectedValue={slot.field.value}
        onChange={slot.field.onChange}
      />
    </>
  );
}
