import { z } from 'zod';
import { triageText } from '../../src/modules/triage/triageText.ts';

const caseSchema = z.object({ text: z.string() });

export function evaluateCase(input: unknown): object {
  return { urgency: triageText(caseSchema.parse(input).text).urgency };
}
