import { openVersion } from '@salterio/server/features/bible/open-version';
import type { BibleSource } from '@salterio/server/features/bible/source';

/** One version that holds only `books`, and answers to any id. */
export const createSmallBible = (books): BibleSource => ({
  versions: async () => [
    { id: 'small', label: 'MINI', name: 'Small', language: 'es', credit: '', revision: '1' },
  ],
  open: async () => openVersion({ format: 1, books }),
});
