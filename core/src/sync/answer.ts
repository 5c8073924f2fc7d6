import { refusalSchema } from '../contracts/common';
import {
  syncResponseSchema,
  type ChangeRefusal,
  type SyncRequest,
  type SyncResponse,
} from '../contracts/sync';
import type { Random } from '../random';
import { FIRST_RETRY_MS, LONGEST_RETRY_MS } from '../rules/sync';

/** Posts a request. It rejects, or gives null, when nothing answers in time. */
export type Transport = (request: SyncRequest) => Promise<{ status: number; body: unknown } | null>;

export type Answer =
  | { kind: 'answered'; response: SyncResponse }
  | { kind: 'refused'; refusal: ChangeRefusal }
  | { kind: 'signedOut' }
  | { kind: 'unreachable' };

export async function ask(transport: Transport, request: SyncRequest): Promise<Answer> {
  const reply = await transport(request).catch(() => null);
  if (!reply) return { kind: 'unreachable' };
  const { status, body } = reply;

  // A captive portal answers with any status, but never in the server's words.
  const response = syncResponseSchema.safeParse(body).data;
  if (status === 200 && response?.receipts.length === request.changes.length) {
    return { kind: 'answered', response };
  }
  const code = refusalSchema.safeParse(body).data?.code;
  if (!code || status < 400 || status >= 500 || status === 408 || status === 429) {
    return { kind: 'unreachable' };
  }
  return status === 401 ? { kind: 'signedOut' } : { kind: 'refused', refusal: { status, code } };
}

/** Doubles with each failure, and is spread so that a whole church does not retry at once. */
export function retryDelayMs(failures: number, random: Random): number {
  const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
  return Math.round(longest * (0.75 + random() / 4));
}
