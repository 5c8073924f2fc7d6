import type { SyncedRecord, SyncEntity } from '@salterio/core/sync/entity';

import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { UserRow } from '../accounts/tables';

/** Says that these records may have changed for these users, whose devices then read them anew. */
export type Announce = (
  userIds: readonly string[],
  entity: { name: string },
  recordIds: readonly string[],
) => void;

export type Announcing = { tx: Db; announce: Announce };
/** Work outside the database, which must not happen unless the change is committed. */
export type Sequel = (context: Context) => void;
export type Writing = Announcing & { user: UserRow; afterCommit: (sequel: Sequel) => void };

/**
 * Where an entity is stored and who may do what with it. A handler refuses by throwing a Refusal,
 * and stores `record.updatedAt` as it is given.
 */
type Handlers<Item extends SyncedRecord> = {
  /** Those of `ids` that the user may see. Only these can be updated or removed. */
  read(db: Db, userId: string, ids: string[]): Promise<Item[]>;
  /** A plain insert, so that an id which is someone else's is refused. */
  create(change: Writing & { record: Item }): Promise<unknown>;
  update(change: Writing & { record: Item; current: Item }): Promise<unknown>;
  /** Without it, a delete is refused. */
  remove?(change: Writing & { current: Item }): Promise<unknown>;
  /** For a record that is the user's own and that `read` hides for now. `stamp` is the delete's. */
  removeHidden?(change: Writing & { id: string; stamp: Date }): Promise<unknown>;
  /** Who hears of a change, besides its writer. */
  audience?(tx: Db, record: Item): Promise<readonly string[]>;
  /** Writes with the same key run one at a time, for limits that span several records. */
  lock?(record: Item, user: UserRow): string;
  /** Sees both versions before one is discarded, and may keep it elsewhere. */
  rescue?(change: Writing & { record: Item; current: Item; loser: Item }): Promise<unknown>;
};

export type SyncedTable<Item extends SyncedRecord = SyncedRecord> = Handlers<Item> & {
  entity: SyncEntity<Item, SyncedRecord>;
};

export const syncedTable = <Item extends SyncedRecord>(
  entity: SyncEntity<Item, SyncedRecord>,
  handlers: Handlers<NoInfer<Item>>,
): SyncedTable<Item> => ({ ...handlers, entity });
