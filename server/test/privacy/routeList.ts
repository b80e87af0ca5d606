// A route in neither list must require a subscription.

export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /questionnaire',
  'POST /auth/request-code',
  'POST /auth/verify',
  'POST /intakes/result',
];

export const FREE_ROUTES = [
  'DELETE /account',
  'DELETE /chat/memory',
  'GET /account',
  'GET /chat/memory',
  'GET /doctor-summary',
  'GET /entitlement',
  'GET /export',
  'GET /intakes/current',
  'PATCH /account',
  'POST /auth/sign-out',
  'POST /entitlement',
  'POST /intakes/claim',
  'POST /supplements/caution-check',
];

/** Returns each route that the app registers and `PUBLIC_ROUTES` does not list, as "METHOD /path". */
export async function listPrivateRoutes(server) {
  const routes: string[] = [];
  const app = server.buildSecondApp();
  app.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks, from each GET route.
    if (method !== 'HEAD') {
      routes.push(`${method} ${url}`);
    }
  });
  await app.ready();
  await app.close();
  return routes.filter(route => !PUBLIC_ROUTES.includes(route));
}

export function sendRequest(
  client,
  route: string,
  { id = crypto.randomUUID(), body = undefined } = {},
) {
  const [method, path] = route.split(' ');
  return client[method.toLowerCase()](path.replace(':id', id), body);
}
