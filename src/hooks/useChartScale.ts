import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ChartScale } from '../helpers/chartLayout';
import type { DateRange } from '../helpers/dateRanges';

/** Returns the scale for the view that receives `handleLayout`, with `headerHeight` points free above the plot. */
export function useChartScale(
  range: DateRange,
  headerHeight = 0,
): { scale: ChartScale; handleLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  return {
    scale: new ChartScale(range, width, headerHeight),
    handleLayout: event => setWidth(event.nativeEvent.layout.width),
  };
}
