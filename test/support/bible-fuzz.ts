// Run by bible-fuzz.test.ts in a process of its own, whose time and memory are capped.
import { findCitations } from '@salterio/core/bible/citations';
import { loadReferenceReader } from '@salterio/core/bible/references';
import { bibleTextSchema } from '@salterio/core/contracts/bible';
import fc from 'fast-check';

import { readOrRefuse, STRAINS } from './bible-strain';
import { seedOr } from './seed';

const SEED = seedOr(1569);
const outcomes = new Set<string>();
const noise = fc.string({ unit: 'binary', maxLength: 6 });
const mostly = (...values: string[]) =>
  fc.oneof({ weight: 30, arbitrary: fc.constantFrom(...values) }, { weight: 1, arbitrary: noise });

const name = fc.constantFrom(
  ...'book c v ve f d s p id verse chapter div title note BIBLEBOOK CHAPTER VERS constructor'.split(
    ' ',
  ),
);
const attributes = fc
  .dictionary(
    fc.constantFrom(
      ...'id sfm osisID sID eID type bnumber cnumber vnumber enumber __proto__ hasOwnProperty'.split(
        ' ',
      ),
    ),
    mostly(
      '',
      '0',
      '1',
      '2',
      '200',
      '3-1',
      '1-200',
      '1e9',
      'JHN',
      'John.1.1',
      'John..',
      'Ps.1.1-Ps.2.9',
      'psalm',
    ),
    { maxKeys: 5 },
  )
  .map((pairs) =>
    Object.entries(pairs)
      .map(([key, value]) => ` ${key}="${value}"`)
      .join(''),
  );
const { content } = fc.letrec<{ content: string; element: string }>((tie) => ({
  content: fc
    .array(
      fc.oneof({ maxDepth: 4 }, mostly('luz', ' ', '¶', '&amp;', '&#xD800;'), tie('element')),
      { maxLength: 4 },
    )
    .map((parts) => parts.join('')),
  element: fc
    .tuple(name, attributes, tie('content'))
    .map(([tag, rest, inside]) => `<${tag}${rest}>${inside}</${tag}>`),
}));
const frame = fc.constantFrom(
  ['<usfx><book id="JHN"><c id="1"/><v id="1"/>', '</book></usfx>'],
  ['<osis><verse osisID="John.1.1">', '</verse></osis>'],
  [
    '<XMLBIBLE><BIBLEBOOK bnumber="1"><CHAPTER cnumber="1"><VERS vnumber="1">',
    '</VERS></CHAPTER></BIBLEBOOK></XMLBIBLE>',
  ],
);

await fc.assert(
  fc.asyncProperty(frame, content, async ([start, end], inside) => {
    const read = await readOrRefuse(start + inside + end);
    if (read) bibleTextSchema.parse(read.text);
    outcomes.add(read?.format ?? 'refused');
  }),
  { seed: SEED, numRuns: 3000 },
);

const reader = await loadReferenceReader();
const word = mostly(
  ...' :,.;-()',
  ...'0 1 3 16 150 99999 ª ss'.split(' '),
  ' al ',
  ' y ',
  'Jo ',
  ' cap ',
  ' v',
  '1ra de ',
  'Juan ',
);
fc.assert(
  fc.property(
    mostly('Juan ', 'Jd ', 'Sal '),
    fc.array(word, { maxLength: 80, size: 'small' }),
    (book, words) => {
      const text = book + words.join('');
      outcomes.add(reader.read(text, 'es').kind);
      reader.read(text.repeat(6), 'pt');
      findCitations(text, reader, 'pt');
    },
  ),
  { seed: SEED, numRuns: 2000 },
);

for (const { usual, make, read } of Object.values(STRAINS)) await read(make(10 * usual));

console.log(JSON.stringify([...outcomes].sort()));
