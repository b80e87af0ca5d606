import type {
  ChatMessage,
  ChatMessageList,
  ChatRequestInput,
  CoachMemory,
  StarterQuestion,
  StarterQuestionList,
} from '../types/api.generated';
import { apiClient, MODEL_REQUEST_TIMEOUT_MS } from './apiClient';

export async function fetchChatPage(
  params: { before?: number },
  signal?: AbortSignal,
): Promise<ChatMessage[]> {
  const response = await apiClient.get<ChatMessageList>('/chat', {
    params,
    signal,
  });
  return response.data.messages;
}

export async function sendChatMessage(
  request: ChatRequestInput,
): Promise<ChatMessage[]> {
  const response = await apiClient.post<ChatMessageList>('/chat', request, {
    timeout: MODEL_REQUEST_TIMEOUT_MS,
  });
  return response.data.messages;
}

export async function fetchStarterQuestions(
  signal: AbortSignal,
): Promise<StarterQuestion[]> {
  const response = await apiClient.get<StarterQuestionList>('/chat/starters', {
    signal,
  });
  return response.data.questions;
}

export async function fetchCoachMemory(
  signal: AbortSignal,
): Promise<CoachMemory> {
  const response = await apiClient.get<CoachMemory>('/chat/memory', { signal });
  return response.data;
}

export async function clearCoachMemory(): Promise<void> {
  await apiClient.delete('/chat/memory');
}
