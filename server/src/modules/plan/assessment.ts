import { getIntervention } from '../../content/interventions/index.ts';
import {
  calculateHabitAdherence,
  calculateSupplementAdherence,
  type Adherence,
} from '../dailyLogs/adherence.ts';
import { explainExclusion } from './exclusions.ts';
import { formatDayShare, type Comparison } from './measurements.ts';
import { getWindowRange } from './observations.ts';
import type { PlanDraft } from './planDraft.ts';
import { compareItem, countActiveDays } from './planItems.ts';
import type { PlanItem } from './planTypes.ts';
import { formatSentence } from './reasons.ts';

const MIN_ASSESSABLE_DAYS = 5;
/** Side effects of a supplement often pass, and a habit often takes hold, within this many days. */
const SETTLING_DAYS = 14;
const MAX_UNSTARTED_DAYS = 56;
const MIN_ADHERENCE_PERCENTAGE = 50;
const MIN_HARMFUL_SEVERITY_CHANGE = 2;

export type Verdict =
  | 'contraindicated'
  | 'harmful'
  | 'clearly_helpful'
  | 'improved'
  | 'unproven'
  | 'stalled'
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

/** Returns null for a supplement that is not on Today. */
function calculateItemAdherence(
  item: PlanItem,
  { observations, schedule, window, today }: PlanDraft,
): Adherence | null {
  const { dailyLogs, activeEntries } = observations;
  const period = {
    range: getWindowRange(window, today),
    pausedRanges: schedule.pausedRanges,
    today,
  };
  if (item.kind !== 'supplement') {
    return calculateHabitAdherence(item, dailyLogs, period);
  }
  const entry = activeEntries.find(({ planItemId }) => planItemId === item.id);
  return entry === undefined
    ? null
    : calculateSupplementAdherence(entry, dailyLogs, period);
}

/** A supplement's trial begins when it reaches Today, which can be weeks after it was suggested. */
function countTrialDays(item: PlanItem, draft: PlanDraft): number {
  const entry = draft.observations.activeEntries.find(
    ({ planItemId }) => planItemId === item.id,
  );
  return countActiveDays(entry ?? item, draft);
}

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

function judgeResponse(
  item: PlanItem,
  comparison: Comparison | null,
  trialDayCount: number,
): Verdict {
  if (comparison?.trend === 'improved') {
    return 'improved';
  }
  if (comparison === null || comparison.isMild) {
    return 'unproven';
  }
  if (
    item.kind === 'supplement' &&
    comparison.trend === 'worsened' &&
    comparison.severityChange >= MIN_HARMFUL_SEVERITY_CHANGE &&
    trialDayCount >= SETTLING_DAYS
  ) {
    return 'harmful';
  }
  if (trialDayCount >= getIntervention(item.interventionKey).trialDays) {
    return 'ineffective';
  }
  return comparison.trend === 'steady' ? 'stalled' : 'unproven';
}

function describeAdherence(
  { kind }: PlanItem,
  { completedCount, expectedCount }: Adherence,
): string {
  if (completedCount === 0) {
    return 'you have not checked it off lately';
  }
  return `you ${kind === 'supplement' ? 'took it' : 'did this'} on ${formatDayShare(completedCount, expectedCount)}`;
}

function isAdherent(
  item: PlanItem,
  { completedCount, percentage }: Adherence,
): boolean {
  return getIntervention(item.interventionKey).isOccasional
    ? completedCount > 0
    : (percentage ?? 0) >= MIN_ADHERENCE_PERCENTAGE;
}

function judgeProgress(item: PlanItem, draft: PlanDraft): Judgment {
  const trialDayCount = countTrialDays(item, draft);
  const adherence = calculateItemAdherence(item, draft);
  if (adherence === null) {
    return {
      verdict: trialDayCount >= MAX_UNSTARTED_DAYS ? 'unused' : 'unproven',
      observation:
        'It is not on your Today list, so there is nothing to judge.',
    };
  }
  if (
    trialDayCount < MIN_ASSESSABLE_DAYS ||
    adherence.expectedCount < MIN_ASSESSABLE_DAYS
  ) {
    return { verdict: 'unproven', observation: 'It is too early to tell.' };
  }
  const adherenceClause = describeAdherence(item, adherence);
  if (getIntervention(item.interventionKey).isTimeLimited) {
    return {
      verdict: 'unproven',
      observation: formatSentence([adherenceClause]),
    };
  }
  if (!isAdherent(item, adherence)) {
    return {
      verdict: trialDayCount >= SETTLING_DAYS ? 'unused' : 'inconsistent',
      observation: formatSentence([
        `${adherenceClause}, so we cannot tell what it does for you`,
      ]),
    };
  }
  const comparison = compareItem(item, draft);
  return {
    verdict: judgeResponse(item, comparison, trialDayCount),
    observation: formatSentence(
      comparison === null
        ? [adherenceClause]
        : [adherenceClause, comparison.clause],
    ),
  };
}

export function assessItem(item: PlanItem, draft: PlanDraft): Assessment {
  return {
    item,
    ...(judgeSafety(item, draft) ??
      judgeFinding(item, draft) ??
      judgeProgress(item, draft)),
  };
}
