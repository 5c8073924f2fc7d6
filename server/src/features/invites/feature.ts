import { inviteCalls } from '@salterio/core/contracts/invites';
import { INVITE_GUESS_RATE } from '@salterio/core/rules/invites';
import { PEOPLE_PAGE_SIZE } from '@salterio/core/rules/people';
import { and, desc, eq } from 'drizzle-orm';

import { acceptInvite } from './accept';
import { badgesOf, countInvites } from './badges';
import { invites } from './tables';
import type { Feature } from '../../context';
import { olderThan, pageFrom } from '../../db/ordinal';
import { users } from '../accounts/tables';
import { createLimiter } from '../limits/limiter';
import { personColumns, userShownTo } from '../people/relations';

export const invitesFeature: Feature = {
  routes(api, context) {
    const { db } = context;
    const guesses = createLimiter(context, 'invite-guesses', INVITE_GUESS_RATE);

    api.handle(inviteCalls.progress, async ({ user }) => ({
      accepted: await countInvites(db, user.id),
      badges: await badgesOf(db, user.id),
    }));

    api.handle(inviteCalls.list, async ({ user, query }) => {
      const { ordinal, acceptedAt } = invites;
      const rows = await db
        .select({ ordinal, acceptedAt, invitee: personColumns })
        .from(invites)
        .leftJoin(users, and(eq(users.id, invites.inviteeId), userShownTo(user.id)))
        .where(and(eq(invites.inviterId, user.id), olderThan(ordinal, query.cursor)))
        .orderBy(desc(ordinal))
        .limit(PEOPLE_PAGE_SIZE + 1);
      return pageFrom(rows, PEOPLE_PAGE_SIZE, (row) => ({
        id: String(row.ordinal),
        invitee: row.invitee,
        acceptedAt: row.acceptedAt.toISOString(),
      }));
    });

    api.handle(inviteCalls.accept, async ({ user, body }) => {
      await guesses.take(user.id);
      return { inviter: await acceptInvite(context, user, body.code) };
    });
  },
};
