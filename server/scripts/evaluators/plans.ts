import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { addDaysToDate } from '../../src/common/dates.ts';
import { PHASE_KEYS, PHASES } from '../../src/content/phases.ts';
import { intakeAnswersSchema } from '../../src/modules/intake/intake.schemas.ts';
import { listRedFlags } from '../../src/modules/intake/redFlags.ts';
import {
  NO_OBSERVATIONS,
  type ActiveEntry,
} from '../../src/modules/plan/observations.ts';
import { advancePlan } from '../../src/modules/plan/planAdvance.ts';
import { createPlanState } from '../../src/modules/plan/planCreation.ts';
import {
  hasRedFlag,
  listCurrentItems,
} from '../../src/modules/plan/planDraft.ts';
import type { PlanState } from '../../src/modules/plan/planTypes.ts';
import { buildPlanView } from '../../src/modules/plan/planView.ts';

const PLAN = {
  id: randomUUID(),
  intakeId: randomUUID(),
  version: 1,
  startDate: '2027-01-01',
  endDate: null,
  pausedRanges: [],
  generatedAt: new Date('2027-01-01'),
};

const caseSchema = z.object({ answers: intakeAnswersSchema });

/** Lists the supplements that reach Today with no action by the user. */
export function listAutomaticEntries(state: PlanState): ActiveEntry[] {
  return listCurrentItems(state)
    .filter(({ kind }) => kind === 'supplement' && !hasRedFlag(state))
    .map(item => ({ ...item, planItemId: item.id }));
}

/** Returns the items on the first day of each phase, for a user who never checks in. */
export function evaluateCase(input: unknown): object {
  const { answers } = caseSchema.parse(input);
  let state = createPlanState(answers, PLAN, PLAN.startDate);
  const items = [];
  for (const phase of PHASE_KEYS) {
    const today = addDaysToDate(PLAN.startDate, PHASES[phase].firstPlanDay - 1);
    state = advancePlan(state, answers, {
      schedule: PLAN,
      today,
      observations: {
        ...NO_OBSERVATIONS,
        activeEntries: listAutomaticEntries(state),
      },
    });
    for (const { key, kind, reason, requiresClinician } of buildPlanView(
      { ...PLAN, state },
      [],
      today,
    ).items) {
      items.push({ key, phase, kind, reason, requiresClinician });
    }
  }
  return {
    redFlags: listRedFlags(answers),
    focusAreaKeys: state.focusAreaKeys,
    items,
  };
}
