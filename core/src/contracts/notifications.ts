import { z } from 'zod';

import { okSchema, pageOf } from './common';
import { endpoint } from './endpoint';
import { ordinalQuerySchema } from './ordinal';
import { personSchema } from './person';
import { serverEvent } from './socket';

/**
 * | Kind               | `refId`      | `detail`     |
 * | ------------------ | ------------ | ------------ |
 * | reaction           | post         |              |
 * | comment            | post         |              |
 * | follow             | follower     |              |
 * | setlist-invitation | setlist      | setlist name |
 * | setlist-joined     | setlist      | setlist name |
 * | badge              | badge level  |              |
 * | under-review       | post         |              |
 * | report-outcome     | decision     | action       |
 * | moderation         | decision     | action       |
 */
const notificationKindSchema = z.enum([
  'reaction',
  'comment',
  'follow',
  'setlist-invitation',
  'setlist-joined',
  'badge',
  'under-review',
  'report-outcome',
  'moderation',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  kind: notificationKindSchema,
  refId: z.string(),
  detail: z.string(),
  actor: personSchema.nullable(),
  readAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationCalls = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    query: ordinalQuerySchema,
    response: pageOf(notificationSchema),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Count the unread notifications',
    response: z.object({ count: z.int() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notification and all older ones as read',
    body: z.strictObject({ throughId: z.uuid() }),
    response: okSchema,
  }),
};

export const notificationEvent = serverEvent({
  name: 'notification:new',
  summary: 'The user has a new notification',
  payload: notificationSchema,
});
