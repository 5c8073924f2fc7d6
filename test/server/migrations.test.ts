import { openDatabase } from '@salterio/server/db/connect';
import { administer } from '@salterio/server/db/create';
import { migrateDatabase } from '@salterio/server/db/migrate';
import { users } from '@salterio/server/features/accounts/tables';
import { MIGRATIONS_DIR } from '@salterio/server/paths';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { createScratchFolder } from '../support/command';
import { createScratchDatabase } from '../support/database';

/** A database as a version with only the first `count` migrations left it. */
async function databaseAt(count: number) {
  const [database, folder] = [await createScratchDatabase(), await createScratchFolder()];
  const opened = await openDatabase(database.url, () => {});
  onTestFinished(async () => {
    await opened.pool.end();
    await Promise.all([database.drop(), folder.remove()]);
  });
  await cp(MIGRATIONS_DIR, folder.path, { recursive: true });
  const path = join(folder.path, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
  await migrate(drizzle(opened.pool), { migrationsFolder: folder.path });
  return opened;
}

test('names stored before they were indexed can be searched', async () => {
  const { db, pool } = await databaseAt(2);
  await pool.query(`insert into users (auth_subject, invite_code, display_name)
    values ('ines@example.test', 'A', 'Inês Núñez')`);
  await migrateDatabase(pool);
  expect(await db.select().from(users)).toMatchObject([{ foldedName: ' ines nunez' }]);
});

test('a database that is not UTF-8 is named before anything is written to it', async () => {
  const database = await createScratchDatabase();
  await database.drop();
  await administer(
    database.url,
    `create database ${database.name} template template0 encoding 'SQL_ASCII' locale 'C'`,
  );
  const { pool } = await openDatabase(database.url, () => {});
  onTestFinished(() => pool.end().then(database.drop));
  await expect(migrateDatabase(pool)).rejects.toThrow(/DATABASE_URL is SQL_ASCII/);
});
