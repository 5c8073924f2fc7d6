import { outlineEntity, type SermonOutline } from '@salterio/core/contracts/sermons';
import { MAX_OUTLINES } from '@salterio/core/rules/sermons';
import { and, eq, inArray } from 'drizzle-orm';

import { sermonOutlines } from './tables';
import { Refusal } from '../../refusal';
import { syncedTable } from '../sync/synced-table';

const rowOf = (outline: SermonOutline) => ({ ...outline, updatedAt: new Date(outline.updatedAt) });
const ownedBy = (userId: string) => eq(sermonOutlines.ownerId, userId);

export const syncedOutlines = syncedTable(outlineEntity, {
  async read(db, userId, ids) {
    const rows = await db
      .select()
      .from(sermonOutlines)
      .where(and(ownedBy(userId), inArray(sermonOutlines.id, ids)));
    return rows.map(({ ownerId, ...row }) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  },
  lock: (_, user) => `outlines:${user.id}`,
  async create({ tx, user, record }) {
    if ((await tx.$count(sermonOutlines, ownedBy(user.id))) >= MAX_OUTLINES) {
      throw new Refusal(409, 'too-many-outlines', `An account holds ${MAX_OUTLINES} outlines`);
    }
    await tx.insert(sermonOutlines).values({ ...rowOf(record), ownerId: user.id });
  },
  update: ({ tx, record }) =>
    tx.update(sermonOutlines).set(rowOf(record)).where(eq(sermonOutlines.id, record.id)),
  remove: ({ tx, current }) => tx.delete(sermonOutlines).where(eq(sermonOutlines.id, current.id)),
});
