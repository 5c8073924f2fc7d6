import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { otherTabs } from '../other-tabs';

const PREFIX = 'salterio.remembered.';

// All remembered values are read once, behind the splash screen. A store made later starts from
// this copy at once, so no early write can replace what it has not read yet.
const texts = new Map<string, string | null>();
const rereads: (() => unknown)[] = [];

const storage = {
  getItem: (key: string) => texts.get(key) ?? null,
  setItem(key: string, text: string) {
    texts.set(key, text);
    return AsyncStorage.setItem(key, text);
  },
  removeItem(key: string) {
    texts.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

type Options<State> = Pick<PersistOptions<State>, 'version' | 'migrate'> & {
  /** Takes in what another browser tab stores, so that the next write here keeps it. */
  followsTabs?: boolean;
};

/** A store of small JSON values that outlive the app. A new shape needs a version and `migrate`. */
export function rememberedStore<State extends object>(
  name: string,
  initial: State,
  { version = 1, migrate, followsTabs = true }: Options<State> = {},
) {
  const key = PREFIX + name;
  const store = create<State>()(
    persist(() => initial, {
      version,
      migrate,
      name: key,
      storage: createJSONStorage(() => storage),
    }),
  );
  rereads.push(store.persist.rehydrate);
  if (followsTabs) {
    otherTabs.onStored(key, (text) => {
      texts.set(key, text);
      void store.persist.rehydrate();
    });
  }
  return store;
}

export async function loadRemembered(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, text] of await AsyncStorage.multiGet(keys)) texts.set(key, text);
  for (const reread of rereads) reread();
}
