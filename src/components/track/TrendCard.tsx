import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { METRIC_LABELS } from '../../constants/metrics';
import { useLocalDay } from '../../context/LocalDayContext';
import { describeWeek, formatMean } from '../../helpers/trendText';
import type { MetricChange, PeriodSummary } from '../../types/api.generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricTiles, type MetricSelection } from './MetricTiles';
import { TrendBadge } from './TrendBadge';

function WeeklyMean({ mean, previousMean, label }: MetricChange): ReactElement {
  if (mean === null) {
    return <AppText variant="heading">No average yet</AppText>;
  }
  return (
    <AppText variant="title">
      {formatMean(mean)}{' '}
      <AppText variant="small" color="textMuted">
        {label === 'not_enough_check_ins'
          ? 'on average'
          : `from ${formatMean(previousMean)} the week before`}
      </AppText>
    </AppText>
  );
}

interface TrendCardProps extends PropsWithChildren {
  week: PeriodSummary;
  selection: MetricSelection;
}

/** The selected metric's mean in `week`, the chart in `children`, and a tile to select each metric. */
export function TrendCard({
  week,
  selection,
  children,
}: TrendCardProps): ReactElement {
  const { today } = useLocalDay();
  const change = week.metrics[selection.metric];

  return (
    <Card>
      <View accessible>
        <View style={styles.header}>
          <AppText variant="small" color="textMuted" style={styles.title}>
            {METRIC_LABELS[selection.metric]} {describeWeek(week, today)}
          </AppText>
          <TrendBadge change={change} />
        </View>
        <WeeklyMean {...change} />
      </View>
      {children}
      <MetricTiles week={week} selection={selection} />
      {change.label === 'not_enough_check_ins' && (
        <AppText variant="small" color="textMuted" align="center">
          We compare weeks once each has 3 check-ins.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  title: { flexShrink: 1 },
});
