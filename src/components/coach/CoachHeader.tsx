import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { HeaderChip } from '../common/HeaderChip';
import { TabHeader } from '../common/TabHeader';

export const CoachHeader = memo(function CoachHeader(): ReactElement {
  const navigation = useNavigation();

  return (
    <TabHeader title="Coach">
      <HeaderChip
        label="Food checker"
        icon="nutrition-outline"
        onPress={() => navigation.navigate('FoodChecker')}
      />
    </TabHeader>
  );
});
