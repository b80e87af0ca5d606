import type { FastifyInstance, InjectOptions } from 'fastify';

export function createApiClient(app: FastifyInstance, token?: string) {
  const headers =
    token === undefined ? {} : { authorization: `Bearer ${token}` };

  function bindMethod(method: InjectOptions['method']) {
    return async (url: string, payload?: object) => {
      const response = await app.inject({ method, url, payload, headers });
      const isJson = String(response.headers['content-type']).includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    };
  }

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
