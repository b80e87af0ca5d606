import type { ChatTurn, MemoryRequest, ReplyRequest } from './coachModel.ts';
import {
  FOOD_ESTIMATE_INSTRUCTIONS,
  MEMORY_INSTRUCTIONS,
  REPLY_INSTRUCTIONS,
} from './instructions.ts';

/** The quantifiers are bounded to keep matching linear in the length of the text. */
const EMAIL_PATTERN =
  /[\p{L}\p{N}._%+'-]{1,64}@[\p{L}\p{N}.-]{1,255}\.\p{L}{2,63}/gu;

export interface PromptMessage {
  role: 'system' | ChatTurn['role'];
  content: string;
}

function redactEmails(_key: string, value: unknown): unknown {
  return typeof value === 'string'
    ? value.replace(EMAIL_PATTERN, '[email]')
    : value;
}

/** Encodes `value` as JSON that holds no "<", so that no text in it can open or close a tag. */
function encodeData(value: unknown): string {
  return JSON.stringify(value, redactEmails).replaceAll('<', '\\u003c');
}

function buildDataMessage(valuesByTag: Record<string, unknown>): PromptMessage {
  const blocks = Object.entries(valuesByTag).map(
    ([tag, value]) => `<${tag}>${encodeData(value)}</${tag}>`,
  );
  return { role: 'user', content: blocks.join('\n') };
}

function buildTurnMessage({ role, text }: ChatTurn): PromptMessage {
  return role === 'user'
    ? buildDataMessage({ user_message: text })
    : { role, content: text };
}

/** The chat templates of some models reject two consecutive messages with the same role. */
function mergeConsecutiveRoles(messages: PromptMessage[]): PromptMessage[] {
  const mergedMessages: PromptMessage[] = [];
  for (const message of messages) {
    const previous = mergedMessages.at(-1);
    if (previous?.role === message.role) {
      previous.content += `\n\n${message.content}`;
    } else {
      mergedMessages.push({ ...message });
    }
  }
  return mergedMessages;
}

export function buildReplyPrompt(request: ReplyRequest): PromptMessage[] {
  return mergeConsecutiveRoles([
    { role: 'system', content: REPLY_INSTRUCTIONS },
    buildDataMessage({
      memory_note: request.memoryNote,
      profile: request.profile,
      must_avoid: request.exclusions,
      plan: request.plan,
      tracked_supplements: request.trackedSupplements,
      trend: request.trend,
      foods: request.foods,
      supplements: request.supplements,
      doctor_notice: request.doctorNotice,
    }),
    ...request.messages.map(buildTurnMessage),
  ]);
}

export function buildMemoryPrompt(request: MemoryRequest): PromptMessage[] {
  return [
    { role: 'system', content: MEMORY_INSTRUCTIONS },
    buildDataMessage({
      memory_note: request.memoryNote,
      messages: request.messages,
    }),
  ];
}

export function buildFoodEstimatePrompt(name: string): PromptMessage[] {
  return [
    { role: 'system', content: FOOD_ESTIMATE_INSTRUCTIONS },
    buildDataMessage({ food_name: name }),
  ];
}
