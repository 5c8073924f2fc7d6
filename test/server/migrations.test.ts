import { openDatabase } from '@salterio/server/db/connect';
import { administer } from '@salterio/server/db/create';
import { migrateDatabase } from '@salterio/server/db/migrate';
import { users } from '@salterio/server/features/accounts/tables';
import { searchPeople } from '@salterio/server/features/people/listing';
import { MIGRATIONS_DIR } from '@salterio/server/paths';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { createScratchFolder } from '../support/command';
import { createScratchDatabase } from '../support/database';

/** A new database's address, for a user who owns it and is no superuser. */
async function ordinaryOwnersDatabase() {
  const { url, name, drop } = await createScratchDatabase();
  const { pool } = await openDatabase(url, () => {});
  const isSuperuser = (await pool.query('show is_superuser')).rows[0].is_superuser === 'on';
  await pool.end();
  onTestFinished(async () => {
    await drop();
    if (isSuperuser) await administer(url, `drop role ${name}`);
  });
  if (!isSuperuser) return url;
  await administer(url, `create role ${name}; alter database ${name} owner to ${name}`);
  const ownersUrl = new URL(url);
  ownersUrl.searchParams.set('options', `--role=${name}`);
  return ownersUrl.href;
}

/** A database as a version with only the first `count` migrations left it. */
async function databaseAt(count: number) {
  const folder = await createScratchFolder();
  const opened = await openDatabase(await ordinaryOwnersDatabase(), () => {});
  onTestFinished(() => opened.pool.end().then(folder.remove));
  await cp(MIGRATIONS_DIR, folder.path, { recursive: true });
  const path = join(folder.path, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
  await migrate(drizzle(opened.pool), { migrationsFolder: folder.path });
  return opened;
}

test('the first schema upgrades whole under an ordinary owner, and its names can be searched', async () => {
  const { db, pool } = await databaseAt(2);
  expect((await pool.query('show is_superuser')).rows).toEqual([{ is_superuser: 'off' }]);
  await pool.query(`
    insert into users (auth_subject, invite_code, display_name, deleted_at) values
      ('ines@example.test', 'A', 'Inês Núñez', null),
      ('new@example.test', 'B', '', null),
      ('', 'C', '🎸', now());
    insert into sessions (user_id, token_hash) select id, invite_code from users;
    insert into setlists (owner_id, name, date, context, updated_at)
      select id, 'Domingo', current_date, 'conference', now() from users;
    insert into setlist_members (setlist_id, user_id, role) select id, owner_id, 'owner' from setlists;
    insert into setlist_items (setlist_id, song_id, title, position, key, capo, section_order, note, updated_at)
      select id, gen_random_uuid(), 'Luz', 'a0', 'G', 2, '{}', 'Suave', now() from setlists`);
  const tables = ['users', 'sessions', 'setlists', 'setlist_members', 'setlist_items'];
  const scans = tables.map((table) => `select to_jsonb(t) - 'folded_name' as row from ${table} t`);
  const stored = async () => (await pool.query(`${scans.join(' union all ')} order by 1`)).rows;
  const before = await stored();

  await migrateDatabase(pool);
  expect(before).toHaveLength(15);
  expect(await stored()).toEqual(before);
  const [, viewer] = await db.select().from(users).orderBy(users.inviteCode);
  expect(await searchPeople(db, viewer, 'nunez INE')).toMatchObject({
    people: [{ displayName: 'Inês Núñez' }],
  });
  // Drizzle skips a migration that is dated before the last one applied.
  const applied = await pool.query('select from drizzle.__drizzle_migrations');
  const files = (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith('.sql'));
  expect(applied.rowCount).toBe(files.length);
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
