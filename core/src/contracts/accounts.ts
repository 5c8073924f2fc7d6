import { z } from 'zod';

import { languageSchema, planSchema, roleSchema } from './common';
import { endpoint } from './endpoint';

/** A user as they see themselves. */
export const accountSchema = z.object({
  id: z.uuid(),
  authSubject: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  language: languageSchema,
  instrument: z.string(),
  churchId: z.uuid().nullable(),
  plan: planSchema,
  role: roleSchema,
  inviteCode: z.string(),
  suspended: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountCalls = {
  read: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    response: accountSchema,
  }),
};
