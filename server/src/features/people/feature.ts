import { peopleCalls } from '@salterio/core/contracts/people';
import { eq, or } from 'drizzle-orm';

import { listConnections, listedChurchColumns, searchPeople } from './listing';
import { findPerson, readProfile } from './profile';
import { follows } from './tables';
import { tieRoutes } from './ties';
import type { Feature } from '../../context';
import { found } from '../../refusal';
import { publishAccount } from '../accounts/account';
import { users } from '../accounts/tables';
import { churches } from '../churches/tables';
import { setAvatar } from '../media/avatars';

export const peopleFeature: Feature = {
  routes(api, context) {
    const { db } = context;
    tieRoutes(api, context);

    api.handle(peopleCalls.search, ({ user, query }) => searchPeople(db, user, query.q));

    api.handle(peopleCalls.profile, ({ user, params }) => readProfile(db, user.id, params.id));

    api.handle(peopleCalls.connections, async ({ user, params, query }) => {
      await findPerson(db, user.id, params.id);
      return listConnections(db, user.id, { ...params, ...query });
    });

    api.handle(peopleCalls.church, async ({ user, params: { id } }) => {
      const [church] = await db
        .select(listedChurchColumns(user.id))
        .from(churches)
        .where(eq(churches.id, id));
      return {
        ...found(church),
        members: await db.$count(users, eq(users.churchId, id)),
        followers: await db.$count(follows, eq(follows.targetChurchId, id)),
      };
    });

    api.handle(peopleCalls.setAvatar, async ({ user, body }) => {
      await setAvatar(db, user.id, body.mediaId);
      return publishAccount(context, user);
    });
  },
  async closeAccount(tx, userId) {
    await tx
      .delete(follows)
      .where(or(eq(follows.followerId, userId), eq(follows.targetUserId, userId)));
  },
};
