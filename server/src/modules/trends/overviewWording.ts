import type { IsoDate } from '../../common/dates.ts';
import { capitalizeText, formatList } from '../../common/text.ts';
import {
  METRICS,
  MIN_CHECK_IN_COUNT,
  type Metric,
} from '../../content/metrics.ts';
import { formatRemainingCheckIns } from '../insights/patternWording.ts';
import type { MetricChange, PeriodSummary, Trends } from './trend.schemas.ts';

/** Returns "down 1.2", "up 2.0" or "steady", or null when there is no comparison. */
function describeChange({
  mean,
  previousMean,
  label,
}: MetricChange): string | null {
  if (
    mean === null ||
    previousMean === null ||
    label === 'not_enough_check_ins'
  ) {
    return null;
  }
  if (label === 'steady') {
    return 'steady';
  }
  const difference = Math.abs(mean - previousMean).toFixed(1);
  return `${mean < previousMean ? 'down' : 'up'} ${difference}`;
}

function describeIntakeChange(
  metric: Metric,
  sinceIntake: PeriodSummary,
): string | null {
  const change = describeChange(sinceIntake.metrics[metric]);
  return change && `${capitalizeText(metric)} is ${change} since intake`;
}

/** Prefers a weekly change, then the comparison with the intake. */
export function buildHighlight(
  metric: Metric,
  { featuredWeek, sinceIntake }: Pick<Trends, 'featuredWeek' | 'sinceIntake'>,
  today: IsoDate,
): string | null {
  const change = describeChange(featuredWeek.metrics[metric]);
  if (change === null || featuredWeek.metrics[metric].label === 'steady') {
    return describeIntakeChange(metric, sinceIntake);
  }
  return featuredWeek.endDate < today
    ? `${capitalizeText(metric)} was ${change} last week`
    : `${capitalizeText(metric)} is ${change} from last week`;
}

function describeOtherMetrics(
  mainMetric: Metric,
  { metrics }: PeriodSummary,
): string[] {
  return (['improving', 'worse'] as const).flatMap(label => {
    const names = METRICS.filter(
      metric => metric !== mainMetric && metrics[metric].label === label,
    );
    const verb = names.length === 1 ? 'is' : 'are';
    const adjective = label === 'improving' ? 'better' : 'worse';
    return names.length === 0
      ? []
      : `${capitalizeText(formatList(names))} ${verb} ${adjective}.`;
  });
}

function buildPendingOverview(
  metric: Metric,
  { checkInCount, metrics }: PeriodSummary,
): Trends['overview'] {
  const remaining =
    checkInCount === 0
      ? `${MIN_CHECK_IN_COUNT} check-ins`
      : formatRemainingCheckIns(MIN_CHECK_IN_COUNT - checkInCount);
  const { previousMean } = metrics[metric];
  return {
    title: `${remaining} to see your trend`,
    message:
      previousMean === null
        ? 'Each one takes about 15 seconds.'
        : `You rated ${metric} ${previousMean} out of 10 at your intake. We measure from there.`,
  };
}

export function buildOverview(
  metric: Metric,
  sinceIntake: PeriodSummary,
): Trends['overview'] {
  const { mean, previousMean, label } = sinceIntake.metrics[metric];
  if (mean === null || sinceIntake.checkInCount < MIN_CHECK_IN_COUNT) {
    return buildPendingOverview(metric, sinceIntake);
  }
  const title = describeIntakeChange(metric, sinceIntake);
  if (title === null || previousMean === null) {
    return {
      title: `${capitalizeText(metric)} averages ${mean.toFixed(1)} out of 10`,
      message: 'That covers your last 7 days.',
    };
  }
  const sentences = [
    `It was ${previousMean} then, and averaged ${mean.toFixed(1)} in the last 7 days.`,
    ...describeOtherMetrics(metric, sinceIntake),
    label === 'worse' && 'If this keeps up, talk to a doctor.',
  ];
  return { title, message: sentences.filter(Boolean).join(' ') };
}
