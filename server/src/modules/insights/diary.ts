import type { IsoDate } from '../../common/dates.ts';
import type { ContextTagKey } from '../../content/contextTags.ts';
import type { SymptomMetric } from '../../content/metrics.ts';

export const FACTOR_KINDS = ['supplement', 'habit', 'tag'] as const;

export type FactorKind = (typeof FACTOR_KINDS)[number];

export interface Factor {
  /** Unique within a diary. */
  key: string;
  kind: FactorKind;
}

export interface LabeledFactor extends Factor {
  label: string;
  /** Null for a tag, and for a supplement that is not an intervention. */
  interventionKey: string | null;
  /** Null unless `kind` is `tag`. */
  tagKey: ContextTagKey | null;
}

/** A day with a check-in. `factorKeys` lists the factors that were logged for `date`. */
export interface DiaryDay extends Record<SymptomMetric, number> {
  date: IsoDate;
  factorKeys: string[];
}

export interface Diary<DiaryFactor extends Factor = Factor> {
  factors: DiaryFactor[];
  days: DiaryDay[];
}
