import '@shopify/flash-list/jestSetup';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CoachScreen } from '../../../src/screens/coach/CoachScreen';
import { createQueryPersister } from '../../../src/storage/queryPersister';
import {
  buildExchange,
  buildChatPage,
  DOCTOR_NOTICE,
} from '../../support/chatBuilders';
import { createFakePlatform } from '../../support/fakePlatform';
import { MockHttpError } from '../../support/mockApi';
import { createProviders } from '../../support/render';
import { pressButton } from '../../support/screenActions';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

const BUSY_ERROR = new MockHttpError(503, {
  code: 'coach_unavailable',
  message: 'Coach is busy, try again',
});
const LIMIT_ERROR = new MockHttpError(429, {
  code: 'coach_limit_reached',
  message: 'Ask again tomorrow.',
});
const TIMEOUT_ERROR = Object.assign(new Error('Timeout'), {
  code: 'ETIMEDOUT',
});

const platform = createFakePlatform();
const getInput = () => screen.getByLabelText('Message');
let rejectStalledRequest;
const stallRequest = () =>
  new Promise((_resolve, reject) => (rejectStalledRequest = reject));

function setKeyboardVisibility(isVisible) {
  (useKeyboardState as jest.Mock).mockImplementation(selectState =>
    selectState({ isVisible }),
  );
}

async function renderCoach(handlers = {}) {
  const providers = await createProviders({
    platform,
    handlers: {
      'GET /chat': { messages: buildChatPage(1) },
      'GET /chat/starters': { questions: [] },
      ...handlers,
    },
  });
  await render(<CoachScreen />, { wrapper: providers.wrapper });
  await screen.findByText('Reply 1');
  return providers;
}

async function sendMessage(text) {
  await fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

beforeEach(() => setKeyboardVisibility(false));

afterEach(() => {
  // A mutation that never settles keeps a timer running.
  rejectStalledRequest?.(TIMEOUT_ERROR);
});

describe('sending', () => {
  it('shows the message before the server answers', async () => {
    await renderCoach({ 'POST /chat': stallRequest });

    await sendMessage('Hello');

    expect(screen.getByLabelText('You: Hello')).toBeOnTheScreen();
  });

  it('shows the typing indicator until the server answers', async () => {
    await renderCoach({ 'POST /chat': stallRequest });

    await sendMessage('Hello');

    expect(screen.getByLabelText('Coach is typing')).toBeOnTheScreen();
  });

  it('clears the input before the server answers', async () => {
    await renderCoach({ 'POST /chat': stallRequest });

    await sendMessage('Hello');

    expect(getInput()).toHaveDisplayValue('');
  });

  it('shows the doctor-first reply while the request is pending', async () => {
    let messages = buildChatPage(1);
    await renderCoach({
      'GET /chat': () => ({ messages }),
      'POST /chat': ({ body }) => {
        messages = [
          ...messages,
          ...buildExchange(2, body, [{ doctorNotice: DOCTOR_NOTICE }]),
        ];
        return stallRequest();
      },
    });

    await sendMessage('I have a fever');

    expect(
      await screen.findByText('Speak with a doctor first'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['a 503', BUSY_ERROR],
    ['a timeout', TIMEOUT_ERROR],
  ])('keeps the draft after %s', async (_cause, error) => {
    await renderCoach({ 'POST /chat': () => Promise.reject(error) });

    await sendMessage('Hello');

    expect(
      await screen.findByText('Coach is busy, try again'),
    ).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Hello');
  });

  it('offers no retry at the daily limit', async () => {
    await renderCoach({ 'POST /chat': () => Promise.reject(LIMIT_ERROR) });

    await sendMessage('Hello');

    await screen.findByText('Ask again tomorrow.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it.each([
    ['Hello', 1],
    ['Hello there', 2],
  ])(
    'sends %j after a failed "Hello" with %i distinct ids',
    async (text, idCount) => {
      const { requests } = await renderCoach({
        'POST /chat': () => Promise.reject(BUSY_ERROR),
      });
      await sendMessage('Hello');
      await screen.findByText('Coach is busy, try again');

      await sendMessage(text);

      await screen.findByText('Coach is busy, try again');
      const ids = requests.flatMap(({ body }) => body?.id ?? []);
      expect(ids).toHaveLength(2);
      expect(new Set(ids).size).toBe(idCount);
    },
  );

  it('restores a pending message to the input after a restart', async () => {
    await renderCoach({ 'POST /chat': stallRequest });
    await sendMessage('Hello');
    await screen.unmount();

    await renderCoach();

    expect(getInput()).toHaveDisplayValue('Hello');
  });

  it('rejects an oversized paste without truncating it', async () => {
    await renderCoach();

    await fireEvent.changeText(getInput(), 'a'.repeat(2150));

    expect(
      screen.getByText('Too long: 2,150 of 2,000 characters'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('thread', () => {
  it('opens the food checker from a chip', async () => {
    const foodMentions = [{ name: 'garlic', pictureKey: 'garlic' }];
    await renderCoach({
      'GET /chat': {
        messages: buildExchange(1, {}, [{ text: 'Reply 1', foodMentions }]),
      },
    });

    await pressButton('Check garlic');

    expect(mockNavigate).toHaveBeenCalledWith('FoodChecker', {
      query: 'garlic',
    });
  });

  it.each([
    ['2027-01-15T00:00:00Z', 'Today'],
    ['2027-01-14T23:59:00Z', 'Yesterday'],
    ['2027-01-04T12:00:00Z', 'Monday, January 4'],
    ['2026-12-31T12:00:00Z', 'December 31, 2026'],
  ])('puts two messages from %s under one "%s"', async (createdAt, label) => {
    const messages = [1, 2].flatMap(number =>
      buildExchange(number, { createdAt }),
    );

    await renderCoach({ 'GET /chat': { messages } });

    expect(screen.getAllByText(label)).toHaveLength(1);
  });

  it('keeps older pages out of the cache on disk', async () => {
    const { runtime } = await renderCoach({
      'GET /chat': ({ params }) => ({
        messages: buildChatPage(params.before === 2 ? 1 : 2),
      }),
    });
    const persister = createQueryPersister(
      runtime.storage,
      runtime.sessionStore,
    );
    const readCache = () => JSON.stringify(persister.restoreClient());

    await waitFor(() => expect(readCache()).toContain('Reply 2'));

    expect(readCache()).not.toContain('Reply 1');
  });
});

describe('red-flag banner', () => {
  const handlers = {
    'GET /plan': { doctorNotice: DOCTOR_NOTICE, items: [], workingItems: [] },
  };

  it('expands to its whole message', async () => {
    await renderCoach(handlers);

    await pressButton(/Speak with a doctor first/);

    expect(screen.getByText(DOCTOR_NOTICE.message)).toBeOnTheScreen();
  });

  it('shows only its title while the keyboard is open', async () => {
    setKeyboardVisibility(true);

    await renderCoach(handlers);

    expect(
      await screen.findByText('Speak with a doctor first'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/fever/)).toBeNull();
  });
});
