import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_SCORE,
  METRICS,
  METRIC_LABELS,
  type Metric,
} from '../../constants/metrics';
import { useTileGridStyles } from '../../hooks/useTileGridStyles';
import { AppText } from './AppText';
import { ProgressMeter } from './ProgressMeter';

export function ScoreTiles({
  scores,
}: {
  scores: Record<Metric, number>;
}): ReactElement {
  const { gridStyle, tileStyle } = useTileGridStyles();

  return (
    <View style={gridStyle}>
      {METRICS.map(metric => (
        <View key={metric} accessible style={tileStyle}>
          <AppText
            numberOfLines={1}
            adjustsFontSizeToFit
            variant="label"
            color="textMuted"
          >
            {METRIC_LABELS[metric]}
          </AppText>
          <AppText variant="heading">{scores[metric]}</AppText>
          <ProgressMeter
            fraction={scores[metric] / MAX_SCORE}
            color={metric}
            style={styles.meter}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: '64%', height: 4, marginVertical: 2 },
});
