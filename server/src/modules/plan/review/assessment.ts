import { formatSentence } from '../../../common/text.ts';
import { getIntervention } from '../../../content/interventions/index.ts';
import { listNamedFactors } from '../../insights/findings.ts';
import { hasRedFlag, type PlanDraft } from '../planDraft.ts';
import {
  compareItem,
  isExemptFromRemoval,
  listItemCheckIns,
} from '../planItems.ts';
import type { PlanItem } from '../planTypes.ts';
import { explainExclusion } from '../selection/exclusions.ts';
import {
  compareWithBaseline,
  formatDayShare,
  isMarkedlyWorse,
  type Comparison,
} from '../traits/measurements.ts';
import { measureUsage, type ItemUsage } from './itemUsage.ts';

const MIN_ASSESSABLE_DAYS = 5;
/** Early side effects of a supplement usually pass within this many days. */
const ADAPTATION_DAYS = 14;
/** A gain that is too small to report still keeps an item from being judged ineffective. */
const MIN_PARTIAL_GAIN = 0.5;

export type Verdict =
  | 'contraindicated'
  | 'harmful'
  | 'clearly_helpful'
  | 'improved'
  | 'inconclusive'
  | 'unchanged'
  | 'worsened'
  | 'ineffective'
  | 'inconsistent'
  | 'unused';

export interface Assessment {
  item: PlanItem;
  verdict: Verdict;
  /** The facts behind `verdict`, as sentences for the user. The review's summary has the scores. */
  observation: string;
}

export function isHelpful(verdict: Verdict): boolean {
  return verdict === 'improved' || verdict === 'clearly_helpful';
}

type AssessmentResult = Omit<Assessment, 'item'>;

function assessSafety(
  item: PlanItem,
  { traits }: PlanDraft,
): AssessmentResult | null {
  const observation = explainExclusion(
    getIntervention(item.interventionKey),
    traits,
  );
  return observation === null
    ? null
    : { verdict: 'contraindicated', observation };
}

function assessFinding(
  item: PlanItem,
  { observations }: PlanDraft,
): AssessmentResult | null {
  const finding = observations.findings.find(finding =>
    listNamedFactors(finding).some(
      ({ interventionKey }) => interventionKey === item.interventionKey,
    ),
  );
  if (finding?.direction === 'decrease') {
    return {
      verdict: 'clearly_helpful',
      observation:
        'Your check-ins show a clear pattern: it goes with your better days.',
    };
  }
  return finding !== undefined && item.kind === 'supplement'
    ? {
        verdict: 'harmful',
        observation:
          'Your check-ins show a clear pattern: it goes with your rougher days.',
      }
    : null;
}

function assessUntrackedSupplement({ state }: PlanDraft): AssessmentResult {
  const observation = hasRedFlag(state)
    ? 'It is not on your Today list. Add it if your clinician says it is fine for you.'
    : 'It is not on your Today list, so there is nothing to judge.';
  return { verdict: 'inconclusive', observation };
}

function assessResponse(
  comparison: Comparison,
  { hasCompletedTrial }: ItemUsage,
): Verdict {
  if (comparison.trend === 'improving') {
    return 'improved';
  }
  if (comparison.isMild) {
    return 'inconclusive';
  }
  if (hasCompletedTrial && comparison.severityChange > -MIN_PARTIAL_GAIN) {
    return 'ineffective';
  }
  return comparison.trend === 'steady' ? 'unchanged' : 'worsened';
}

/** Returns the symptom that has risen most since the supplement `item` started. */
function findPossibleSideEffect(
  item: PlanItem,
  draft: PlanDraft,
): Comparison | undefined {
  return item.sideEffectBaselines
    .flatMap(
      baseline =>
        compareWithBaseline(baseline, listItemCheckIns(item, draft)) ?? [],
    )
    .sort((first, second) => second.severityChange - first.severityChange)
    .find(({ trend, isMild }) => trend === 'worse' && !isMild);
}

function describeUsage(
  { kind }: PlanItem,
  { completedCount, expectedCount }: ItemUsage,
): string {
  if (completedCount === 0) {
    return 'you have not checked it off lately';
  }
  return `you ${kind === 'supplement' ? 'took it' : 'did this'} on ${formatDayShare(completedCount, expectedCount)}`;
}

function assessSymptoms(
  item: PlanItem,
  usage: ItemUsage,
  draft: PlanDraft,
): AssessmentResult {
  const usageClause = describeUsage(item, usage);
  const comparison = compareItem(item, draft);
  const sideEffect = findPossibleSideEffect(item, draft);
  if (sideEffect && isMarkedlyWorse(sideEffect)) {
    const isHarmful =
      usage.activeDayCount >= ADAPTATION_DAYS &&
      comparison?.trend !== 'improving';
    return {
      verdict: isHarmful ? 'harmful' : 'worsened',
      observation: formatSentence(usageClause, sideEffect.clause),
    };
  }
  const verdict = comparison
    ? assessResponse(comparison, usage)
    : 'inconclusive';
  return verdict === 'unchanged' && sideEffect
    ? {
        verdict: 'worsened',
        observation: formatSentence(usageClause, sideEffect.clause),
      }
    : { verdict, observation: formatSentence(usageClause) };
}

function assessProgress(item: PlanItem, draft: PlanDraft): AssessmentResult {
  const usage = measureUsage(item, draft);
  if (usage === null) {
    return assessUntrackedSupplement(draft);
  }
  if (
    Math.min(usage.activeDayCount, usage.expectedCount) < MIN_ASSESSABLE_DAYS
  ) {
    return { verdict: 'inconclusive', observation: 'It is too early to tell.' };
  }
  const usageClause = describeUsage(item, usage);
  if (isExemptFromRemoval(item, draft)) {
    return {
      verdict: 'inconclusive',
      observation: formatSentence(usageClause),
    };
  }
  if (!usage.isConsistent) {
    return {
      verdict:
        usage.activeDayCount >= ADAPTATION_DAYS ? 'unused' : 'inconsistent',
      observation: formatSentence(
        `${usageClause}, so we cannot tell what it does for you`,
      ),
    };
  }
  return assessSymptoms(item, usage, draft);
}

export function assessItem(item: PlanItem, draft: PlanDraft): Assessment {
  return {
    item,
    ...(assessSafety(item, draft) ??
      assessFinding(item, draft) ??
      assessProgress(item, draft)),
  };
}
