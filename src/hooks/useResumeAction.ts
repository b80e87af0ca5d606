import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../services/apiError';
import { useResumePlan } from './usePlan';

/** Resumes the plan clock and reports the outcome in a toast. */
export function useResumeAction(): { onPress: () => void; isBusy: boolean } {
  const showToast = useToast();
  const { mutateAsync: resumePlan, isPending } = useResumePlan();

  return {
    isBusy: isPending,
    onPress: () =>
      void resumePlan().then(
        plan => showToast(`Plan resumed on day ${plan.planDay}`),
        (error: unknown) => showToast(getErrorMessage(error), 'error'),
      ),
  };
}
