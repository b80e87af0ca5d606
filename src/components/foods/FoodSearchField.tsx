import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

interface FoodSearchFieldProps {
  text: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function FoodSearchField({
  text,
  errorMessage,
  onChangeText,
  onSubmit,
}: FoodSearchFieldProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <TextField
      label="Search for a food"
      isLabelHidden
      icon="search-outline"
      placeholder={isOnline ? 'Search foods' : 'Needs connection'}
      readOnly={!isOnline}
      autoCapitalize="none"
      enterKeyHint="search"
      value={text}
      errorMessage={errorMessage}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      trailing={
        text !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" color="textMuted" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
