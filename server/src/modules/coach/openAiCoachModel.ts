import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';
import type { coachConfigSchema } from '../../config.ts';
import type { CoachModel } from './coachModel.ts';
import { buildFoodEstimate, foodEstimateOutputSchema } from './foodEstimate.ts';
import {
  buildFoodEstimatePrompt,
  buildMemoryPrompt,
  buildReplyPrompt,
  type PromptMessage,
} from './prompts.ts';

const replyOutputSchema = z.object({
  urgency: z.enum(['none', 'doctor', 'emergency']),
  text: z.string().refine(text => text.trim() !== '', 'text must not be blank'),
});

const memoryOutputSchema = z.object({ summary: z.string() });

/** Creates a `CoachModel` for any Chat Completions endpoint that supports structured outputs. */
export function createOpenAiCoachModel(
  config: z.infer<typeof coachConfigSchema>,
): CoachModel {
  const client = new OpenAI({
    baseURL: config.COACH_BASE_URL,
    apiKey: config.COACH_API_KEY,
    maxRetries: 1,
    // The client's debug log contains request bodies.
    logLevel: 'off',
  });

  /** `parse` rejects a truncated, filtered or malformed completion. A refusal has no parsed output. */
  async function requestOutput<Output>(
    name: string,
    schema: z.ZodType<Output>,
    messages: PromptMessage[],
    signal: AbortSignal,
  ): Promise<Output> {
    const completion = await client.chat.completions.parse(
      {
        model: config.COACH_MODEL,
        messages,
        response_format: zodResponseFormat(schema, name),
      },
      { signal },
    );
    const output = completion.choices[0]?.message.parsed ?? null;
    if (output === null) {
      throw new Error(
        `The "${name}" completion is a refusal or has no content`,
      );
    }
    return output;
  }

  return {
    generateReply(request, signal) {
      const prompt = buildReplyPrompt(request);
      return requestOutput('coach_reply', replyOutputSchema, prompt, signal);
    },

    async summarizeMemory(request, signal) {
      const { summary } = await requestOutput(
        'memory_note',
        memoryOutputSchema,
        buildMemoryPrompt(request),
        signal,
      );
      return summary;
    },

    async estimateFood(name, signal) {
      const { food } = await requestOutput(
        'food_estimate',
        foodEstimateOutputSchema,
        buildFoodEstimatePrompt(name),
        signal,
      );
      return food === null ? null : buildFoodEstimate(food);
    },
  };
}
