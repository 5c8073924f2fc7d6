import { lyricLines } from '@salterio/core/chart/lyrics';
import { readChartFile } from '@salterio/core/chart/read-file';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { openDownloads } from '@salterio/core/library/downloads';
import { zipSongs } from '@salterio/core/library/export-zip';
import { createLyricsIndex } from '@salterio/core/library/lyrics-index';
import { createOfflineSearch } from '@salterio/core/library/offline-search';
import { checkOwnSong } from '@salterio/core/library/own-song';
import { printedHtml } from '@salterio/core/library/print';
import {
  blankDraft,
  chartOfDraft,
  draftOf,
  withDetails,
  withFormat,
  withText,
} from '@salterio/core/library/song-draft';
import { describe, expect, test } from 'vitest';

import { catalog } from '../content/catalog';
import { createMemoryStore } from '../fakes/text-store';
import { catalogSong } from '../support/library';

const saved = (draft) => checkOwnSong(chartOfDraft(draft));

describe('the editor', () => {
  test('saves every catalog song as it opened it, in either format', () => {
    for (const { chart, file } of catalog) {
      const asText = draftOf(chart);
      for (const draft of [asText, withFormat(asText, 'chordPro')]) {
        expect(saved(draft), file).toEqual(checkOwnSong(chart));
      }
    }
  });

  test('takes a heading from a pasted chart, and none from a typed one', () => {
    const text = 'Luz del alba\nCoro Betel\n\nG      C\nVengo a tu mesa';
    const pasted = withText(withFormat(withDetails(blankDraft(), { title: '' }), 'chordPro'), text);
    expect(pasted.format).toBe('text');
    expect(saved(pasted).fields).toMatchObject({ title: 'Luz del alba', artist: 'Coro Betel' });

    const typed = withText(withText(blankDraft(), 'L'), text);
    expect(lyricLines(chartOfDraft(typed))[0]).toBe('Luz del alba');
    expect(saved(typed).problem).toBe('untitled');
  });

  test("keeps a song's key through a change of chords, until the text states another", () => {
    const opened = draftOf(parseChordPro('{title: Alba}\n{key: G}\n[G]Vengo'));
    expect(saved(withText(opened, '[Em]Vengo')).fields.originalKey).toBe('G');
    expect(saved(withText(opened, 'Tono: A\n\n[A]Vengo')).fields.originalKey).toBe('A');
  });

  test('stores shapes under a capo as the chords that sound', () => {
    const pasted = withText(blankDraft(), '{title: Alba}\n{capo: 2}\n[G]Vengo [C]a tu [D]me[G]sa');
    expect(saved(pasted).fields.originalKey).toBe('A');
    expect(saved(withFormat(pasted, 'text'))).toEqual(saved(pasted));
  });

  test.each(['<song><lyrics>roto', '{t: Una}\n[G]Uno\n{t: Otra}\n[C]Dos'])(
    'keeps %j through a change of format',
    (text) => {
      expect(withFormat(withText(blankDraft(), text), 'text').text).toBe(text);
    },
  );
});

test('an export imports unchanged, whatever the titles', () => {
  const titles = ['../../fuera', 'CON', 'Igual', 'igual', '???', '.oculta'];
  const charts = [
    ...catalog.map(({ chart }) => chart),
    ...titles.map((title) => ({ ...catalog[0].chart, title })),
  ];
  const songs = charts.map((chart) => checkOwnSong(chart).fields);
  const zip = zipSongs(songs.map((song) => ({ ...song, updatedAt: '2027-01-01T00:00:00Z' })));
  const readings = readChartFile('mias.zip', zip);
  expect(readings.map(({ charts: [chart] }) => checkOwnSong(chart).fields)).toEqual(songs);
  expect(readings.filter(({ file }) => file.split('/').length > 2)).toEqual([]);
});

test("a printed setlist shows users' markup as text", () => {
  const markup = '<img src=x>';
  const chart = {
    ...parseChordPro(`{c: ${markup}}\n[G]Canto ${markup}`),
    title: markup,
    artist: markup,
  };
  const html = printedHtml({
    title: markup,
    language: 'es',
    coverLine: markup,
    songs: [{ chart, notes: [markup] }],
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&#60;img src=x&#62;</h1>');
});

describe('songs on the device', () => {
  const alba = catalogSong('Canción del alba', {
    lyrics: 'Temprano yo te busco con todo el corazón',
  });
  const aguas = catalogSong('Águas calmas', {
    lyrics: 'Junto às águas eu descanso',
    language: 'pt',
    originalKey: 'Bb',
    bpm: 60,
  });

  async function openPhone(onServer, disk = createMemoryStore()) {
    const songs = async (ids) => onServer.filter(({ id }) => ids.includes(id));
    const downloads = await openDownloads(disk, { songs, versions: songs }, () => {});
    await downloads.downloadMissing(new Set([alba.id, aguas.id]));
    const index = createLyricsIndex(disk, async (id) => (await downloads.read(id))?.chordPro);
    async function titles(query) {
      const found = await createOfflineSearch(
        downloads.list(),
        index,
      )({ mode: 'title', q: '', ...query });
      return found.map(({ title }) => title);
    }
    return { disk, downloads, titles };
  }

  test.each([
    [{}, [aguas, alba]],
    [{ q: 'ALBA cancion' }, [alba]],
    [{ mode: 'lyrics', q: 'yo te buzco con todo' }, [alba]],
    [{ mode: 'lyrics', q: 'temprano yo te llamo con todo' }, [alba]],
    [{ mode: 'lyrics', q: 'palabras que nadie canta' }, []],
    [{ language: 'pt' }, [aguas]],
    [{ key: 'A#', bpmMax: 70, lyrics: 'descanso' }, [aguas]],
    [{ title: 'alba', lyrics: 'descanso' }, []],
  ])('answer the search %j', async (query, expected) => {
    const { titles } = await openPhone([alba, aguas]);
    expect(await titles(query)).toEqual(expected.map(({ title }) => title));
  });

  test('follow a correction, and go when they are withdrawn', async () => {
    const { disk, titles: before } = await openPhone([alba, aguas]);
    expect(await before({ lyrics: 'de noche' })).toEqual([]);
    const corrected = catalogSong(alba.title, {
      id: alba.id,
      lyrics: 'De noche te busco',
      updatedAt: '2027-02-01T00:00:00.000Z',
    });
    const { downloads, titles } = await openPhone([corrected], disk);
    expect(await downloads.refresh()).toEqual([aguas.id]);
    expect(await titles({ lyrics: 'de noche' })).toEqual([alba.title]);
    expect(await downloads.read(aguas.id)).toBeNull();
  });

  test('are downloaded again when their file is damaged', async () => {
    const { disk, downloads } = await openPhone([alba]);
    await disk.write(`song.${alba.id}`, '{"format":1,"da');
    expect(await downloads.read(alba.id)).toBeNull();
    await downloads.downloadMissing(new Set([alba.id]));
    expect(await downloads.read(alba.id)).toEqual(alba);
  });
});
