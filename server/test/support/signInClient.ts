import { createApiClient } from './apiClient.ts';

/** Returns the code that the SMTP sink received. */
export async function requestCode({ app, smtpSink }, email: string) {
  await createApiClient(app).post('/auth/request-code', { email });
  return smtpSink.messages.at(-1).code;
}

/** Signs in through the mailed code, as the app does. */
export async function signInByEmail({ app, smtpSink }, email: string) {
  const code = await requestCode({ app, smtpSink }, email);
  const { body } = await createApiClient(app).post('/auth/verify', {
    email,
    code,
    timezone: 'UTC',
  });
  const { token, account } = body;
  return { ...createApiClient(app, token), userId: account.id, email, token };
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}
