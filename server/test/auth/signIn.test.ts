import { describe, expect, it } from 'vitest';
import { Keyring } from '../../src/database/keyring.ts';
import { signInCodes } from '../../src/database/schema/auth.ts';
import { createApiClient } from '../support/apiClient.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { getWrongCode } from '../support/signInClient.ts';
import { createTestServer, generateEmail } from '../support/testServer.ts';

const server = await createTestServer();

async function startSignIn(email = generateEmail()) {
  const response = await server.visitor.post('/auth/request-code', { email });
  return { email, response, code: server.smtpSink.messages.at(-1).code };
}

function verifyCode(email, code) {
  return server.visitor.post('/auth/verify', {
    email,
    code,
    timezone: 'Europe/Paris',
  });
}

function verifyConcurrently(requestCount, email, code) {
  return Promise.all(
    Array.from({ length: requestCount }, () => verifyCode(email, code)),
  );
}

describe('POST /auth/request-code', () => {
  it('mails a six-digit code to the address', async () => {
    const { email } = await startSignIn();

    expect(server.smtpSink.messages.at(-1)).toEqual({
      email,
      code: expect.stringMatching(/^\d{6}$/),
    });
  });

  it('gives known and unknown emails the same response', async () => {
    const member = await server.createMember();

    const known = await startSignIn(member.email);
    const unknown = await startSignIn();

    expect([known.response.status, known.response.body]).toEqual([
      200,
      unknown.response.body,
    ]);
  });

  it.each([
    '',
    'name',
    'a b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('names the email field for %j', async email => {
    const response = await server.visitor.post('/auth/request-code', { email });

    expect(response).toMatchObject({
      status: 422,
      body: { fields: { email: expect.any(String) } },
    });
  });

  it('refuses a resend within 60 seconds', async () => {
    const { email } = await startSignIn();
    server.clock.advanceTime({ seconds: 45 });

    const { response } = await startSignIn(email);

    expect(response.body).toMatchObject({
      code: 'resend_too_soon',
      retryAfterSeconds: 15,
    });
  });

  it('sends one code for 20 concurrent requests', async () => {
    const email = generateEmail();

    await Promise.all(
      Array.from({ length: 20 }, () =>
        server.visitor.post('/auth/request-code', { email }),
      ),
    );

    expect(
      server.smtpSink.messages.filter(message => message.email === email),
    ).toHaveLength(1);
  });

  it('stores the code as a keyed hash', async () => {
    const keyring = new Keyring(server.config.DATA_ENCRYPTION_KEY);

    const { email, code } = await startSignIn();

    const rows = await server.database.select().from(signInCodes);
    expect(rows.map(row => row.codeHash)).toContainEqual(
      keyring.hashSignInCode(email, code),
    );
  });

  it('refuses the eleventh code of a day', async () => {
    const email = generateEmail();
    for (let index = 0; index < 10; index += 1) {
      await startSignIn(email);
      server.clock.advanceTime({ minutes: 1 });
    }

    const { response } = await startSignIn(email);

    expect(response.body.code).toBe('code_limit_reached');
  });
});

describe('POST /auth/request-code when SMTP fails', () => {
  const mailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };
  const visitor = createApiClient(server.buildSecondApp({ mailer }));

  it('reports that the mail was not sent', async () => {
    const response = await visitor.post('/auth/request-code', {
      email: generateEmail(),
    });

    expect(response).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('allows an immediate retry', async () => {
    const email = generateEmail();
    await visitor.post('/auth/request-code', { email });

    const { response } = await startSignIn(email);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates the account on first use', async () => {
    const { email, code } = await startSignIn();

    const { body } = await verifyCode(email, code);

    expect(body.account).toMatchObject({
      email,
      timezone: 'Europe/Paris',
      hasIntake: false,
    });
  });

  it('returns a token that opens the account', async () => {
    const { email, code } = await startSignIn();
    const { body } = await verifyCode(email, code);

    const response = await createApiClient(server.app, body.token).get(
      '/account',
    );

    expect(response.body.email).toBe(email);
  });

  it('matches an email typed with capitals and spaces', async () => {
    const member = await server.createMember();
    const { code } = await startSignIn(`  ${member.email.toUpperCase()} `);

    const { body } = await verifyCode(`${member.email.toUpperCase()} `, code);

    expect(body.account.id).toBe(member.userId);
  });

  it('accepts a code pasted with a space', async () => {
    const { email, code } = await startSignIn();

    const response = await verifyCode(
      email,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await startSignIn();
    server.clock.advanceTime({ minutes: 10 });

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('refuses the earlier code after a resend', async () => {
    const { email, code } = await startSignIn();
    server.clock.advanceTime({ seconds: 60 });
    await startSignIn(email);

    expect((await verifyCode(email, code)).body.code).toBe('code_invalid');
  });

  it('refuses the right code after 5 wrong ones', async () => {
    const { email, code } = await startSignIn();
    await verifyConcurrently(5, email, getWrongCode(code));

    expect((await verifyCode(email, code)).body.code).toBe('code_locked');
  });

  it('evaluates 5 of 50 concurrent guesses', async () => {
    const { email, code } = await startSignIn();

    const responses = await verifyConcurrently(50, email, getWrongCode(code));

    expect(
      responses.filter(({ body }) => body.code === 'code_invalid'),
    ).toHaveLength(5);
  });

  it('signs in once when the right code arrives 50 times concurrently', async () => {
    const { email, code } = await startSignIn();

    const responses = await verifyConcurrently(50, email, code);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each(['email', 'token'])(
    'stores no %s in plain text',
    async secretName => {
      const { email, code } = await startSignIn();
      const { token } = (await verifyCode(email, code)).body;

      expect(await dumpDatabase(server.database)).not.toContain(
        { email, token }[secretName],
      );
    },
  );
});
