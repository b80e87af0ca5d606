import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import {
  fetchPlanReviews,
  fetchPlanVersion,
  fetchPlanVersions,
} from '../services/plan.service';
import type {
  PlanReview,
  PlanVersion,
  PlanVersionSummary,
} from '../types/api.generated';

export function usePlanReviews(): UseQueryResult<PlanReview[]> {
  return useQuery({
    queryKey: [...QUERY_KEYS.planHistory, 'reviews'],
    queryFn: ({ signal }) => fetchPlanReviews(signal),
  });
}

export function usePlanVersions(): UseQueryResult<PlanVersionSummary[]> {
  return useQuery({
    queryKey: [...QUERY_KEYS.planHistory, 'versions'],
    queryFn: ({ signal }) => fetchPlanVersions(signal),
  });
}

export function usePlanVersion(planId: string): UseQueryResult<PlanVersion> {
  return useQuery({
    queryKey: [...QUERY_KEYS.planHistory, 'versions', planId],
    queryFn: ({ signal }) => fetchPlanVersion(planId, signal),
    meta: { isMemoryOnly: true },
  });
}
