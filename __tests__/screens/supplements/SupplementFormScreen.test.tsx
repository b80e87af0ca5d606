import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorHandler } from '../../support/mockApi';
import { pressButton } from '../../support/screenActions';
import { renderToday } from '../../support/renderToday';

async function openForm(buttonName, handlers = {}) {
  const app = await renderToday(handlers);
  await pressButton(/Manage supplements/);
  await pressButton(buttonName);
  return app;
}

async function typeName(name) {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
}

it.each([
  ['   ', 'Enter a name.'],
  ['a'.repeat(61), 'Keep this to 60 characters or fewer.'],
])('refuses the name "%s" without a request', async (name, expectedMessage) => {
  const { listBodies } = await openForm('Add a supplement');
  await typeName(name);

  await pressButton('Save supplement');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(listBodies('PUT')).toEqual([]);
});

it.each([
  ['caution', true, 'Ask your clinician first'],
  ['nothing_found', true, 'Ask your clinician first'],
  ['not_checked', false, 'Not checked'],
])(
  'titles status %s with requiresClinician %s as "%s"',
  async (status, requiresClinician, expectedTitle) => {
    await openForm('Add a supplement', {
      'POST /supplements/caution-check': {
        status,
        requiresClinician,
        message: 'Details.',
      },
    });

    await typeName('Turmeric');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  },
);

it('says "Not checked" when the caution check fails', async () => {
  await openForm('Add a supplement');

  await typeName('Turmeric');

  expect(await screen.findByText('Not checked')).toBeVisible();
});

it('keeps the input when saving fails', async () => {
  await openForm('Add a supplement');
  await typeName('Turmeric');

  await pressButton('Save supplement');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Check your connection/,
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Turmeric');
});

it("shows the server's field error", async () => {
  await openForm(/Psyllium husk/, {
    'PUT /supplements/psyllium-entry': createErrorHandler(422, {
      code: 'validation_failed',
      message: 'Invalid.',
      fields: { dose: 'Check this dose.' },
    }),
  });

  await pressButton('Save supplement');

  expect(await screen.findByText('Check this dose.')).toBeVisible();
});
