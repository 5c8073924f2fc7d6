import type { Language } from '@salterio/core/contracts/common';
import {
  MAX_WRONG_TRIES,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
} from '@salterio/core/rules/accounts';
import { laterBy, MINUTE_MS } from '@salterio/core/time';
import { and, eq, gt, lt, lte } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { signInCodes } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { keyedHash } from '../../secrets';

/** Each device's attempt has a code of its own, which a stranger can neither spend nor replace. */
export type Requester = { email: string; attemptId?: string };

const hashOf = ({ config }: Context, { email, attemptId }: Requester, code = '') =>
  keyedHash(config, JSON.stringify(['sign-in', email, attemptId, code]));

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
    codeHash: hashOf(context, requester, code),
    language,
    wrongTries: 0,
    expiresAt: laterBy(context.clock.now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await context.db
    .insert(signInCodes)
    .values({ requester: hashOf(context, requester), ...fresh })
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
  const theirs = eq(signInCodes.requester, hashOf(context, requester));
  const alive = and(
    gt(signInCodes.expiresAt, context.clock.now()),
    lt(signInCodes.wrongTries, MAX_WRONG_TRIES),
  );
  const [stored] = await tx.select().from(signInCodes).where(and(theirs, alive)).for('update');
  if (!stored) return null;

  if (stored.codeHash !== hashOf(context, requester, code)) {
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
