import { daysInWeek } from 'date-fns/constants';
import pluralize from 'pluralize';
import { countDaysBetween, type IsoDate } from '../../common/dates.ts';
import { capitalizeText } from '../../common/text.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { MIN_CHECK_IN_COUNT } from '../../content/metrics.ts';
import { formatRemainingCheckIns } from '../insights/patternWording.ts';
import type { TrackedRemedy } from './trackedRemedies.ts';
import type { ItemMeasurement, ItemTrend } from './trend.schemas.ts';

export const MIN_ACTIVE_DAY_COUNT = daysInWeek;

const MIN_REPRESENTATIVE_PERCENTAGE = 50;

type ItemWording = Pick<ItemTrend, 'summary' | 'notes'>;
type ItemFigures = Omit<ItemTrend, keyof ItemWording>;

interface ItemContext {
  remedy: TrackedRemedy;
  /** The check-ins of the last 7 days that answer the item's metric. */
  answerCount: number;
  today: IsoDate;
}

function describePendingItem(
  { adherence, metric }: ItemFigures,
  answerCount: number,
): string {
  const remainingDayCount = MIN_ACTIVE_DAY_COUNT - adherence.expectedCount;
  if (remainingDayCount > 0) {
    const subject = metric === 'stool' ? 'regularity' : metric;
    return `First look at ${subject} in ${pluralize('day', remainingDayCount, true)}`;
  }
  const remaining = formatRemainingCheckIns(MIN_CHECK_IN_COUNT - answerCount);
  return `Needs ${remaining}${metric === 'stool' ? ' with a stool type' : ''}`;
}

function buildSummary(figures: ItemFigures, answerCount: number): string {
  const { metric, before, since } = figures;
  if (since === null) {
    return describePendingItem(figures, answerCount);
  }
  const subject =
    metric === 'stool' ? 'Regular stools' : capitalizeText(metric);
  const formatValue = ({ value }: ItemMeasurement): string =>
    metric === 'stool' ? `${value}%` : value.toFixed(1);
  if (before === null) {
    return metric === 'stool'
      ? `${subject} on ${formatValue(since)} of days`
      : `${subject} ${formatValue(since)} lately`;
  }
  const period = before.source === 'intake' ? 'at intake' : 'before';
  return `${subject} ${formatValue(before)} ${period}, ${formatValue(since)} lately`;
}

function describeBaseline({ before }: ItemFigures): string | null {
  if (before === null) {
    return 'There are too few check-ins from before you started to compare with.';
  }
  return before.source === 'intake'
    ? 'With too few earlier check-ins, we compare with your intake rating.'
    : null;
}

function describeConcurrentItems({
  concurrentTitles,
}: ItemFigures): string | null {
  return concurrentTitles.length === 0
    ? null
    : `Other things began around then, so a change could go with any of them: ${concurrentTitles.join(', ')}.`;
}

function describeAdherence({ since, adherence }: ItemFigures): string | null {
  if (since === null || adherence.percentage === null) {
    return null;
  }
  if (adherence.completedCount === adherence.expectedCount) {
    return 'You have not missed a day. With no days off to compare, before and since is the best view of it.';
  }
  return adherence.percentage < MIN_REPRESENTATIVE_PERCENTAGE
    ? 'It was logged on fewer than half of these days, so the numbers say little about it.'
    : null;
}

function describeTarget({
  planItem,
  interventionKey,
}: TrackedRemedy): string | null {
  if (interventionKey === null) {
    return 'You added this yourself, so we show your main symptom.';
  }
  return planItem?.baseline === null
    ? 'Check-ins may not capture what this is for, so go by how you feel too.'
    : null;
}

function describeTrial(
  { label }: ItemFigures,
  { remedy, today }: ItemContext,
): string | null {
  if (remedy.interventionKey === null || label === 'improving') {
    return null;
  }
  const { trialDays, stopAdvice } = getIntervention(remedy.interventionKey);
  if (label === 'worse') {
    return stopAdvice;
  }
  return countDaysBetween(remedy.startDate, today) < trialDays
    ? `It is still early. A fair try takes about ${trialDays} days.`
    : null;
}

export function describeItem(
  figures: ItemFigures,
  context: ItemContext,
): ItemWording {
  return {
    summary: buildSummary(figures, context.answerCount),
    notes: [
      describeTrial(figures, context),
      describeConcurrentItems(figures),
      describeBaseline(figures),
      describeAdherence(figures),
      describeTarget(context.remedy),
    ].filter(note => note !== null),
  };
}
