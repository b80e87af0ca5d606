import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import uuid from 'react-native-uuid';
import { QUERY_KEYS } from '../constants/queryKeys';
import { usePlatform } from '../context/RuntimeContext';
import { markAnswered, markFailed, markPending } from '../helpers/chatDraft';
import {
  buildChatRows,
  findExchange,
  mergeMessages,
  type ChatRow,
} from '../helpers/chatThread';
import { getErrorMessage, hasErrorCode } from '../services/apiError';
import { sendChatMessage } from '../services/coach.service';
import type { ChatMessage } from '../types/api.generated';
import { useAnnouncement } from './useAnnouncement';
import { useChatDraft } from './useChatDraft';
import { useChatThread, type ChatThread } from './useChatThread';

export interface SendFailure {
  /** The text of the unanswered message. */
  text: string;
  reason: string;
  canRetry: boolean;
}

interface Chat extends ChatThread {
  rows: ChatRow[];
  draftText: string;
  isSending: boolean;
  failure: SendFailure | null;
  setDraftText: (text: string) => void;
  sendMessage: (text: string) => void;
}

/** `error` is null when the request ended with an earlier run of the app. */
function describeFailure(error: Error | null): string {
  if (error === null) {
    return 'No answer yet';
  }
  return hasErrorCode(error, 'timeout')
    ? 'Coach is busy, try again'
    : getErrorMessage(error);
}

function useReplyAnnouncement(
  messages: ChatMessage[],
  sentMessageId: string | undefined,
): void {
  const { notice, reply } = findExchange(messages, sentMessageId) ?? {};
  const noticeText = notice ? `${notice.title}. ${notice.message} ` : '';
  // One announcement holds both, since the reply would otherwise cut the notice short.
  useAnnouncement(noticeText + (reply?.text.replace(/[*_#`]/g, '') ?? ''));
}

export function useChat(): Chat {
  const queryClient = useQueryClient();
  const { haptics } = usePlatform();
  const [{ text: draftText, outgoing }, setDraft] = useChatDraft();
  const isSending = outgoing?.status === 'pending';
  const thread = useChatThread(isSending ? outgoing.id : null);
  const latestPage = thread.latestPageQuery.data ?? [];
  const rows = useMemo(
    () => buildChatRows(thread.messages, outgoing),
    [thread.messages, outgoing],
  );

  const { mutate, error, variables } = useMutation({
    mutationFn: sendChatMessage,
    onSuccess: messages =>
      queryClient.setQueryData<ChatMessage[]>(QUERY_KEYS.chat, (page = []) =>
        mergeMessages(page, messages),
      ),
    onError: (_error, { id }) =>
      setDraft(draft =>
        draft.outgoing?.id === id ? markFailed(draft) : draft,
      ),
    // After a failure too, the thread can hold a new doctor-first reply.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.chat }),
  });
  useReplyAnnouncement(latestPage, variables?.id);

  if (findExchange(latestPage, outgoing?.id)?.reply) {
    setDraft(markAnswered);
  }

  function sendMessage(typedText: string): void {
    const text = typedText.trim();
    const request = {
      id: outgoing?.text === text ? outgoing.id : uuid.v4(),
      text,
    };
    haptics.playFeedback('selection');
    setDraft(draft => markPending(draft, request));
    mutate(request);
  }

  return {
    ...thread,
    rows,
    draftText,
    isSending,
    failure:
      outgoing?.status === 'failed' && draftText !== ''
        ? {
            text: outgoing.text,
            reason: describeFailure(error),
            canRetry: !hasErrorCode(error, 'coach_limit_reached'),
          }
        : null,
    setDraftText: text => setDraft(draft => ({ ...draft, text })),
    sendMessage,
  };
}
