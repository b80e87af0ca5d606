import { act } from '@testing-library/react-native';
import {
  buildDraft,
  buildIntakeResult,
  QUESTIONS,
} from '../../support/questionnaireBuilders';
import { renderApp } from '../../support/render';
import {
  findHeading,
  pressButton,
  pressControl,
} from '../../support/screenActions';

it('asks before a pressed reminder discards changed answers', async () => {
  const { platform } = await renderApp({
    handlers: {
      'GET /questionnaire': { questions: QUESTIONS },
      'GET /intakes/current': {
        answers: buildDraft().answers,
        result: buildIntakeResult(),
      },
    },
  });
  await pressControl('tab', 'Settings');
  await pressButton(/Redo intake/);
  await pressButton('Review my answers');
  await pressButton('Continue');
  await pressControl('radio', /under_6_months/);

  await act(() =>
    platform.notifications.pressNotification('morning/2027-01-15'),
  );

  expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
});
