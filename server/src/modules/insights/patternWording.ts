import { formatList } from '../../common/text.ts';
import { CONTEXT_TAGS } from '../../content/contextTags.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import type { PictureKey } from '../../content/pictures.ts';
import type { FactorKind } from './diary.ts';
import {
  listNamedFactors,
  type Finding,
  type Timing,
  type WeeklyFindings,
} from './findings.ts';
import type { FindingsProgress } from './findingsProgress.ts';
import type {
  PatternFinding,
  PatternProgress,
  Patterns,
} from './insights.schemas.ts';

const TIMING_PHRASES: Record<FactorKind | 'group', Record<Timing, string>> = {
  supplement: {
    same_day: 'on days you take it',
    next_day: 'the day after you take it',
  },
  habit: { same_day: 'on days you do it', next_day: 'the day after you do it' },
  tag: { same_day: 'on those days', next_day: 'the day after' },
  group: { same_day: 'on days with these', next_day: 'the day after these' },
};

export function getItemPictureKey(interventionKey: string | null): PictureKey {
  return interventionKey === null
    ? 'pill'
    : getIntervention(interventionKey).pictureKey;
}

export function formatRemainingCheckIns(count: number): string {
  return count === 1 ? '1 more check-in' : `${count} more check-ins`;
}

function describeOutcome({ outcome, direction }: Finding): string {
  if (outcome === 'overall') {
    return direction === 'decrease' ? 'Milder' : 'Rougher';
  }
  return `${direction === 'decrease' ? 'Less' : 'More'} ${outcome}`;
}

function buildNote(finding: Finding): string | null {
  const hasRemedy = listNamedFactors(finding).some(
    ({ kind }) => kind !== 'tag',
  );
  const sentences = [
    finding.confidence === 'low' &&
      'Something to watch. It could still be chance.',
    finding.correlatedFactors.length > 0 &&
      'These mostly fall on the same days, so we cannot tell them apart.',
    hasRemedy &&
      finding.direction === 'increase' &&
      'You may simply reach for it when you already feel rough.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

function describeFinding(finding: Finding): PatternFinding {
  const { factor, correlatedFactors, ...result } = finding;
  const subject = correlatedFactors.length > 0 ? 'group' : factor.kind;
  return {
    ...result,
    key: factor.key,
    title: formatList(listNamedFactors(finding).map(({ label }) => label)),
    pictureKey:
      factor.tagKey === null
        ? getItemPictureKey(factor.interventionKey)
        : CONTEXT_TAGS[factor.tagKey].pictureKey,
    summary: `${describeOutcome(finding)} ${TIMING_PHRASES[subject][finding.timing]}`,
    note: buildNote(finding),
  };
}

function describeProgress(
  { status, remainingCheckInCount }: FindingsProgress,
  checkInCount: number,
): Pick<PatternProgress, 'title' | 'message'> {
  switch (status) {
    case 'collecting':
      return {
        title: formatRemainingCheckIns(remainingCheckInCount),
        message:
          'Then we can look for what goes with your better and worse days.',
      };
    case 'scheduled':
      return {
        title: 'Ready on Monday',
        message:
          'You have enough check-ins. We look for patterns once this week is complete.',
      };
    case 'analyzed':
      return {
        title: 'No daily pattern yet',
        message: `Nothing stands out in ${checkInCount} check-ins, and your plan may still be helping. Anything that acts slowly, or that you never miss, cannot show here. We look again every Monday.`,
      };
  }
}

export function describePatterns({
  findings,
  progress,
  checkInCount,
}: WeeklyFindings & { progress: FindingsProgress }): Patterns {
  return {
    findings: findings.map(describeFinding),
    progress:
      findings.length > 0
        ? null
        : { ...progress, ...describeProgress(progress, checkInCount) },
  };
}
