import type { SyncedRecord, SyncEntity } from './entity';
import type { PendingChange } from './queue';

export type View = { byId: ReadonlyMap<string, SyncedRecord>; list: readonly SyncedRecord[] };

/** What the user sees of an entity: the confirmed records with the unsent changes laid over. */
export function viewOf(
  entity: SyncEntity,
  confirmed: ReadonlyMap<string, SyncedRecord> | undefined,
  changes: readonly PendingChange[],
): View {
  const byId = new Map(confirmed);
  for (const { entity: name, op, recordId, payload, refusal } of changes) {
    if (name !== entity.name || refusal) continue;
    const stored = byId.get(recordId);
    if (op === 'delete') byId.delete(recordId);
    else byId.set(recordId, stored && entity.merge ? entity.merge(stored, payload) : payload);
  }
  return { byId, list: [...byId.values()] };
}
