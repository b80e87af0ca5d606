import { describe, expect, it } from 'vitest';
import { evaluateCase } from '../../scripts/evaluators/insights.ts';
import { buildScheduledDiary, isPrimaryDay } from './builders.ts';

describe('the insights evaluator', () => {
  const { factors, days } = buildScheduledDiary({
    schedules: { walk: isPrimaryDay, tea: isPrimaryDay },
  });

  it('lists each factor of a group', () => {
    expect(evaluateCase({ factors, days })).toEqual({
      findings: [
        { factorKey: 'walk', direction: 'decrease', confidence: 'high' },
        { factorKey: 'tea', direction: 'decrease', confidence: 'high' },
      ],
    });
  });

  it('analyzes the days of an incomplete week', () => {
    expect(
      evaluateCase({ factors, days: days.slice(0, 15) }).findings,
    ).toHaveLength(2);
  });

  it.each([
    ['each date must be unique', { factors, days: [...days, days[0]] }],
    ['each key must be unique', { factors: [...factors, factors[0]], days }],
    ['each key in factorKeys must be in factors', { factors: [], days }],
  ])('rejects input with the message "%s"', (message, input) => {
    expect(() => evaluateCase(input)).toThrow(message);
  });
});
