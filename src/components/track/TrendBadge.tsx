import type { ReactElement } from 'react';
import { TREND_LABELS } from '../../constants/trends';
import { measureChange } from '../../helpers/metricChange';
import type { MetricChange } from '../../types/api.generated';
import { Badge } from '../common/Badge';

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
