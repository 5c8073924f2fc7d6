import { parseChordPro } from '@salterio/core/chart/read-text';
import { sectionTitles } from '@salterio/core/chart/section-names';
import { joinTokenIn } from '@salterio/core/setlists/invitation';
import { noteParts } from '@salterio/core/setlists/note-links';
import { inOrder, isPosition, placeAt } from '@salterio/core/setlists/order';
import { inSectionOrder, sectionCodes } from '@salterio/core/setlists/section-order';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEEDED = { seed: 20270110 };

test('any moves give the order that an array would, also between equal positions', () => {
  const positions = fc.array(fc.constantFrom('Zz', 'a0', 'a1', 'a1V'), { minLength: 1 });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 40 });
  const property = fc.property(positions, moves, (starts, steps) => {
    let items = inOrder(starts.map((position, index) => ({ id: String(index), position })));
    const ids = items.map(({ id }) => id);
    for (const [from, to] of steps.map((step) => step.map((index) => index % ids.length))) {
      const saved = placeAt(items, items[from], to);
      const tied = new Set(items.map(({ position }) => position)).size < items.length;
      if (!tied) expect(saved).toHaveLength(1);
      items = inOrder(items.map((item) => saved.find(({ id }) => id === item.id) ?? item));
      ids.splice(to, 0, ...ids.splice(from, 1));
      expect(items.map(({ id }) => id)).toEqual(ids);
    }
  });
  fc.assert(property, SEEDED);
});

test('no accepted position stops others from placing an item around it', () => {
  expect(['', 'a', 'a00', '5', 'a ', 'añ', `a${'1'.repeat(500)}`].filter(isPosition)).toEqual([]);
  const accepted = fc.stringMatching(/^[YZab][0-9A-Za-z]{1,4}$/).filter(isPosition);
  const property = fc.property(accepted, accepted, fc.nat(2), (first, second, index) => {
    const items = inOrder([
      { id: 'a', position: first },
      { id: 'b', position: second },
    ]);
    expect(placeAt(items, { id: 'c' }, index).every(({ position }) => isPosition(position))).toBe(
      true,
    );
  });
  fc.assert(property, SEEDED);
});

test('a section order repeats and skips sections, which keep their names', () => {
  const chart = parseChordPro(
    '{sov}\n[G]Uno\n{eov}\n{soc}\n[C]Coro\n{eoc}\n{sov}\n[D]Dos\n{eov}\n{chorus}\n{sob}\n[Em]Puente\n{eob}',
    'es',
  );
  const played = (order: string) =>
    sectionTitles(inSectionOrder(chart, order.split(' ')).sections, 'es');
  expect([...sectionCodes(chart).keys()]).toEqual(['V1', 'C', 'V2', 'P']);
  expect(played('V2 C C V9 V1')).toEqual(['Estrofa 2', 'Coro', 'Coro', 'Estrofa 1']);
  expect(inSectionOrder(chart, ['V9'])).toBe(chart);
});

test('a join token is found in a link or a message, and nowhere else', () => {
  const token = 'aB3_-'.padEnd(32, 'x');
  expect(joinTokenIn(`Únete: https://example.test/app/join/${token}.`)).toBe(token);
  expect(joinTokenIn(`salterio://join/${token}`)).toBe(token);
  for (const text of [token, `https://example.test/join/${token}`, `/app/join/${token}x`, '']) {
    expect(joinTokenIn(text)).toBeNull();
  }
});

test("only a note's web addresses become links, and no text is lost", () => {
  const note = 'Ensayo (https://example.test/a?b=1). javascript:alert(1) tel:1';
  const parts = noteParts(note);
  expect(parts.filter(({ isLink }) => isLink)).toMatchObject([
    { text: 'https://example.test/a?b=1' },
  ]);
  expect(parts.map(({ text }) => text).join('')).toBe(note);
});
