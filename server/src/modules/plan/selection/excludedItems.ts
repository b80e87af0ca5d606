import type { Remedy } from '../../../content/intakeAnswers.ts';
import {
  getIntervention,
  INTERVENTIONS,
} from '../../../content/interventions/index.ts';
import { REMEDY_GUIDANCE } from '../../../content/interventions/remedies.ts';
import type { Intervention } from '../../../content/interventions/types.ts';
import { REMEDY_INSIGHTS } from '../../../content/remedyInsights.ts';
import type { ExcludedItem } from '../plan.schemas.ts';
import type { OutcomeResult, PlanState } from '../planTypes.ts';
import type { UserTraits } from '../traits/intakeTraits.ts';
import {
  explainContraindication,
  explainFailedRemedy,
  explainRequiredDiet,
  explainUnsafeRemedy,
} from './exclusions.ts';

const CONTRAINDICATED_SUMMARY = 'not a good fit with your answers';

/** An outcome that has no summary is not an omission. */
const OUTCOME_SUMMARIES: Partial<Record<OutcomeResult, string>> = {
  side_effect: 'gave you a side effect',
  too_hard: 'too hard to keep up',
  unavailable: 'you could not get it',
  worsened: 'you felt worse on it',
  ineffective: 'no help after a fair try',
  contraindicated: 'no longer a good fit',
  untracked: 'not on your Today list',
};

function explainOmittedRemedy(
  remedyKey: Remedy,
  traits: UserTraits,
): Pick<ExcludedItem, 'summary' | 'reason'> | null {
  if (explainRequiredDiet(remedyKey, traits) !== null) {
    return null;
  }
  if (explainFailedRemedy([remedyKey], traits) !== null) {
    return traits.has(`worsened:${remedyKey}`)
      ? {
          summary: 'made things worse',
          reason: `You felt worse on this. ${REMEDY_INSIGHTS[remedyKey].worsened}`,
        }
      : {
          summary: 'no help after a fair try',
          reason: 'You tried this for four weeks or more and felt no better.',
        };
  }
  const risk = explainUnsafeRemedy(remedyKey, traits);
  if (traits.has(`helped:${remedyKey}`)) {
    return risk === null
      ? null
      : {
          summary: 'helped, but ask your clinician',
          reason: `${risk} You said it helped, so ask your clinician whether to continue.`,
        };
  }
  if (risk !== null) {
    return { summary: CONTRAINDICATED_SUMMARY, reason: risk };
  }
  const { omissionReason } = REMEDY_GUIDANCE[remedyKey];
  return omissionReason === undefined
    ? null
    : {
        summary: 'not worth a second try',
        reason: `You tried this for less than four weeks. ${omissionReason}`,
      };
}

function listOmittedRemedies(
  { answers }: PlanState,
  traits: UserTraits,
): ExcludedItem[] {
  return answers.triedRemedies.flatMap(key => {
    const explanation = explainOmittedRemedy(key, traits);
    const { title, pictureKey } = REMEDY_GUIDANCE[key];
    return explanation === null
      ? []
      : { key, title, pictureKey, ...explanation };
  });
}

function listEndedInterventions({ outcomes }: PlanState): ExcludedItem[] {
  return Object.entries(outcomes).flatMap(([key, { result, explanation }]) => {
    const summary = OUTCOME_SUMMARIES[result];
    const { title, pictureKey } = getIntervention(key);
    return summary === undefined
      ? []
      : { key, title, pictureKey, summary, reason: explanation };
  });
}

function isRelevant(
  { indications }: Intervention,
  traits: UserTraits,
): boolean {
  return indications.some(indication =>
    indication.traits.some(trait => trait !== 'general' && traits.has(trait)),
  );
}

function listContraindicatedInterventions(
  traits: UserTraits,
  listedItems: ExcludedItem[],
): ExcludedItem[] {
  const listedKeys = new Set(listedItems.map(({ key }) => key));
  const excludedItems: ExcludedItem[] = [];
  for (const intervention of INTERVENTIONS.filter(candidate =>
    isRelevant(candidate, traits),
  )) {
    const {
      key,
      kind,
      title,
      pictureKey,
      contraindications,
      remedyKeys = [],
    } = intervention;
    const reason = explainContraindication(contraindications, traits);
    if (
      reason === null ||
      [key, ...remedyKeys].some(name => listedKeys.has(name))
    ) {
      continue;
    }
    excludedItems.push({
      key,
      title,
      pictureKey,
      summary: CONTRAINDICATED_SUMMARY,
      reason,
    });
    if (kind === 'supplement') {
      remedyKeys.forEach(remedyKey => listedKeys.add(remedyKey));
    }
  }
  return excludedItems;
}

/** Lists what the user tried, or might expect, and will not be offered. Variants of a supplement appear once. */
export function listExcludedItems(
  state: PlanState,
  traits: UserTraits,
): ExcludedItem[] {
  const remedies = listOmittedRemedies(state, traits);
  const endedItems = listEndedInterventions(state).filter(
    item => !remedies.some(({ key }) => key === item.key),
  );
  const triedItems = [...remedies, ...endedItems];
  return [
    ...triedItems,
    ...listContraindicatedInterventions(traits, triedItems),
  ];
}
