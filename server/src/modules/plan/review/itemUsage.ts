import { getIntervention } from '../../../content/interventions/index.ts';
import {
  calculateHabitAdherence,
  calculateSupplementAdherence,
  type Adherence,
  type TrackedItem,
} from '../../dailyLogs/adherence.ts';
import {
  findActiveEntry,
  getWindowRange,
  MONTH_WINDOW,
  type ObservationWindow,
} from '../observations.ts';
import type { PlanDraft } from '../planDraft.ts';
import { countActiveDays, listItemCheckIns } from '../planItems.ts';
import type { PlanItem } from '../planTypes.ts';

const MIN_LOGGED_DAY_SHARE = 0.5;
const MIN_OCCASIONAL_DAY_SHARE = 0.1;

export interface ItemUsage extends Adherence {
  /** Plan days since the item started, or since its supplement reached Today. */
  activeDayCount: number;
  /** Whether it was logged on enough of the days with a check-in, so days away do not count against it. */
  isConsistent: boolean;
  /** Whether its trial length has passed with enough logged days. */
  hasCompletedTrial: boolean;
}

function calculateAdherence(
  { kind }: PlanItem,
  trackedItem: TrackedItem,
  window: ObservationWindow,
  { observations, schedule, today }: PlanDraft,
): Adherence {
  const period = {
    range: getWindowRange(window, today),
    pausedRanges: schedule.pausedRanges,
    today,
  };
  return kind === 'supplement'
    ? calculateSupplementAdherence(trackedItem, observations.dailyLogs, period)
    : calculateHabitAdherence(trackedItem, observations.dailyLogs, period);
}

/** Returns null for a supplement that is not on Today. */
export function measureUsage(
  item: PlanItem,
  draft: PlanDraft,
): ItemUsage | null {
  const trackedItem =
    item.kind === 'supplement'
      ? findActiveEntry(draft.observations, item.id)
      : item;
  if (trackedItem === undefined) {
    return null;
  }
  const { isOccasional, trialDays } = getIntervention(item.interventionKey);
  const minShare = isOccasional
    ? MIN_OCCASIONAL_DAY_SHARE
    : MIN_LOGGED_DAY_SHARE;
  const windowAdherence = calculateAdherence(
    item,
    trackedItem,
    draft.window,
    draft,
  );
  const monthAdherence = calculateAdherence(
    item,
    trackedItem,
    MONTH_WINDOW,
    draft,
  );
  const activeDayCount = countActiveDays(trackedItem, draft);
  return {
    ...windowAdherence,
    activeDayCount,
    isConsistent:
      windowAdherence.completedCount >=
      Math.max(1, minShare * listItemCheckIns(item, draft).length),
    hasCompletedTrial:
      activeDayCount >= trialDays &&
      monthAdherence.completedCount >=
        minShare * Math.min(trialDays, MONTH_WINDOW.dayCount),
  };
}
