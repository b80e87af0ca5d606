import { roundToTenth } from '../../common/numbers.ts';
import {
  CONDITION_PHRASES,
  REMEDY_PHRASES,
  STOOL_PATTERN_PHRASES,
  SUSPECTED_FOOD_PHRASES,
  SYMPTOM_PHRASES,
} from '../../content/answerPhrases.ts';
import type { Food, TriggerGroup } from '../../content/foods/foodTypes.ts';
import {
  HELPFUL_DIET_RULES,
  WORSENING_REMEDY_RULES,
} from '../../content/foods/remedyRules.ts';
import { TRIGGER_GROUPS } from '../../content/foods/triggerGroups.ts';
import type { Symptom } from '../../content/intakeAnswers.ts';
import { SYMPTOM_METRICS, type SymptomMetric } from '../../content/metrics.ts';
import { formatTriggerGroups, listTriggerGroups } from './foodReason.ts';
import type { FoodProfile } from './verdictTypes.ts';

const MIN_NOTABLE_SCORE = 4;
const MIN_STRONG_SCORE = 7;
const MIN_STRONG_GROUP_COUNT = 2;
const METRIC_SYMPTOMS: Record<SymptomMetric, Symptom> = {
  bloating: 'bloating',
  gas: 'gas',
  pain: 'cramps',
};

/** Something the user reported that counts against a food. */
export interface FoodSignal {
  clause: string;
  /** Follows `clause` when this is the only signal. */
  explanation?: string;
  /** One strong signal makes the food a likely trigger. */
  isStrong: boolean;
}

function listAggravatingGroups(food: Food, symptom: Symptom): TriggerGroup[] {
  return listTriggerGroups(food).filter(group =>
    TRIGGER_GROUPS[group].symptoms.includes(symptom),
  );
}

/** Returns the recent mean as it is displayed, or the intake score when there are no check-ins. */
function getScore(
  { answers, recentMeans }: FoodProfile,
  metric: SymptomMetric,
): number {
  return roundToTenth((recentMeans ?? answers)[metric]);
}

/** Returns the metrics that `food` can raise and that the user reported, highest score first. */
export function listRelatedMetrics(
  food: Food,
  profile: FoodProfile,
): SymptomMetric[] {
  return SYMPTOM_METRICS.filter(metric => {
    const symptom = METRIC_SYMPTOMS[metric];
    const isReported =
      profile.answers.symptoms.includes(symptom) ||
      getScore(profile, metric) >= MIN_NOTABLE_SCORE;
    return isReported && listAggravatingGroups(food, symptom).length > 0;
  }).sort(
    (first, second) => getScore(profile, second) - getScore(profile, first),
  );
}

function listSuspicionSignals(
  food: Food,
  { answers }: FoodProfile,
): FoodSignal[] {
  const irritantGroups = (food.irritants ?? []).flatMap(
    irritant => TRIGGER_GROUPS[irritant].suspectedFood ?? [],
  );
  const fodmapGroups =
    food.fodmapLevel === 'low' ? [] : (food.foodGroups ?? []);
  const strongGroups =
    food.fodmapLevel === 'high'
      ? [...fodmapGroups, ...irritantGroups]
      : irritantGroups;
  const group = [...strongGroups, ...fodmapGroups].find(candidate =>
    answers.suspectedFoods.includes(candidate),
  );
  if (group === undefined) {
    return [];
  }
  const irritant = food.irritants?.find(
    candidate => TRIGGER_GROUPS[candidate].suspectedFood === group,
  );
  const causes = irritant === undefined ? (food.fodmaps ?? []) : [irritant];
  return [
    {
      clause: `you already suspect ${SUSPECTED_FOOD_PHRASES[group]}`,
      explanation: `the ${formatTriggerGroups(causes)} could be why`,
      isStrong: strongGroups.includes(group),
    },
  ];
}

