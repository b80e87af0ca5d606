import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterByRange, type DateRange } from '../../helpers/dateRanges';
import type { StartMarker } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface StartedItemsProps {
  markers: StartMarker[];
  range: DateRange;
}

export function StartedItems({
  markers,
  range,
}: StartedItemsProps): ReactElement | null {
  const titles = filterByRange(markers, range).flatMap(marker => marker.titles);
  if (titles.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="flag" size={15} color="primary" />
      <AppText variant="small" style={styles.text}>
        <AppText variant="smallStrong" color="primary">
          Started:
        </AppText>{' '}
        {titles.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
