import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorHandler, listRequestBodies } from '../../support/mockApi';
import { renderWithDraft } from '../../support/renderWithDraft';
import { findHeading, pressButton } from '../../support/screenActions';

async function submitEmail(email, handlers = {}) {
  const rendered = await renderWithDraft(null, {
    handlers: {
      'POST /auth/request-code': { resendAfterSeconds: 60 },
      ...handlers,
    },
  });
  await pressButton('I already have an account');
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
  return rendered;
}

function submitRejectedEmail(status, errorBody) {
  return submitEmail('member@example.com', {
    'POST /auth/request-code': createErrorHandler(status, errorBody),
  });
}

async function submitRejectedCode(status, errorCode) {
  const rendered = await submitEmail('member@example.com', {
    'POST /auth/verify': createErrorHandler(status, {
      code: errorCode,
      message: 'Rejected.',
    }),
  });
  await fireEvent.changeText(
    await screen.findByLabelText('6-digit code'),
    '123456',
  );
  await screen.findByText('Rejected.');
  return rendered;
}

it.each(['', 'member', 'member@example', 'my name@example.com'])(
  'rejects the email "%s" without a request',
  async email => {
    const { requests } = await submitEmail(email);

    await screen.findByText('Enter an email address like name@example.com.');

    expect(listRequestBodies(requests, 'POST /auth/request-code')).toEqual([]);
  },
);

it.each([
  [503, { code: 'mail_unavailable', message: 'Not sent.' }, 'Not sent.'],
  [
    429,
    { code: 'code_limit_reached', message: 'Try tomorrow.' },
    'Try tomorrow.',
  ],
  [
    422,
    { code: 'validation_failed', fields: { email: 'Too long.' } },
    'Too long.',
  ],
])(
  'shows a %i beside the email',
  async (status, errorBody, expectedMessage) => {
    await submitRejectedEmail(status, errorBody);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('accepts an earlier code after the daily limit', async () => {
  await submitRejectedEmail(429, { code: 'code_limit_reached' });

  await pressButton('I already have a code');

  expect(await findHeading('Check your email')).toBeOnTheScreen();
});

it('continues the countdown of a code that was just sent', async () => {
  await submitRejectedEmail(429, {
    code: 'resend_too_soon',
    retryAfterSeconds: 42,
  });

  expect(
    await screen.findByRole('button', { name: 'Send a new code in 42s' }),
  ).toBeDisabled();
});

it('counts time in the background toward the resend delay', async () => {
  const { platform } = await submitEmail('member@example.com');
  await findHeading('Check your email');

  platform.clock.time = '2027-01-15T09:00:45Z';

  expect(await screen.findByText('Send a new code in 15s')).toBeOnTheScreen();
});

it.each([
  [400, 'code_invalid', ''],
  [500, 'internal_error', '123456'],
])(
  'after a %i %s, leaves "%s" in the boxes',
  async (status, errorCode, expectedCode) => {
    await submitRejectedCode(status, errorCode);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(
      expectedCode,
    );
  },
);

it.each([
  [400, 'code_expired'],
  [429, 'code_locked'],
])('clears a %i %s when a new code is sent', async (status, errorCode) => {
  const { platform } = await submitRejectedCode(status, errorCode);
  platform.clock.time = '2027-01-15T09:11:00Z';

  await pressButton('Send a new code');
  await screen.findByText('Send a new code in 60s');

  expect(screen.queryByText('Rejected.')).toBeNull();
});
