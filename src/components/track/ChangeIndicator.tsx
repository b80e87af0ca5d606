import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS } from '../../constants/colors';
import { TREND_LABELS } from '../../constants/trends';
import { measureChange } from '../../helpers/metricChange';
import { formatMean } from '../../helpers/trendText';
import type { MetricChange } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface ChangeIndicatorProps {
  change: MetricChange;
  formatSize?: (size: number) => string;
}

/** An arrow with the size of the change, or "Steady". */
export function ChangeIndicator({
  change,
  formatSize = formatMean,
}: ChangeIndicatorProps): ReactElement | null {
  const measurement = measureChange(change);
  if (measurement === null) {
    return null;
  }
  const { text, tone } = TREND_LABELS[change.label];
  const color = TONE_COLORS[tone].foreground;
  const isSteady = change.label === 'steady';
  const size = formatSize(measurement.size);

  return (
    <View
      role="img"
      aria-label={isSteady ? text : `${text} by ${size}`}
      style={styles.row}
    >
      {!isSteady && <Icon name={measurement.icon} size={14} color={color} />}
      <AppText variant="label" color={color}>
        {isSteady ? text : size}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
