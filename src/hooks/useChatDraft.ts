import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import {
  EMPTY_CHAT_DRAFT,
  markFailed,
  type ChatDraft,
} from '../helpers/chatDraft';
import type { StorageKey } from '../storage/encryptedStorage';

function getDraftKey(accountId: string): StorageKey<ChatDraft> {
  return {
    name: `account/${accountId}/chatDraft`,
    defaultValue: EMPTY_CHAT_DRAFT,
  };
}

/** The draft is React state that is copied to disk, since a text input needs synchronous updates. */
export function useChatDraft(): [
  ChatDraft,
  Dispatch<SetStateAction<ChatDraft>>,
] {
  const { storage } = useRuntime();
  const { accountId } = useSession();
  const showToast = useToast();
  // A stored pending message lost its request when the app closed.
  const [draft, setDraft] = useState(() =>
    markFailed(storage.getValue(getDraftKey(accountId))),
  );

  useEffect(() => {
    storage
      .setValue(getDraftKey(accountId), draft)
      .catch(() =>
        showToast('We could not save your draft on this phone.', 'error'),
      );
  }, [storage, accountId, draft, showToast]);

  return [draft, setDraft];
}
