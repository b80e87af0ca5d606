import { listAutomaticEntries } from '../../scripts/evaluators/plans.ts';
import { addDaysToDate } from '../../src/common/dates.ts';
import {
  advancePlan,
  isUpdateDue,
} from '../../src/modules/plan/planAdvance.ts';
import { createPlanState } from '../../src/modules/plan/planCreation.ts';
import { listCurrentItems } from '../../src/modules/plan/planDraft.ts';
import { buildPlanView } from '../../src/modules/plan/planView.ts';
import { replaceItem } from '../../src/modules/plan/replacement.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';
import { buildCheckIn } from '../support/trackingBuilders.ts';
import { findByKey } from './planClient.ts';

export const UNCHANGED_CHECK_IN = { stoolType: 1 };
export const IMPROVED_CHECK_IN = { bloating: 2, stoolType: 4 };
export const WORSENED_CHECK_IN = { bloating: 9, stoolType: 1 };

const SCHEDULE = { startDate: '2027-01-01', endDate: null, pausedRanges: [] };

/** Runs the plan rules in memory. Check-ins default to the intake's ratings. */
export function simulatePlan(overrides = {}) {
  let answers = buildAnswers(overrides);
  let today = SCHEDULE.startDate;
  let state = createPlanState(answers, SCHEDULE, today);
  const checkIns = [];
  const dailyLogs = [];
  const findings = [];

  function buildInputs() {
    const activeEntries = listAutomaticEntries(state);
    return {
      schedule: SCHEDULE,
      today,
      observations: { checkIns, dailyLogs, activeEntries, findings },
    };
  }

  function refreshState() {
    if (isUpdateDue(state, answers, SCHEDULE, today)) {
      state = advancePlan(state, answers, buildInputs());
    }
  }

  function getPlan() {
    refreshState();
    return buildPlanView({ ...SCHEDULE, state }, [], today);
  }

  function skipDays(dayCount) {
    today = addDaysToDate(today, dayCount);
  }

  function logDay(checkIn, isAdherent) {
    refreshState();
    const { bloating, gas, pain, energy } = answers;
    const ids = isAdherent ? listCurrentItems(state).map(({ id }) => id) : [];
    checkIns.push(
      buildCheckIn({ bloating, gas, pain, energy, ...checkIn, date: today }),
    );
    dailyLogs.push({
      date: today,
      supplementLogs: ids.map(entryId => ({ entryId, taken: true })),
      habitLogs: ids.map(planItemId => ({ planItemId, done: true })),
    });
    skipDays(1);
  }

  return {
    getPlan,
    skipDays,
    logDays(dayCount, checkIn = {}, { isAdherent = true } = {}) {
      for (let index = 0; index < dayCount; index += 1) {
        logDay(checkIn, isAdherent);
      }
    },
    replaceItem(key, reason) {
      refreshState();
      const item = listCurrentItems(state).find(
        ({ interventionKey }) => interventionKey === key,
      );
      state = replaceItem(state, item, reason, buildInputs());
    },
    changeAnswers(changes) {
      answers = { ...answers, ...changes };
    },
    addFinding(factor, direction) {
      findings.push({
        factor: { interventionKey: null, tagKey: null, ...factor },
        correlatedFactors: [],
        direction,
      });
    },
  };
}

export function findChange(simulation, key) {
  return findByKey(simulation.getPlan().latestReview.changes, key);
}

export function listActions(simulation) {
  return simulation
    .getPlan()
    .latestReview.changes.map(({ action }) => action)
    .filter(action => action !== 'kept');
}
