import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import {
  MAX_SCORE,
  METRIC_LABELS,
  METRICS,
  type Metric,
} from '../../constants/metrics';
import { getScoreOffset } from '../../helpers/numbers';
import { describeMetricChange, formatMean } from '../../helpers/trendText';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import type { MetricChange, PeriodSummary } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ChangeIndicator } from './ChangeIndicator';
import { BAR_OPACITY } from './DayBar';
import { RegularStoolRow } from './RegularStoolRow';

const DOT_SIZE = 12;
/** At a font scale of 1. */
const COLUMN_WIDTHS = { name: 58, values: 56, indicator: 44 };

interface ChangeRowProps {
  metric: Metric;
  change: MetricChange;
}

/** A scale from 0 to 10 with a ring at the intake rating and a dot at the recent mean. */
function ChangeTrack({
  metric,
  change: { mean, previousMean },
}: ChangeRowProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[metric];

  return (
    <View style={styles.track}>
      <View style={styles.axis} />
      {mean !== null && previousMean !== null && (
        <View
          style={[
            styles.span,
            {
              backgroundColor,
              left: getScoreOffset(Math.min(mean, previousMean)),
              width: getScoreOffset(Math.abs(mean - previousMean)),
            },
          ]}
        />
      )}
      {previousMean !== null && (
        <View
          style={[
            styles.dot,
            styles.ring,
            styles.positioned,
            { left: getScoreOffset(previousMean) },
          ]}
        />
      )}
      {mean !== null && (
        <View
          style={[
            styles.dot,
            styles.positioned,
            { backgroundColor, left: getScoreOffset(mean) },
          ]}
        />
      )}
    </View>
  );
}

function ChangeRow({ metric, change }: ChangeRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const { mean, previousMean } = change;
  const getColumnStyle = (column: keyof typeof COLUMN_WIDTHS): ViewStyle =>
    hasLargeText
      ? styles[column]
      : { minWidth: COLUMN_WIDTHS[column] * fontScale };

  return (
    <View
      accessible
      role="group"
      aria-label={describeMetricChange(metric, change, 'at your intake')}
      style={styles.row}
    >
      <AppText variant="smallStrong" style={getColumnStyle('name')}>
        {METRIC_LABELS[metric]}
      </AppText>
      {!hasLargeText && <ChangeTrack metric={metric} change={change} />}
      <AppText
        variant="small"
        color="textMuted"
        align="right"
        style={getColumnStyle('values')}
      >
        {previousMean}
        {mean === null ? ` of ${MAX_SCORE}` : ' to '}
        {mean !== null && (
          <AppText variant="smallStrong">{formatMean(mean)}</AppText>
        )}
      </AppText>
      {change.label !== 'not_enough_check_ins' && (
        <View style={[styles.trailing, getColumnStyle('indicator')]}>
          <ChangeIndicator change={change} />
        </View>
      )}
    </View>
  );
}

export function IntakeChangeCard({
  summary,
}: {
  summary: PeriodSummary;
}): ReactElement {
  const styles = useStyles();

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <View style={styles.row}>
          <View style={[styles.dot, styles.ring]} />
          <AppText variant="small" color="textMuted" style={styles.legendLabel}>
            At your intake
          </AppText>
        </View>
        {summary.checkInCount > 0 && (
          <View style={styles.row}>
            <View style={styles.dot} />
            <AppText variant="small" color="textMuted">
              Last 7 days
            </AppText>
          </View>
        )}
      </View>
      {METRICS.map(metric => (
        <ChangeRow
          key={metric}
          metric={metric}
          change={summary.metrics[metric]}
        />
      ))}
      {summary.stoolAnswerCount > 0 && <Divider />}
      <RegularStoolRow summary={summary} />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  legendLabel: { marginRight: SPACE.sm },
  name: { width: '100%' },
  values: { flexShrink: 1 },
  indicator: { flexGrow: 1 },
  trailing: { alignItems: 'flex-end' },
  track: {
    flex: 1,
    height: DOT_SIZE,
    justifyContent: 'center',
    marginHorizontal: DOT_SIZE / 2,
  },
  axis: { height: 2, backgroundColor: colors.border },
  span: { position: 'absolute', height: 6, opacity: BAR_OPACITY },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  ring: {
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  positioned: { position: 'absolute', marginLeft: -DOT_SIZE / 2 },
}));
