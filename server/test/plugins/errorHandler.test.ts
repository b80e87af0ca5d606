import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();
server.app.register(async app => {
  app.get('/test/failure/:text', { config: { access: 'public' } }, request =>
    server.database.execute(sql`select ${request.params.text}::integer`),
  );
});

function postRawBody(payload) {
  return server.app.inject({
    method: 'POST',
    url: '/auth/request-code',
    headers: { 'content-type': 'application/json' },
    payload,
  });
}

it('answers an unknown route with not_found', async () => {
  expect(await server.visitor.get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('answers malformed JSON with bad_request', async () => {
  expect((await postRawBody('{')).json().code).toBe('bad_request');
});

it('answers a body over the limit with payload_too_large', async () => {
  expect((await postRawBody('0'.repeat(200_000))).json().code).toBe(
    'payload_too_large',
  );
});

it('hides the cause of an unexpected error from the response', async () => {
  expect((await server.visitor.get('/test/failure/psyllium')).body).toEqual({
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
});

it("logs a failed query's SQLSTATE", async () => {
  await server.visitor.get('/test/failure/psyllium');

  expect(server.logLines.join('')).toContain('22P02');
});

it('keeps URL and query parameters out of the log', async () => {
  await server.visitor.get('/test/failure/psyllium');

  expect(server.logLines.join('')).not.toContain('psyllium');
});
