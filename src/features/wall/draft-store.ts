import { formatPassage } from '@salterio/core/bible/passage';
import { loadReferenceReader } from '@salterio/core/bible/references';
import type { Language } from '@salterio/core/contracts/common';
import { mediaUrlOf } from '@salterio/core/contracts/media';
import type { NewPost, Post, PostSong, PostType } from '@salterio/core/contracts/wall';
import { randomUUID } from 'expo-crypto';

import { discardLocalMedia, type LocalMedia } from '@/features/media/pick-media';
import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

import { sendAttached, type Attachment } from './attachment';
import { refresh } from './cache';
import { wallApi } from './wall-api';

export type Draft = {
  /** Set at the first try and kept for all others, so that the server knows a repeat. */
  id: string | null;
  type: PostType;
  text: string;
  verseRef: string;
  song: PostSong | null;
  image: Attachment | null;
};

const BLANK: Draft = { id: null, type: 'life', text: '', verseRef: '', song: null, image: null };

const useStore = rememberedStore('post-draft', BLANK);
export const useDraft = () => useStore();

export const hasContent = ({ text, verseRef, song, image }: Draft) =>
  !!(text.trim() || verseRef || song || image);
export const useHasDraft = () => useStore(hasContent);

const isUnedited = (now: Draft, before: Draft) =>
  (['type', 'text', 'verseRef', 'song'] as const).every((field) => now[field] === before[field]) &&
  now.image?.local.name === before.image?.local.name;

const isSame = (post: Post, sent: NewPost) =>
  post.type === sent.type &&
  post.text === sent.text &&
  post.song?.id === sent.song?.id &&
  post.song?.key === sent.song?.key &&
  post.imageUrl === (sent.imageId ? mediaUrlOf(sent.imageId) : null);

/** The server writes a reference out, so the two are compared by the verses that they name. */
async function isSamePassage(post: Post, sent: NewPost, language: Language) {
  if (!post.verseRef || !sent.verseRef) return !post.verseRef && !sent.verseRef;
  const reader = await loadReferenceReader();
  const [stored, typed] = [post.verseRef, sent.verseRef].map((reference) => {
    const reading = reader.read(reference, language);
    return reading.kind === 'passage' ? formatPassage(reading.ranges, language) : reference;
  });
  return stored === typed;
}

export const draftActions = {
  countDrafts: () => Number(hasContent(useStore.getState())),
  change: (changes: Partial<Draft>) => void useStore.setState(changes),

  setImage(local: LocalMedia | null) {
    const { image } = useStore.getState();
    useStore.setState({ image: local && { local } });
    if (image) void discardLocalMedia(image.local);
  },

  clear() {
    draftActions.setImage(null);
    useStore.setState(BLANK);
  },

  /**
   * Resolves to false when the draft was edited while it was being sent, or after a try that only
   * seemed to fail. The edits then stay, as a new draft. Resolves to null, with nothing posted, when
   * it was edited or discarded during its photo's upload.
   */
  async publish(language: Language, onProgress: (share: number) => void) {
    const draft = useStore.getState();
    const { id: earlierId, type, text, verseRef, song, image } = draft;
    const id = earlierId ?? randomUUID();
    await useStore.setState({ id });

    async function send(imageId?: string) {
      if (!isUnedited(useStore.getState(), draft)) return null;
      const attached = type === 'arrangement' && song ? { id: song.id, key: song.key } : undefined;
      const sent = {
        id,
        type,
        text: text.trim(),
        verseRef: verseRef.trim() || undefined,
        imageId,
        song: attached,
      };
      const post = await wallApi.publish(sent);
      return !earlierId || (isSame(post, sent) && isSamePassage(post, sent, language));
    }
    const onUploaded = (uploaded: Attachment) => {
      if (useStore.getState().image?.local === uploaded.local)
        useStore.setState({ image: uploaded });
    };
    const asSent = await (image ? sendAttached(image, { onProgress, onUploaded, send }) : send());
    if (asSent === null) return null;
    const whole = asSent && isUnedited(useStore.getState(), draft);

    if (whole) draftActions.clear();
    else useStore.setState({ id: null });
    void refresh('posts', 'people');
    return whole;
  },
};

sessionActions.onAccountChange((_, before) => before && draftActions.clear());
