import { expect, it } from 'vitest';
import {
  SUSPECTED_FOODS,
  SYMPTOM_TIMINGS,
  SYMPTOMS,
} from '../../src/content/intakeAnswers.ts';
import { createExchangeContent } from '../../src/modules/coach/chatExchange.ts';
import { buildStarterQuestions } from '../../src/modules/coach/starterQuestions.ts';
import { findFoodMentions } from '../../src/modules/foods/foodMentions.ts';
import { buildAnswers } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';
import { createChatUser } from './chatClient.ts';

const server = await createTestServer();

async function listQuestions(user) {
  return (await user.get('/chat/starters')).body.questions.map(
    ({ text }) => text,
  );
}

it("asks about the user's own symptom, food and supplement", async () => {
  const user = await createChatUser(server, {
    symptoms: ['constipation'],
    stoolPattern: 'hard',
    symptomTiming: ['around_period'],
    suspectedFoods: ['onion_garlic'],
  });

  expect(await listQuestions(user)).toEqual([
    'What can ease constipation around my period?',
    'Is garlic OK for me?',
    'Why is the psyllium husk in my plan?',
    'What should I focus on?',
  ]);
});

it('starts with the doctor after a warning sign', async () => {
  const user = await createChatUser(server, {
    warningSigns: ['blood_in_stool'],
  });

  expect((await listQuestions(user))[0]).toBe('What should I tell my doctor?');
});

it.each([
  { conditions: ['eating_disorder'] },
  { pregnancy: 'breastfeeding' },
  { pain: 9 },
])('questions no food for %j', async answers => {
  const user = await createChatUser(server, {
    ...answers,
    suspectedFoods: ['onion_garlic'],
  });

  expect(await listQuestions(user)).not.toContain('Is garlic OK for me?');
});

it('asks about progress from the second week', async () => {
  const user = await createChatUser(server);

  server.clock.advanceTime({ days: 7 });

  expect(await listQuestions(user)).toContain('How am I doing so far?');
});

it.each(SUSPECTED_FOODS)('names one catalog food for %s', async food => {
  const [, question] = await listQuestions(
    await createChatUser(server, { suspectedFoods: [food] }),
  );

  expect(findFoodMentions(question)).toHaveLength(1);
});

it('offers no question that raises a notice', async () => {
  const plan = await (await createChatUser(server)).getPlan();
  const questions = SYMPTOMS.flatMap(symptom =>
    SYMPTOM_TIMINGS.flatMap(timing =>
      buildStarterQuestions(
        buildAnswers({ symptoms: [symptom], symptomTiming: [timing] }),
        plan,
      ),
    ),
  );

  expect(
    questions.filter(({ text }) => createExchangeContent(text).notice !== null),
  ).toEqual([]);
});
