import { normalizeName } from '../../common/text.ts';
import type { Remedy } from '../../content/intakeAnswers.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { REMEDY_GUIDANCE } from '../../content/interventions/remedies.ts';
import type { SupplementEntry } from '../supplements/supplement.schemas.ts';
import { listCurrentItems } from './planDraft.ts';
import { getItemAmount } from './planItems.ts';
import type { PlanState } from './planTypes.ts';

/** A suggested or already-working supplement, with the values for its entry on Today. */
export interface PlanSupplement extends Pick<
  SupplementEntry,
  'interventionKey' | 'name' | 'dose' | 'slot'
> {
  planItemId: string;
  remedyKey: Remedy | null;
}

export function listPlanSupplements(state: PlanState): PlanSupplement[] {
  const suggestedSupplements = listCurrentItems(state)
    .filter(({ kind }) => kind === 'supplement')
    .map(item => ({
      planItemId: item.id,
      interventionKey: item.interventionKey,
      remedyKey: null,
      name: item.title,
      dose: getItemAmount(item),
      slot: getIntervention(item.interventionKey).slot ?? 'morning',
    }));
  const workingSupplements = state.workingRemedies.flatMap(
    ({ id, remedyKey }) => {
      const { title, slot } = REMEDY_GUIDANCE[remedyKey];
      return slot === null
        ? []
        : {
            planItemId: id,
            interventionKey: null,
            remedyKey,
            name: title,
            dose: null,
            slot,
          };
    },
  );
  return [...suggestedSupplements, ...workingSupplements];
}

function isSameSubstance(
  { interventionKey, name }: SupplementEntry,
  supplement: PlanSupplement,
): boolean {
  if (interventionKey === null) {
    return normalizeName(name) === normalizeName(supplement.name);
  }
  const { remedyKeys = [] } = getIntervention(interventionKey);
  return (
    interventionKey === supplement.interventionKey ||
    remedyKeys.some(key => key === supplement.remedyKey)
  );
}

/** Returns the entry that is linked to `supplement`, or else one that tracks the same substance. */
export function findMatchingEntry(
  entries: SupplementEntry[],
  supplement: PlanSupplement,
): SupplementEntry | undefined {
  return (
    entries.find(({ planItemId }) => planItemId === supplement.planItemId) ??
    entries.find(entry => isSameSubstance(entry, supplement))
  );
}