/** Returns a signal for the highest related metric only. */
function listMetricSignals(food: Food, profile: FoodProfile): FoodSignal[] {
  const [metric] = listRelatedMetrics(food, profile);
  if (metric === undefined) {
    return [];
  }
  const score = getScore(profile, metric);
  const symptom = METRIC_SYMPTOMS[metric];
  if (score < MIN_NOTABLE_SCORE) {
    return [{ clause: describeAggravation(food, symptom), isStrong: false }];
  }
  return [
    {
      clause:
        profile.recentMeans === null
          ? `you rated your ${metric} ${score} out of 10`
          : `your ${metric} averaged ${score.toFixed(1)} this week`,
      explanation: `${formatTriggerGroups(listAggravatingGroups(food, symptom))} can add to it`,
      isStrong: score >= MIN_STRONG_SCORE && food.fodmapLevel === 'high',
    },
  ];
}

function listRemedySignals(food: Food, { answers }: FoodProfile): FoodSignal[] {
  return [
    ...HELPFUL_DIET_RULES.filter(
      rule =>
        answers.helpfulRemedies.includes(rule.remedy) && rule.isRelated(food),
    ).map(rule => ({
      clause: `${REMEDY_PHRASES[rule.remedy]} helped you before`,
      isStrong: food.fodmapLevel === 'high',
    })),
    ...WORSENING_REMEDY_RULES.filter(
      rule =>
        answers.worseningRemedies.includes(rule.remedy) && rule.isRelated(food),
    ).map(rule => ({
      clause: `${rule.subject} made things worse`,
      isStrong: false,
    })),
  ];
}

function listConditionSignals(
  food: Food,
  { answers }: FoodProfile,
): FoodSignal[] {
  return answers.conditions.flatMap(condition => {
    const groups = listTriggerGroups(food).filter(group =>
      TRIGGER_GROUPS[group].conditions.includes(condition),
    );
    if (groups.length === 0) {
      return [];
    }
    return {
      clause: `you have ${CONDITION_PHRASES[condition]}`,
      explanation: `${formatTriggerGroups(groups)} can bring on its symptoms`,
      isStrong:
        condition === 'ibs'
          ? food.fodmapLevel === 'high'
          : groups.length >= MIN_STRONG_GROUP_COUNT,
    };
  });
}

function describeAggravation(food: Food, symptom: Symptom): string {
  return `${formatTriggerGroups(listAggravatingGroups(food, symptom))} can add to the ${SYMPTOM_PHRASES[symptom]} you told us about`;
}

/** Returns signals for the symptoms that check-ins do not score. */
function listSymptomSignals(
  food: Food,
  { answers }: FoodProfile,
): FoodSignal[] {
  return answers.symptoms
    .filter(symptom => !Object.values(METRIC_SYMPTOMS).includes(symptom))
    .flatMap(symptom => {
      const groups = listAggravatingGroups(food, symptom);
      if (groups.length === 0) {
        return [];
      }
      const irritants = (food.irritants ?? []).filter(irritant =>
        groups.includes(irritant),
      );
      return {
        clause: describeAggravation(food, symptom),
        isStrong: irritants.length >= MIN_STRONG_GROUP_COUNT,
      };
    });
}

function listStoolSignals(
  food: Food,
  { answers: { stoolPattern, symptoms } }: FoodProfile,
): FoodSignal[] {
  const groups = listAggravatingGroups(food, 'loose_stools');
  const isOftenLoose = stoolPattern === 'loose' || stoolPattern === 'mixed';
  if (
    !isOftenLoose ||
    groups.length === 0 ||
    symptoms.includes('loose_stools')
  ) {
    return [];
  }
  return [
    {
      clause: `your stools ${STOOL_PATTERN_PHRASES[stoolPattern]}`,
      explanation: `${formatTriggerGroups(groups)} can make them looser`,
      isStrong: false,
    },
  ];
}

function sortByStrength(signals: FoodSignal[]): FoodSignal[] {
  return signals.toSorted(
    (first, second) => Number(second.isStrong) - Number(first.isStrong),
  );
}

/** Returns the strongest signal of each kind, strong ones first. */
export function listFoodSignals(
  food: Food,
  profile: FoodProfile,
): FoodSignal[] {
  const signalSources = [
    listSuspicionSignals,
    listMetricSignals,
    listRemedySignals,
    listConditionSignals,
    listSymptomSignals,
    listStoolSignals,
  ];
  return sortByStrength(
    signalSources.flatMap(listSignals =>
      sortByStrength(listSignals(food, profile)).slice(0, 1),
    ),
  );
}
