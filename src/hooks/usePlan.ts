import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { usePlatform, useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import { isDeepEqual } from '../helpers/equality';
import {
  addSupplementToToday,
  fetchPlan,
  pausePlan,
  replacePlanItem,
  resumePlan,
  type ItemReplacement,
} from '../services/plan.service';
import { sendPendingWrites } from '../services/syncSender';
import type { Plan } from '../types/api.generated';
import { useIsSubscribed } from './useEntitlement';

type PlanMutation<Variables> = UseMutationResult<Plan, Error, Variables>;

const DEPENDENT_QUERY_KEYS = [
  QUERY_KEYS.supplements,
  QUERY_KEYS.dailyLogs,
  QUERY_KEYS.trends,
  QUERY_KEYS.planHistory,
  QUERY_KEYS.starterQuestions,
];

/** Any plan request, a read included, can create and end supplement entries on the server. */
function refetchDependentQueries(queryClient: QueryClient, plan: Plan): void {
  const cachedPlan = queryClient.getQueryData<Plan>(QUERY_KEYS.plan);
  if (isDeepEqual(cachedPlan, plan)) {
    return;
  }
  for (const queryKey of DEPENDENT_QUERY_KEYS) {
    // Invalidation alone reuses a first fetch in flight, whose response can predate `plan`.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

/** The current plan. Sends no request without a subscription. */
export function usePlan(): UseQueryResult<Plan> {
  const runtime = useRuntime();
  const session = useSession();

  return useQuery({
    queryKey: QUERY_KEYS.plan,
    queryFn: async ({ client, signal }) => {
      // This read can run the weekly review, which must see the queued check-ins and logs.
      await sendPendingWrites(runtime, session);
      const plan = await fetchPlan(signal);
      refetchDependentQueries(client, plan);
      return plan;
    },
    enabled: useIsSubscribed(),
  });
}

function usePlanMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<Plan>,
): PlanMutation<Variables> {
  const queryClient = useQueryClient();
  const { haptics } = usePlatform();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async plan => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.plan });
      refetchDependentQueries(queryClient, plan);
      queryClient.setQueryData(QUERY_KEYS.plan, plan);
      haptics.playFeedback('success');
    },
    // A refusal means that the cached plan is outdated, and a timed-out request may have been applied.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.plan }),
  });
}

export function usePausePlan(): PlanMutation<void> {
  return usePlanMutation(pausePlan);
}

export function useResumePlan(): PlanMutation<void> {
  return usePlanMutation(resumePlan);
}

export function useReplacePlanItem(): PlanMutation<ItemReplacement> {
  return usePlanMutation(replacePlanItem);
}

export function useAddSupplementToToday(): PlanMutation<string> {
  return usePlanMutation(addSupplementToToday);
}
