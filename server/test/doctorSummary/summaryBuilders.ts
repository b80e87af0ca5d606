import { addDaysToDate } from '../../src/common/dates.ts';
import * as options from '../../src/content/intakeAnswers.ts';
import { INTERVENTIONS } from '../../src/content/interventions/index.ts';
import { SUPPLEMENT_SLOTS } from '../../src/content/supplementSlots.ts';
import type { SummaryRecords } from '../../src/modules/doctorSummary/summaryTypes.ts';
import { buildTextNotice } from '../../src/modules/triage/textNotice.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';
import { buildCheckIn } from '../support/trackingBuilders.ts';

const START_DATE = '2027-01-01';
const WARNING_NOTES = [
  'I fainted this morning.',
  'I have chest pain.',
  'I vomited blood.',
  'My stool was black like tar.',
  'Temp of 102 tonight.',
  "I can't keep anything down.",
  'I found a lump in my belly.',
  'I have night sweats.',
];

export function buildIntake(overrides = {}) {
  return { date: START_DATE, answers: buildAnswers(overrides) };
}

export function buildSupplement(overrides = {}) {
  return {
    name: 'Psyllium',
    dose: '5 g',
    slot: 'morning' as const,
    startDate: START_DATE,
    ...overrides,
  };
}

export function buildNoteCheckIn(date: string, note: string, overrides = {}) {
  return buildCheckIn({
    date,
    note,
    doctorNotice: buildTextNotice(note),
    ...overrides,
  });
}

export function buildRecords(
  overrides: Partial<SummaryRecords> = {},
): SummaryRecords {
  return {
    email: 'member@example.com',
    today: '2027-03-25',
    intake: buildIntake(),
    checkIns: [],
    flaggedMessages: [],
    supplements: [],
    planOutcomes: [],
    ...overrides,
  };
}

/** Builds records with every option selected and every list and text at its limit, padded with `filler`. */
export function buildMaximalRecords(filler = ' and so on') {
  return buildRecords({
    email: '@example.com'.padStart(254, 'w'),
    intake: buildIntake({
      symptoms: options.SYMPTOMS,
      pain: 10,
      symptomTiming: options.SYMPTOM_TIMINGS,
      symptomDuration: 'under_6_months',
      warningSigns: options.WARNING_SIGNS,
      suspectedFoods: options.SUSPECTED_FOODS,
      ageBand: 'over_50',
      pregnancy: 'pregnant',
      conditions: options.CONDITIONS,
      prescriptionMedications: options.MEDICATIONS,
      dietaryRestrictions: options.DIETARY_RESTRICTIONS,
      lifestyleFactors: options.LIFESTYLE_FACTORS,
      triedRemedies: options.REMEDIES,
      goalText: 'I have trouble breathing.'.padEnd(200, filler),
    }),
    checkIns: Array.from({ length: 84 }, (_, index) =>
      buildNoteCheckIn(
        addDaysToDate(START_DATE, index),
        (WARNING_NOTES[index] ?? 'I have a fever.').padEnd(500, filler),
        { pain: 10, stoolType: (index % 7) + 1 },
      ),
    ),
    supplements: Array.from({ length: 30 }, (_, index) =>
      buildSupplement({
        name: `Supplement ${index + 1}`.padEnd(60, filler),
        dose: '2 capsules'.padEnd(120, filler),
        slot: SUPPLEMENT_SLOTS[index % 3],
      }),
    ),
    planOutcomes: INTERVENTIONS.map(({ key }, index) => ({
      interventionKey: key,
      result: (['worsened', 'helpful', 'ineffective'] as const)[index % 3],
      date: START_DATE,
    })),
  });
}
