import { useEffect, useState, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { createDraft, type IntakeDraft } from '../helpers/intakeDraft';
import { INTAKE_DRAFT_KEY } from '../storage/intakeDraftKey';

/** Resumes the stored draft or starts one. It is component state, so no tap waits for the disk. */
export function useIntakeDraft(): [IntakeDraft, (draft: IntakeDraft) => void] {
  const { clock, storage } = useRuntime();
  const showToast = useToast();
  const [draft, setDraft] = useState(
    () =>
      storage.getValue(INTAKE_DRAFT_KEY) ??
      createDraft({ consentAt: clock.getCurrentTime().toISOString() }),
  );

  useEffect(() => {
    storage
      .setValue(INTAKE_DRAFT_KEY, draft)
      .catch(() =>
        showToast(
          'We could not save your answers on this phone. Its storage may be full.',
          'error',
        ),
      );
  }, [draft, storage, showToast]);

  return [draft, setDraft];
}

/** Returns the stored draft once it is submitted. Earlier changes to it cause no render. */
export function useSubmittedDraft(): IntakeDraft | null {
  const { storage } = useRuntime();
  return useSyncExternalStore(storage.addListener, () => {
    const draft = storage.getValue(INTAKE_DRAFT_KEY);
    return draft?.isSubmitted ? draft : null;
  });
}
