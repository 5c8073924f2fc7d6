import { churchCalls } from '@salterio/core/contracts/churches';

import { keepAccount } from '@/features/accounts/accounts-api';
import { callApi } from '@/lib/http';

export const joinChurch = (code: string) =>
  keepAccount(callApi(churchCalls.join, { body: { code } }));

export const leaveChurch = () => keepAccount(callApi(churchCalls.leave, {}));
