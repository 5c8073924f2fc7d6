import type { Account } from '@salterio/core/contracts/accounts';
import { router } from 'expo-router';

import { sessionActions } from '@/lib/session';

let waiting: ((account: Account | null) => void) | undefined;

const signedInAccount = () => (sessionActions.token() ? sessionActions.account() : null);

/**
 * The signed-in account, by way of the sign-in screen if need be, or null when the user backs out.
 * It resolves once that screen has gone.
 */
export async function requireAccount(): Promise<Account | null> {
  const account = signedInAccount();
  if (account) return account;
  // After a double tap, the screen opens once and only the second tap carries on.
  if (waiting) waiting(null);
  else router.push('/sign-in');
  return new Promise((resolve) => (waiting = resolve));
}

/** The sign-in route calls this as it goes, however it was left. */
export function releaseGate(): void {
  waiting?.(signedInAccount());
  waiting = undefined;
}
