import { accountCalls } from '@salterio/core/contracts/accounts';
import type { Plan } from '@salterio/core/contracts/common';
import type { PersonalPlan } from '@salterio/core/rules/plans';

import { callApi } from './http';

export type Billing = {
  /** The plan that the server grants. */
  getPlan: () => Promise<Plan>;
  purchase: (plan: PersonalPlan) => Promise<'purchased' | 'unavailable'>;
};

/** No store sells a plan: the operator grants them. */
export const createBilling = (): Billing => ({
  getPlan: async () => (await callApi(accountCalls.read, {})).plan,
  purchase: async () => 'unavailable',
});
