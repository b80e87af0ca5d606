import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { ItemTrend } from '../../types/api.generated';
import { Icon } from '../common/Icon';
import { PictureTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';
import { ChangeIndicator } from './ChangeIndicator';
import { getValueScale, ItemTrendDetails } from './ItemTrendDetails';
import { TitleBlock } from './TitleBlock';

export function ItemTrendRow({ item }: { item: ItemTrend }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const change = {
    mean: item.since?.value ?? null,
    previousMean: item.before?.value ?? null,
    label: item.label,
  };

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <PictureTile pictureKey={item.pictureKey} color="neutralTint" />
        <TitleBlock title={item.title} subtitle={item.summary}>
          <ChangeIndicator
            change={change}
            formatSize={getValueScale(item).formatValue}
          />
        </TitleBlock>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textMuted"
        />
      </Touchable>
      {isExpanded && <ItemTrendDetails item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
});
