import { roleSchema, type Role } from '@salterio/core/contracts/common';
import { Argument } from 'commander';
import { eq } from 'drizzle-orm';

import { accountOf } from './account';
import { dropSocketsJob, publishAccountJob } from './jobs';
import { sessions, users, type UserRow } from './tables';
import type { Feature } from '../../context';
import type { Db } from '../../db/connect';
import { enqueue } from '../../jobs';
import { SetupError } from '../../setup-error';

export async function userByEmail(db: Db, email: string): Promise<UserRow> {
  const address = email.trim().toLowerCase();
  const [user] = await db.select().from(users).where(eq(users.authSubject, address));
  if (!user) throw new SetupError(`No account has the address ${address}. Sign in with it first.`);
  return user;
}

async function printAccount(db: Db, user: UserRow) {
  const { authSubject, plan, role, church, suspended } = await accountOf(db, user);
  const facts = [`plan ${plan}`, `role ${role}`, church ? `member of ${church.name}` : 'no church'];
  console.log(`${authSubject}: ${facts.join(', ')}${suspended ? ', suspended' : ''}`);
}

/** Shows the operator an account that they changed, and has the servers tell its devices. */
export async function reportChange(db: Db, user: UserRow) {
  await enqueue(db, publishAccountJob, { userId: user.id });
  await printAccount(db, user);
}

export const userCommands: Feature['admin'] = (program, connect) => {
  const group = program.command('users').description('Look up accounts, set roles, end sessions');

  group
    .command('show <email>')
    .description("Print a user's plan, role and church")
    .action(async (email: string) => {
      const db = await connect();
      await printAccount(db, await userByEmail(db, email));
    });

  group
    .command('role <email>')
    .addArgument(new Argument('<role>').choices(roleSchema.options))
    .description('Make a user a moderator, or a plain user again')
    .action(async (email: string, role: Role) => {
      const db = await connect();
      const { id } = await userByEmail(db, email);
      const [user] = await db.update(users).set({ role }).where(eq(users.id, id)).returning();
      await reportChange(db, user);
    });

  group
    .command('sign-out <email>')
    .description("End all of a user's sessions")
    .action(async (email: string) => {
      const db = await connect();
      const user = await userByEmail(db, email);
      const count = await db.transaction(async (tx) => {
        const ended = await tx.delete(sessions).where(eq(sessions.userId, user.id)).returning();
        for (const { id } of ended) await enqueue(tx, dropSocketsJob, { sessionId: id });
        return ended.length;
      });
      console.log(`Sessions of ${user.authSubject} ended: ${count}`);
    });
};
