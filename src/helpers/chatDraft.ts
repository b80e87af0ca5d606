import type { ChatRequestInput } from '../types/api.generated';

export const MAX_MESSAGE_LENGTH = 2000;

/** The last message that was sent and has no reply yet. */
export interface OutgoingMessage extends ChatRequestInput {
  status: 'pending' | 'failed';
}

export interface ChatDraft {
  /** The text in the input. */
  text: string;
  outgoing: OutgoingMessage | null;
}

export const EMPTY_CHAT_DRAFT: ChatDraft = { text: '', outgoing: null };

/** Removes `messageText` when it is the whole of `draftText` or its first lines. */
function removeMessageText(draftText: string, messageText: string): string {
  const trimmedText = draftText.trim();
  return `${trimmedText}\n`.startsWith(`${messageText}\n`)
    ? trimmedText.slice(messageText.length).trimStart()
    : draftText;
}

export function markPending(
  draft: ChatDraft,
  request: ChatRequestInput,
): ChatDraft {
  return {
    text: removeMessageText(draft.text, request.text),
    outgoing: { ...request, status: 'pending' },
  };
}

/** Puts a pending message back in the input, before anything that was typed since. */
export function markFailed(draft: ChatDraft): ChatDraft {
  const { text, outgoing } = draft;
  if (outgoing?.status !== 'pending') {
    return draft;
  }
  return {
    text: text === '' ? outgoing.text : `${outgoing.text}\n${text}`,
    outgoing: { ...outgoing, status: 'failed' },
  };
}

/** The server can answer a message after its request has failed on the device. */
export function markAnswered({ text, outgoing }: ChatDraft): ChatDraft {
  return {
    text:
      outgoing?.status === 'failed'
        ? removeMessageText(text, outgoing.text)
        : text,
    outgoing: null,
  };
}
