import type { Post, ReactionKind } from '@salterio/core/contracts/wall';

import { toast } from '@/lib/toast';

import { editPost } from './cache';
import { wallApi } from './wall-api';

type Choice = ReactionKind | null;

/** The user's last choice for each post that has a call under way. */
const wanted = new Map<string, Choice>();

function show(postId: string, choice: Choice) {
  editPost(postId, (post) => {
    const reactions = { ...post.reactions };
    if (post.myReaction) reactions[post.myReaction]--;
    if (choice) reactions[choice]++;
    return { ...post, reactions, myReaction: choice };
  });
}

/** Shows a reaction at once. Calls go one at a time, so that the server ends on the last tap. */
export async function react({ id, myReaction }: Post, choice: Choice): Promise<void> {
  const underWay = wanted.has(id);
  wanted.set(id, choice);
  show(id, choice);
  if (underWay) return;

  let stored = myReaction;
  try {
    for (let next = choice; next !== stored; next = wanted.get(id) ?? null) {
      await wallApi.react(id, next);
      stored = next;
    }
  } catch (error) {
    toast.error(error);
  }
  wanted.delete(id);
  show(id, stored);
}
