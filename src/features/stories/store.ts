import type { Story } from '@salterio/core/contracts/stories';
import { MAX_STRIP_STORIES } from '@salterio/core/rules/stories';
import { randomUUID } from 'expo-crypto';

import { discardLocalMedia, type LocalMedia } from '@/features/media/pick-media';
import { sendAttached, type Attachment } from '@/features/wall/attachment';
import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

import { sendStory } from './stories-api';

type State = { draft: (Attachment & { id: string }) | null; seenIds: string[] };

const useStore = rememberedStore<State>('stories', { draft: null, seenIds: [] });

export const useStoryDraft = () => useStore((state) => state.draft?.local);
export const useSeenIds = () => useStore((state) => state.seenIds);

export const storyActions = {
  countDrafts: () => (useStore.getState().draft ? 1 : 0),

  markSeen({ id }: Story) {
    const { seenIds } = useStore.getState();
    if (!seenIds.includes(id))
      useStore.setState({ seenIds: [id, ...seenIds].slice(0, MAX_STRIP_STORIES) });
  },

  setDraft(local: LocalMedia | null) {
    const { draft } = useStore.getState();
    useStore.setState({ draft: local && { id: randomUUID(), local } });
    if (draft) void discardLocalMedia(draft.local);
  },

  async publish(onProgress: (share: number) => void) {
    const { draft } = useStore.getState();
    if (!draft) return;
    const isCurrent = () => useStore.getState().draft?.id === draft.id;
    await sendAttached(draft, {
      onProgress,
      onUploaded: (uploaded) =>
        isCurrent() && useStore.setState({ draft: { ...draft, ...uploaded } }),
      // It may have been discarded during a slow upload.
      send: async (mediaId) => isCurrent() && sendStory(draft.id, mediaId),
    });
    if (isCurrent()) storyActions.setDraft(null);
  },
};

sessionActions.onAccountChange((_, before) => {
  if (!before) return;
  storyActions.setDraft(null);
  useStore.setState({ seenIds: [] });
});
