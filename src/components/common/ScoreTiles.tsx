import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import {
  MAX_SCORE,
  METRICS,
  METRIC_LABELS,
  type Metric,
} from '../../constants/metrics';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { ProgressMeter } from './ProgressMeter';

export function ScoreTiles({
  scores,
}: {
  scores: Record<Metric, number>;
}): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.tiles}>
      {METRICS.map(metric => (
        <View
          key={metric}
          accessible
          style={[styles.tile, hasLargeText && styles.wideTile]}
        >
          <AppText variant="label" color="textMuted">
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

const useStyles = createStylesHook(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
  wideTile: { flexBasis: '40%' },
  meter: { width: '64%', height: 4, marginVertical: 2 },
}));
