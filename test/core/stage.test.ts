import { parseChordPro } from '@salterio/core/chart/read-text';
import { chordViewer } from '@salterio/core/chart/view';
import { soundingKeyOf } from '@salterio/core/setlists/item-chart';
import { locate } from '@salterio/core/stage/position';
import { promptAt } from '@salterio/core/stage/prompter';
import { READINGS, viewFor } from '@salterio/core/stage/reading';
import { stepFrom, stopsOf, type Step } from '@salterio/core/stage/stops';
import { expect, test } from 'vitest';

const chart = parseChordPro(
  `{key: G}
{sov}
Hoy [G]canto tu [C]amor
sin acordes aquí
[D]Amén
{eov}
{sov}
Solo letra
en dos líneas
{eov}
{soc}
[Em]Gloria
{eoc}`,
  'es',
);
const stops = stopsOf(chart);
const items = [{ id: 'a' }, { id: 'b' }];
const at = (itemIndex: number, sectionIndex: number, chordIndex: number) => {
  return { itemId: items[itemIndex].id, itemIndex, sectionIndex, chordIndex };
};

test.each<[Step['by'], Step['way'], ReturnType<typeof at>, ReturnType<typeof at> | null]>([
  ['chord', 1, at(0, 0, 2), at(0, 1, 0)],
  ['chord', -1, at(0, 1, 0), at(0, 0, 2)],
  ['chord', 1, at(0, 2, 0), at(1, 0, 0)],
  ['chord', 1, at(0, 0, 99), at(0, 1, 0)],
  ['chord', 1, at(1, 2, 0), null],
  ['chord', -1, at(0, 0, 0), null],
  ['section', 1, at(0, 0, 1), at(0, 1, 0)],
  ['section', -1, at(0, 1, 0), at(0, 0, 0)],
  ['section', 1, at(0, 9, 0), at(1, 0, 0)],
  ['song', -1, at(1, 2, 0), at(0, 0, 0)],
])('a %s step of %i from %j', (by, way, position, expected) => {
  expect(stepFrom({ items, stops, position }, { by, way })).toEqual(expected);
});

test('a song that cannot be read can still be stepped over', () => {
  const scene = { items, stops: [], position: at(0, 0, 0) };
  expect(stepFrom(scene, { by: 'section', way: 1 })).toEqual(at(1, 0, 0));
});

test('a position follows its item, and falls to a neighbour when that is gone', () => {
  expect(locate([...items].reverse(), at(0, 2, 1))).toEqual({ ...at(0, 2, 1), itemIndex: 1 });
  expect(locate([items[0]], at(1, 2, 1))).toEqual(at(0, 0, 0));
  expect(locate([], at(1, 2, 1)).itemId).toBeNull();
});

test('the prompter shows every line, with or without chords', () => {
  expect(promptAt(chart, stops[0])).toEqual({
    sung: 'Hoy ',
    singing: 'canto tu ',
    ahead: 'amor',
    nextLines: ['sin acordes aquí', 'Amén'],
  });
  expect(promptAt(chart, stops[3])).toMatchObject({
    ahead: 'Solo letra',
    nextLines: ['en dos líneas', 'Gloria'],
  });
});

test('A with capo 2 is G on guitar, A on piano, B on trumpet and F# on alto saxophone', () => {
  const names = READINGS.map((reading) => {
    const view = chordViewer(chart, viewFor(reading, soundingKeyOf(chart, 'A'), 2));
    return stops[0].chord && view(stops[0].chord).name;
  });
  expect(names).toEqual(['G', 'A', 'B', 'F#']);
});
