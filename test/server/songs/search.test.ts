import { songCalls } from '@salterio/core/contracts/songs';
import { storeSongs } from '@salterio/server/features/songs/store';
import { afterAll, expect, test } from 'vitest';

import { catalogSong } from '../../support/library';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

await storeSongs(server.db, [
  catalogSong('Señor del río', {
    artist: 'Coro Ñandú',
    bpm: 72,
    originalKey: 'F#m',
    themes: ['Adoración'],
    lyrics: '¡Tú eres mi todo, Se[C]ñor!\nJunto al río cantaré tu miseri[D]cordia eterna',
  }),
  catalogSong('Canção da manhã', {
    language: 'pt',
    category: 'hymn',
    bpm: 120,
    lyrics: 'Meu coração desperta cedo para cantar',
  }),
  catalogSong('Al Señor del alba', { bpm: 130, lyrics: 'Todo mi canto eres tú' }),
  ...Array.from({ length: 65 }, () => catalogSong('Aleluya')),
]);

const titlesFor = async (query, client = server.anonymous) =>
  (await client.call(songCalls.search, { query })).items.map(({ title }) => title);

test.each([
  ['title', 'cancao da manha', ['Canção da manhã']],
  ['title', 'SENOR', ['Señor del río', 'Al Señor del alba']],
  ['title', 'río', ['Señor del río']],
  ['title', 'rio señ', ['Señor del río']],
  ['title', 'cancoa da manha', ['Canção da manhã']],
  ['title', 'hino da manhã', ['Canção da manhã']],
  ['title', 'misericordia', []],
  ['artist', 'nandu', ['Señor del río']],
  ['lyrics', 'tu eres mi todo', ['Señor del río']],
  ['lyrics', 'cantaré tu miseri', ['Señor del río']],
  ['lyrics', 'cantare tu misericrodia', ['Señor del río']],
  ['lyrics', 'junto al mar cantaré tu', ['Señor del río']],
  ['lyrics', 'junto al cantaré tu', ['Señor del río']],
  ['lyrics', 'junto al gran río cantaré', ['Señor del río']],
  ['lyrics', 'cantar coração', ['Canção da manhã']],
  ['lyrics', 'nada de esto se canta', []],
  ['lyrics', "%_' \\ (.*", []],
])('%s search for "%s"', async (mode, q, expected) => {
  expect(await titlesFor({ mode, q })).toEqual(expected);
});

test.each([
  ['rio cantare', 'Junto al río cantaré tu misericordia eterna'],
  ['señor junto al', '¡Tú eres mi todo, Señor! Junto al río cantaré tu misericordia eterna'],
])('a lyrics hit for "%s" carries its line', async (q, matchedLine) => {
  const { items } = await server.anonymous.call(songCalls.search, { query: { mode: 'lyrics', q } });
  expect(items).toMatchObject([{ matchedLine, originalKey: 'F#m', artist: 'Coro Ñandú' }]);
});

test('language and category filters are free', async () => {
  expect(await titlesFor({ language: 'pt' })).toEqual(['Canção da manhã']);
  expect(await titlesFor({ language: 'es', category: 'hymn' })).toEqual([]);
});

test('pages cover songs of one title once each', async () => {
  const ids = [];
  for (let cursor; cursor !== null;) {
    const page = await server.anonymous.call(songCalls.search, { query: { q: 'aleluya', cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  }
  expect([ids.length, new Set(ids).size]).toEqual([65, 65]);
});

test.each([
  [{ bpmMin: 60, bpmMax: 75 }],
  [{ theme: 'adoracion' }],
  [{ key: 'Solbm' }],
  [{ title: 'señor', lyrics: 'misericordia', artist: 'coro' }],
])('advanced search by %o is for paid plans', async (query) => {
  for (const unpaid of [server.anonymous, await server.signUp()]) {
    await expect(titlesFor(query, unpaid)).rejects.toMatchObject({ status: 402 });
  }
  for (const plan of ['pro', 'church']) {
    expect(await titlesFor(query, await server.signUp({ plan }))).toEqual(['Señor del río']);
  }
});

test('a shelf lists its theme for anyone', async () => {
  const { items } = await server.anonymous.call(songCalls.shelf, { params: { id: 'worship' } });
  expect(items).toMatchObject([{ title: 'Señor del río' }]);
});
