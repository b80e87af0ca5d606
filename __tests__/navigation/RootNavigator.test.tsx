import { screen } from '@testing-library/react-native';
import { createErrorHandler, listRequestBodies } from '../support/mockApi';
import {
  buildDraft,
  buildIntakeResult,
} from '../support/questionnaireBuilders';
import { renderWithDraft } from '../support/renderWithDraft';
import {
  findHeading,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { TEST_SESSION } from '../support/testAccount';

const CLAIM_HANDLERS = {
  'POST /intakes/claim': ({ body }) => ({
    id: body.id,
    answers: body.answers,
    result: buildIntakeResult(),
  }),
};

function renderSignedIn(draft, handlers = {}) {
  return renderWithDraft(draft, { session: TEST_SESSION, handlers });
}

it('says on Welcome that the session expired', async () => {
  await renderSignedIn(null, {
    'GET /account': createErrorHandler(401, { code: 'unauthenticated' }),
  });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

it('signs out of an account that cannot be loaded', async () => {
  await renderSignedIn(null, {
    'GET /account': createErrorHandler(429, { code: 'rate_limited' }),
  });

  await pressButton('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Start' }),
  ).toBeOnTheScreen();
});

it('does not claim a draft that was not submitted', async () => {
  const { requests } = await renderSignedIn(buildDraft());
  await screen.findAllByRole('tab');

  expect(listRequestBodies(requests, 'POST /intakes/claim')).toEqual([]);
});

it.each([
  [/Keep my plan/, 'keep'],
  [/Use my new answers/, 'replace'],
])('claims the choice %s as "%s"', async (optionName, planChoice) => {
  const { requests } = await renderSignedIn(
    buildDraft({ isSubmitted: true }),
    CLAIM_HANDLERS,
  );

  await pressControl('radio', optionName);
  await pressButton('Continue');
  await screen.findAllByRole('tab');

  expect(listRequestBodies(requests, 'POST /intakes/claim')).toMatchObject([
    { planChoice },
  ]);
});

it('keeps the draft with its plan choice when the claim fails', async () => {
  const draft = buildDraft({ isSubmitted: true });
  const { getStoredDraft } = await renderSignedIn(draft);

  await pressButton('Continue');
  await findHeading('Not saved yet');

  expect(getStoredDraft()).toEqual({
    ...draft,
    planChoice: 'keep',
  });
});

it('erases the draft after its claim succeeds', async () => {
  const { getStoredDraft } = await renderSignedIn(
    buildDraft({ isSubmitted: true, planChoice: 'keep' }),
    CLAIM_HANDLERS,
  );
  await screen.findAllByRole('tab');

  expect(getStoredDraft()).toBeNull();
});

it('asks before a sign-out that would erase the draft', async () => {
  await renderSignedIn(buildDraft({ isSubmitted: true }));

  await pressButton('Sign out');

  expect(await findHeading('Sign out?')).toBeOnTheScreen();
});
