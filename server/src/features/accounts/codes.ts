import type { Language } from '@salterio/core/contracts/common';
import {
  MAX_WRONG_TRIES,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
} from '@salterio/core/rules/accounts';
import { and, eq, gt, lt, lte } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';

import { signInCodes } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';

/** Each device's attempt has a code of its own, which a stranger can neither spend nor replace. */
export type Requester = { email: string; attemptId?: string };

// A plain hash of six digits is undone by trying them all; this one also takes the server's secret.
const keyedHash = ({ config }: Context, { email, attemptId }: Requester, code = '') =>
  createHmac('sha256', config.SECRET)
    .update(JSON.stringify(['sign-in', email, attemptId, code]))
    .digest('base64url');

export const newSignInCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');

/** Replaces the requester's earlier code. */
export async function storeCode(
  context: Context,
  requester: Requester,
  code: string,
  language: Language,
) {
  const fresh = {
    codeHash: keyedHash(context, requester, code),
    language,
    wrongTries: 0,
    expiresAt: new Date(context.clock.now().getTime() + SIGN_IN_CODE_MINUTES * 60_000),
  };
  await context.db
    .insert(signInCodes)
    .values({ requester: keyedHash(context, requester), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.requester, set: fresh });
}

/**
 * Uses a right code up and returns the language that it was asked in; counts a wrong one and
 * returns null. The row's lock makes simultaneous tries take turns.
 */
export async function spendCode(
  context: Context,
  tx: Db,
  requester: Requester,
  code: string,
): Promise<Language | null> {
  const theirs = eq(signInCodes.requester, keyedHash(context, requester));
  const alive = and(
    gt(signInCodes.expiresAt, context.clock.now()),
    lt(signInCodes.wrongTries, MAX_WRONG_TRIES),
  );
  const [stored] = await tx.select().from(signInCodes).where(and(theirs, alive)).for('update');
  if (!stored) return null;

  if (stored.codeHash !== keyedHash(context, requester, code)) {
    await tx
      .update(signInCodes)
      .set({ wrongTries: stored.wrongTries + 1 })
      .where(theirs);
    return null;
  }
  await tx.delete(signInCodes).where(theirs);
  return stored.language;
}

export async function sweepExpiredCodes({ db, clock }: Context) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
