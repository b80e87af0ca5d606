import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

it('stores a new time zone', async () => {
  const member = await server.createMember();
  await member.patch('/account', { timezone: 'Asia/Tokyo' });

  expect((await member.get('/account')).body.timezone).toBe('Asia/Tokyo');
});

it('names the field for an unknown time zone', async () => {
  const member = await server.createMember();

  const response = await member.patch('/account', { timezone: 'Mars/Olympus' });

  expect(response.body.fields).toEqual({
    timezone: 'We do not recognize this time zone.',
  });
});
