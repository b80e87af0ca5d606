export const MAX_SCORE = 10;

/** The check-in's scores. Each is also the name of its color token. */
export const METRICS = ['bloating', 'gas', 'pain', 'energy'] as const;

export type Metric = (typeof METRICS)[number];

export const METRIC_LABELS: Record<Metric, string> = {
  bloating: 'Bloating',
  gas: 'Gas',
  pain: 'Pain',
  energy: 'Energy',
};
