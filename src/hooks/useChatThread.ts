import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { QUERY_KEYS } from '../constants/queryKeys';
import { mergeMessages } from '../helpers/chatThread';
import { fetchChatPage } from '../services/coach.service';
import type { ChatMessage } from '../types/api.generated';

const POLL_INTERVAL_MS = 400;

export type HistoryStatus = 'partial' | 'complete' | 'failed';

export interface ChatThread {
  latestPageQuery: UseQueryResult<ChatMessage[]>;
  /** Every loaded message, oldest first. */
  messages: ChatMessage[];
  historyStatus: HistoryStatus;
  loadOlderMessages: () => void;
}

/**
 * Only the latest page is a query, so neither a refetch nor the cache on disk grows with the
 * history. It is polled until it holds `pendingMessageId`, which brings the doctor-first reply.
 */
export function useChatThread(pendingMessageId: string | null): ChatThread {
  const latestPageQuery = useQuery({
    queryKey: QUERY_KEYS.chat,
    queryFn: ({ signal }) => fetchChatPage({}, signal),
    refetchInterval: ({ state }) =>
      pendingMessageId !== null &&
      !state.data?.some(({ id }) => id === pendingMessageId) &&
      POLL_INTERVAL_MS,
  });
  const latestPage = latestPageQuery.data;
  const [messages, setMessages] = useState<ChatMessage[]>([]);
  const [mergedPage, setMergedPage] = useState<ChatMessage[]>();
  if (latestPage !== undefined && latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setMessages(mergeMessages(messages, latestPage));
  }

  const {
    mutate: loadPage,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (before: number) => fetchChatPage({ before }),
    onSuccess: page => setMessages(current => mergeMessages(page, current)),
  });
  const firstExchangeNumber = messages[0]?.exchangeNumber ?? 1;
  const loadOlderMessages = useCallback(() => {
    if (firstExchangeNumber > 1 && !isPending) {
      loadPage(firstExchangeNumber);
    }
  }, [firstExchangeNumber, isPending, loadPage]);
  const olderPageStatus = isError ? 'failed' : 'partial';

  return {
    latestPageQuery,
    messages,
    historyStatus: firstExchangeNumber === 1 ? 'complete' : olderPageStatus,
    loadOlderMessages,
  };
}
