import { accountSchema } from '@salterio/core/contracts/accounts';
import { endpoint } from '@salterio/core/contracts/endpoint';
import { PERSONAL_PLANS } from '@salterio/core/rules/plans';
import { z } from 'zod';

export const flipPlanCall = endpoint({
  method: 'PUT',
  path: '/dev/plan',
  summary: 'Take a plan without paying',
  body: z.object({ plan: z.enum(PERSONAL_PLANS) }),
  response: accountSchema,
});
