/** A refusal by the server or, with status 0 and code `offline`, the lack of an answer from it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const noAnswer = () => new ApiError(0, 'offline', 'The server did not answer');

export const hasErrorCode = (error: unknown, code: string) =>
  error instanceof ApiError && error.code === code;

/** For a deletion's `catch`: another device, or a try whose answer was lost, may have come first. */
export function unlessGone(error: unknown): void {
  if (!hasErrorCode(error, 'not-found')) throw error;
}
