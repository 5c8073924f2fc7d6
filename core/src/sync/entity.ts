import type { z } from 'zod';

export type SyncedRecord = { id: string; updatedAt: string };

/** A record as a screen hands it over: the engine stamps it. */
export type Draft<Item extends SyncedRecord> = Omit<Item, 'updatedAt'>;

/** A kind of record that syncs, described once for the device and the server. */
export type SyncEntity<
  Item extends SyncedRecord = SyncedRecord,
  Summary extends SyncedRecord = Item,
> = {
  name: string;
  schema: z.ZodType<Item>;
  /** Combines two versions. Without it, the later `updatedAt` wins. */
  merge?(stored: Item, incoming: Item): Item;
  /** For large records: what stays in memory. The whole record is read when it is asked for. */
  summarize?(record: Item): Summary;
};

export const syncEntity = <Item extends SyncedRecord, Summary extends SyncedRecord = Item>(
  entity: SyncEntity<Item, Summary>,
) => entity;
