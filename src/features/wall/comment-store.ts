import type { Comment } from '@salterio/core/contracts/wall';
import { randomUUID } from 'expo-crypto';

import { queryClient } from '@/lib/queries';
import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

import { commentsKey, dropFromPages, editPages, editPost } from './cache';
import { wallApi } from './wall-api';

/** By post. A draft keeps its id until it is sent, so that a retry never comments twice. */
type Drafts = Record<string, { id: string; text: string } | undefined>;

const useStore = rememberedStore<Drafts>('comment-drafts', {});
export const useCommentDraft = (postId: string) => useStore((drafts) => drafts[postId]?.text ?? '');

/** Reads one post's counts and comments again. If that fails, the next refresh brings them. */
export function refreshPost(id: string): void {
  void queryClient.invalidateQueries({ queryKey: commentsKey(id) });
  wallApi.read(id).then(
    (post) => editPost(id, () => post),
    () => {},
  );
}

export const commentActions = {
  countDrafts: () =>
    Object.values(useStore.getState()).filter((draft) => draft?.text.trim()).length,

  type(postId: string, text: string) {
    const id = useStore.getState()[postId]?.id ?? randomUUID();
    useStore.setState({ [postId]: text ? { id, text } : undefined });
  },

  async send(postId: string) {
    const draft = useStore.getState()[postId];
    if (!draft) return;
    const sent = await wallApi.comment(postId, draft);
    // What the server does not have, because it was typed after the first try, stays in the field.
    const typed = useStore.getState()[postId]?.text ?? '';
    commentActions.type(postId, '');
    if (typed.trim() !== sent.text) commentActions.type(postId, typed);

    dropFromPages(commentsKey(postId), sent.id);
    editPages<Comment>(commentsKey(postId), (items, page) =>
      page === 0 ? [sent, ...items] : items,
    );
    refreshPost(postId);
  },

  async remove({ id, postId }: Comment) {
    await wallApi.removeComment(id);
    dropFromPages(commentsKey(postId), id);
    refreshPost(postId);
  },
};

sessionActions.onAccountChange((_, before) => before && useStore.setState({}, true));
