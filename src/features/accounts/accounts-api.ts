import {
  accountCalls,
  authCalls,
  type Account,
  type ProfileFields,
} from '@salterio/core/contracts/accounts';
import { MAX_DEVICE_NAME_LENGTH } from '@salterio/core/rules/accounts';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';

import { hasErrorCode, unlessGone } from '@/lib/api-error';
import { connectionActions } from '@/lib/connection';
import { callApi } from '@/lib/http';
import { preferenceActions } from '@/lib/preferences';
import { sessionActions } from '@/lib/session';

/** One address being signed in on this device. */
export type Attempt = { email: string; attemptId: string };
export type NewSession = { token: string; account: Account };

export const newAttemptId = () => getRandomValues(new Uint32Array(4)).join('-');

export const sendCode = (attempt: Attempt) =>
  callApi(authCalls.sendCode, { body: { ...attempt, language: preferenceActions.language() } });

export function verifyCode(attempt: Attempt, code: string): Promise<NewSession> {
  // Cut between characters, each of which may count as two.
  const deviceName = [...(Constants.deviceName ?? '')]
    .slice(0, MAX_DEVICE_NAME_LENGTH / 2)
    .join('');
  return callApi(authCalls.verify, { body: { ...attempt, code, deviceName } });
}

/** Fills in a new account's profile, before its session opens on this device. */
export async function setUpProfile(token: string, body: ProfileFields): Promise<NewSession> {
  return { token, account: await callApi(accountCalls.update, { body }, { token }) };
}

/** Keeps the account that a call answers with. */
export async function keepAccount(call: Promise<Account>): Promise<Account> {
  const account = await call;
  sessionActions.update(account);
  return account;
}

export const refreshAccount = () => keepAccount(callApi(accountCalls.read, {}));

export const saveProfile = (body: Partial<ProfileFields>) =>
  keepAccount(callApi(accountCalls.update, { body }));

export const listDevices = async () => (await callApi(accountCalls.sessions, {})).items;

export const revokeDevice = (id: string) =>
  callApi(accountCalls.revokeSession, { params: { id } }).catch(unlessGone);

export async function signOut(): Promise<void> {
  // This works offline too: the session then lapses on the server, as nobody holds its token.
  callApi(authCalls.signOut, {}).catch(() => {});
  await sessionActions.close();
}

/** A deletion that got no answer went through if its session is gone when the server is back. */
function settleDeletion(token: string | null, accountId: string | undefined) {
  const stop = connectionActions.onChange((offline) => {
    if (offline) return;
    stop();
    callApi(accountCalls.read, {}, { token }).catch(async (error: unknown) => {
      if (sessionActions.account()?.id !== accountId) return;
      if (hasErrorCode(error, 'offline')) settleDeletion(token, accountId);
      if (hasErrorCode(error, 'sign-in-required')) await sessionActions.close();
    });
  });
}

export async function deleteAccount(): Promise<void> {
  const [token, account] = [sessionActions.token(), sessionActions.account()];
  await callApi(accountCalls.remove, {}).catch((error: unknown) => {
    if (hasErrorCode(error, 'offline')) settleDeletion(token, account?.id);
    throw error;
  });
  await sessionActions.close();
}
