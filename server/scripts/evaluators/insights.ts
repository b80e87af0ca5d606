import { z } from 'zod';
import { isoDateSchema, scoreSchema } from '../../src/common/schemas.ts';
import { FACTOR_KINDS, type Diary } from '../../src/modules/insights/diary.ts';
import { analyzeDiary } from '../../src/modules/insights/diaryAnalysis.ts';
import { listNamedFactors } from '../../src/modules/insights/findings.ts';

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function hasOnlyDeclaredFactors({ factors, days }: Diary): boolean {
  const declaredKeys = new Set(factors.map(factor => factor.key));
  return days.every(day => day.factorKeys.every(key => declaredKeys.has(key)));
}

const factorSchema = z.object({ key: z.string(), kind: z.enum(FACTOR_KINDS) });

const daySchema = z.object({
  date: isoDateSchema,
  bloating: scoreSchema,
  gas: scoreSchema,
  pain: scoreSchema,
  factorKeys: z.array(z.string()),
});

const diarySchema = z
  .object({
    factors: z
      .array(factorSchema)
      .refine(
        factors => hasDistinctValues(factors.map(factor => factor.key)),
        'each key must be unique',
      ),
    days: z
      .array(daySchema)
      .refine(
        days => hasDistinctValues(days.map(day => day.date)),
        'each date must be unique',
      ),
  })
  .refine(hasOnlyDeclaredFactors, 'each key in factorKeys must be in factors');

export function evaluateCase(input: unknown): object {
  const findings = analyzeDiary(diarySchema.parse(input)).flatMap(finding =>
    listNamedFactors(finding).map(factor => ({
      factorKey: factor.key,
      direction: finding.direction,
      confidence: finding.confidence,
    })),
  );
  return { findings };
}
