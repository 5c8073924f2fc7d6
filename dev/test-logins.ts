import type { Db } from '@salterio/server/db/connect';
import { findOrCreateUser } from '@salterio/server/features/accounts/account';

const LOGINS = [
  { authSubject: 'free@salterio.test', displayName: 'Prueba Gratis', instrument: 'guitar' },
  { authSubject: 'pro@salterio.test', displayName: 'Prueba Pro', instrument: 'piano', plan: 'pro' },
  {
    authSubject: 'moderator@salterio.test',
    displayName: 'Prueba Moderación',
    instrument: 'voice',
    role: 'moderator',
  },
] as const;

/** Creates those that are missing, with empty libraries. Returns one line about each, to print. */
export async function createTestLogins(db: Db): Promise<string[]> {
  const users = await Promise.all(LOGINS.map((login) => findOrCreateUser(db, login)));
  return users.map(
    ({ authSubject, plan, role }) => `${authSubject.padEnd(26)}${plan} plan, ${role}`,
  );
}
