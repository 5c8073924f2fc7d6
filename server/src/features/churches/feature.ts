import { churchCalls } from '@salterio/core/contracts/churches';
import { JOIN_GUESSES_PER_NETWORK, JOIN_GUESSES_PER_USER } from '@salterio/core/rules/churches';
import { eq } from 'drizzle-orm';

import { churchCommands } from './admin';
import { churches } from './tables';
import type { Feature } from '../../context';
import { Refusal } from '../../refusal';
import { publishAccount } from '../accounts/account';
import { createLimiter } from '../limits/limiter';
import { networkOf } from '../limits/network';
import { setChurch } from '../plans/entitlements';

export const churchesFeature: Feature = {
  routes(api, context) {
    const { db } = context;
    const userGuesses = createLimiter(context, 'church-guesses', JOIN_GUESSES_PER_USER);
    const networkGuesses = createLimiter(context, 'church-network', JOIN_GUESSES_PER_NETWORK);

    api.handle(churchCalls.join, async ({ user, body, request }) => {
      const network = networkOf(request.ip);
      await userGuesses.take(user.id);
      await networkGuesses.take(network);
      const [church] = await db.select().from(churches).where(eq(churches.joinCode, body.code));
      if (!church) throw new Refusal(404, 'wrong-church-code', 'No church has this code');
      await Promise.all([userGuesses.refund(user.id), networkGuesses.refund(network)]);
      return publishAccount(context, await setChurch(db, user.id, church.id));
    });

    api.handle(churchCalls.leave, async ({ user }) =>
      publishAccount(context, await setChurch(db, user.id, null)),
    );
  },
  admin: churchCommands,
};
