import type {
  CodeResponse,
  SignInRequestInput,
  SignInResponse,
} from '../types/api.generated';
import { apiClient } from './apiClient';
import { ApiError } from './apiError';

/** Also resolves when a code was sent less than a minute ago, since that code is still valid. */
export async function requestSignInCode(email: string): Promise<CodeResponse> {
  try {
    const response = await apiClient.post<CodeResponse>('/auth/request-code', {
      email,
    });
    return response.data;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'resend_too_soon') {
      return { resendAfterSeconds: error.retryAfterSeconds ?? 0 };
    }
    throw error;
  }
}

export async function verifySignInCode(
  request: SignInRequestInput,
): Promise<SignInResponse> {
  const response = await apiClient.post<SignInResponse>(
    '/auth/verify',
    request,
  );
  return response.data;
}

export async function revokeToken(): Promise<void> {
  await apiClient.post('/auth/sign-out', {});
}
