import { HARMONY_VOICES, type HarmonyVoice } from '@salterio/core/harmonizer/voices';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

import type { AudioFile } from './tracks';

/** A melody that was recorded or picked. It stays in memory until the user confirms its upload. */
export type Take = {
  /** Becomes the clip's id. */
  id: string;
  title: string;
  files: readonly [AudioFile];
  /** The level meter's readings. A picked file has none. */
  levels: readonly number[];
};

/** `sent` is the last upload, for another try if the server fails on it. */
type Takes = { take: Take | null; sent: Take | null };

const useTakes = create<Takes>(() => ({ take: null, sent: null }));
const useChoices = rememberedStore('harmonizer', { voices: [...HARMONY_VOICES] });

// A guest's take lasts through signing in, but no account's reaches the next one.
sessionActions.onAccountChange((_, before) => {
  if (before) useTakes.setState({ take: null, sent: null });
});

export const useTake = () => useTakes((state) => state.take);
export const useChosenVoices = () => useChoices((state) => state.voices);

export const takeActions = {
  hold: (take: Omit<Take, 'id'>) => useTakes.setState({ take: { ...take, id: randomUUID() } }),
  discard: () => useTakes.setState({ take: null }),
  markSent: (sent: Take) => useTakes.setState({ take: null, sent }),
  bringBack(clipId: string) {
    const { sent } = useTakes.getState();
    if (sent?.id === clipId) takeActions.hold(sent);
  },
  toggleVoice(toggled: HarmonyVoice) {
    useChoices.setState(({ voices }) => ({
      voices: HARMONY_VOICES.filter((voice) => voices.includes(voice) !== (voice === toggled)),
    }));
  },
};
