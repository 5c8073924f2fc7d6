import { ask, type Transport } from './answer';
import type { Queue } from './queue';
import type { Replica } from './replica';
import type { Change, Receipt } from '../contracts/sync';
import { MAX_CHANGES_PER_PUSH, PUSH_BUDGET_CHARS } from '../rules/sync';

/** `unreachable` asks for another try later, and `signedOut` for one after sign-in. */
export type SyncOutcome = 'synced' | 'unreachable' | 'signedOut';

type Parts = {
  queue: Queue;
  replica: Replica;
  transport: Transport;
  now: () => number;
  /** Runs a change of storage alone, then shows the named entities afresh. */
  write: <Result>(entities: string[], task: () => Promise<Result>) => Promise<Result>;
};

/** The attempt is stored first, so that a change which may have arrived is never replaced. */
async function takeBatch(queue: Queue, most: number): Promise<Change[]> {
  const batch: Change[] = [];
  let chars = 0;
  for (const change of queue.all()) {
    if (change.refusal) continue;
    const { id, entity, op, recordId, changedAt, seenAt } = change;
    const payload = op === 'delete' ? null : await queue.wholePayload(change);
    chars += JSON.stringify(payload).length;
    if (batch.length > 0 && chars > PUSH_BUDGET_CHARS) break;
    await queue.update({ ...change, attempts: change.attempts + 1 });
    batch.push({ id, entity, op, recordId, payload, changedAt, seenAt });
    if (batch.length === most) break;
  }
  return batch;
}

async function settle(queue: Queue, receipts: Pick<Receipt, 'id' | 'refusal'>[]) {
  for (const { id, refusal } of receipts) {
    const change = queue.all().find((queued) => queued.id === id);
    if (change) await (refusal ? queue.update({ ...change, refusal }) : queue.drop(change));
  }
}

/** Pushes and pulls until nothing is left on either side, or the server stops answering. */
export async function exchange(parts: Parts): Promise<SyncOutcome> {
  const { queue, replica, transport, now, write } = parts;
  // When a request is refused as a whole, its changes go singly until the culprit shows.
  let suspects = 0;

  for (;;) {
    const most = suspects-- > 0 ? 1 : MAX_CHANGES_PER_PUSH;
    const changes = await write([], () => takeBatch(queue, most));
    const { cursor, lastStamp } = replica.progress();
    const answer = await ask(transport, { sentAt: now(), lastStamp, cursor, changes });
    const pushed = changes.map(({ entity }) => entity);

    if (answer.kind === 'answered') {
      const { response } = answer;
      await write([...pushed, ...response.records.map(({ entity }) => entity)], async () => {
        await replica.absorb(response, now());
        await settle(queue, response.receipts);
      });
      if (!response.more && queue.all().every((change) => change.refusal)) return 'synced';
    } else if (answer.kind !== 'refused') {
      return answer.kind;
    } else if (changes.length === 0) {
      return 'unreachable';
    } else if (changes.length === 1) {
      await write(pushed, () => settle(queue, [{ id: changes[0].id, refusal: answer.refusal }]));
    } else {
      suspects = changes.length;
    }
  }
}
