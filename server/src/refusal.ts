/** A request that the server turns down on purpose. The app translates `code`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const signInRequired = () => new Refusal(401, 'sign-in-required', 'Sign in first');
export const forbidden = () => new Refusal(403, 'forbidden', 'You may not do this');
export const notFound = () => new Refusal(404, 'not-found', 'Not found');
export const upgradeRequired = () => new Refusal(402, 'upgrade-required', 'This needs a paid plan');

/** The value, or a 404 when there is none. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value == null) throw notFound();
  return value;
}

/** What a caller may know of an error: an internal one keeps its details to the log. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode >= 500) return new Refusal(500, 'server-error', 'The server failed');
  return new Refusal(statusCode, statusCode === 413 ? 'too-large' : 'invalid', message);
}
