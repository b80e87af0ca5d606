import { buildChatPage } from './chatBuilders';
import { buildPlan, buildPlanItem, buildPlanReview } from './planBuilders';
import {
  buildDraft,
  buildIntakeResult,
  QUESTIONS,
} from './questionnaireBuilders';
import {
  buildCheckIn,
  buildCheckInList,
  buildTodayHandlers,
} from './trackingBuilders';
import { buildTrends, buildWeek } from './trendBuilders';

const EXCLUDED_ITEM = {
  key: 'peppermint_oil',
  title: 'Peppermint oil',
  pictureKey: 'herb',
  summary: 'Because you have reflux',
  reason: 'It can make reflux worse.',
};

const PLAN_VERSION = buildPlan({
  endDate: null,
  focusAreaTitles: ['Less bloating'],
  items: [buildPlanItem({ phaseKey: 'foundation' })],
});

/** A response with content for every read that a screen makes. */
export function buildReadHandlers() {
  return buildTodayHandlers({
    'GET /questionnaire': { questions: QUESTIONS },
    'GET /intakes/current': {
      id: 'first-intake',
      completedAt: '2027-01-04T09:00:00Z',
      answers: { ...buildDraft().answers, symptoms: [], suspectedFoods: [] },
      result: buildIntakeResult(),
    },
    'GET /plan': buildPlan({
      excludedItems: [EXCLUDED_ITEM],
      latestReview: buildPlanReview(),
    }),
    'GET /plan/reviews': { reviews: [buildPlanReview()] },
    'GET /plan/versions': { versions: [PLAN_VERSION] },
    'GET /plan/versions/first-plan': PLAN_VERSION,
    'GET /checkins': buildCheckInList([buildCheckIn()]),
    'GET /trends': buildTrends(),
    'GET /trends/weeks': {
      weeks: [buildWeek('2027-01-11')],
      startMarkers: [],
      nextBeforeDate: null,
    },
    'GET /chat': { messages: buildChatPage(1) },
    'GET /chat/starters': { questions: [] },
    'GET /chat/memory': {
      note: { summary: '- You work late.', updatedAt: '2027-01-14T12:00:00Z' },
    },
    'GET /foods/examples': {
      categories: [{ key: 'vegetables', label: 'Vegetables' }],
      foods: [
        {
          key: 'garlic',
          label: 'Garlic',
          pictureKey: 'garlic',
          category: 'vegetables',
        },
      ],
    },
    'GET /foods/recent': [],
  });
}
