import { METRIC_LABELS, METRICS, type Metric } from '../constants/metrics';
import { formatCount } from './text';

const FIRST_HOURS = { morning: 4, afternoon: 12, evening: 17 };

export function getGreeting(hour: number): string {
  if (hour < FIRST_HOURS.morning || hour >= FIRST_HOURS.evening) {
    return 'Good evening';
  }
  return hour < FIRST_HOURS.afternoon ? 'Good morning' : 'Good afternoon';
}

export function getCheckInPrompt(streakDayCount: number): string {
  return streakDayCount === 0
    ? 'It takes about 15 seconds'
    : `Check in to make it ${formatCount(streakDayCount + 1, 'day')}`;
}

/** Returns "Bloating 4, Gas 3, Pain 1, Energy 7". */
export function formatScores(
  scores: Record<Metric, number>,
  metrics: readonly Metric[] = METRICS,
): string {
  return metrics
    .map(metric => `${METRIC_LABELS[metric]} ${scores[metric]}`)
    .join(', ');
}

export function describeStreak(streakDayCount: number): string {
  return streakDayCount > 1
    ? `${streakDayCount} days in a row`
    : 'Your streak starts here';
}
