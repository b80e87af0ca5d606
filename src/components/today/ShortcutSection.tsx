import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PictureTile } from '../common/Tile';
import { ManageSupplementsRow } from '../supplements/ManageSupplementsRow';

export const ShortcutSection = memo(function ShortcutSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="Tools" />
      <ListCard>
        <ListRow
          leading={<PictureTile pictureKey="red-apple" />}
          title="Food checker"
          subtitle="Look up a food before you eat it"
          onPress={() => navigation.navigate('FoodChecker')}
        />
        <ManageSupplementsRow />
      </ListCard>
    </>
  );
});
