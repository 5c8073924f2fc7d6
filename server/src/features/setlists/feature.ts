import { OK } from '@salterio/core/contracts/common';
import { setlistCalls } from '@salterio/core/contracts/setlists';
import { ADD_BANDMATE_RATE } from '@salterio/core/rules/setlists';

import { lockAsMember } from './access';
import {
  addBandmate,
  announceEveryList,
  bandmatesOf,
  handOver,
  leaveEveryList,
  removeMember,
} from './band';
import { makeJoinToken, revokeJoinTokens } from './invitations';
import { syncedSetlistItems } from './synced-items';
import { syncedSetlists } from './synced-setlists';
import type { Feature } from '../../context';
import type { UserRow } from '../accounts/tables';
import { createLimiter } from '../limits/limiter';
import { refuseSuspended } from '../moderation/standing';

function inviterId(user: UserRow): string {
  refuseSuspended(user);
  return user.id;
}

export const setlistsFeature: Feature = {
  synced: [syncedSetlists, syncedSetlistItems],
  accountChanged: announceEveryList,
  closeAccount: leaveEveryList,

  routes(api, context) {
    const { db } = context;
    const additions = createLimiter(context, 'bandmates', ADD_BANDMATE_RATE);

    api.handle(setlistCalls.invite, async ({ params, user }) =>
      makeJoinToken(context, params.id, inviterId(user)),
    );

    api.handle(setlistCalls.revoke, async ({ params, user }) => {
      await db.transaction(async (tx) =>
        revokeJoinTokens(tx, await lockAsMember(tx, params.id, user.id), user.id),
      );
      return OK;
    });

    api.handle(setlistCalls.bandmates, async ({ user }) => ({
      items: await bandmatesOf(db, user.id),
    }));

    api.handle(setlistCalls.addMember, async ({ params, body, user }) => {
      await additions.take(user.id);
      await addBandmate(context, { ...body, setlistId: params.id, callerId: inviterId(user) });
      return OK;
    });

    api.handle(setlistCalls.removeMember, async ({ params: { id, userId }, user }) => {
      await removeMember(context, { userId, setlistId: id, callerId: user.id });
      return OK;
    });

    api.handle(setlistCalls.handOver, async ({ params, body, user }) => {
      await handOver(context, { ...body, setlistId: params.id, callerId: user.id });
      return OK;
    });
  },
};
