import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Metric } from '../../constants/metrics';
import { listCountedDates } from '../../helpers/consistency';
import { filterByRange, type DateRange } from '../../helpers/dateRanges';
import type { IsoDate } from '../../helpers/dates';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { describeChart } from '../../helpers/trendText';
import { useChartScale } from '../../hooks/useChartScale';
import type { Trends } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { DayBar } from './DayBar';
import { DayColumns } from './DayColumns';
import { DaySheet } from './DaySheet';
import { MeanLine } from './MeanLine';
import { MARKER_LABEL_HEIGHT, StartMarkers } from './StartMarkers';

interface DailyChartProps {
  metric: Metric;
  range: DateRange;
  /** The first tracked date. Earlier days are not gaps. */
  firstDate: IsoDate;
  history: CheckInHistory;
  trends: Trends;
}

/** The whole chart is one touch target, which opens the day nearest to the touch. */
export function DailyChart({
  metric,
  range,
  firstDate,
  history,
  trends,
}: DailyChartProps): ReactElement {
  const [selection, setSelection] = useState({
    date: range.endDate,
    isOpen: false,
  });
  const [isPressed, setIsPressed] = useState(false);
  const dates = listCountedDates(history.checkIns, range, firstDate);
  const scores = filterByRange(history.checkIns, range).map(
    checkIn => checkIn[metric],
  );
  const isEmpty = scores.length === 0;
  const markers = isEmpty ? [] : filterByRange(trends.startMarkers, range);
  // A week after the featured one has too few check-ins for its mean to show a trend.
  const weeks = trends.weeks.filter(
    ({ startDate }) => startDate <= trends.featuredWeek.startDate,
  );
  const hasMarkers = markers.length > 0;
  const { scale, handleLayout } = useChartScale(
    range,
    hasMarkers ? MARKER_LABEL_HEIGHT : 0,
  );

  function handlePressIn({
    nativeEvent: { locationX },
  }: GestureResponderEvent): void {
    // A key press has no location.
    const date = Number.isFinite(locationX)
      ? scale.getNearestDate(locationX)
      : range.endDate;
    setSelection({ date, isOpen: false });
    setIsPressed(true);
  }

  const annotations = (
    <>
      <DayColumns
        scale={scale}
        highlightedDate={isPressed || selection.isOpen ? selection.date : null}
      />
      <StartMarkers markers={markers} scale={scale} />
    </>
  );

  return (
    <View onLayout={handleLayout}>
      <ChartFrame
        scale={scale}
        seriesKey={`${metric}:${scale.dayCount}`}
        annotations={annotations}
      >
        {dates.map(date => (
          <DayBar
            key={date}
            date={date}
            score={findCheckIn(history, date)?.[metric]}
            metric={metric}
            scale={scale}
          />
        ))}
        <MeanLine
          weeks={weeks}
          metric={metric}
          scale={scale}
          firstDate={firstDate}
        />
      </ChartFrame>
      {isEmpty ? (
        <View
          style={[
            styles.emptyOverlay,
            {
              top: scale.top,
              left: scale.left,
              height: scale.bottom - scale.top,
            },
          ]}
        >
          <Badge icon="bar-chart" label="Each check-in adds a bar" />
        </View>
      ) : (
        <ChartLegend
          metric={metric}
          hasGaps={scores.length < dates.length}
          hasZeroScore={scores.includes(0)}
          hasMarkers={hasMarkers}
        />
      )}
      <Touchable
        aria-label={describeChart(metric, scale.dayCount, scores, markers)}
        accessibilityHint="Opens the details of each day"
        onPressIn={handlePressIn}
        onPressOut={() => setIsPressed(false)}
        onPress={() => setSelection(({ date }) => ({ date, isOpen: true }))}
        style={StyleSheet.absoluteFill}
      />
      <DaySheet
        selection={selection}
        range={range}
        history={history}
        markers={trends.startMarkers}
        onChange={setSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyOverlay: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
