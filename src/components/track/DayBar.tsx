import type { ReactElement } from 'react';
import { Circle, Rect, Text } from 'react-native-svg';
import type { Metric } from '../../constants/metrics';
import { TEXT_VARIANTS } from '../../constants/typography';
import type { ChartScale } from '../../helpers/chartLayout';
import type { IsoDate } from '../../helpers/dates';
import { useColors } from '../../hooks/useTheme';

export const BAR_OPACITY = 0.32;

const HIGHLIGHT_OPACITY = 0.7;
const BAR_WIDTH_RATIO = 0.66;
const MAX_CORNER_RADIUS = 6;
const ZERO_BAR_HEIGHT = 4;
const GAP_RADIUS = 2.5;
const SCORE_LABEL_GAP = 5;
/** The disc that keeps grid and mean lines from crossing a score. */
const SCORE_LABEL_RADIUS = 9;

interface DayBarProps {
  date: IsoDate;
  /** Undefined on a day with no check-in. */
  score: number | undefined;
  metric: Metric;
  scale: ChartScale;
  isHighlighted: boolean;
}

/** A score of 0 is a solid dash on the baseline, and a day with no check-in is a hollow gray dot. */
export function DayBar({
  date,
  score,
  metric,
  scale,
  isHighlighted,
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
  const width = scale.dayWidth * BAR_WIDTH_RATIO;
  const height = Math.max(scale.bottom - scale.getY(score), ZERO_BAR_HEIGHT);
  const opacity = isHighlighted ? HIGHLIGHT_OPACITY : BAR_OPACITY;
  return (
    <>
      <Rect
        x={centerX - width / 2}
        y={scale.bottom - height}
        width={width}
        height={height}
        rx={Math.min(width / 2, height / 2, MAX_CORNER_RADIUS)}
        fill={colors[metric]}
        opacity={score === 0 ? 1 : opacity}
      />
      {scale.isSingleWeek && (
        <>
          <Circle
            cx={centerX}
            cy={scale.bottom - height - SCORE_LABEL_RADIUS}
            r={SCORE_LABEL_RADIUS}
            fill={colors.surface}
          />
          <Text
            x={centerX}
            y={scale.bottom - height - SCORE_LABEL_GAP}
            fill={colors.text}
            fontFamily={TEXT_VARIANTS.label.fontFamily}
            fontSize={TEXT_VARIANTS.label.fontSize}
            textAnchor="middle"
          >
            {String(score)}
          </Text>
        </>
      )}
    </>
  );
}
