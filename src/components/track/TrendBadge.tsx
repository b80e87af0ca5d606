import type { ReactElement } from 'react';
import { TREND_LABELS } from '../../constants/trends';
import type { MetricChange } from '../../types/api.generated';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

/** Returns the direction and size of a change, or null when its periods cannot be compared. */
export function measureChange({
  mean,
  previousMean,
  label,
}: MetricChange): { icon: IconName; size: number } | null {
  if (
    mean === null ||
    previousMean === null ||
    label === 'not_enough_check_ins'
  ) {
    return null;
  }
  const directionIcon = mean < previousMean ? 'trending-down' : 'trending-up';
  return {
    icon: label === 'steady' ? 'arrow-forward' : directionIcon,
    size: Math.abs(mean - previousMean),
  };
}

export function TrendBadge({
  change,
}: {
  change: MetricChange;
}): ReactElement | null {
  const measurement = measureChange(change);
  const { text, tone } = TREND_LABELS[change.label];
  return (
    measurement && <Badge label={text} tone={tone} icon={measurement.icon} />
  );
}
