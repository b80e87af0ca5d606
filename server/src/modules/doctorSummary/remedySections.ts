import { capitalizeText } from '../../common/text.ts';
import {
  REMEDY_OUTCOMES,
  type RemedyOutcome,
} from '../../content/intakeAnswers.ts';
import { getIntervention } from '../../content/interventions/index.ts';
import { REMEDY_OPTIONS } from '../../content/questionOptions.ts';
import { SUPPLEMENT_SLOTS } from '../../content/supplementSlots.ts';
import { getRemedyOutcome } from '../intake/remedyOutcomes.ts';
import type { OutcomeResult } from '../plan/planTypes.ts';
import { convertToPrintableText } from './printableText.ts';
import {
  formatShortDate,
  joinItems,
  sortNewestFirst,
} from './summaryFormat.ts';
import type {
  ContentLimits,
  SummaryRecords,
  SummaryRow,
  SummarySection,
} from './summaryTypes.ts';

const OUTCOME_LABELS: Record<RemedyOutcome, string> = {
  worsened: 'Felt worse',
  helped: 'Felt better',
  no_effect: 'No change',
  stopped_early: 'Unclear',
};

/** The other results say nothing about an item's effect. */
const OUTCOME_BY_PLAN_RESULT: Partial<Record<OutcomeResult, RemedyOutcome>> = {
  side_effect: 'worsened',
  worsened: 'worsened',
  helpful: 'helped',
  required: 'helped',
  ineffective: 'no_effect',
};

function listIntakeRemedies(
  { intake }: SummaryRecords,
  outcome: RemedyOutcome,
): string[] {
  if (intake === null) {
    return [];
  }
  return intake.answers.triedRemedies
    .filter(remedy => getRemedyOutcome(intake.answers, remedy) === outcome)
    .map(remedy => REMEDY_OPTIONS[remedy].label);
}

function listPlanRemedies(
  { planOutcomes, today }: SummaryRecords,
  outcome: RemedyOutcome,
): string[] {
  return sortNewestFirst(planOutcomes)
    .filter(({ result }) => OUTCOME_BY_PLAN_RESULT[result] === outcome)
    .map(
      ({ interventionKey, date }) =>
        `${getIntervention(interventionKey).title} (${formatShortDate(date, today)})`,
    );
}

export function buildTriedSection(
  records: SummaryRecords,
  { maxListLength }: ContentLimits,
): SummarySection {
  return {
    title: 'What I have tried',
    rows: REMEDY_OUTCOMES.map(outcome => ({
      label: OUTCOME_LABELS[outcome],
      text: joinItems(
        [
          ...listIntakeRemedies(records, outcome),
          ...listPlanRemedies(records, outcome),
        ],
        maxListLength,
      ),
      detail:
        outcome === 'stopped_early'
          ? 'Tried for less than 4 weeks.'
          : undefined,
    })),
  };
}

export function buildSupplementSection(
  { supplements, today }: SummaryRecords,
  { hasSupplementDetails, maxListLength }: ContentLimits,
): SummarySection {
  const rows = SUPPLEMENT_SLOTS.flatMap((slot): SummaryRow[] => {
    const label = capitalizeText(slot);
    const entries = supplements.filter(entry => entry.slot === slot);
    if (!hasSupplementDetails) {
      const names = entries.map(({ name }) => convertToPrintableText(name));
      return [{ label, text: joinItems(names, maxListLength) }];
    }
    return entries.map(({ name, dose, startDate }, index) => ({
      label: index === 0 ? label : '',
      text: convertToPrintableText(name),
      detail: joinItems([
        dose ? convertToPrintableText(dose) : 'No dose entered',
        `added\u00A0${formatShortDate(startDate, today)}`,
      ]),
      isEmphasized: true,
    }));
  });
  return { title: 'Current supplements', rows };
}
