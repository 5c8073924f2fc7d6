import { z } from 'zod';

import { idParamsSchema, okSchema, pageOf, userText } from './common';
import { endpoint } from './endpoint';
import { ordinalQuerySchema } from './ordinal';
import { personSchema } from './person';
import { songSchema } from './songs';
import { parseKey } from '../music/key';
import {
  MAX_COMMENT_LENGTH,
  MAX_POST_LENGTH,
  MAX_VERSE_REF_LENGTH,
  missingField,
} from '../rules/wall';

export const postTypeSchema = z.enum(['testimony', 'verse', 'prayer', 'arrangement', 'life']);
export type PostType = z.infer<typeof postTypeSchema>;

export const reactionKindSchema = z.enum(['amen', 'heart', 'pray', 'praise']);
export type ReactionKind = z.infer<typeof reactionKindSchema>;

export const contentStatusSchema = z.enum(['visible', 'hidden', 'removed']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

const postSongSchema = songSchema
  .pick({ id: true, title: true, artist: true, category: true })
  .extend({ key: z.string() });
export type PostSong = z.infer<typeof postSongSchema>;

const postSchema = z.object({
  id: z.uuid(),
  authorId: z.uuid(),
  author: personSchema,
  type: postTypeSchema,
  text: z.string(),
  imageUrl: z.string().nullable(),
  /** Width over height, so that a card has its size before the image arrives. */
  imageAspect: z.number().nullable(),
  verseRef: z.string().nullable(),
  song: postSongSchema.nullable(),
  status: contentStatusSchema,
  /** Hidden by reports that no moderator has decided yet. */
  underReview: z.boolean(),
  reactions: z.record(reactionKindSchema, z.int()),
  myReaction: reactionKindSchema.nullable(),
  commentCount: z.int(),
  createdAt: z.iso.datetime(),
});
export type Post = z.infer<typeof postSchema>;

const newPostSchema = z
  .strictObject({
    /** Chosen by the device, so that sending again never posts twice. */
    id: z.uuid(),
    type: postTypeSchema,
    text: userText(MAX_POST_LENGTH).trim(),
    imageId: z.uuid().optional(),
    verseRef: userText(MAX_VERSE_REF_LENGTH).trim().min(1).optional(),
    song: z.object({ id: z.uuid(), key: userText(8).refine(parseKey, 'Not a key') }).optional(),
  })
  .refine((post) => !missingField({ ...post, image: post.imageId }), 'The post is empty')
  .refine((post) => post.type === 'arrangement' || !post.song, 'Only an arrangement takes a song');
export type NewPost = z.infer<typeof newPostSchema>;

const commentSchema = z.object({
  id: z.uuid(),
  postId: z.uuid(),
  authorId: z.uuid(),
  author: personSchema,
  text: z.string(),
  status: contentStatusSchema,
  createdAt: z.iso.datetime(),
});
export type Comment = z.infer<typeof commentSchema>;

const postPage = {
  method: 'GET',
  query: ordinalQuerySchema,
  response: pageOf(postSchema),
} as const;

export const postCalls = {
  feed: endpoint({
    ...postPage,
    path: '/feed',
    summary: 'List the posts of the user, their church and those they follow, newest first',
  }),
  ofPerson: endpoint({
    ...postPage,
    path: '/people/:id/posts',
    summary: "List one person's posts",
    params: idParamsSchema,
  }),
  ofChurch: endpoint({
    ...postPage,
    path: '/churches/:id/posts',
    summary: "List the posts of a church's members",
    params: idParamsSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post, or return the one that already has this id',
    body: newPostSchema,
    response: postSchema,
  }),
  read: endpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'Read one post',
    params: idParamsSchema,
    response: postSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Delete one of the user's posts",
    params: idParamsSchema,
    response: okSchema,
  }),
  react: endpoint({
    method: 'PUT',
    path: '/posts/:id/reaction',
    summary: "Set the user's one reaction to a post, or take it back with null",
    params: idParamsSchema,
    body: z.strictObject({ kind: reactionKindSchema.nullable() }),
    response: okSchema,
  }),
};

export const commentCalls = {
  list: endpoint({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "List a post's comments, newest first",
    params: idParamsSchema,
    query: ordinalQuerySchema,
    response: pageOf(commentSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post, or return the comment that already has this id',
    params: idParamsSchema,
    body: z.strictObject({ id: z.uuid(), text: userText(MAX_COMMENT_LENGTH).trim().min(1) }),
    response: commentSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete the user's comment, or any comment on their post",
    params: idParamsSchema,
    response: okSchema,
  }),
};
