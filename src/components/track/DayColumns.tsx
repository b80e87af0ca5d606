import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { MAX_SCORE } from '../../constants/metrics';
import { getBarRect, type ChartScale } from '../../helpers/chartLayout';
import { listDates } from '../../helpers/dateRanges';
import type { IsoDate } from '../../helpers/dates';
import { useColors } from '../../hooks/useTheme';
import { ChartLayer } from './ChartFrame';

const OPACITY = { normal: 0.08, highlighted: 0.4 };

interface DayColumnsProps {
  scale: ChartScale;
  highlightedDate: IsoDate | null;
}

/** The full-height column behind the highlighted day, and behind every day of a single week. */
export function DayColumns({
  scale,
  highlightedDate,
}: DayColumnsProps): ReactElement {
  const colors = useColors();
  const dates = listDates(scale.range).filter(
    date => scale.isSingleWeek || date === highlightedDate,
  );

  return (
    <ChartLayer scale={scale}>
      {dates.map(date => (
        <Rect
          key={date}
          {...getBarRect(scale, date, MAX_SCORE)}
          fill={colors.controlBorder}
          opacity={
            date === highlightedDate ? OPACITY.highlighted : OPACITY.normal
          }
        />
      ))}
    </ChartLayer>
  );
}
