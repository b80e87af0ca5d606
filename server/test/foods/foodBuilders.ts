import { getFood } from '../../src/content/foods/catalog.ts';
import { judgeFood } from '../../src/modules/foods/judgeFood.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';

/** Builds the profile of a user with low scores and only the symptoms in `answers`. */
function buildProfile({ recentMeans = null, markings = {}, ...answers } = {}) {
  return {
    answers: buildAnswers({
      symptoms: [],
      bloating: 1,
      gas: 1,
      pain: 1,
      ...answers,
    }),
    recentMeans,
    markings: new Map(Object.entries(markings)),
  };
}

export function judgeFoodByKey(key, overrides) {
  return judgeFood(getFood(key), buildProfile(overrides));
}
