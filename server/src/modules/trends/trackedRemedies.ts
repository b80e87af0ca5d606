import {
  addDaysToDate,
  isDateInRange,
  type DateRange,
} from '../../common/dates.ts';
import type { PictureKey } from '../../content/pictures.ts';
import {
  calculateHabitAdherence,
  calculateSupplementAdherence,
  combineAdherence,
  hasActiveDate,
  type Adherence,
  type AdherencePeriod,
  type TrackedItem,
} from '../dailyLogs/adherence.ts';
import type { DailyLog } from '../dailyLogs/dailyLog.schemas.ts';
import { getItemPictureKey } from '../insights/patternWording.ts';
import type { PlanItem } from '../plan/planTypes.ts';
import type { SupplementEntry } from '../supplements/supplement.schemas.ts';
import type { AdherenceReport, StartMarker } from './trend.schemas.ts';

/** A supplement entry, or a habit over the consecutive plan versions that held it. */
export interface TrackedRemedy extends TrackedItem {
  kind: 'supplement' | 'habit';
  title: string;
  pictureKey: PictureKey;
  interventionKey: string | null;
  planItem: PlanItem | undefined;
  /** The entry or plan items that its logs refer to. */
  segments: TrackedItem[];
}

function buildSupplementRemedy(
  entry: SupplementEntry,
  planItems: PlanItem[],
): TrackedRemedy {
  const { id, startDate, endDate, interventionKey } = entry;
  return {
    id,
    startDate,
    endDate,
    interventionKey,
    kind: 'supplement',
    title: entry.name,
    pictureKey: getItemPictureKey(interventionKey),
    planItem: planItems.find(item => item.id === entry.planItemId),
    segments: [entry],
  };
}

/** Adds `item` to `habits`, joined to the habit that it continues without a break. */
function appendHabit(habits: TrackedRemedy[], item: PlanItem): TrackedRemedy[] {
  const { id, title, endDate, interventionKey } = item;
  const predecessor = habits.find(
    habit =>
      habit.interventionKey === interventionKey &&
      habit.endDate === addDaysToDate(item.startDate, -1),
  );
  return [
    ...habits.filter(habit => habit !== predecessor),
    {
      id,
      title,
      endDate,
      interventionKey,
      kind: 'habit',
      startDate: (predecessor ?? item).startDate,
      pictureKey: getItemPictureKey(interventionKey),
      planItem: item,
      segments: [...(predecessor?.segments ?? []), item],
    },
  ];
}

/** `planItems` are ordered oldest first. A suggested supplement counts only once it has an entry. */
export function listTrackedRemedies(
  entries: SupplementEntry[],
  planItems: PlanItem[],
): TrackedRemedy[] {
  return [
    ...entries.map(entry => buildSupplementRemedy(entry, planItems)),
    ...planItems
      .filter(({ kind }) => kind !== 'supplement')
      .reduce(appendHabit, []),
  ];
}

export function listStartMarkers(
  remedies: TrackedRemedy[],
  range: DateRange,
): StartMarker[] {
  const started = remedies.filter(
    remedy => hasActiveDate(remedy) && isDateInRange(remedy.startDate, range),
  );
  const dates = [...new Set(started.map(({ startDate }) => startDate))].sort();
  return dates.map(date => ({
    date,
    titles: started
      .filter(({ startDate }) => startDate === date)
      .map(({ title }) => title),
  }));
}

export function calculateRemedyAdherence(
  { kind, segments }: TrackedRemedy,
  dailyLogs: DailyLog[],
  period: AdherencePeriod,
): Adherence {
  const calculateAdherence =
    kind === 'habit' ? calculateHabitAdherence : calculateSupplementAdherence;
  return combineAdherence(
    segments.map(segment => calculateAdherence(segment, dailyLogs, period)),
  );
}

export function buildAdherenceReport(
  remedies: TrackedRemedy[],
  dailyLogs: DailyLog[],
  period: AdherencePeriod,
): AdherenceReport {
  const listRows = (
    kind: TrackedRemedy['kind'],
  ): AdherenceReport['supplements'] =>
    remedies
      .filter(remedy => remedy.kind === kind)
      .map(remedy => ({
        id: remedy.id,
        title: remedy.title,
        pictureKey: remedy.pictureKey,
        isActive: remedy.endDate === null,
        adherence: calculateRemedyAdherence(remedy, dailyLogs, period),
      }))
      .filter(row => row.isActive || row.adherence.expectedCount > 0);

  const supplements = listRows('supplement');
  return {
    overall: combineAdherence(supplements.map(row => row.adherence)),
    habits: combineAdherence(listRows('habit').map(row => row.adherence)),
    supplements,
  };
}
