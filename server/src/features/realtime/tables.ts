import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';

import { bytea } from '../../db/columns';

/** Where Socket.IO's postgres adapter passes on events too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
