import { z } from 'zod';

import { idParamsSchema, okSchema, userText } from './common';
import { endpoint } from './endpoint';
import { parseKey } from '../music/key';
import { MAX_CAPO } from '../rules/chart';
import {
  MAX_ITEM_NOTE_LENGTH,
  MAX_MEMBERS,
  MAX_ORDERED_SECTIONS,
  MAX_SETLIST_NAME_LENGTH,
} from '../rules/setlists';
import { isPosition } from '../setlists/order';
import { syncEntity } from '../sync/entity';

export const setlistContextSchema = z.enum(['service', 'youth', 'conference']);
export type SetlistContext = z.infer<typeof setlistContextSchema>;

const bandmateSchema = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Bandmate = z.infer<typeof bandmateSchema>;

const setlistMemberSchema = bandmateSchema.extend({ role: z.enum(['leader', 'member']) });
export type SetlistMember = z.infer<typeof setlistMemberSchema>;

const setlistDetailsSchema = z.object({
  name: userText(MAX_SETLIST_NAME_LENGTH).trim().min(1),
  date: z.iso.date(),
  context: setlistContextSchema,
});
export type SetlistDetails = z.infer<typeof setlistDetailsSchema>;

/** The server alone writes `ownerId` and `members`, and ignores a device's changes to them. */
const setlistSchema = setlistDetailsSchema.extend({
  id: z.uuid(),
  ownerId: z.uuid(),
  members: z.array(setlistMemberSchema).max(MAX_MEMBERS),
  updatedAt: z.iso.datetime(),
});
export type Setlist = z.infer<typeof setlistSchema>;

export const setlistEntity = syncEntity({ name: 'setlist', schema: setlistSchema });

const setlistItemSchema = z.object({
  id: z.uuid(),
  setlistId: z.uuid(),
  songId: z.uuid(),
  /** The song's title when it was added, which lists even when its chart cannot be read. */
  title: z.string(),
  /** A fractional index, so that moving one item changes no other. */
  position: z.string().refine(isPosition, 'Not a position'),
  key: userText(8).refine((text) => parseKey(text) !== null, 'Not a key'),
  capo: z.int().min(0).max(MAX_CAPO),
  /** Section codes such as V1 and C. Empty plays the song as written. */
  sectionOrder: z.array(z.string().regex(/^[A-Z]{1,2}\d{0,5}$/)).max(MAX_ORDERED_SECTIONS),
  note: userText(MAX_ITEM_NOTE_LENGTH),
  updatedAt: z.iso.datetime(),
});
export type SetlistItem = z.infer<typeof setlistItemSchema>;

export const setlistItemEntity = syncEntity({ name: 'setlistItem', schema: setlistItemSchema });

const userIdSchema = z.object({ userId: z.uuid() });

export const setlistCalls = {
  invite: endpoint({
    method: 'POST',
    path: '/setlists/:id/tokens',
    summary: 'Make a join token, which is shown this once',
    params: idParamsSchema,
    response: z.object({ token: z.string(), expiresAt: z.iso.datetime() }),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/setlists/:id/tokens',
    summary: "Revoke the caller's join tokens, or everyone's when the caller owns the list",
    params: idParamsSchema,
    response: okSchema,
  }),
  bandmates: endpoint({
    method: 'GET',
    path: '/bandmates',
    summary: 'List the people with whom the caller has shared a setlist, the latest first',
    response: z.object({ items: z.array(bandmateSchema) }),
  }),
  addMember: endpoint({
    method: 'POST',
    path: '/setlists/:id/members',
    summary: "Add one of the caller's bandmates, with no token",
    params: idParamsSchema,
    body: userIdSchema,
    response: okSchema,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/setlists/:id/members/:userId',
    summary: 'Leave a setlist or, as its owner, remove a member and revoke its join tokens',
    params: idParamsSchema.extend(userIdSchema.shape),
    response: okSchema,
  }),
  handOver: endpoint({
    method: 'PUT',
    path: '/setlists/:id/leader',
    summary: "As the leader or the list's owner, give a member the lead",
    params: idParamsSchema,
    body: userIdSchema,
    response: okSchema,
  }),
};
