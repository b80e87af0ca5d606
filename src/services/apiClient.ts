import axios, { type AxiosError, type AxiosResponse } from 'axios';
import type { Session, SessionStore } from '../storage/sessionStore';
import type { ErrorResponse } from '../types/api.generated';
import { convertToApiError } from './apiError';
import type { CorrectedClock } from './correctedClock';

const REQUEST_TIMEOUT_MS = 15_000;
/** Longer than the server's 30-second model timeout, so that its answer arrives first. */
export const MODEL_REQUEST_TIMEOUT_MS = 32_000;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    session: Session | null;
    requestedAtDeviceTimeMs: number;
  }
}

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function configureApiClient(
  apiUrl: string,
  sessionStore: SessionStore,
  clock: CorrectedClock,
): void {
  async function handleResponse(
    response: AxiosResponse,
  ): Promise<AxiosResponse> {
    const serverTime: unknown = response.headers['x-server-time'];
    if (typeof serverTime === 'string') {
      await clock.recordServerTime(
        new Date(serverTime),
        response.config.requestedAtDeviceTimeMs,
      );
    }
    return response;
  }

  async function handleFailure(
    error: AxiosError<ErrorResponse>,
  ): Promise<never> {
    const apiError = convertToApiError(error);
    // A late 401 for an earlier session must not end the current one.
    if (
      apiError.status === 401 &&
      error.config?.session === sessionStore.getSession()
    ) {
      await sessionStore.endSession('expired');
    }
    throw apiError;
  }

  apiClient.defaults.baseURL = apiUrl;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use(
    config => {
      config.session = sessionStore.getSession();
      config.requestedAtDeviceTimeMs = clock.getDeviceTimeMs();
      if (config.session !== null) {
        config.headers.setAuthorization(`Bearer ${config.session.token}`);
      }
      return config;
    },
    null,
    // The request carries the session that was current when it was made.
    { synchronous: true },
  );
  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(handleResponse, handleFailure);
}
