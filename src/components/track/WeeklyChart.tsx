import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { METRIC_LABELS, METRICS, type Metric } from '../../constants/metrics';
import { formatDateRange, type DateRange } from '../../helpers/dateRanges';
import { useChartScale } from '../../hooks/useChartScale';
import { useTrends } from '../../hooks/useTrends';
import type { PeriodSummary } from '../../types/api.generated';
import { Card } from '../common/Card';
import { ChoicePicker } from '../common/ChoicePicker';
import { ChartFrame } from './ChartFrame';
import { MeanLine } from './MeanLine';
import { TitleBlock } from './TitleBlock';

const SEGMENTS = METRICS.map(value => ({ value, label: METRIC_LABELS[value] }));

interface WeeklyChartProps {
  /** Oldest first. */
  weeks: PeriodSummary[];
  range: DateRange;
}

export function WeeklyChart({ weeks, range }: WeeklyChartProps): ReactElement {
  const mainMetric = useTrends().data?.mainMetric ?? 'bloating';
  const [metric, setMetric] = useState<Metric>(mainMetric);
  const { scale, handleLayout } = useChartScale(range);
  const means = weeks.map(week => week.metrics[metric].mean);

  return (
    <>
      <ChoicePicker
        accessibilityLabel="Score to chart"
        segments={SEGMENTS}
        selectedValue={metric}
        onChange={setMetric}
      />
      <Card>
        <TitleBlock
          title={`${METRIC_LABELS[metric]}, weekly average`}
          subtitle={`${formatDateRange(range)}. ${metric === 'energy' ? 'Higher' : 'Lower'} is better.`}
        />
        <View
          accessible
          role="img"
          aria-label={`${METRIC_LABELS[metric]} weekly averages from ${formatDateRange(range)}: ${means.join(', ')}.`}
          onLayout={handleLayout}
        >
          <ChartFrame scale={scale} seriesKey={metric}>
            <MeanLine weeks={weeks} metric={metric} scale={scale} />
          </ChartFrame>
        </View>
      </Card>
    </>
  );
}
