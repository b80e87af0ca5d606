import type { ChatMessage, DoctorNotice } from '../types/api.generated';
import type { OutgoingMessage } from './chatDraft';

export interface UserRow {
  type: 'user';
  key: string;
  text: string;
  /** Null until the server has stored the message. */
  createdAt: string | null;
  /** Null for the first loaded message. */
  previousCreatedAt: string | null;
}

/** Everything that the coach shows in answer to one message. */
export interface CoachRow {
  type: 'coach';
  key: string;
  notice: DoctorNotice | null;
  reply: ChatMessage | null;
  isTyping: boolean;
}

export type ChatRow = UserRow | CoachRow;

interface Exchange extends Pick<CoachRow, 'notice' | 'reply'> {
  id: string;
  text: string;
  createdAt: string | null;
}

/** Joins two pages, preferring `newer` where they overlap. Drops `older` when exchanges are missing between them. */
export function mergeMessages(
  older: ChatMessage[],
  newer: ChatMessage[],
): ChatMessage[] {
  const firstNumber = newer[0]?.exchangeNumber;
  if (firstNumber === undefined) {
    return older;
  }
  const retained = older.filter(
    message => message.exchangeNumber < firstNumber,
  );
  return retained.at(-1)?.exchangeNumber === firstNumber - 1
    ? [...retained, ...newer]
    : newer;
}

function groupExchanges(messages: ChatMessage[]): Exchange[] {
  const exchanges: Exchange[] = [];
  for (const message of messages) {
    const { id, role, text, createdAt, doctorNotice } = message;
    const exchange = exchanges.at(-1);
    if (role === 'user' || exchange === undefined) {
      exchanges.push({ id, text, createdAt, notice: null, reply: null });
    } else if (doctorNotice === null) {
      exchange.reply = message;
    } else {
      exchange.notice = doctorNotice;
    }
  }
  return exchanges;
}

export function findExchange(
  messages: ChatMessage[],
  messageId: string | undefined,
): Exchange | undefined {
  return messageId === undefined
    ? undefined
    : groupExchanges(messages).find(({ id }) => id === messageId);
}

/** Builds the rows of the thread, oldest first. */
export function buildChatRows(
  messages: ChatMessage[],
  outgoing: OutgoingMessage | null,
): ChatRow[] {
  const pending = outgoing?.status === 'pending' ? outgoing : null;
  const exchanges = groupExchanges(messages);
  if (pending !== null && !exchanges.some(({ id }) => id === pending.id)) {
    exchanges.push({ ...pending, createdAt: null, notice: null, reply: null });
  }

  const rows: ChatRow[] = [];
  exchanges.forEach(({ id, text, createdAt, notice, reply }, index) => {
    const previousCreatedAt = exchanges[index - 1]?.createdAt ?? null;
    const isTyping = id === pending?.id && reply === null;
    rows.push({ type: 'user', key: id, text, createdAt, previousCreatedAt });
    if (isTyping || notice !== null || reply !== null) {
      rows.push({ type: 'coach', key: `${id}/coach`, notice, reply, isTyping });
    }
  });
  return rows;
}
