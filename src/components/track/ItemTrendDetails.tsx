import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { ColorName } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { MAX_SCORE } from '../../constants/metrics';
import { DURATION_MS } from '../../constants/motion';
import { formatDate } from '../../helpers/dates';
import { formatCount } from '../../helpers/text';
import {
  formatDayShare,
  formatMean,
  formatPercentage,
} from '../../helpers/trendText';
import type { ItemMeasurement, ItemTrend } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ChipGroup } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ComparisonBars, type ComparisonRow } from './ComparisonBars';

interface ValueScale {
  maxValue: number;
  formatValue: (value: number) => string;
}

export function getValueScale({ metric }: ItemTrend): ValueScale {
  return metric === 'stool'
    ? { maxValue: 100, formatValue: formatPercentage }
    : { maxValue: MAX_SCORE, formatValue: formatMean };
}

function listRows(item: ItemTrend): ComparisonRow[] {
  const { maxValue, formatValue } = getValueScale(item);

  function buildRow(
    period: string,
    { source, value, dayCount }: ItemMeasurement,
    color: ColorName,
  ): ComparisonRow {
    return {
      label:
        source === 'intake'
          ? 'Your intake rating'
          : `${period} (${formatCount(dayCount, 'day')})`,
      valueText: formatValue(value),
      fraction: value / maxValue,
      color,
    };
  }

  return [
    item.before && buildRow('Before', item.before, 'comparison'),
    item.since && buildRow('Since', item.since, item.metric),
  ].filter(row => row !== null);
}

export function ItemTrendDetails({ item }: { item: ItemTrend }): ReactElement {
  const { completedCount, expectedCount } = item.adherence;
  const verb = item.kind === 'habit' ? 'Done' : 'Taken';

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.medium)}
      style={styles.details}
    >
      {item.since && <ComparisonBars rows={listRows(item)} />}
      <ChipGroup>
        <Badge
          icon="flag"
          label={`Started ${formatDate(item.startDate, 'short')}`}
        />
        {expectedCount > 0 && (
          <Badge
            icon="checkmark-circle"
            label={`${verb} ${formatDayShare(completedCount, expectedCount)}`}
          />
        )}
      </ChipGroup>
      {item.notes.map(note => (
        <View key={note} style={styles.note}>
          <Icon name="information-circle-outline" size={16} color="textMuted" />
          <AppText variant="small" color="textMuted" style={styles.noteText}>
            {note}
          </AppText>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.md, paddingBottom: SPACE.md },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
