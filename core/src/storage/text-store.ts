/** A place on the device that keeps text by name. A write is whole or does not happen. */
export type TextStore = {
  keys: () => Promise<string[]>;
  read: (key: string) => Promise<string | null>;
  write: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

export type DocumentStore = ReturnType<typeof documentStore>;

/** Keeps JSON values that carry the version of their format. */
export function documentStore(store: TextStore, format: number) {
  return {
    keys: store.keys,
    remove: store.remove,
    write: (key: string, data: unknown) => store.write(key, JSON.stringify({ format, data })),
    /** Null for a document that is missing, damaged or in another format. */
    async read<Data>(key: string): Promise<Data | null> {
      const text = await store.read(key);
      if (text === null) return null;
      try {
        const stored = JSON.parse(text) as { format: number; data: Data };
        return stored.format === format ? stored.data : null;
      } catch {
        return null;
      }
    },
  };
}
