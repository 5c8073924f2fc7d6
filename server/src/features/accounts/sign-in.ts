import { authCalls } from '@salterio/core/contracts/accounts';
import { OK } from '@salterio/core/contracts/common';
import { CODE_FAILURE_RATES, CODE_SEND_RATES } from '@salterio/core/rules/accounts';

import { accountOf, findOrCreateUser } from './account';
import { codeMail } from './code-mail';
import { newSignInCode, spendCode, storeCode } from './codes';
import { openSession } from './sessions';
import { createSignInLimit } from './sign-in-limit';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../refusal';

export function signInRoutes(api: Api, context: Context) {
  const { db, clock, mailer } = context;
  const sends = createSignInLimit(context, 'code-sends', CODE_SEND_RATES);
  const failures = createSignInLimit(context, 'code-failures', CODE_FAILURE_RATES);

  api.handle(authCalls.sendCode, async ({ body, request }) => {
    const origin = { email: body.email, ip: request.ip };
    await sends.take(origin);
    const code = newSignInCode();
    try {
      await mailer.send(codeMail(body.email, code, body.language));
    } catch (error) {
      request.log.error({ err: error }, 'Could not send a sign-in code');
      // Nothing reached the mailbox, so an outage must not use up its owner's sends.
      await sends.refund(origin, ['emailFromNetwork', 'email']);
      throw new Refusal(503, 'mail-failed', 'The mail could not be sent');
    }
    // Stored last, so that a resend that fails leaves the earlier code working.
    await storeCode(context, body, code, body.language);
    return OK;
  });

  api.handle(authCalls.verify, async ({ body, request }) => {
    const { email, code, deviceName } = body;
    const origin = { email, ip: request.ip };
    // Every try counts as a failure until it proves right, or a burst would all get in first.
    await failures.take(origin);
    const session = await db.transaction(async (tx) => {
      const language = await spendCode(context, tx, body, code);
      if (!language) return null;
      const user = await findOrCreateUser(tx, { authSubject: email, language });
      const token = await openSession(tx, user.id, { deviceName, lastUsedAt: clock.now() });
      return { token, account: await accountOf(tx, user) };
    });
    if (!session) throw new Refusal(401, 'wrong-code', 'The code is wrong or has expired');
    await failures.refund(origin);
    return session;
  });
}
