import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { SPACE } from '../../constants/layout';
import type { Metric } from '../../constants/metrics';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { CHART_FONT_SIZE } from './ChartFrame';

const SYMBOL_SIZE = 14;
const CENTER = SYMBOL_SIZE / 2;

function LegendEntry({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        {children}
      </Svg>
      <AppText variant="small" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface ChartLegendProps {
  metric: Metric;
  hasGaps: boolean;
  hasZeroScore: boolean;
  hasMarkers: boolean;
}

export function ChartLegend({
  metric,
  hasGaps,
  hasZeroScore,
  hasMarkers,
}: ChartLegendProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      <LegendEntry label="Weekly average">
        <Line
          x2={SYMBOL_SIZE}
          y1={CENTER}
          y2={CENTER}
          stroke={colors[metric]}
          strokeWidth={2.5}
        />
      </LegendEntry>
      {hasMarkers && (
        <LegendEntry label="Started">
          <Line
            x1={CENTER}
            x2={CENTER}
            y2={SYMBOL_SIZE}
            stroke={colors.controlBorder}
            strokeDasharray="3 2.5"
          />
        </LegendEntry>
      )}
      {hasZeroScore && (
        <LegendEntry label="Score of 0">
          <Rect
            transform="translate(3 5)"
            width={8}
            height={4}
            rx={2}
            fill={colors[metric]}
          />
        </LegendEntry>
      )}
      {hasGaps && (
        <LegendEntry label="No check-in">
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={2.5}
            fill="none"
            stroke={colors.controlBorder}
          />
        </LegendEntry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.sm,
    marginTop: SPACE.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { fontSize: CHART_FONT_SIZE },
});
