import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';

export function CoachHeader(): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const openFoodChecker = (): void => navigation.navigate('FoodChecker');

  return (
    <TabHeader title="Coach">
      {hasLargeText ? (
        <IconButton
          accessibilityLabel="Food checker"
          icon="nutrition-outline"
          onPress={openFoodChecker}
        />
      ) : (
        <Chip
          label="Food checker"
          icon="nutrition-outline"
          onPress={openFoodChecker}
        />
      )}
    </TabHeader>
  );
}
