import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { readBundledVersions } from './bundled';
import { nameVersion, type NewVersion } from './import/naming';
import { readBibleFile } from './import/read-file';
import { describeBibleFile } from './import/report';
import { packText } from './packed-text';
import { createBibleSource } from './source';
import { bibleVersions } from './tables';
import type { Db } from '../../db/connect';
import { CONTENT_DIR } from '../../paths';
import { SetupError } from '../../setup-error';

/** Adds a version, or replaces the imported one with the same id. Returns the lines to print. */
export async function importBible(db: Db, path: string, chosen: Partial<NewVersion> = {}) {
  const file = await readBibleFile(path);
  const version = nameVersion(path, file.details, chosen);
  if ((await readBundledVersions(CONTENT_DIR)).some(({ id }) => id === version.id)) {
    throw new SetupError(`"${version.id}" is a bundled version; choose another with --id`);
  }
  const row = { ...version, ...(await packText(file.text)) };
  await db
    .insert(bibleVersions)
    .values(row)
    .onConflictDoUpdate({ target: bibleVersions.id, set: row });
  return [
    `Imported ${version.id}: ${version.name} (${version.label}, ${version.language})`,
    ...describeBibleFile(file),
    ...(version.credit ? [] : ['It has no credit. If its licence asks for one, give --credit.']),
  ];
}

export function addBibleCommands(program: Command, connect: () => Promise<Db>): void {
  const bible = program.command('bible').description('Manage Bible versions');

  bible
    .command('import')
    .description('Add a version from a USFX, OSIS or Zefania file, plain or gzipped')
    .argument('<file>')
    .option('--id <id>', "lower-case letters, digits and hyphens (default: the file's name)")
    .option('--label <label>', 'the short name shown beside the text')
    .option('--name <name>', 'the full name')
    .option('--language <tag>', 'such as es or pt')
    .option('--credit <text>', 'the licence and attribution shown under each chapter')
    .action(async (file: string, chosen: Partial<NewVersion>) => {
      console.log((await importBible(await connect(), file, chosen)).join('\n'));
    });

  bible
    .command('list')
    .description('List the versions')
    .action(async () => {
      const versions = await createBibleSource().versions(await connect());
      console.table(versions, ['id', 'label', 'name', 'language']);
    });

  bible
    .command('remove')
    .description('Remove an imported version')
    .argument('<id>')
    .action(async (id: string) => {
      const db = await connect();
      const { rowCount } = await db.delete(bibleVersions).where(eq(bibleVersions.id, id));
      if (!rowCount) throw new SetupError(`No imported version has the id "${id}"`);
      console.log(`Removed ${id}`);
    });
}
