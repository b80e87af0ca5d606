import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MOODS, MOOD_LABELS } from '../../constants/checkIn';
import type { CheckInFieldProps } from '../../hooks/useCheckInForm';
import { Chip, ChipGroup } from '../common/Chip';
import { InlineError } from '../common/InlineError';
import { FieldHeader } from './FieldHeader';

export const MoodField = memo(function MoodField({
  control,
}: CheckInFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'mood',
    rules: { required: 'Choose a mood.' },
  });

  return (
    <View>
      <FieldHeader label="Mood">
        <ChipGroup role="radiogroup" aria-label="Mood" style={styles.options}>
          {MOODS.map(mood => (
            <Chip
              key={mood}
              role="radio"
              label={MOOD_LABELS[mood]}
              isSelected={mood === field.value}
              onPress={() => field.onChange(mood)}
            />
          ))}
        </ChipGroup>
      </FieldHeader>
      <InlineError message={fieldState.error?.message} />
    </View>
  );
});

const styles = StyleSheet.create({ options: { maxWidth: '100%' } });
