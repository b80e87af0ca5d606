import type {
  Plan,
  PlanReview,
  PlanReviewList,
  PlanVersion,
  PlanVersionList,
  PlanVersionSummary,
  ReplacementRequestInput,
} from '../types/api.generated';
import { apiClient } from './apiClient';

export interface ItemReplacement extends ReplacementRequestInput {
  itemId: string;
}

export async function fetchPlan(signal: AbortSignal): Promise<Plan> {
  const response = await apiClient.get<Plan>('/plan', { signal });
  return response.data;
}

export async function pausePlan(): Promise<Plan> {
  const response = await apiClient.post<Plan>('/plan/pause', {});
  return response.data;
}

export async function resumePlan(): Promise<Plan> {
  const response = await apiClient.post<Plan>('/plan/resume', {});
  return response.data;
}

export async function replacePlanItem({
  itemId,
  reason,
}: ItemReplacement): Promise<Plan> {
  const response = await apiClient.post<Plan>(`/plan/items/${itemId}/replace`, {
    reason,
  });
  return response.data;
}

export async function addSupplementToToday(itemId: string): Promise<Plan> {
  const response = await apiClient.post<Plan>(
    `/plan/items/${itemId}/supplement-entry`,
    {},
  );
  return response.data;
}

export async function fetchPlanReviews(
  signal: AbortSignal,
): Promise<PlanReview[]> {
  const response = await apiClient.get<PlanReviewList>('/plan/reviews', {
    signal,
  });
  return response.data.reviews;
}

export async function fetchPlanVersions(
  signal: AbortSignal,
): Promise<PlanVersionSummary[]> {
  const response = await apiClient.get<PlanVersionList>('/plan/versions', {
    signal,
  });
  return response.data.versions;
}

export async function fetchPlanVersion(
  planId: string,
  signal: AbortSignal,
): Promise<PlanVersion> {
  const response = await apiClient.get<PlanVersion>(
    `/plan/versions/${planId}`,
    { signal },
  );
  return response.data;
}
