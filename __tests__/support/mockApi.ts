import { AxiosError } from 'axios';
import { apiClient } from '../../src/services/apiClient';

/** Thrown by a handler to answer with an error status. */
export class MockHttpError extends Error {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {
    super(`HTTP ${status}`);
  }
}

/**
 * Answers the app's requests from `handlers`, keyed like "GET /account". A handler is a response
 * body or a function of the request. Any other request fails as a lost connection. Returns the request log.
 */
export function mockApi(handlers: Record<string, unknown> = {}) {
  const requests = [];
  apiClient.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers,
    };
    requests.push(request);
    if (!(route in handlers)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const handler = handlers[route];
    try {
      const data =
        typeof handler === 'function' ? await handler(request) : handler;
      return { status: 200, data, headers: {}, config };
    } catch (error) {
      const response =
        error instanceof MockHttpError
          ? { status: error.status, data: error.data }
          : undefined;
      throw new AxiosError(error.message, error.code, config, null, response);
    }
  };
  return requests;
}

export function createErrorHandler(status, body) {
  return () => {
    throw new MockHttpError(status, body);
  };
}

export function listRequestBodies(requests, route) {
  return requests
    .filter(request => request.route === route)
    .map(request => request.body);
}
