import { personSchema, type Person } from '@salterio/core/contracts/person';
import { INVITE_CLAIM_DAYS } from '@salterio/core/rules/invites';
import { DAY_MS } from '@salterio/core/time';
import { and, eq, isNull } from 'drizzle-orm';

import { awardBadges } from './badges';
import { invites } from './tables';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../secrets';
import type { Caller } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { withNotifications } from '../notifications/notify';
import { lockKey } from '../sync/lock';

/** One name for the addresses that reach one mailbox: "+tag" goes, and so do Gmail's dots. */
function mailboxOf(address: string): string {
  const [name, domain] = address.replace(/\+.*@/, '@').split('@');
  const gmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return gmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** Credits the code's owner, and returns them. Repeating it changes nothing. */
export async function acceptInvite(context: Context, user: Caller, code: string): Promise<Person> {
  const { db, clock, config } = context;
  const [inviter] = await db
    .select()
    .from(users)
    .where(and(eq(users.inviteCode, code), isNull(users.deletedAt)));
  if (!inviter) throw new Refusal(404, 'wrong-invite-code', 'Nobody has this code');

  const mailbox = mailboxOf(user.authSubject);
  if (mailbox === mailboxOf(inviter.authSubject)) {
    throw new Refusal(409, 'own-invite-code', 'You cannot invite yourself');
  }
  const acceptedAt = clock.now();
  const ageDays = (acceptedAt.getTime() - user.createdAt.getTime()) / DAY_MS;
  const cameFirst = and(eq(invites.inviterId, user.id), eq(invites.inviteeId, inviter.id));
  if (ageDays > INVITE_CLAIM_DAYS || (await db.$count(invites, cameFirst))) {
    throw new Refusal(409, 'invite-too-late', 'Only a new account can accept an invite');
  }

  const mailboxHash = keyedHash(config, `invite ${mailbox}`);
  await withNotifications(context, async (tx, tell) => {
    // One at a time, or two invites could each count four where there are five.
    await lockKey(tx, `invites ${inviter.id}`);
    await tx
      .insert(invites)
      .values({ inviterId: inviter.id, inviteeId: user.id, mailboxHash, acceptedAt })
      .onConflictDoNothing();
    const credited = and(eq(invites.inviterId, inviter.id), eq(invites.inviteeId, user.id));
    if (!(await tx.$count(invites, credited))) {
      throw new Refusal(409, 'already-invited', 'This address has accepted an invite before');
    }
    await awardBadges(tx, tell, inviter.id, acceptedAt);
  });
  return personSchema.parse(inviter);
}
