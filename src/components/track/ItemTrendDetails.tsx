import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
import { Badge } from '../common/Badge';
import { ChipGroup } from '../common/Chip';
import { ComparisonBars, type ComparisonRow } from './ComparisonBars';
import { IconLine } from './IconLine';

interface ValueScale {
  caption: string;
  maxValue: number;
  formatValue: (value: number) => string;
}

export function getValueScale({ metric }: ItemTrend): ValueScale {
  return metric === 'stool'
    ? {
        caption: 'Days with regular stools',
        maxValue: 100,
        formatValue: formatPercentage,
      }
    : {
        caption: `Average ${metric}, out of ${MAX_SCORE}`,
        maxValue: MAX_SCORE,
        formatValue: formatMean,
      };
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
          : `${period} (${formatCount(dayCount, 'check-in')})`,
      valueText: formatValue(value),
      fraction: value / maxValue,
      color,
    };
  }

  return [
    item.before && buildRow('Before', item.before, 'comparison'),
    item.since && buildRow('Lately', item.since, item.metric),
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
      {item.since && (
        <ComparisonBars
          caption={getValueScale(item).caption}
          rows={listRows(item)}
        />
      )}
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
        <IconLine key={note} icon="information-circle-outline">
          {note}
        </IconLine>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.md, paddingBottom: SPACE.md },
});
