import {
  accountChangedEvent,
  accountSchema,
  type Account,
} from '@salterio/core/contracts/accounts';
import { and, eq, isNull } from 'drizzle-orm';

import { users, type UserRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { userRoom } from '../../realtime/rooms';
import { emitEvent } from '../../realtime/sockets';
import { newShortCode } from '../../secrets';
import { churches } from '../churches/tables';
import { withSync } from '../sync/feed';

const INVITE_CODE_LENGTH = 8;

type NewUser = Omit<typeof users.$inferInsert, 'inviteCode'>;

/** `values` apply only when the address has no account yet. */
export async function findOrCreateUser(db: Db, values: NewUser): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...values, inviteCode: newShortCode(INVITE_CODE_LENGTH) })
    // An update that changes nothing returns the existing row, which "do nothing" would not.
    .onConflictDoUpdate({
      target: users.authSubject,
      targetWhere: isNull(users.deletedAt),
      set: { authSubject: values.authSubject },
    })
    .returning();
  return user;
}

export async function accountOf(db: Db, user: UserRow): Promise<Account> {
  const [church] = user.churchId
    ? await db.select().from(churches).where(eq(churches.id, user.churchId))
    : [];
  return accountSchema.parse({ ...user, church });
}

export async function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
  return user;
}

/** Sends a changed account to the user's devices, and its effects to other people's. Returns it. */
export async function publishAccount(context: Context, user: UserRow): Promise<Account> {
  const { db, io, features } = context;
  await withSync(context, async (tx, announce) => {
    for (const feature of features) await feature.accountChanged?.(tx, user.id, announce);
  });
  // Read again, or a change that another request made meanwhile would be undone on the devices.
  const account = await accountOf(db, (await findUser(db, user.id)) ?? user);
  emitEvent(io.to(userRoom(user.id)), accountChangedEvent, account);
  return account;
}
