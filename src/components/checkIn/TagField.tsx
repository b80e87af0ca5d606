import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CONTEXT_TAGS, CONTEXT_TAG_KEYS } from '../../constants/checkIn';
import { SPACE } from '../../constants/layout';
import { toggleValue } from '../../helpers/lists';
import type { CheckInFieldProps } from '../../hooks/useCheckInForm';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldHeader } from './FieldHeader';

export const TagField = memo(function TagField({
  control,
  datePhrase,
}: CheckInFieldProps & { datePhrase: string }): ReactElement {
  const { field } = useController({ control, name: 'tags' });
  const selectedKeys = field.value;

  return (
    <View style={styles.field}>
      <FieldHeader label={`Anything different ${datePhrase}?`} />
      <ChipGroup>
        {CONTEXT_TAG_KEYS.map(key => {
          const isSelected = selectedKeys.includes(key);
          return (
            <Chip
              key={key}
              role="checkbox"
              label={CONTEXT_TAGS[key].label}
              // The check mark replaces the picture, so a selection does not reflow the rows.
              pictureKey={isSelected ? undefined : CONTEXT_TAGS[key].pictureKey}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleValue(selectedKeys, key))}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
});

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
