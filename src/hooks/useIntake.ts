import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { useRuntime } from '../context/RuntimeContext';
import type { IntakeDraft } from '../helpers/intakeDraft';
import {
  claimIntake,
  fetchCurrentIntake,
  fetchIntakeResult,
  fetchQuestions,
} from '../services/intake.service';
import { ensureDeviceId } from '../storage/deviceId';
import { INTAKE_DRAFT_KEY } from '../storage/intakeDraftKey';
import type {
  Account,
  IntakeResult,
  PlanChoiceInput,
  Question,
  SavedIntake,
} from '../types/api.generated';

const DRAFT_RESULT_QUERY_KEY = [...QUERY_KEYS.intake, 'draftResult'];

/** The resources that the server derives from the current intake. */
const DEPENDENT_QUERY_KEYS = [
  QUERY_KEYS.plan,
  QUERY_KEYS.planHistory,
  QUERY_KEYS.supplements,
  QUERY_KEYS.dailyLogs,
  QUERY_KEYS.trends,
  QUERY_KEYS.foods,
  QUERY_KEYS.chat,
];

export function useQuestions(): UseQueryResult<Question[]> {
  return useQuery({
    queryKey: QUERY_KEYS.questionnaire,
    queryFn: ({ signal }) => fetchQuestions(signal),
  });
}

export function useCurrentIntake(): UseQueryResult<SavedIntake> {
  return useQuery({
    queryKey: QUERY_KEYS.intake,
    queryFn: ({ signal }) => fetchCurrentIntake(signal),
  });
}

/** Sends no answer until the user has finished the questions. */
export function useDraftResult(
  draft: IntakeDraft,
): UseQueryResult<IntakeResult> {
  return useQuery({
    queryKey: [...DRAFT_RESULT_QUERY_KEY, draft.id],
    queryFn: ({ signal }) => fetchIntakeResult(draft.answers, signal),
    enabled: draft.view === 'result',
    staleTime: Infinity,
  });
}

/** Returns a function that removes the stored draft and every result computed from a draft. */
export function useEraseDraft(): () => Promise<void> {
  const { storage } = useRuntime();
  const queryClient = useQueryClient();
  return async function eraseDraft() {
    await storage.setValue(INTAKE_DRAFT_KEY, null);
    queryClient.removeQueries({ queryKey: DRAFT_RESULT_QUERY_KEY });
  };
}

async function cacheSavedIntake(
  queryClient: QueryClient,
  intake: SavedIntake,
): Promise<void> {
  // An account response that is still in flight can predate the claim.
  await queryClient.cancelQueries({ queryKey: QUERY_KEYS.account });
  queryClient.setQueryData<Account>(
    QUERY_KEYS.account,
    account => account && { ...account, hasIntake: true },
  );
  queryClient.setQueryData(QUERY_KEYS.intake, intake);
  await Promise.all(
    DEPENDENT_QUERY_KEYS.map(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

interface ClaimVariables {
  draft: IntakeDraft;
  planChoice: PlanChoiceInput;
}

/** Saves a draft to the account. The stored draft is erased only after the server has it. */
export function useIntakeClaim(): UseMutationResult<
  SavedIntake,
  Error,
  ClaimVariables
> {
  const { platform, storage } = useRuntime();
  const queryClient = useQueryClient();
  const eraseDraft = useEraseDraft();

  return useMutation({
    mutationFn: async ({ draft, planChoice }) => {
      const { id, answers, maxStepShown, consentAt } = draft;
      await storage.updateValue(
        INTAKE_DRAFT_KEY,
        storedDraft => storedDraft && { ...storedDraft, planChoice },
      );
      const deviceId = await ensureDeviceId(storage);
      return claimIntake({
        id,
        answers,
        maxStepShown,
        consentAt,
        deviceId,
        planChoice,
      });
    },
    onSuccess: async intake => {
      await cacheSavedIntake(queryClient, intake);
      await eraseDraft();
      platform.haptics.playFeedback('success');
    },
  });
}
