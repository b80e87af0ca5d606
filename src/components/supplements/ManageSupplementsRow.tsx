import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../common/ListRow';
import { PictureTile } from '../common/Tile';

export function ManageSupplementsRow(): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<PictureTile pictureKey="pill" />}
      title="Manage supplements"
      subtitle="Add one, or change a dose or time"
      onPress={() => navigation.navigate('Supplements')}
    />
  );
}
