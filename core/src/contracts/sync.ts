import { z } from 'zod';

import { endpoint } from './endpoint';
import { serverEvent } from './socket';
import { MAX_CHANGES_PER_PUSH } from '../rules/sync';

const keySchema = z.string().regex(/^[\w:.-]{1,100}$/);
const epochMs = z.int();

const changeSchema = z.object({
  id: z.uuid(),
  entity: keySchema,
  op: z.enum(['create', 'update', 'delete']),
  recordId: keySchema,
  /** The whole record. Its entity's schema checks it later, so a bad one spoils no other. */
  payload: z.unknown(),
  /** By the device's clock. */
  changedAt: epochMs,
  /** The server's time at the device's last sync before the change. */
  seenAt: epochMs,
});
export type Change = z.infer<typeof changeSchema>;

const syncRequestSchema = z.object({
  /** By the device's clock, which shows the server how far off that clock is. */
  sentAt: epochMs,
  /** The stamp of this device's last answered change. */
  lastStamp: epochMs,
  cursor: z.int().min(0),
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const changeRefusalSchema = z.object({ status: z.int(), code: z.string() });
export type ChangeRefusal = z.infer<typeof changeRefusalSchema>;

const receiptSchema = z.object({
  id: z.string(),
  /** When the change was made, by the server's clock. */
  stamp: epochMs,
  refusal: changeRefusalSchema.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const recordStateSchema = z.object({
  entity: z.string(),
  id: z.string(),
  /** Null once it is deleted, or no longer the caller's to see. */
  record: z.looseObject({ id: z.string(), updatedAt: z.string() }).nullable(),
});
export type RecordState = z.infer<typeof recordStateSchema>;

export const syncResponseSchema = z.object({
  receipts: z.array(receiptSchema),
  records: z.array(recordStateSchema),
  cursor: z.int(),
  more: z.boolean(),
  serverTime: epochMs,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncCall = endpoint({
  method: 'POST',
  path: '/sync',
  summary: "Apply a device's queued changes in order, and return what changed since its cursor",
  body: syncRequestSchema,
  response: syncResponseSchema,
});

export const syncNudge = serverEvent({
  name: 'sync:changed',
  summary: "Some of the user's records changed, so their devices should sync",
  payload: z.object({ cursor: z.int() }),
});
