import type { Account } from '@salterio/core/contracts/accounts';
import { create } from 'zustand';

import { otherTabs } from './other-tabs';
import { rememberedStore } from './storage/remembered';
import { tokenStorage } from './storage/token';

// Another tab's account must never meet this tab's token.
const useAccountStore = rememberedStore<{ account: Account | null }>(
  'account',
  { account: null },
  { followsTabs: false },
);
const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

/** Whose data this device shows. It outlives a revoked session, so that no edit is lost. */
export const useAccount = () => useAccountStore((state) => state.account);
export const useHasSession = () => useTokenStore((state) => state.token !== null);

async function dropToken() {
  useTokenStore.setState({ token: null });
  await tokenStorage.remove();
}

export const sessionActions = {
  account: () => useAccountStore.getState().account,
  token: () => useTokenStore.getState().token,

  async load() {
    otherTabs.follow();
    // The iOS keychain outlives the app, so a token without an account is an earlier install's.
    if (sessionActions.account()) useTokenStore.setState({ token: await tokenStorage.read() });
  },

  /** The token is never set while another account is, so nothing is sent in the wrong name. */
  async open(token: string, account: Account) {
    await dropToken();
    await useAccountStore.setState({ account });
    await tokenStorage.write(token);
    useTokenStore.setState({ token });
    otherTabs.restart();
  },

  update(account: Account) {
    if (account.id === sessionActions.account()?.id) useAccountStore.setState({ account });
  },

  /** The server no longer knows the session. */
  expire: dropToken,

  async close() {
    await dropToken();
    await useAccountStore.setState({ account: null });
    otherTabs.restart();
  },

  onTokenChange: (listener: () => void) =>
    useTokenStore.subscribe((now, before) => now.token !== before.token && listener()),

  /** Tells of a sign-in as someone else, or a sign-out. */
  onAccountChange: (listener: (now: Account | null, before: Account | null) => void) =>
    useAccountStore.subscribe(
      (now, before) =>
        now.account?.id !== before.account?.id && listener(now.account, before.account),
    ),
};
