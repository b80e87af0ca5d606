import { render, screen, userEvent } from '@testing-library/react-native';
import { PauseRow } from '../../../src/components/plan/PauseRow';
import { createErrorHandler } from '../../support/mockApi';
import { buildPauseState, buildPlan } from '../../support/planBuilders';
import { createProviders } from '../../support/render';
import { FREE_MEMBER } from '../../support/subscriptionBuilders';

const PAUSED_PLAN = buildPlan({
  pause: buildPauseState({ canPause: false, resumeDate: '2027-01-29' }),
});

async function renderRow(handlers) {
  const { wrapper, requests } = await createProviders({ handlers });
  await render(<PauseRow />, { wrapper });
  return requests;
}

it('sends no plan request for a free member', async () => {
  const requests = await renderRow(FREE_MEMBER.handlers);

  expect(
    await screen.findByRole('button', { name: /with a subscription/ }),
  ).toBeDisabled();
  expect(requests.map(({ route }) => route)).toEqual(['GET /entitlement']);
});

it('derives the automatic resume date from the remaining pause days', async () => {
  await renderRow({
    'GET /plan': buildPlan({
      pause: buildPauseState({ remainingDayCount: 4 }),
    }),
  });

  await userEvent.press(await screen.findByText(/4 pause days left/));

  expect(
    screen.getByText(/by itself on Tuesday, January 19/),
  ).toBeOnTheScreen();
});

it("shows the server's reason for a refused pause", async () => {
  await renderRow({
    'GET /plan': buildPlan(),
    'POST /plan/pause': createErrorHandler(409, {
      code: 'pause_unavailable',
      message: 'You are on day 15.',
    }),
  });
  await userEvent.press(await screen.findByText(/14 pause days left/));

  await userEvent.press(screen.getByRole('button', { name: 'Pause my plan' }));

  expect(await screen.findByText('You are on day 15.')).toBeOnTheScreen();
});

it('offers another pause after a resume', async () => {
  await renderRow({
    'GET /plan': PAUSED_PLAN,
    'POST /plan/resume': buildPlan(),
  });

  await userEvent.press(await screen.findByText('Resume plan clock'));

  expect(
    await screen.findByRole('button', { name: /Pause plan clock/ }),
  ).toBeEnabled();
});

it('reports a resume request that fails', async () => {
  await renderRow({ 'GET /plan': PAUSED_PLAN });

  await userEvent.press(await screen.findByText('Resume plan clock'));

  expect(await screen.findByText(/could not reach Lovage/)).toBeOnTheScreen();
});
