import { z } from 'zod';

import { joinCodeSchema } from './churches';
import { pageOf } from './common';
import { endpoint } from './endpoint';
import { ordinalQuerySchema } from './ordinal';
import { personSchema } from './person';

export const badgeLevelSchema = z.enum(['seed', 'sprout', 'harvest']);
export type BadgeLevel = z.infer<typeof badgeLevelSchema>;

export const badgeSchema = z.object({ level: badgeLevelSchema, awardedAt: z.iso.datetime() });

const inviteSchema = z.object({
  id: z.string(),
  /** Null once that account is deleted. The credit stays. */
  invitee: personSchema.nullable(),
  acceptedAt: z.iso.datetime(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteCalls = {
  progress: endpoint({
    method: 'GET',
    path: '/invites/progress',
    summary: "Count the user's accepted invites, and list their badges",
    response: z.object({ accepted: z.int(), badges: z.array(badgeSchema) }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/invites',
    summary: "List who joined with the user's code, newest first",
    query: ordinalQuerySchema,
    response: pageOf(inviteSchema),
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Credit the owner of an invite code with this new account',
    body: z.strictObject({ code: joinCodeSchema }),
    response: z.object({ inviter: personSchema }),
  }),
};
