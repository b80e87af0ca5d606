import { randomUUID } from 'node:crypto';
import type { DoctorNotice } from '../../common/schemas.ts';
import { getFood } from '../../content/foods/catalog.ts';
import { findFoodMentions } from '../foods/foodMentions.ts';
import {
  buildGeneralNotice,
  buildPrecautionNotice,
  buildTextNotice,
} from '../triage/textNotice.ts';
import { URGENCY_RANKS, type Urgency } from '../triage/triageText.ts';
import type { ChatMessage } from './coach.schemas.ts';
import type { ChatTurn, CoachReply } from './coachModel.ts';

const MAX_FOOD_MENTION_COUNT = 3;
/** In a reply these explain another food, although the catalog lists them as sweeteners. */
const FODMAP_NAMES = ['fructose', 'sorbitol', 'mannitol'];

interface StoredNotice {
  id: string;
  doctorNotice: DoctorNotice;
}

interface StoredFoodMention {
  key: string;
  name: string;
}

export interface ExchangeContent {
  /** The user's message. */
  text: string;
  notice: StoredNotice | null;
  reply: { id: string; text: string; foodMentions: StoredFoodMention[] } | null;
}

/** A user's message, its doctor-first reply and the model's reply. `id` is that of the user's message. */
export interface ChatExchange {
  id: string;
  number: number;
  content: ExchangeContent;
  createdAt: Date;
}

export function createExchangeContent(text: string): ExchangeContent {
  const doctorNotice = buildTextNotice(text) ?? buildPrecautionNotice(text);
  return {
    text,
    notice: doctorNotice && { id: randomUUID(), doctorNotice },
    reply: null,
  };
}

/** The model can add a notice or raise its level, and can never lower it. */
function escalateNotice(
  notice: StoredNotice | null,
  urgency: Urgency,
): StoredNotice | null {
  const currentRank = URGENCY_RANKS[notice?.doctorNotice.level ?? 'none'];
  if (urgency === 'none' || URGENCY_RANKS[urgency] <= currentRank) {
    return notice;
  }
  return {
    id: notice?.id ?? randomUUID(),
    doctorNotice: buildGeneralNotice(urgency),
  };
}

/** Selects from the foods in `replyText`: those that `userText` names, then their swaps, then others. */
function selectFoodMentions(
  userText: string,
  replyText: string,
): StoredFoodMention[] {
  const askedFoods = findFoodMentions(userText).map(({ food }) => food);
  const mentions = findFoodMentions(replyText).map(({ food, wording }) => ({
    key: food.key,
    name: wording,
  }));
  const rankedKeys = new Set([
    ...askedFoods.map(({ key }) => key),
    ...askedFoods.flatMap(({ swaps = [] }) => swaps),
    ...mentions
      .filter(({ name }) => !FODMAP_NAMES.includes(name))
      .map(({ key }) => key),
  ]);
  return [...rankedKeys]
    .flatMap(key => mentions.find(mention => mention.key === key) ?? [])
    .slice(0, MAX_FOOD_MENTION_COUNT);
}

export function addReply(
  content: ExchangeContent,
  { text, urgency }: CoachReply,
): ExchangeContent {
  const notice = escalateNotice(content.notice, urgency);
  const foodMentions =
    notice?.doctorNotice.level === 'emergency'
      ? []
      : selectFoodMentions(content.text, text);
  return {
    ...content,
    notice,
    reply: { id: randomUUID(), text, foodMentions },
  };
}

export function listExchangeMessages({
  id,
  number,
  content,
  createdAt,
}: ChatExchange): ChatMessage[] {
  const { text, notice, reply } = content;
  const userMessage: ChatMessage = {
    id,
    exchangeNumber: number,
    role: 'user',
    text,
    foodMentions: [],
    doctorNotice: null,
    createdAt: createdAt.toISOString(),
  };
  const messages = [userMessage];
  if (notice !== null) {
    const { title, message } = notice.doctorNotice;
    messages.push({
      ...userMessage,
      ...notice,
      role: 'assistant',
      text: `${title}. ${message}`,
    });
  }
  if (reply !== null) {
    const foodMentions = reply.foodMentions.map(({ key, name }) => ({
      name,
      pictureKey: getFood(key).pictureKey,
    }));
    messages.push({
      ...userMessage,
      ...reply,
      role: 'assistant',
      foodMentions,
    });
  }
  return messages;
}

export function listTurns(exchanges: ChatExchange[]): ChatTurn[] {
  return exchanges
    .flatMap(listExchangeMessages)
    .map(({ role, text }) => ({ role, text }));
}
