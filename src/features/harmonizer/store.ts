import { HARMONY_VOICES, type HarmonyVoice } from '@salterio/core/harmonizer/voices';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

import { keptTake } from './kept-take';
import type { Take } from './take';

type Takes = {
  /** Undefined until the device has been asked for the one that it kept. */
  take: Take | null | undefined;
  /** The last upload, for another try if the server fails on it. */
  sent: Take | null;
};

const useTakes = create<Takes>(() => ({ take: undefined, sent: null }));
const useChoices = rememberedStore('harmonizer', { voices: [...HARMONY_VOICES] });

function setTake(take: Take | null) {
  useTakes.setState({ take });
  // On a full device the take can still be heard and sent.
  (take ? keptTake.write(take) : keptTake.remove()).catch(console.warn);
}

// A guest's take lasts through signing in, but no account's reaches the next one.
sessionActions.onAccountChange((_, before) => {
  if (!before) return;
  setTake(null);
  useTakes.setState({ sent: null });
});

export const useTake = () => useTakes((state) => state.take);
export const useChosenVoices = () => useChoices((state) => state.voices);

export const takeActions = {
  async restore() {
    const kept = await keptTake.read().catch(() => null);
    if (useTakes.getState().take === undefined) useTakes.setState({ take: kept });
  },
  countDrafts: () => (useTakes.getState().take ? 1 : 0),
  hold: (take: Omit<Take, 'id'>) => setTake({ ...take, id: randomUUID() }),
  discard: () => setTake(null),
  markSent(sent: Take) {
    // During a slow upload it may have been replaced, or its account signed out.
    if (useTakes.getState().take?.id !== sent.id) return;
    setTake(null);
    useTakes.setState({ sent });
  },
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
