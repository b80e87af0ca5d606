import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';
import {
  FREE_ROUTES,
  listPrivateRoutes,
  PUBLIC_ROUTES,
  sendRequest,
} from './routeList.ts';

const server = await createTestServer();
const privateRoutes = await listPrivateRoutes(server);
const proRoutes = privateRoutes.filter(route => !FREE_ROUTES.includes(route));

it.each(PUBLIC_ROUTES)('%s admits a visitor', async route => {
  const { status } = await sendRequest(server.visitor, route);

  expect(status).toBeOneOf([200, 422]);
});

it.each(privateRoutes)('%s refuses a missing token', async route => {
  const { status } = await sendRequest(server.visitor, route);

  expect(status).toBe(401);
});

it.each(FREE_ROUTES)('%s admits a free member', async route => {
  const { status } = await sendRequest(await server.createMember(), route);

  expect(status).toBeOneOf([200, 204, 409, 422]);
});

it.each(proRoutes)('%s refuses a free member', async route => {
  const { status } = await sendRequest(await server.createMember(), route);

  expect(status).toBe(402);
});
