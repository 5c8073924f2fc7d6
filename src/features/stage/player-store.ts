import type { SetlistItem } from '@salterio/core/contracts/setlists';
import type { Notation } from '@salterio/core/music/notation';
import { MAX_REMEMBERED_CAPOS } from '@salterio/core/rules/stage';
import { usualReading, type Reading } from '@salterio/core/stage/reading';

import { useAccount } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';

type Choices = {
  /** Null follows the instrument in the player's profile. */
  reading: Reading | null;
  notation: Notation;
  lyricsOnly: boolean;
  wholeChart: boolean;
  fontSize: number;
};

/** How this player reads Stage. None of it is shared with the band. */
export type PlayerSetup = Choices & { reading: Reading; capo: number };

const useStore = rememberedStore<{ choices: Choices; capos: Record<string, number> }>('player', {
  choices: {
    reading: null,
    notation: 'letters',
    lyricsOnly: false,
    wholeChart: false,
    fontSize: 22,
  },
  capos: {},
});

export function usePlayerSetup(item: SetlistItem | undefined): PlayerSetup {
  const choices = useStore((state) => state.choices);
  const ownCapo = useStore((state) => item && state.capos[item.id]);
  const instrument = useAccount()?.instrument;
  return {
    ...choices,
    reading: choices.reading ?? usualReading(instrument),
    capo: ownCapo ?? item?.capo ?? 0,
  };
}

export const playerChoices = {
  change: (changes: Partial<Choices>) =>
    void useStore.setState(({ choices }) => ({ choices: { ...choices, ...changes } })),

  /** Choosing the item's own capo goes back to following it. */
  setCapo: (item: SetlistItem, capo: number) =>
    void useStore.setState(({ capos }) => {
      const others = Object.entries(capos).filter(([id]) => id !== item.id);
      if (capo !== item.capo) others.push([item.id, capo]);
      return { capos: Object.fromEntries(others.slice(-MAX_REMEMBERED_CAPOS)) };
    }),
};
