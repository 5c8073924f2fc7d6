import { closeAccount } from '@salterio/server/features/accounts/deletion';
import { users } from '@salterio/server/features/accounts/tables';
import { isNotNull } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { arrangeCase, loadAccessTable } from '../support/access';
import { storedFiles } from '../support/media';
import { startTestServer } from '../support/server';
import { storedRows, tableNames } from '../support/stored-rows';

const { cases, lastingTables } = await loadAccessTable();
const server = await startTestServer();
afterAll(() => server.stop());

const ERASING = { timeout: 90_000, interval: 250 };
const SWEEPING = { timeout: 15_000, interval: 250 };

/** The tables whose rows PostgreSQL deletes with a user, directly or through other tables. */
async function cascadingTables() {
  const { rows } = await server.context.pool.query(`
    with recursive reached(id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join reached on confrelid = id where confdeltype = 'c'
    )
    select relname from reached join pg_class on oid = id`);
  return rows.map(({ relname }) => relname);
}

async function deleteAccounts(accounts) {
  for (const { id } of accounts) await closeAccount(server.context, id);
  await expect.poll(() => server.db.$count(users, isNotNull(users.deletedAt)), ERASING).toBe(0);
}

test('nothing stays of users who used every route', { timeout: 240_000 }, async () => {
  const owners = [];
  for (const [route, routeCase] of cases) {
    const { owner, other, sendAs } = await arrangeCase(server, route, routeCase);
    await sendAs(other);
    await sendAs(owner);
    owners.push(owner.user);
  }

  const filled = (await storedRows(server)).map(({ table }) => table);
  const covered = new Set([...filled, ...(await cascadingTables()), ...lastingTables]);
  expect
    .soft(
      (await tableNames(server)).filter((table) => !covered.has(table)),
      'tables that do not cascade from users, that no case fills and that no lastingTables names',
    )
    .toEqual([]);

  await deleteAccounts(owners);
  const traces = owners.flatMap(({ id, authSubject, displayName }) => [
    id,
    authSubject,
    displayName,
  ]);
  expect.soft(await storedRows(server, traces), 'rows that name a deleted user').toEqual([]);

  await deleteAccounts(await server.db.select().from(users));
  const left = (await storedRows(server)).filter(({ table }) => !lastingTables.includes(table));
  expect.soft(left, 'rows that outlive every user').toEqual([]);
  await expect.poll(() => storedFiles(server), SWEEPING).toEqual([]);
});

test('lastingTables names only tables that exist', async () => {
  expect(await tableNames(server)).toEqual(expect.arrayContaining(lastingTables));
});
