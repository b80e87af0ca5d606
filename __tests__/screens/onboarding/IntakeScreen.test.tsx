import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createErrorHandler, listRequestBodies } from '../../support/mockApi';
import {
  buildDraft,
  buildIntakeResult,
  buildNotice,
} from '../../support/questionnaireBuilders';
import { renderWithDraft } from '../../support/renderWithDraft';
import {
  findHeading,
  pressButton,
  pressControl,
} from '../../support/screenActions';

it('requires the disclaimer to be accepted', async () => {
  await renderWithDraft(null);

  await pressButton('Start');
  await pressButton('Continue');

  expect(screen.getByText('Check “I understand” to continue.')).toBeVisible();
});

it('fetches the questions while Welcome is shown', async () => {
  const { requests } = await renderWithDraft(null);

  await waitFor(() =>
    expect(requests.map(request => request.route)).toEqual([
      'GET /questionnaire',
    ]),
  );
});

it('treats an untouched slider as unanswered', async () => {
  await renderWithDraft(
    buildDraft({ questionKey: 'pain', answers: { pain: undefined } }),
  );

  await pressButton('Continue');

  expect(
    await screen.findByText('Pick a number to continue.'),
  ).toBeOnTheScreen();
});

it('clears the other options when "None of these" is chosen', async () => {
  await renderWithDraft(
    buildDraft({
      questionKey: 'triedRemedies',
      answers: { triedRemedies: ['ginger'] },
    }),
  );

  await pressControl('checkbox', /None of these/);

  expect(screen.getByRole('checkbox', { name: /ginger/ })).not.toBeChecked();
});

it('explains why it asks', async () => {
  await renderWithDraft(buildDraft({ questionKey: 'warningSigns' }));

  await pressButton(/Why we ask/);

  expect(screen.getByText('Only a doctor can tell.')).toBeOnTheScreen();
});

it("opens the previous question on Android's back button", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithDraft(buildDraft({ questionKey: 'ageBand' }));
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await act(() => handleBackPress());

  expect(await findHeading('warningSigns')).toBeOnTheScreen();
});

it.each([
  ['I understand', 'ageBand'],
  ['Close', 'warningSigns'],
])(
  'follows "%s" on a notice with the %s question',
  async (buttonName, expectedTitle) => {
    await renderWithDraft(buildDraft({ questionKey: 'warningSigns' }));
    await pressControl('checkbox', /blood_in_stool/);
    await pressButton('Continue');

    await pressButton(buttonName);

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  },
);

it('erases the draft of a user under 18', async () => {
  const { getStoredDraft } = await renderWithDraft(
    buildDraft({ questionKey: 'ageBand' }),
  );

  await pressControl('radio', /under_18/);
  await pressButton('Continue');
  await findHeading('Made for adults');

  expect(getStoredDraft()).toBeNull();
});

it('sends no answer before the last question is finished', async () => {
  const { requests } = await renderWithDraft(
    buildDraft({ questionKey: 'goalText' }),
  );

  await pressButton('Travel with ease');

  expect(listRequestBodies(requests, 'POST /intakes/result')).toEqual([]);
});

it('keeps a goal that is too long', async () => {
  await renderWithDraft(buildDraft({ questionKey: 'goalText' }));

  await fireEvent.changeText(
    screen.getByLabelText('goalText'),
    'a'.repeat(230),
  );
  await pressButton('See my result');
  await screen.findByText('Keep this to 200 characters or fewer.');

  expect(screen.getByText('230 of 200')).toBeOnTheScreen();
});

describe('a notice for the goal text', () => {
  async function renderNotice() {
    await renderWithDraft(
      buildDraft({ view: 'result', answers: { goalText: 'No more fever' } }),
      {
        handlers: {
          'POST /intakes/result': buildIntakeResult({
            goalTextNotice: buildNotice('Fever.'),
          }),
        },
      },
    );
    await screen.findByText('Fever.');
  }

  it('hides the result', async () => {
    await renderNotice();

    expect(screen.queryByText('Easily bloated')).toBeNull();
  });

  it('opens the result once it is acknowledged', async () => {
    await renderNotice();

    await pressButton('I understand');

    expect(await findHeading('Easily bloated')).toBeOnTheScreen();
  });
});

it('shows a 422 on the question that it names', async () => {
  const errorBody = {
    code: 'validation_failed',
    fields: { 'answers.ageBand': 'Choose from the listed options.' },
  };

  await renderWithDraft(buildDraft({ view: 'result' }), {
    handlers: { 'POST /intakes/result': createErrorHandler(422, errorBody) },
  });
  await findHeading('ageBand');

  expect(screen.getByText('Choose from the listed options.')).toBeOnTheScreen();
});

it('retries a result that failed to load', async () => {
  const handleResult = jest
    .fn(() => buildIntakeResult())
    .mockImplementationOnce(createErrorHandler(429, { code: 'rate_limited' }));
  await renderWithDraft(buildDraft({ view: 'result' }), {
    handlers: { 'POST /intakes/result': handleResult },
  });

  await pressButton('Try again');

  expect(await findHeading('Easily bloated')).toBeOnTheScreen();
});
