import { render, screen } from '@testing-library/react-native';
import { CoachMemoryScreen } from '../../../src/screens/coach/CoachMemoryScreen';
import { createProviders } from '../../support/render';
import { pressButton } from '../../support/screenActions';

const NOTE = { summary: '- You work late.', updatedAt: '2027-01-14T12:00:00Z' };

async function clearNote(handlers) {
  const { wrapper } = await createProviders({
    handlers: { 'GET /chat/memory': { note: NOTE }, ...handlers },
  });
  await render(<CoachMemoryScreen />, { wrapper });
  await pressButton('Clear memory');
  await pressButton('Yes, clear it');
}

it('clears the note after a confirmation', async () => {
  await clearNote({ 'DELETE /chat/memory': null });

  expect(await screen.findByText('Nothing noted yet')).toBeOnTheScreen();
});

it('keeps the note when the request fails', async () => {
  await clearNote({});

  expect(await screen.findByText(/could not reach Lovage/)).toBeOnTheScreen();
  expect(screen.getByText('You work late.')).toBeOnTheScreen();
});
