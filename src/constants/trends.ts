import type { TrendLabel, Trends } from '../types/api.generated';
import type { Tone } from './colors';

export type TrendPeriod = keyof Trends['adherence'];

export const TREND_PERIODS: Record<
  TrendPeriod,
  { value: TrendPeriod; label: string; dayCount: number }
> = {
  sevenDays: { value: 'sevenDays', label: '7 days', dayCount: 7 },
  fourWeeks: { value: 'fourWeeks', label: '4 weeks', dayCount: 28 },
};

export const TREND_LABELS: Record<TrendLabel, { text: string; tone: Tone }> = {
  improving: { text: 'Improving', tone: 'primary' },
  steady: { text: 'Steady', tone: 'neutral' },
  worse: { text: 'Worse', tone: 'caution' },
  not_enough_check_ins: { text: 'Not enough check-ins', tone: 'neutral' },
};
