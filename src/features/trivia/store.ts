import type { Difficulty } from '@salterio/core/contracts/trivia';

import { rememberedStore } from '@/lib/storage/remembered';

type State = {
  difficulty: Difficulty;
  /** The ids of the questions of past solo games. */ asked: string[];
};

const useStore = rememberedStore<State>('trivia', { difficulty: 'easy', asked: [] });

export const useDifficulty = () => useStore((state) => state.difficulty);

export const triviaActions = {
  asked: () => useStore.getState().asked,
  change: (changes: Partial<State>) => void useStore.setState(changes),
};
