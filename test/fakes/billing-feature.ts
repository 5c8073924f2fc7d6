import type { Feature } from '@salterio/server/context';
import { publishAccount } from '@salterio/server/features/accounts/account';
import { setPersonalPlan } from '@salterio/server/features/plans/entitlements';

import { flipPlanCall } from './billing-call';

export const fakeBillingFeature: Feature = {
  routes(api, context) {
    api.handle(flipPlanCall, async ({ user, body }) =>
      publishAccount(context, await setPersonalPlan(context.db, user.id, body.plan)),
    );
  },
};
