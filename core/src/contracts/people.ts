import { z } from 'zod';

import { accountSchema } from './accounts';
import { idParamsSchema, okSchema, pageOf, userText } from './common';
import { endpoint } from './endpoint';
import { badgeSchema } from './invites';
import { ordinalQuerySchema } from './ordinal';
import { personSchema } from './person';
import { MAX_PEOPLE_QUERY_LENGTH } from '../rules/people';

const churchSchema = z.object({ id: z.uuid(), name: z.string(), city: z.string() });

/** `followed` says whether the user who asks follows it. */
const listedChurchSchema = churchSchema.extend({ followed: z.boolean() });
export type ListedChurch = z.infer<typeof listedChurchSchema>;

const churchPageSchema = listedChurchSchema.extend({ members: z.int(), followers: z.int() });
export type ChurchPage = z.infer<typeof churchPageSchema>;

const listedPersonSchema = personSchema.extend({
  instrument: z.string(),
  church: churchSchema.nullable(),
  followed: z.boolean(),
});
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const restrictionSchema = z.enum(['mute', 'block']);
export type Restriction = z.infer<typeof restrictionSchema>;

const profileSchema = listedPersonSchema.extend({
  posts: z.int(),
  followers: z.int(),
  following: z.int(),
  followsYou: z.boolean(),
  /** People whom both follow, with the first few by name. */
  mutualFriends: z.object({ count: z.int(), some: z.array(personSchema) }),
  badges: z.array(badgeSchema),
  /** What the user who asks has put on this person. */
  restrictions: z.array(restrictionSchema),
});
export type Profile = z.infer<typeof profileSchema>;

export const connectionSchema = z.enum(['followers', 'following', 'mutual']);
export type Connection = z.infer<typeof connectionSchema>;

const setFollow = {
  method: 'PUT',
  params: idParamsSchema,
  body: z.strictObject({ followed: z.boolean() }),
  response: okSchema,
} as const;

export const peopleCalls = {
  search: endpoint({
    method: 'GET',
    path: '/people',
    summary: 'Find people and churches by name, or suggest some for an empty query',
    query: z.object({ q: userText(MAX_PEOPLE_QUERY_LENGTH).default('') }),
    response: z.object({
      people: z.array(listedPersonSchema),
      churches: z.array(listedChurchSchema),
    }),
  }),
  profile: endpoint({
    method: 'GET',
    path: '/people/:id',
    summary: "Read a person's profile",
    params: idParamsSchema,
    response: profileSchema,
  }),
  connections: endpoint({
    method: 'GET',
    path: '/people/:id/connections/:kind',
    summary: "List a person's followers, those they follow, or friends in common with the user",
    params: idParamsSchema.extend({ kind: connectionSchema }),
    query: ordinalQuerySchema,
    response: pageOf(listedPersonSchema),
  }),
  follow: endpoint({
    ...setFollow,
    path: '/people/:id/follow',
    summary: 'Follow a person, or stop',
  }),
  restrict: endpoint({
    method: 'PUT',
    path: '/people/:id/restrictions/:kind',
    summary: 'Mute or block a person, or undo it',
    params: idParamsSchema.extend({ kind: restrictionSchema }),
    body: z.strictObject({ active: z.boolean() }),
    response: okSchema,
  }),
  restricted: endpoint({
    method: 'GET',
    path: '/me/restrictions',
    summary: 'List the people whom the user has muted or blocked',
    response: z.record(restrictionSchema, z.array(personSchema)),
  }),
  setAvatar: endpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: "Make an upload the user's picture, or remove the picture with null",
    body: z.strictObject({ mediaId: z.uuid().nullable() }),
    response: accountSchema,
  }),
  church: endpoint({
    method: 'GET',
    path: '/churches/:id',
    summary: "Read a church's page",
    params: idParamsSchema,
    response: churchPageSchema,
  }),
  followChurch: endpoint({
    ...setFollow,
    path: '/churches/:id/follow',
    summary: 'Follow a church, or stop',
  }),
};
