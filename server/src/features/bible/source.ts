import type { BibleText, BibleVersion } from '@salterio/core/contracts/bible';
import { eq, getTableColumns } from 'drizzle-orm';

import { readBundledText, readBundledVersions } from './bundled';
import { openVersion, type OpenVersion } from './open-version';
import { unpackText } from './packed-text';
import { bibleVersions } from './tables';
import type { Db } from '../../db/connect';
import { CONTENT_DIR } from '../../paths';
import { found } from '../../refusal';

export type BibleSource = {
  versions: (db: Db) => Promise<BibleVersion[]>;
  /** Refuses an unknown version with a 404. */
  open: (db: Db, id: string) => Promise<OpenVersion>;
};

const { packed, ...versionColumns } = getTableColumns(bibleVersions);

/** The bundled versions from their files and the imported ones from PostgreSQL, each read once. */
export function createBibleSource(): BibleSource {
  const opened = new Map<string, { revision: string; version: Promise<OpenVersion> }>();
  let bundled: BibleVersion[] | undefined;
  const bundledVersions = async () => (bundled ??= await readBundledVersions(CONTENT_DIR));

  function openOnce({ id, revision }: BibleVersion, read: () => Promise<BibleText>) {
    const known = opened.get(id);
    if (known?.revision === revision) return known.version;
    const version = read().then(openVersion);
    opened.set(id, { revision, version });
    version.catch(() => opened.delete(id));
    return version;
  }

  return {
    versions: async (db) => [
      ...(await bundledVersions()),
      ...(await db.select(versionColumns).from(bibleVersions).orderBy(bibleVersions.name)),
    ],
    async open(db, id) {
      const own = (await bundledVersions()).find((version) => version.id === id);
      if (own) return openOnce(own, () => readBundledText(CONTENT_DIR, id));

      const hasId = eq(bibleVersions.id, id);
      const [imported] = await db.select(versionColumns).from(bibleVersions).where(hasId);
      if (!imported) opened.delete(id);
      return openOnce(found(imported), async () => {
        const [row] = await db.select({ packed }).from(bibleVersions).where(hasId);
        return unpackText(found(row).packed);
      });
    },
  };
}
