import { z } from 'zod';
import { runEntryPoint, StartupError } from '../../src/common/startup.ts';
import type { FactorKind } from '../../src/modules/insights/diary.ts';
import {
  CUMULATIVE_WEEK_COUNT,
  MAX_FALSE_POSITIVE_PERCENTAGE,
  NULL_DAY_COUNTS,
  NULL_SCENARIOS,
  POWER_CASES,
  type PowerCase,
} from './cases.ts';
import {
  measureCumulativeFalsePositiveRate,
  measureDetectionRates,
  type DetectionRates,
  type SamplingOptions,
} from './detectionRates.ts';

const optionsSchema = z.object({
  diaryCount: z.coerce.number().int().positive().default(2000),
  seed: z.string().default('lovage'),
});

function parseOptions([diaryCount, seed]: string[]): SamplingOptions {
  const result = optionsSchema.safeParse({ diaryCount, seed });
  if (!result.success) {
    throw new StartupError('Usage: npm run -s simulate -- [diaryCount] [seed]');
  }
  return result.data;
}

function formatPercentage(percentage: number): string {
  return `${percentage.toFixed(1)}%`;
}

function printRow(cells: (string | number)[]): void {
  console.log(`| ${cells.join(' | ')} |`);
}

function printHeader(title: string, columnNames: string[]): void {
  console.log(`\n${title}\n`);
  printRow(columnNames);
  printRow(columnNames.map(() => '---'));
}

/** Returns the table cell for `target`. A missed target also sets a failing exit code. */
function checkTarget(target: string, isMet: boolean): string {
  if (isMet) {
    return target;
  }
  process.exitCode = 1;
  return `${target} MISSED`;
}

function printFalsePositiveTable(options: SamplingOptions): void {
  printHeader('Diaries with a false finding', [
    'Scenario',
    'Day',
    'Target',
    'Clear pattern',
    'Early sign',
    'Difference of means',
  ]);
  for (const [name, scenario] of Object.entries(NULL_SCENARIOS)) {
    for (const dayCount of NULL_DAY_COUNTS) {
      const rates = measureDetectionRates(scenario, dayCount, options);
      printRow([
        name,
        dayCount,
        checkTarget(
          `≤ ${MAX_FALSE_POSITIVE_PERCENTAGE}%`,
          rates.highConfidence <= MAX_FALSE_POSITIVE_PERCENTAGE,
        ),
        formatPercentage(rates.highConfidence),
        formatPercentage(rates.lowConfidence),
        formatPercentage(rates.meanDifference),
      ]);
    }
  }
}

function printCumulativeRate(options: SamplingOptions): void {
  const rate = measureCumulativeFalsePositiveRate(
    CUMULATIVE_WEEK_COUNT,
    options,
  );
  console.log(
    `\nA false clear pattern in any of the first ${CUMULATIVE_WEEK_COUNT} weeks: ${formatPercentage(rate)}`,
  );
}

function measurePower(
  { effect, dayCount }: PowerCase,
  kind: FactorKind,
  options: SamplingOptions,
): DetectionRates {
  const points = kind === 'tag' ? effect.points : -effect.points;
  const scenario = { effect: { ...effect, points, factorKey: `${kind}_1` } };
  return measureDetectionRates(scenario, dayCount, options);
}

function printPowerTable(options: SamplingOptions): void {
  printHeader('Diaries in which a real effect is a clear pattern', [
    'Effect',
    'Day',
    'Target (habit)',
    'Habit',
    'Supplement',
    'Tag',
    'Difference of means (habit)',
  ]);
  for (const powerCase of POWER_CASES) {
    const { name, dayCount, minPercentage } = powerCase;
    const habitRates = measurePower(powerCase, 'habit', options);
    const supplementRates = measurePower(powerCase, 'supplement', options);
    const tagRates = measurePower(powerCase, 'tag', options);
    printRow([
      name,
      dayCount,
      minPercentage === undefined
        ? 'None'
        : checkTarget(
            `≥ ${minPercentage}%`,
            habitRates.highConfidence >= minPercentage,
          ),
      formatPercentage(habitRates.highConfidence),
      formatPercentage(supplementRates.highConfidence),
      formatPercentage(tagRates.highConfidence),
      formatPercentage(habitRates.meanDifference),
    ]);
  }
}

await runEntryPoint(() => {
  const options = parseOptions(process.argv.slice(2));
  console.log(
    `${options.diaryCount} diaries for each figure, seed "${options.seed}"`,
  );
  printFalsePositiveTable(options);
  printCumulativeRate(options);
  printPowerTable(options);
  return Promise.resolve();
});
