import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';
import { OK } from '@salterio/core/contracts/common';
import { eq } from 'drizzle-orm';

import { accountOf, publishAccount } from './account';
import { userCommands } from './admin';
import { closeAccount, eraseAccountJob } from './deletion';
import { dropSocketsJob, publishAccountJob, sweepAccountsJob } from './jobs';
import { listSessions, revokeSession } from './sessions';
import { signInRoutes } from './sign-in';
import { users } from './tables';
import type { Feature } from '../../context';

export const accountsFeature: Feature = {
  routes(api, context) {
    const { db } = context;
    signInRoutes(api, context);

    api.handle(accountCalls.read, ({ user }) => accountOf(db, user));

    api.handle(accountCalls.update, async ({ user, body }) => {
      const [changed] = await db.update(users).set(body).where(eq(users.id, user.id)).returning();
      return publishAccount(context, changed);
    });

    api.handle(accountCalls.remove, async ({ user }) => {
      await closeAccount(context, user.id);
      return OK;
    });

    api.handle(accountCalls.sessions, async ({ user }) => ({
      items: await listSessions(db, user),
    }));

    api.handle(accountCalls.revokeSession, async ({ user, params }) => {
      await revokeSession(context, user.id, params.id);
      return OK;
    });

    api.handle(authCalls.signOut, async ({ user }) => {
      await revokeSession(context, user.id, user.sessionId);
      return OK;
    });
  },
  jobs: [eraseAccountJob, sweepAccountsJob, publishAccountJob, dropSocketsJob],
  admin: userCommands,
};
