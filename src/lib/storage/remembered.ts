import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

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

/** A store of small JSON values that outlive the app. A new shape needs a version and `migrate`. */
export function rememberedStore<State extends object>(
  name: string,
  initial: State,
  format: Pick<PersistOptions<State>, 'version' | 'migrate'> = { version: 1 },
) {
  const store = create<State>()(
    persist(() => initial, {
      ...format,
      name: PREFIX + name,
      storage: createJSONStorage(() => storage),
    }),
  );
  rereads.push(store.persist.rehydrate);
  return store;
}

export async function loadRemembered(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, text] of await AsyncStorage.multiGet(keys)) texts.set(key, text);
  for (const reread of rereads) reread();
}
