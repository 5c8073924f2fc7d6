import { createStore, del, get, set } from 'idb-keyval';

import type { KeptTake, Take } from './take';

const KEY = 'unsent';
const store = createStore('salterio-takes', 'takes');

export const keptTake: KeptTake = {
  read: async () => (await get<Take>(KEY, store)) ?? null,
  write: (take) => set(KEY, take, store),
  remove: () => del(KEY, store),
};
