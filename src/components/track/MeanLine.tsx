import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import type { Metric } from '../../constants/metrics';
import {
  buildMeanPath,
  listMeanSpans,
  type ChartScale,
} from '../../helpers/chartLayout';
import type { IsoDate } from '../../helpers/dates';
import { useColors } from '../../hooks/useTheme';
import type { PeriodSummary } from '../../types/api.generated';

const STROKE_WIDTH = 2.5;
const POINT_RADIUS = 4;
const DENSE_POINT_RADIUS = 0.5;
/** With more weeks than this, the points would touch. */
const MAX_POINT_COUNT = 16;

interface MeanLineProps {
  /** Oldest first. */
  weeks: PeriodSummary[];
  metric: Metric;
  scale: ChartScale;
  firstDate?: IsoDate;
}

/** The weekly means: level lines across a single week's days, or else connected points. */
export function MeanLine({
  weeks,
  metric,
  scale,
  firstDate,
}: MeanLineProps): ReactElement {
  const colors = useColors();
  const spans = listMeanSpans(weeks, metric, scale, firstDate);
  const overhang = scale.dayWidth / 2 - STROKE_WIDTH;

  if (scale.isSingleWeek) {
    return (
      <G stroke={colors[metric]} strokeWidth={2} strokeLinecap="round">
        {spans.map(({ startX, endX, meanY }) => (
          <Line
            key={startX}
            x1={startX - overhang}
            x2={endX + overhang}
            y1={meanY}
            y2={meanY}
          />
        ))}
      </G>
    );
  }
  return (
    <G
      stroke={colors[metric]}
      strokeWidth={STROKE_WIDTH}
      strokeLinejoin="round"
    >
      <Path d={buildMeanPath(spans)} fill="none" />
      {spans.map(({ centerX, meanY }) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={meanY}
          r={spans.length > MAX_POINT_COUNT ? DENSE_POINT_RADIUS : POINT_RADIUS}
          fill={colors.surface}
        />
      ))}
    </G>
  );
}
