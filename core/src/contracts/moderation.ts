import { z } from 'zod';

import { idParamsSchema, okSchema, pageOf } from './common';
import { endpoint } from './endpoint';
import { mediaSchema } from './media';
import { ordinalQuerySchema } from './ordinal';
import { personSchema } from './person';
import { contentStatusSchema } from './wall';

export const targetTypeSchema = z.enum(['post', 'comment', 'story', 'user']);
export type TargetType = z.infer<typeof targetTypeSchema>;

const targetSchema = z.strictObject({ targetType: targetTypeSchema, targetId: z.uuid() });
export type Target = z.infer<typeof targetSchema>;

export const reasonSchema = z.enum([
  'spam',
  'harassment',
  'hate',
  'sexual',
  'violence',
  'child-safety',
  'other',
]);
export type Reason = z.infer<typeof reasonSchema>;

const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const actionSchema = z.enum(['dismiss', 'hide', 'remove', 'reset', 'suspend', 'reinstate']);
export type Action = z.infer<typeof actionSchema>;

export const queueViewSchema = z.enum(['open', 'decided', 'suspended']);
export type QueueView = z.infer<typeof queueViewSchema>;

const contentSchema = z.object({
  status: contentStatusSchema,
  text: z.string(),
  verseRef: z.string().nullable(),
  media: mediaSchema.nullable(),
  /** The post itself, or the one that a comment stands under. */
  postId: z.uuid().nullable(),
});
export type ReportedContent = z.infer<typeof contentSchema>;

const decisionSchema = z.object({
  id: z.uuid(),
  action: actionSchema,
  reason: reasonSchema.nullable(),
  createdAt: z.iso.datetime(),
});

/** One reported thing, with all that was said and decided about it. `id` is its `targetId`. */
const caseSchema = z.object({
  id: z.uuid(),
  targetType: targetTypeSchema,
  /** The author, or the reported user. */
  subject: personSchema.extend({ suspended: z.boolean() }),
  /** Null for a user, and for content that expired or that its author deleted. */
  content: contentSchema.nullable(),
  reports: z.array(
    z.object({
      id: z.uuid(),
      reporter: personSchema.nullable(),
      reason: reasonSchema,
      status: reportStatusSchema,
      createdAt: z.iso.datetime(),
    }),
  ),
  decisions: z.array(decisionSchema.extend({ decidedBy: personSchema.nullable() })),
});
export type Case = z.infer<typeof caseSchema>;

/** A decision as its subject and its reporters see it: without who reported or decided. */
const outcomeSchema = decisionSchema.extend({
  targetType: targetTypeSchema,
  subject: personSchema,
  /** The content's words, for its author alone. */
  text: z.string(),
  /** Set while the post, or the comment under it, is there to be seen. */
  postId: z.uuid().nullable(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export type Sanction = Exclude<Action, 'dismiss' | 'reinstate'>;

export const needsReason = (action: Action): action is Sanction =>
  action !== 'dismiss' && action !== 'reinstate';

export const moderationCalls = {
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a post, comment, story or user. Reporting it again changes nothing',
    body: targetSchema.extend({ reason: reasonSchema }),
    response: okSchema,
  }),
  queue: endpoint({
    method: 'GET',
    path: '/moderation/queue',
    summary: 'List open cases oldest first, or decided ones newest first',
    access: 'moderator',
    query: ordinalQuerySchema.extend({ view: queueViewSchema.default('open') }),
    response: pageOf(caseSchema),
  }),
  decide: endpoint({
    method: 'POST',
    path: '/moderation/decisions',
    summary: 'Dismiss, hide, remove, reset a profile, suspend or reinstate',
    access: 'moderator',
    body: targetSchema
      .extend({ action: actionSchema, reason: reasonSchema.optional() })
      .refine(({ action, reason }) => reason || !needsReason(action), 'This action needs a reason'),
    response: okSchema,
  }),
  outcome: endpoint({
    method: 'GET',
    path: '/decisions/:id',
    summary: 'Read a decision about the user, or about something that they reported',
    params: idParamsSchema,
    response: outcomeSchema,
  }),
  suspension: endpoint({
    method: 'GET',
    path: '/me/suspension',
    summary: 'Read why the user is suspended',
    response: z.object({ reason: reasonSchema.nullable() }),
  }),
};
