import type { ReactElement } from 'react';
import { View } from 'react-native';
import { METRIC_LABELS, METRICS, type Metric } from '../../constants/metrics';
import { describeMetricChange, formatMean } from '../../helpers/trendText';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { useTileGridStyles } from '../../hooks/useTileGridStyles';
import type { MetricChange, PeriodSummary } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ChangeIndicator } from './ChangeIndicator';

export interface MetricSelection {
  metric: Metric;
  onChange: (metric: Metric) => void;
}

interface MetricTileProps {
  metric: Metric;
  change: MetricChange;
  selection?: MetricSelection;
}

function MetricTile({
  metric,
  change,
  selection,
}: MetricTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { tileStyle } = useTileGridStyles();
  const label = describeMetricChange(metric, change);
  const isSelected = selection?.metric === metric;
  const content = (
    <>
      <AppText
        numberOfLines={1}
        adjustsFontSizeToFit
        variant="label"
        color={isSelected ? 'text' : 'textMuted'}
      >
        {METRIC_LABELS[metric]}
      </AppText>
      <AppText variant="heading">{formatMean(change.mean)}</AppText>
      <ChangeIndicator change={change} />
    </>
  );

  if (selection === undefined) {
    return (
      <View accessible role="group" aria-label={label} style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => selection.onChange(metric)}
      style={[
        tileStyle,
        styles.selectable,
        isSelected && [styles.selected, { borderColor: colors[metric] }],
      ]}
    >
      {content}
    </Touchable>
  );
}

interface MetricTilesProps {
  week: PeriodSummary;
  /** Makes the tiles a radio group. */
  selection?: MetricSelection;
}

/** Every metric's mean in `week`, with its change from the week before. */
export function MetricTiles({
  week,
  selection,
}: MetricTilesProps): ReactElement {
  const { gridStyle } = useTileGridStyles();
  return (
    <View
      role={selection && 'radiogroup'}
      aria-label={selection && 'Score to chart'}
      style={gridStyle}
    >
      {METRICS.map(metric => (
        <MetricTile
          key={metric}
          metric={metric}
          change={week.metrics[metric]}
          selection={selection}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  selectable: {
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selected: { backgroundColor: colors.surface },
}));
