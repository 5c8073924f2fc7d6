import type { Account } from '@salterio/core/contracts/accounts';
import { churchCalls } from '@salterio/core/contracts/churches';

import { keepAccount } from '@/features/accounts/accounts-api';
import { refresh } from '@/features/wall/cache';
import { callApi } from '@/lib/http';

const changeChurch = (call: Promise<Account>) =>
  keepAccount(call).finally(() => void refresh('posts', 'stories', 'people'));

export const joinChurch = (code: string) =>
  changeChurch(callApi(churchCalls.join, { body: { code } }));

export const leaveChurch = () => changeChurch(callApi(churchCalls.leave, {}));
