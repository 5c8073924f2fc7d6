import { accountCalls } from '@salterio/core/contracts/accounts';

import type { Feature } from '../../context';

export const accountsFeature: Feature = {
  routes(api) {
    api.handle(accountCalls.read, async ({ user }) => user);
  },
};
