import type { Change } from '../contracts/sync';

type Times = { sentAt: number; receivedAt: number; previousStamp: number };

/**
 * When a change was made, by the server's clock. A phone with the wrong date still measures the
 * change's age correctly. Should its clock be set meanwhile, the bounds keep the change after all
 * that its device had seen or sent, and out of the future.
 */
export function stampOf(
  { changedAt, seenAt }: Pick<Change, 'changedAt' | 'seenAt'>,
  { sentAt, receivedAt, previousStamp }: Times,
): number {
  const ageMs = sentAt - changedAt;
  return Math.min(receivedAt, Math.max(receivedAt - ageMs, seenAt, previousStamp, 0));
}
