import { describe, expect, it } from 'vitest';
import { simulatePlan } from './planSimulation.ts';

describe('the suggestion to see a doctor', () => {
  it.each([
    [
      'no progress by the end of Foundation',
      '18_to_34',
      28,
      6,
      'After 4 weeks, your bloating is still around 6 out of 10.',
    ],
    [
      'frequent marked bloating over 50',
      'over_50',
      14,
      7,
      'You logged strong bloating on 14 days in the past month.',
    ],
  ])('appears with %s', (_, ageBand, dayCount, bloating, expected) => {
    const simulation = simulatePlan({ ageBand });
    simulation.logDays(dayCount, { bloating });

    expect(simulation.getPlan().doctorSuggestion.message).toContain(expected);
  });

  it('appears after one week of severe pain', () => {
    const simulation = simulatePlan();
    simulation.logDays(7, { pain: 8 });

    expect(simulation.getPlan().doctorSuggestion.message).toBe(
      'Your pain averaged 8 in your check-ins. Please see a doctor in the next few days.',
    );
  });

  it.each([
    ['during Foundation', 21, 7],
    ['after progress', 28, 3],
  ])('is absent %s', (_, dayCount, bloating) => {
    const simulation = simulatePlan();
    simulation.logDays(dayCount, { bloating });

    expect(simulation.getPlan().doctorSuggestion).toBeNull();
  });
});
