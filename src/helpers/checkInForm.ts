import { millisecondsInMinute } from 'date-fns/constants';
import { METRICS, METRIC_LABELS, type Metric } from '../constants/metrics';
import type { CheckInWriteInput } from '../types/api.generated';
import { addDaysToDate, getLocalDate, type IsoDate } from './dates';

/** Less than the server's 15 minutes, so that the server accepts every date that the form does. */
const MIDNIGHT_TOLERANCE_MS = 10 * millisecondsInMinute;

const REQUIRED_FIELDS = [...METRICS, 'mood'] as const;
const REQUIRED_FIELD_LABELS = { ...METRIC_LABELS, mood: 'Mood' };

type RequiredField = Metric | 'mood';

export type CheckInAnswers = Omit<
  CheckInWriteInput,
  'date' | 'updatedAt' | 'timezone'
>;

/** A required field is null until it is answered. */
export type CheckInFormValues = Omit<CheckInAnswers, RequiredField> & {
  [Field in RequiredField]: CheckInAnswers[Field] | null;
};

const EMPTY_VALUES: CheckInFormValues = {
  bloating: null,
  gas: null,
  pain: null,
  energy: null,
  stoolType: null,
  hasNoBowelMovement: false,
  mood: null,
  tags: [],
  note: '',
};

/** Copies the form's fields, and no others, from `checkIn`. */
export function buildFormValues(checkIn = EMPTY_VALUES): CheckInFormValues {
  const {
    bloating,
    gas,
    pain,
    energy,
    stoolType,
    hasNoBowelMovement,
    mood,
    tags,
    note,
  } = checkIn;
  return {
    bloating,
    gas,
    pain,
    energy,
    stoolType,
    hasNoBowelMovement,
    mood,
    tags,
    note,
  };
}

/** Names the invalid fields, some of which can be scrolled out of view. */
export function summarizeErrors(
  errors: Partial<Record<keyof CheckInFormValues, { message?: string }>>,
): string | null {
  const labels = REQUIRED_FIELDS.filter(
    field => errors[field] !== undefined,
  ).map(field => REQUIRED_FIELD_LABELS[field].toLowerCase());
  if (labels.length > 0) {
    return `Still to answer: ${labels.join(', ')}.`;
  }
  return errors.note?.message ?? null;
}

export function isEditableDate(
  date: IsoDate,
  now: Date,
  timezone: string,
): boolean {
  const earliestTime = new Date(now.getTime() - MIDNIGHT_TOLERANCE_MS);
  const firstDate = addDaysToDate(getLocalDate(earliestTime, timezone), -1);
  return date >= firstDate && date <= getLocalDate(now, timezone);
}
