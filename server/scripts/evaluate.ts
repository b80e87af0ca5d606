import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { runEntryPoint, StartupError } from '../src/common/startup.ts';

const EVALUATOR_DIRECTORY = new URL('./evaluators/', import.meta.url);

/** The export of each file in evaluators/. `evaluateCase` validates `input` with zod. */
interface Evaluator {
  evaluateCase: (input: unknown) => object;
}

async function loadEvaluator(name = ''): Promise<Evaluator> {
  const names = (await readdir(EVALUATOR_DIRECTORY)).map(fileName =>
    basename(fileName, '.ts'),
  );
  if (!names.includes(name)) {
    throw new StartupError(
      `Usage: npm run -s evaluate -- <${names.join('|')}> < cases.jsonl`,
    );
  }
  return (await import(
    new URL(`${name}.ts`, EVALUATOR_DIRECTORY).href
  )) as Evaluator;
}

function describeInputError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(issue => `${issue.path.join('.') || 'input'}: ${issue.message}`)
      .join('; ');
  }
  if (error instanceof SyntaxError) {
    return `invalid JSON: ${error.message}`;
  }
  throw error;
}

await runEntryPoint(async () => {
  const { evaluateCase } = await loadEvaluator(process.argv[2]);
  let lineNumber = 0;
  for await (const line of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    lineNumber += 1;
    const json = line.trim();
    if (json === '') {
      continue;
    }
    try {
      console.log(JSON.stringify(evaluateCase(JSON.parse(json))));
    } catch (error) {
      console.log(
        JSON.stringify({
          error: `Line ${lineNumber}: ${describeInputError(error)}`,
        }),
      );
      process.exitCode = 1;
    }
  }
});
