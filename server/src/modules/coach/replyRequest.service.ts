import type { UserContext } from '../../common/userContext.ts';
import { listCheckIns } from '../checkIns/checkIn.repository.ts';
import { loadFoodProfile } from '../foods/food.service.ts';
import { buildIntakeProfile } from '../intake/redFlags.ts';
import { getPlan } from '../plan/plan.service.ts';
import { listActiveSupplementEntries } from '../supplements/supplementEntry.repository.ts';
import { listLatestExchanges } from './chat.repository.ts';
import { listTurns, type ChatExchange } from './chatExchange.ts';
import {
  getTrendRange,
  listFoodFacts,
  listSupplementFacts,
  summarizePlan,
  summarizeTrend,
} from './coachFacts.ts';
import type { ChatTurn, ReplyRequest } from './coachModel.ts';
import { listExclusions } from './exclusions.ts';
import { findMemoryNote } from './memory.service.ts';

const HISTORY_MESSAGE_COUNT = 20;

/** Lists the latest messages up to and including the user's message of `exchange`. */
async function listHistory(
  context: UserContext,
  exchange: ChatExchange,
): Promise<ChatTurn[]> {
  const turns = listTurns(
    await listLatestExchanges(context, HISTORY_MESSAGE_COUNT, exchange.number),
  );
  turns.push({ role: 'user', text: exchange.content.text });
  return turns.slice(-HISTORY_MESSAGE_COUNT);
}

/** Collects everything that the model is told in order to answer `exchange`. */
export async function loadReplyRequest(
  context: UserContext,
  exchange: ChatExchange,
): Promise<ReplyRequest> {
  const { text, notice } = exchange.content;
  const plan = await getPlan(context);
  const foodProfile = await loadFoodProfile(context);
  const checkIns = await listCheckIns(context, getTrendRange(context.today));
  const entries = await listActiveSupplementEntries(context);
  const { answers } = foodProfile;
  const intakeProfile = buildIntakeProfile(answers);
  return {
    memoryNote: (await findMemoryNote(context))?.summary ?? null,
    profile: answers,
    exclusions: listExclusions(foodProfile, intakeProfile, plan),
    plan: summarizePlan(plan),
    trackedSupplements: entries.map(({ name, dose, slot }) => ({
      name,
      dose,
      slot,
    })),
    trend: summarizeTrend(checkIns, context.today),
    foods: listFoodFacts(text, foodProfile),
    supplements: listSupplementFacts(text, intakeProfile, plan),
    doctorNotice: notice?.doctorNotice ?? null,
    messages: await listHistory(context, exchange),
  };
}
