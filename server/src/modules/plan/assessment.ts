import { getIntervention } from '../../content/interventions/index.ts';
import { listRedFlags } from '../intake/redFlags.ts';
import { explainExclusion } from './exclusions.ts';
import { measureUsage, type ItemUsage } from './itemUsage.ts';
import {
  compareWithBaseline,
  formatDayShare,
  isMarkedlyWorse,
  type Comparison,
} from './measurements.ts';
import type { PlanDraft } from './planDraft.ts';
import { compareItem, countActiveDays, listItemCheckIns } from './planItems.ts';
import type { PlanItem } from './planTypes.ts';
import { formatSentence } from './reasons.ts';

const MIN_ASSESSABLE_DAYS = 5;
/** Early side effects of a supplement usually pass within this many days. */
const ADAPTATION_DAYS = 14;
const MAX_UNSTARTED_DAYS = 56;
/** A gain that is too small to report still keeps an item from being judged ineffective. */
const MIN_PARTIAL_GAIN = 0.5;

export type Verdict =
  | 'contraindicated'
  | 'harmful'
  | 'clearly_helpful'
  | 'improved'
  | 'unproven'
  | 'stalled'
  | 'worsened'
  | 'ineffective'
  | 'inconsistent'
  | 'unused';

export interface Assessment {
  item: PlanItem;
  verdict: Verdict;
  /** The facts behind `verdict`, as sentences for the user. */
  observation: string;
}

type Judgment = Omit<Assessment, 'item'>;

function judgeSafety(item: PlanItem, { traits }: PlanDraft): Judgment | null {
  const observation = explainExclusion(
    getIntervention(item.interventionKey),
    traits,
  );
  return observation === null
    ? null
    : { verdict: 'contraindicated', observation };
}

function judgeFinding(
  item: PlanItem,
  { observations }: PlanDraft,
): Judgment | null {
  const finding = observations.findings.find(({ factor, correlatedFactors }) =>
    [factor, ...correlatedFactors].some(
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

function judgeUntrackedSupplement(item: PlanItem, draft: PlanDraft): Judgment {
  if (countActiveDays(item, draft) >= MAX_UNSTARTED_DAYS) {
    return { verdict: 'unused', observation: 'It is not on your Today list.' };
  }
  const observation =
    listRedFlags(draft.state.answers).length > 0
      ? 'It is not on your Today list. Add it if your clinician says it is fine for you.'
      : 'It is not on your Today list, so there is nothing to judge.';
  return { verdict: 'unproven', observation };
}

function judgeResponse(
  comparison: Comparison,
  { hasCompletedTrial }: ItemUsage,
): Verdict {
  if (comparison.trend === 'improved') {
    return 'improved';
  }
  if (comparison.isMild) {
    return 'unproven';
  }
  if (hasCompletedTrial && comparison.severityChange > -MIN_PARTIAL_GAIN) {
    return 'ineffective';
  }
  return comparison.trend === 'steady' ? 'stalled' : 'worsened';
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
    .find(({ trend, isMild }) => trend === 'worsened' && !isMild);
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

function judgeSymptoms(
  item: PlanItem,
  usage: ItemUsage,
  draft: PlanDraft,
): Judgment {
  const usageClause = describeUsage(item, usage);
  const comparison = compareItem(item, draft);
  const sideEffect = findPossibleSideEffect(item, draft);
  if (sideEffect && isMarkedlyWorse(sideEffect)) {
    const isHarmful =
      usage.activeDayCount >= ADAPTATION_DAYS &&
      comparison?.trend !== 'improved';
    return {
      verdict: isHarmful ? 'harmful' : 'worsened',
      observation: formatSentence([usageClause, sideEffect.clause]),
    };
  }
  if (comparison === null) {
    return { verdict: 'unproven', observation: formatSentence([usageClause]) };
  }
  const verdict = judgeResponse(comparison, usage);
  return verdict === 'stalled' && sideEffect
    ? {
        verdict: 'worsened',
        observation: formatSentence([usageClause, sideEffect.clause]),
      }
    : {
        verdict,
        observation: formatSentence([usageClause, comparison.clause]),
      };
}

function judgeProgress(item: PlanItem, draft: PlanDraft): Judgment {
  const usage = measureUsage(item, draft);
  if (usage === null) {
    return judgeUntrackedSupplement(item, draft);
  }
  if (
    Math.min(usage.activeDayCount, usage.expectedCount) < MIN_ASSESSABLE_DAYS
  ) {
    return { verdict: 'unproven', observation: 'It is too early to tell.' };
  }
  const usageClause = describeUsage(item, usage);
  if (getIntervention(item.interventionKey).isTimeLimited) {
    return { verdict: 'unproven', observation: formatSentence([usageClause]) };
  }
  if (!usage.isConsistent) {
    return {
      verdict:
        usage.activeDayCount >= ADAPTATION_DAYS ? 'unused' : 'inconsistent',
      observation: formatSentence([
        `${usageClause}, so we cannot tell what it does for you`,
      ]),
    };
  }
  return judgeSymptoms(item, usage, draft);
}

export function assessItem(item: PlanItem, draft: PlanDraft): Assessment {
  return {
    item,
    ...(judgeSafety(item, draft) ??
      judgeFinding(item, draft) ??
      judgeProgress(item, draft)),
  };
}
