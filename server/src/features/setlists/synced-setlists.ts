import { setlistEntity } from '@salterio/core/contracts/setlists';
import { MAX_SETLISTS } from '@salterio/core/rules/setlists';
import { and, eq, inArray } from 'drizzle-orm';

import { inListsOf, lockOf, memberIdsOf } from './access';
import { dissolve } from './membership';
import { setlistMembers, setlists } from './tables';
import { forbidden, notFound, Refusal } from '../../refusal';
import { users } from '../accounts/tables';
import { emptyStage } from '../stage/audience';
import { stageStates } from '../stage/tables';
import { syncedTable } from '../sync/synced-table';

export const syncedSetlists = syncedTable(setlistEntity, {
  lock: ({ id }) => lockOf(id),
  audience: (tx, { id }) => memberIdsOf(tx, id),

  async read(db, userId, ids) {
    const rows = await db
      .select()
      .from(setlists)
      .where(and(inArray(setlists.id, ids), inListsOf(db, userId, setlists.id)));
    const { setlistId, role, joinedAt } = setlistMembers;
    const { displayName, avatarUrl } = users;
    const people = await db
      .select({ setlistId, member: { userId: users.id, displayName, avatarUrl, role } })
      .from(setlistMembers)
      .innerJoin(users, eq(users.id, setlistMembers.userId))
      .where(inArray(setlistId, ids))
      .orderBy(joinedAt, users.id);
    return rows.map((row) => ({
      ...row,
      members: people.filter((each) => each.setlistId === row.id).map(({ member }) => member),
      updatedAt: row.updatedAt.toISOString(),
    }));
  },

  async create({ tx, user, record: { members, updatedAt, ...setlist } }) {
    // A member's late edit of a list that is gone, or no longer theirs, must not make a new one.
    if (setlist.ownerId !== user.id) throw notFound();
    if ((await tx.$count(setlists, eq(setlists.ownerId, user.id))) >= MAX_SETLISTS) {
      throw new Refusal(409, 'too-many-setlists', `At most ${MAX_SETLISTS} setlists`);
    }
    const setlistId = setlist.id;
    await tx.insert(setlists).values({ ...setlist, updatedAt: new Date(updatedAt) });
    await tx.insert(setlistMembers).values({ setlistId, userId: user.id, role: 'leader' });
    await tx.insert(stageStates).values({ setlistId, leaderId: user.id });
  },

  update: ({ tx, record: { id, name, date, context, updatedAt } }) =>
    tx
      .update(setlists)
      .set({ name, date, context, updatedAt: new Date(updatedAt) })
      .where(eq(setlists.id, id)),

  async remove({ current, user, afterCommit, ...locked }) {
    if (current.ownerId !== user.id) throw forbidden();
    await dissolve(locked, current.id);
    afterCommit((context) => emptyStage(context, current.id));
  },
});
