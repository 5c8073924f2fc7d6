import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from '@salterio/core/storage/text-store';

import { services } from '@/lib/services';

export type AccountStorage = ReturnType<typeof accountStorage>;

/** Everything that the device keeps for one account lies under that account's id. */
export function accountStorage(accountId: string) {
  const { files } = services();
  const root = `accounts/${accountId}`;
  const prefix = `salterio.changes.${accountId}.`;
  const queueKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const queue: TextStore = {
    keys: async () => (await queueKeys()).map((key) => key.slice(prefix.length)),
    read: (key) => AsyncStorage.getItem(prefix + key),
    write: (key, text) => AsyncStorage.setItem(prefix + key, text),
    remove: (key) => AsyncStorage.removeItem(prefix + key),
  };

  return {
    queue,
    folder: (name: string): TextStore => ({
      keys: () => files.list(`${root}/${name}`),
      read: (key) => files.read(`${root}/${name}/${key}`),
      write: (key, text) => files.write(`${root}/${name}/${key}`, text),
      remove: (key) => files.remove(`${root}/${name}/${key}`),
    }),
    async erase() {
      await Promise.all((await queueKeys()).map((key) => AsyncStorage.removeItem(key)));
      await files.removeFolder(root);
    },
  };
}
