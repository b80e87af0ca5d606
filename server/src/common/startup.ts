/** A start-up failure that the operator can correct. The message is one line. */
export class StartupError extends Error {}

/** Runs `main`, and reports a `StartupError` as its message and exit code 1, without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
