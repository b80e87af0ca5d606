import type { DraftAnswers } from '../helpers/intakeAnswers';
import type {
  IntakeClaimInput,
  IntakeResult,
  Question,
  Questionnaire,
  SavedIntake,
} from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchQuestions(signal: AbortSignal): Promise<Question[]> {
  const response = await apiClient.get<Questionnaire>('/questionnaire', {
    signal,
  });
  return response.data.questions;
}

export async function fetchIntakeResult(
  answers: DraftAnswers,
  signal: AbortSignal,
): Promise<IntakeResult> {
  const response = await apiClient.post<IntakeResult>(
    '/intakes/result',
    { answers },
    { signal },
  );
  return response.data;
}

export async function fetchCurrentIntake(
  signal: AbortSignal,
): Promise<SavedIntake> {
  const response = await apiClient.get<SavedIntake>('/intakes/current', {
    signal,
  });
  return response.data;
}

export async function claimIntake(
  claim: Omit<IntakeClaimInput, 'answers'> & { answers: DraftAnswers },
): Promise<SavedIntake> {
  const response = await apiClient.post<SavedIntake>('/intakes/claim', claim);
  return response.data;
}
