import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Metric } from '../../constants/metrics';
import {
  filterByRange,
  listDates,
  type DateRange,
} from '../../helpers/dateRanges';
import type { IsoDate } from '../../helpers/dates';
import {
  findCheckIn,
  type CheckInHistory,
} from '../../helpers/trackingRecords';
import { describeChart } from '../../helpers/trendText';
import { createStylesHook } from '../../hooks/useTheme';
import type { Trends } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ChartFrame, useChartScale } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { DayBar } from './DayBar';
import { DaySheet } from './DaySheet';
import { MeanLine } from './MeanLine';
import { MARKER_LABEL_HEIGHT, StartMarkers } from './StartMarkers';

interface DailyChartProps {
  metric: Metric;
  range: DateRange;
  history: CheckInHistory;
  trends: Trends;
}

/** The whole chart is one touch target, which opens the day nearest to the touch. */
export function DailyChart({
  metric,
  range,
  history,
  trends,
}: DailyChartProps): ReactElement {
  const styles = useStyles();
  const [selection, setSelection] = useState({
    date: range.endDate,
    isOpen: false,
  });
  const touchedDateRef = useRef<IsoDate | null>(null);
  const scores = filterByRange(history.checkIns, range).map(
    checkIn => checkIn[metric],
  );
  const markers = filterByRange(trends.startMarkers, range);
  const hasMarkers = markers.length > 0;
  const { scale, handleLayout } = useChartScale(
    range,
    hasMarkers ? MARKER_LABEL_HEIGHT : 0,
  );

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    // A key press has no location.
    touchedDateRef.current = Number.isFinite(nativeEvent.locationX)
      ? scale.getNearestDate(nativeEvent.locationX)
      : null;
  }

  function openDay(): void {
    setSelection({
      date: touchedDateRef.current ?? range.endDate,
      isOpen: true,
    });
    touchedDateRef.current = null;
  }

  return (
    <View>
      <Touchable
        aria-label={describeChart(metric, scale.dayCount, scores, markers)}
        accessibilityHint="Opens the details of each day"
        onLayout={handleLayout}
        onPressIn={handlePressIn}
        onPress={openDay}
      >
        <ChartFrame
          scale={scale}
          seriesKey={`${metric}:${scale.dayCount}`}
          annotations={<StartMarkers markers={markers} scale={scale} />}
        >
          {scale.isSingleWeek && (
            <MeanLine weeks={trends.weeks} metric={metric} scale={scale} />
          )}
          {listDates(range).map(date => (
            <DayBar
              key={date}
              date={date}
              score={findCheckIn(history, date)?.[metric]}
              metric={metric}
              scale={scale}
              isHighlighted={selection.isOpen && selection.date === date}
            />
          ))}
          {!scale.isSingleWeek && (
            <MeanLine weeks={trends.weeks} metric={metric} scale={scale} />
          )}
        </ChartFrame>
        {scores.length === 0 && (
          <View style={styles.emptyOverlay}>
            <AppText
              variant="small"
              color="textMuted"
              align="center"
              style={styles.emptyText}
            >
              Each check-in adds a bar here.
            </AppText>
          </View>
        )}
      </Touchable>
      {scores.length > 0 && (
        <ChartLegend
          metric={metric}
          hasGaps={scores.length < scale.dayCount}
          hasMarkers={hasMarkers}
        />
      )}
      <DaySheet
        selection={selection}
        range={range}
        history={history}
        markers={markers}
        onChange={setSelection}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  emptyOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  emptyText: {
    marginHorizontal: SPACE.xxl,
    padding: SPACE.sm,
    backgroundColor: colors.surface,
  },
}));
