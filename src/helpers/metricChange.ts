import type { MetricChange } from '../types/api.generated';

interface ChangeMeasurement {
  icon: 'trending-down' | 'trending-up' | 'arrow-forward';
  size: number;
}

/** Returns the direction and size of a change, or null when its periods cannot be compared. */
export function measureChange({
  mean,
  previousMean,
  label,
}: MetricChange): ChangeMeasurement | null {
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
