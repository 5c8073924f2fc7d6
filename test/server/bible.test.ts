import { bibleCalls } from '@salterio/core/contracts/bible';
import { importBible } from '@salterio/server/features/bible/admin';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../support/server';

const server = await startTestServer();
const folder = await mkdtemp(join(tmpdir(), 'salterio-bible-'));
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const { call } = server.anonymous;
const read = (version, book, chapter) =>
  call(bibleCalls.chapter, { params: { version, book, chapter } });
const search = (q, more = {}, version = 'rv1909a') =>
  call(bibleCalls.search, { params: { version }, query: { q, ...more } });

test('serves a chapter and a book to anyone', async () => {
  expect((await read('rv1909a', 'John', 3)).verses[15]).toContain('ha dado a su Hijo');
  expect((await read('rv1909', 'John', 3)).verses[15]).toContain('ha dado á su Hijo');
  expect((await read('web', 'Ps', 23)).title).toBe('A Psalm by David.');
  const { chapters } = await call(bibleCalls.book, { params: { version: 'web', book: 'Ruth' } });
  expect(chapters).toHaveLength(4);
});

test('refuses what does not exist', async () => {
  await expect(read('nvi', 'John', 3)).rejects.toMatchObject({ status: 404 });
  await expect(read('web', 'John', 22)).rejects.toMatchObject({ status: 404 });
  await expect(read('web', 'Tob', 1)).rejects.toMatchObject({ status: 400 });
  await expect(search('a'.repeat(201))).rejects.toMatchObject({ status: 400 });
});

describe('word search', () => {
  test('ignores accents, case and punctuation', async () => {
    const { items, approximate } = await search('¡JEHOVA es mi pastor!');
    expect(items[0]).toMatchObject({ book: 'Ps', chapter: 23, verse: 1 });
    expect(approximate).toBe(false);
  });

  test('puts the phrase before verses that only hold its words', async () => {
    const { items, total } = await search('Dios es amor');
    expect(items.slice(0, 2)).toMatchObject([
      { book: '1John', verse: 8 },
      { book: '1John', verse: 16 },
    ]);
    expect(total).toBeGreaterThan(2);
  });

  test('completes a half-typed word, but not a whole one', async () => {
    expect((await search('nabucodon')).items[0].text).toContain('Nabucodonosor');
    for (const { text } of (await search('amor')).items) expect(text).toMatch(/\bamor\b/i);
  });

  test('finds a verse that is remembered in other words', async () => {
    const { items, approximate } = await search('todo lo puedo en Jesús que me fortalece');
    expect(items[0]).toMatchObject({ book: 'Phil', chapter: 4, verse: 13 });
    expect(approximate).toBe(true);
  });

  test('pages through every hit once, within a testament', async () => {
    const hits = [];
    let page;
    do {
      page = await search('gracia', { testament: 'new', cursor: page?.next });
      hits.push(...page.items.map(({ book, chapter, verse }) => `${book}.${chapter}.${verse}`));
    } while (page.next);
    expect(hits[0]).toMatch(/^Matt/);
    expect(hits.length).toBeGreaterThan(100);
    expect(new Set(hits).size).toBe(page.total);
  });

  test.each(['', '%_\\', 'xyzzy', '__proto__'])('finds nothing for "%s"', async (q) => {
    expect(await search(q)).toEqual({ items: [], next: null, total: 0, approximate: false });
  });
});

describe('importing', () => {
  const xmlWith = (words, declaration = '') =>
    `${declaration}<usfx><languageCode>por</languageCode><book id="JHN"><c id="1"/><v id="1"/>${words}</book></usfx>`;

  async function importBytes(name, bytes, chosen) {
    await writeFile(join(folder, name), bytes);
    return importBible(server.db, join(folder, name), chosen);
  }

  test('a running server lists, reads and searches a new version, and then its replacement', async () => {
    await importBytes('por-teste.usfx.xml.gz', gzipSync(xmlWith('No princípio')), {
      credit: 'CC0',
    });
    expect((await call(bibleCalls.versions)).versions.at(-1)).toMatchObject({
      id: 'por-teste',
      label: 'TESTE',
      language: 'pt',
      credit: 'CC0',
    });
    expect((await search('principio', {}, 'por-teste')).total).toBe(1);
    expect(await read('por-teste', 'Gen', 1)).toEqual({ verses: [] });

    await importBytes('por-teste.xml', xmlWith('No começo'));
    expect((await search('comeco', {}, 'por-teste')).total).toBe(1);
  });

  test('a failed import leaves the version as it was', async () => {
    await importBytes('firme.xml', xmlWith('Antes'));
    const newer = xmlWith('Depois');
    await expect(importBytes('firme.xml', newer.slice(0, -3))).rejects.toThrow(/cut short/);
    await expect(importBytes('firme.xml.gz', gzipSync(newer).subarray(0, -9))).rejects.toThrow(
      /Cannot read/,
    );
    await expect(importBible(server.db, join(folder, 'gone', 'firme.xml.gz'))).rejects.toThrow(
      /Cannot read/,
    );
    expect(await read('firme', 'John', 1)).toEqual({ verses: ['Antes'] });
  });

  test.each([
    ['utf16', Buffer.from(`\ufeff${xmlWith('coração')}`, 'utf16le')],
    [
      'latin1',
      Buffer.from(xmlWith('coração', '<?xml version="1.0" encoding="ISO-8859-1"?>'), 'latin1'),
    ],
  ])('reads %s', async (id, bytes) => {
    await importBytes(`${id}.xml`, bytes);
    expect(await read(id, 'John', 1)).toEqual({ verses: ['coração'] });
  });

  test('refuses a bundled id and an ill-formed one', async () => {
    await expect(importBytes('web.xml', xmlWith('a'))).rejects.toThrow(/bundled/);
    await expect(importBytes('a.xml', xmlWith('a'), { id: 'A b' })).rejects.toThrow(/options/);
  });
});
