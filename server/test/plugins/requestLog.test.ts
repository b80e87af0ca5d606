import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

it('logs a request as one line', async () => {
  await server.visitor.get('/questionnaire');

  expect(server.logLines.map(line => JSON.parse(line))).toMatchObject([
    {
      req: { method: 'GET', route: '/questionnaire' },
      res: { statusCode: 200 },
    },
  ]);
});
