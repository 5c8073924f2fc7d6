/** A fault that the operator can mend, so it is shown as its message alone. */
export class SetupError extends Error {}

/** For `catch`: turns the system's error into one that names the settings to look at. */
export const blame = (settings: string) => (cause: Error) =>
  Promise.reject(new SetupError(`Check ${settings}: ${cause.message}`, { cause }));

/** Runs a command-line entry point. */
export async function runEntry(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
