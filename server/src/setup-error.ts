/** A fault that the operator can mend, so it is shown as its message alone. */
export class SetupError extends Error {}

/** Runs a command-line entry point. */
export async function runEntry(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
