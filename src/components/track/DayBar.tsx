import type { ReactElement } from 'react';
import { Circle, Rect, Text } from 'react-native-svg';
import type { Metric } from '../../constants/metrics';
import { TEXT_VARIANTS } from '../../constants/typography';
import { getBarRect, type ChartScale } from '../../helpers/chartLayout';
import type { IsoDate } from '../../helpers/dates';
import { useColors } from '../../hooks/useTheme';

export const BAR_OPACITY = 0.32;

const GAP_RADIUS = 2.5;
const SCORE_LABEL_GAP = 5;

interface DayBarProps {
  date: IsoDate;
  /** Undefined on a day with no check-in. */
  score: number | undefined;
  metric: Metric;
  scale: ChartScale;
}

/** A score of 0 is a solid dash on the baseline, and a day with no check-in is a hollow gray dot. */
export function DayBar({
  date,
  score,
  metric,
  scale,
}: DayBarProps): ReactElement {
  const colors = useColors();
  const centerX = scale.getX(date);

  if (score === undefined) {
    return (
      <Circle
        cx={centerX}
        cy={scale.bottom}
        r={GAP_RADIUS}
        fill={colors.surface}
        stroke={colors.controlBorder}
      />
    );
  }
  return (
    <>
      <Rect
        {...getBarRect(scale, date, score)}
        fill={colors[metric]}
        opacity={score === 0 ? 1 : BAR_OPACITY}
      />
      {scale.isSingleWeek && (
        <Text
          transform={`translate(${centerX} ${scale.top - SCORE_LABEL_GAP})`}
          fill={colors.text}
          fontFamily={TEXT_VARIANTS.label.fontFamily}
          fontSize={TEXT_VARIANTS.label.fontSize}
          textAnchor="middle"
        >
          {String(score)}
        </Text>
      )}
    </>
  );
}
