import { songsUnder } from '@salterio/server/features/songs/chart-files';
import { importSongs } from '@salterio/server/features/songs/import';
import { readSongs } from '@salterio/server/features/songs/store';
import { songs } from '@salterio/server/features/songs/tables';
import { strToU8, zipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(async () => void (await server.db.delete(songs)));

const chart = (title, words, chord = 'G') => `{title: ${title}}\n[${chord}]${words}\n`;

async function folderOf(files) {
  const folder = await mkdtemp(join(tmpdir(), 'salterio-import-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  return folder;
}

const load = async (files, bundled = false) =>
  importSongs(server.db, [songsUnder(await folderOf(files))], { bundled, onFault: expect.fail });
const stored = () => readSongs(server.db, undefined);

test('the command loads what it can, names each bad file, and changes nothing again', async () => {
  const folder = await folderOf({
    'uno.cho': chart('Uno', 'canto al alba'),
    'más.zip': zipSync({ 'dos.cho': strToU8(chart('Dos', 'canto de noche')) }),
    'foto.png': Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 1, 2, 3]),
    'largo.txt': 'la '.repeat(80_000),
    'enorme.zip': Buffer.alloc(21 * 1024 * 1024),
  });
  const run = () =>
    promisify(execFile)(
      'npm',
      ['run', '-s', 'admin', '--', 'songs', 'import', folder, 'nada.cho'],
      {
        env: { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL },
      },
    ).catch((failure) => failure);

  const first = await run();
  expect(first).toMatchObject({ code: 1, stdout: '2 added, 0 updated, 0 unchanged, 4 refused\n' });
  expect(first.stderr).toMatch(
    /enorme.zip: The zip is larger[^]*foto.png: .*binary[^]*largo.txt: .*200 KB[^]*nada.cho: It does not exist/,
  );
  const before = await stored();
  expect((await run()).stdout).toBe('0 added, 0 updated, 2 unchanged, 4 refused\n');
  expect(await stored()).toEqual(before);
});

test('a corrected chart keeps its id', async () => {
  await load({ 'a.cho': chart('Uno', 'canto con el alba') });
  const [{ id }] = await stored();
  await load({ 'renamed.cho': chart('Uno', 'canto con el alba clara', 'D') });
  expect(await stored()).toMatchObject([{ id, originalKey: 'D' }]);
});

test('neither another song of the same name nor a second arrangement replaces one', async () => {
  const both = {
    'a.cho': chart('Gloria', 'canto con el alba'),
    'b.cho': chart('Gloria', 'canto con el alba', 'D'),
  };
  expect(await load(both)).toMatchObject({ added: 2 });
  expect(await load({ 'c.cho': chart('Gloria', 'los montes y las olas') })).toMatchObject({
    added: 1,
  });
  expect(await load(both)).toMatchObject({ unchanged: 2 });
});

test("bundled content and an operator's arrangement leave each other alone", async () => {
  await load({ 'a.cho': chart('Gloria', 'canto con el alba') }, true);
  await load({ 'a.cho': chart('Gloria', 'canto con el alba', 'D') });
  await load({ 'a.cho': chart('Gloria', 'canto con el alba', 'A') }, true);
  expect((await stored()).map(({ originalKey }) => originalKey).sort()).toEqual(['A', 'D']);
});
