import { rememberedStore } from '@/lib/storage/remembered';

export type Settings = {
  sounds: boolean;
  music: boolean;
  /** Sanctuary's world moves only when the hero does. */
  calmMode: boolean;
};

const useStore = rememberedStore<Settings>('games.settings', {
  sounds: true,
  music: true,
  calmMode: false,
});

export const useGameSetting = (name: keyof Settings) => useStore((state) => state[name]);

export const gameSettings = {
  read: () => useStore.getState(),
  change: (changes: Partial<Settings>) => void useStore.setState(changes),
};
