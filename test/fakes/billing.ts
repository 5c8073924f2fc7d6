import { createBilling, type Billing } from '@/lib/billing';
import { callApi } from '@/lib/http';

import { flipPlanCall } from './billing-call';

/** A store where every purchase succeeds. Its server needs `fakeBillingFeature`. */
export const createFakeBilling = (): Billing => ({
  ...createBilling(),
  async purchase(plan) {
    await callApi(flipPlanCall, { body: { plan } });
    return 'purchased';
  },
});
