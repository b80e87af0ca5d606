import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ItemTrend } from '../../types/api.generated';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';
import { PictureTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';
import { ChangeIndicator } from './ChangeIndicator';
import { getValueScale, ItemTrendDetails } from './ItemTrendDetails';

const PICTURE_SIZE = 36;

export function ItemTrendRow({ item }: { item: ItemTrend }): ReactElement {
  const hasLargeText = useHasLargeText();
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
        style={[styles.header, !hasLargeText && styles.row]}
      >
        <View style={[styles.group, !hasLargeText && styles.summary]}>
          {!hasLargeText && (
            <PictureTile
              pictureKey={item.pictureKey}
              size={PICTURE_SIZE}
              color="neutralTint"
            />
          )}
          <RowText title={item.title} subtitle={item.summary} />
        </View>
        <View style={[styles.group, styles.trailing]}>
          <ChangeIndicator
            change={change}
            formatSize={getValueScale(item).formatValue}
          />
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textMuted"
          />
        </View>
      </Touchable>
      {isExpanded && <ItemTrendDetails item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xs, paddingVertical: 10 },
  row: { flexDirection: 'row' },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  summary: { flex: 1 },
  trailing: { justifyContent: 'flex-end', gap: SPACE.sm },
});
