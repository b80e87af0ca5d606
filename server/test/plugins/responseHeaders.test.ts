import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

it.each([
  ['x-server-time', '2027-01-01T12:00:00.000Z'],
  ['cache-control', 'no-store'],
  ['strict-transport-security', 'max-age=31536000; includeSubDomains'],
  ['content-security-policy', "default-src 'none'; frame-ancestors 'none'"],
  ['x-content-type-options', 'nosniff'],
])('sends %s', async (headerName, expectedValue) => {
  const { headers } = await server.visitor.get('/health');

  expect(headers[headerName]).toBe(expectedValue);
});
