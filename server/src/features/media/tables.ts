import type { MediaKind } from '@salterio/core/contracts/media';
import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../db/columns';
import { userReference } from '../accounts/tables';

export const media = pgTable(
  'media',
  {
    id: primaryId(),
    ownerId: userReference().notNull(),
    kind: text().$type<MediaKind>().notNull(),
    contentType: text().notNull(),
    width: integer(),
    height: integer(),
    seconds: real(),
    /** The name of the `MediaHolder` that it is attached to. */
    holder: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.createdAt).where(isNull(table.holder))],
);
export type MediaRow = typeof media.$inferSelect;

/** A column that names a file, and becomes null when the file is released. Index it. */
export const mediaReference = () => uuid().references(() => media.id, { onDelete: 'set null' });
