import { ApiError } from '../../common/errors.ts';
import type { UserContext } from '../../common/userContext.ts';
import { runWithUserLock } from '../../database/userLock.ts';
import { getCurrentIntake } from '../intake/intake.service.ts';
import { getPlan } from '../plan/plan.service.ts';
import {
  findExchange,
  getLastExchangeNumber,
  listExchangesAfter,
  listLatestExchanges,
  upsertExchange,
} from './chat.repository.ts';
import {
  addReply,
  createExchangeContent,
  listExchangeMessages,
  type ChatExchange,
} from './chatExchange.ts';
import type {
  ChatMessage,
  ChatRequest,
  StarterQuestion,
} from './coach.schemas.ts';
import type { CoachModel, CoachReply } from './coachModel.ts';
import { callCoachModel } from './modelCall.service.ts';
import { loadReplyRequest } from './replyRequest.service.ts';
import { buildStarterQuestions } from './starterQuestions.ts';

const PAGE_EXCHANGE_COUNT = 10;

/** Stores the user's message together with its doctor-first reply, or returns the stored exchange on a retry. */
export function storeMessage(
  context: UserContext,
  { id, text }: ChatRequest,
): Promise<ChatExchange> {
  const content = createExchangeContent(text);
  return runWithUserLock(context, async lockedContext => {
    const stored = await findExchange(lockedContext, id);
    if (stored === null) {
      const number = (await getLastExchangeNumber(lockedContext)) + 1;
      return upsertExchange(lockedContext, {
        id,
        number,
        content,
        createdAt: context.now,
      });
    }
    if (stored.content.text !== text) {
      throw new ApiError(
        'conflict',
        'An earlier version of this message was already sent. Send this one as a new message.',
      );
    }
    return stored;
  });
}

/** Keeps the first reply when two server processes answer the same message. */
function storeReply(
  context: UserContext,
  exchangeId: string,
  reply: CoachReply,
): Promise<ChatExchange> {
  return runWithUserLock(context, async lockedContext => {
    const stored = await findExchange(lockedContext, exchangeId);
    if (stored === null) {
      throw new ApiError('unauthenticated', 'This account has been deleted.');
    }
    return stored.content.reply === null
      ? upsertExchange(lockedContext, {
          ...stored,
          content: addReply(stored.content, reply),
        })
      : stored;
  });
}

/** Returns the messages of `exchange` with the model's reply. No connection or lock is held while the model runs. */
export async function completeExchange(
  context: UserContext,
  coachModel: CoachModel,
  exchange: ChatExchange,
): Promise<ChatMessage[]> {
  if (exchange.content.reply !== null) {
    return listExchangeMessages(exchange);
  }
  const request = await loadReplyRequest(context, exchange);
  const reply = await callCoachModel(context, signal =>
    coachModel.generateReply(request, signal),
  );
  return listExchangeMessages(await storeReply(context, exchange.id, reply));
}

export async function listChatPage(
  context: UserContext,
  beforeNumber?: number,
): Promise<ChatMessage[]> {
  const exchanges = await listLatestExchanges(
    context,
    PAGE_EXCHANGE_COUNT,
    beforeNumber,
  );
  return exchanges.flatMap(listExchangeMessages);
}

/** Lists the whole thread, oldest first. */
export async function listChatMessages(
  context: UserContext,
): Promise<ChatMessage[]> {
  return (await listExchangesAfter(context, 0)).flatMap(listExchangeMessages);
}

export async function listStarterQuestions(
  context: UserContext,
): Promise<StarterQuestion[]> {
  const { answers } = await getCurrentIntake(context);
  return buildStarterQuestions(answers, await getPlan(context));
}
