import {
  accountChangedEvent,
  accountSchema,
  type Account,
} from '@salterio/core/contracts/accounts';
import { eq } from 'drizzle-orm';

import { users, type UserRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { userRoom } from '../../realtime/rooms';
import { emitEvent } from '../../realtime/sockets';
import { newShortCode } from '../../secrets';
import { churches } from '../churches/tables';

const INVITE_CODE_LENGTH = 8;

type NewUser = Omit<typeof users.$inferInsert, 'inviteCode'>;

/** `values` apply only when the address has no account yet. */
export async function findOrCreateUser(db: Db, values: NewUser): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...values, inviteCode: newShortCode(INVITE_CODE_LENGTH) })
    // An update that changes nothing returns the existing row, which "do nothing" would not.
    .onConflictDoUpdate({ target: users.authSubject, set: { authSubject: values.authSubject } })
    .returning();
  return user;
}

export async function accountOf(db: Db, user: UserRow): Promise<Account> {
  const [church] = user.churchId
    ? await db.select().from(churches).where(eq(churches.id, user.churchId))
    : [];
  return accountSchema.parse({ ...user, church });
}

/** Sends a changed account to all the user's devices, and returns it. */
export async function publishAccount({ db, io }: Context, user: UserRow): Promise<Account> {
  const account = await accountOf(db, user);
  emitEvent(io.to(userRoom(user.id)), accountChangedEvent, account);
  return account;
}
