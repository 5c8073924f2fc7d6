import { findUser, publishAccount } from './account';
import { sweepExpiredCodes } from './codes';
import { resumeErasures } from './deletion';
import { dropSockets, sweepIdleSessions } from './sessions';
import type { Job } from '../../jobs';

export const sweepAccountsJob: Job = {
  name: 'sweep-accounts',
  schedule: '17 4 * * *',
  async run(context) {
    await sweepExpiredCodes(context);
    await sweepIdleSessions(context);
    await resumeErasures(context);
  },
};

// The operator's tool holds no sockets, so it reaches devices through these two jobs.

export const publishAccountJob: Job<{ userId: string }> = {
  name: 'publish-account',
  async run(context, { userId }) {
    const user = await findUser(context.db, userId);
    if (user) await publishAccount(context, user);
  },
};

export const dropSocketsJob: Job<{ sessionId: string }> = {
  name: 'drop-sockets',
  run: async (context, { sessionId }) => dropSockets(context, sessionId),
};
