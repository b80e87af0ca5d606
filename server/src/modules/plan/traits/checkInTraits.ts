import {
  CONTEXT_TAGS,
  type ContextTagKey,
} from '../../../content/contextTags.ts';
import type { IntakeAnswers } from '../../../content/intakeAnswers.ts';
import { TARGET_METRICS } from '../../../content/interventions/types.ts';
import { METRICS, MIN_CHECK_IN_COUNT } from '../../../content/metrics.ts';
import { SEVERE_PAIN_SCORE } from '../../../content/redFlags.ts';
import { countStoolDays } from '../../checkIns/stoolDays.ts';
import type { Finding } from '../../insights/findings.ts';
import {
  createScoreEntries,
  createTraitEntry,
  deriveIntakeTraits,
  TRAIT_WEIGHTS,
  type TraitEntry,
  type UserTraits,
} from './intakeTraits.ts';
import {
  compareWithIntake,
  formatDayShare,
  getSeverity,
  isMild,
  measureCheckIns,
  TRAITS_BY_METRIC,
  type CheckInScores,
  type Measurement,
} from './measurements.ts';

const MIN_STOOL_DAY_SHARE = 0.5;
const MIN_TAGGED_DAY_SHARE = 0.4;
/** Tags that justify an item by frequency alone. The others need a finding. */
const ADVERSE_TAG_KEYS: ContextTagKey[] = [
  'stress',
  'poor_sleep',
  'alcohol',
  'late_meal',
];

function isFrequent(
  dayCount: number,
  totalCount: number,
  minShare: number,
): boolean {
  return dayCount >= Math.max(MIN_CHECK_IN_COUNT, totalCount * minShare);
}

/** Lists the intake's complaints that `checkIns` show to be mild now. */
function listResolvedEntries(
  intakeTraits: UserTraits,
  checkIns: CheckInScores[],
): TraitEntry[] {
  const resolvedTraits = TARGET_METRICS.flatMap(
    metric => measureCheckIns(checkIns, metric) ?? [],
  )
    .filter(isMild)
    .flatMap(({ metric }) => TRAITS_BY_METRIC[metric]);
  return [...intakeTraits]
    .filter(([trait]) => resolvedTraits.includes(trait))
    .map(([trait, { clause }]) =>
      createTraitEntry(trait, clause, TRAIT_WEIGHTS.resolved),
    );
}

function describeMean({ metric, value }: Measurement): string {
  return `your ${metric} averaged ${value} in your check-ins`;
}

function listSeverePainEntries(checkIns: CheckInScores[]): TraitEntry[] {
  const pain = measureCheckIns(checkIns, 'pain');
  return pain !== null && pain.value >= SEVERE_PAIN_SCORE
    ? [createTraitEntry('severe_pain_logged', describeMean(pain))]
    : [];
}

function listScoreEntries(checkIns: CheckInScores[]): TraitEntry[] {
  return METRICS.flatMap(metric => {
    const measurement = measureCheckIns(checkIns, metric);
    return measurement === null
      ? []
      : createScoreEntries(
          metric,
          getSeverity(measurement),
          describeMean(measurement),
        );
  });
}

function listStoolEntries(checkIns: CheckInScores[]): TraitEntry[] {
  const { hardCount, looseCount, totalCount } = countStoolDays(checkIns);
  const patterns = [
    {
      trait: 'stool:hard',
      phrase: 'a hard stool or none',
      dayCount: hardCount,
    },
    { trait: 'stool:loose', phrase: 'loose stools', dayCount: looseCount },
  ] as const;
  return patterns
    .filter(({ dayCount }) =>
      isFrequent(dayCount, totalCount, MIN_STOOL_DAY_SHARE),
    )
    .map(({ trait, phrase, dayCount }) =>
      createTraitEntry(
        trait,
        `you logged ${phrase} on ${formatDayShare(dayCount, totalCount)}`,
        TRAIT_WEIGHTS.complaint,
      ),
    );
}

function listTagEntries(checkIns: CheckInScores[]): TraitEntry[] {
  return ADVERSE_TAG_KEYS.flatMap(key => {
    const dayCount = checkIns.filter(({ tags }) => tags.includes(key)).length;
    const clause = `you noted ${CONTEXT_TAGS[key].phrase} on ${formatDayShare(dayCount, checkIns.length)}`;
    return isFrequent(dayCount, checkIns.length, MIN_TAGGED_DAY_SHARE)
      ? [createTraitEntry(`tag:${key}`, clause, TRAIT_WEIGHTS.complaint)]
      : [];
  });
}

function listFindingEntries(findings: Finding[]): TraitEntry[] {
  return findings
    .filter(({ direction }) => direction === 'increase')
    .flatMap(({ factor }) => factor.tagKey ?? [])
    .map(key =>
      createTraitEntry(
        `tag:${key}`,
        `your check-ins link ${CONTEXT_TAGS[key].phrase} with your rougher days`,
        TRAIT_WEIGHTS.priority,
      ),
    );
}

/** Returns no entry when the main complaints moved in opposite directions, or cannot be measured. */
function listTrendEntries(
  answers: IntakeAnswers,
  checkIns: CheckInScores[],
): TraitEntry[] {
  const comparisons = compareWithIntake(answers, checkIns);
  const improvement = comparisons.find(({ trend }) => trend === 'improving');
  const deterioration = comparisons.find(({ trend }) => trend === 'worse');
  if (improvement && deterioration) {
    return [];
  }
  if (improvement) {
    return [
      createTraitEntry(
        'trend:improved',
        improvement.clause,
        TRAIT_WEIGHTS.complaint,
      ),
    ];
  }
  if (deterioration) {
    return [
      createTraitEntry('trend:not_improved', deterioration.clause),
      createTraitEntry('trend:worsened', deterioration.clause),
    ];
  }
  const persistentComplaint = comparisons.find(
    comparison => !comparison.isMild,
  );
  return persistentComplaint
    ? [createTraitEntry('trend:not_improved', persistentComplaint.clause)]
    : [];
}

/** Returns the intake's traits, updated by the recent `checkIns`. A later entry overrides an earlier one. */
export function deriveCurrentTraits(
  answers: IntakeAnswers,
  checkIns: CheckInScores[],
  findings: Finding[],
): UserTraits {
  const intakeTraits = deriveIntakeTraits(answers);
  return new Map([
    ...intakeTraits,
    ...listResolvedEntries(intakeTraits, checkIns),
    ...listScoreEntries(checkIns),
    ...listSeverePainEntries(checkIns),
    ...listStoolEntries(checkIns),
    ...listTagEntries(checkIns),
    ...listFindingEntries(findings),
    ...listTrendEntries(answers, checkIns),
  ]);
}
