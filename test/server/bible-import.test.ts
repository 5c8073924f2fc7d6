import { BibleFileError } from '@salterio/server/features/bible/import/collector';
import { readBibleXml } from '@salterio/server/features/bible/import/read-xml';
import { describeBibleFile } from '@salterio/server/features/bible/import/report';
import { packText, unpackText } from '@salterio/server/features/bible/packed-text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SAMPLES = {
  USFX: `<usfx><languageCode>spa</languageCode>
    <book id="PSA"><id id="PSA">Prueba</id><h>Salmos</h><c id="2"/><s>Encabezado</s>
    <d>Salmo de David<f><ft>nota</ft></f></d>
    <q><v id="1"/>El <w s="H1">Señor</w><f caller="+"><ft>nota</ft></f>es</q><q>mi <it>luz</it> &amp; paz.<ve/></q>
    <p sfm="sp">Coro</p><p><v id="2-3"/>Dos<x><xt>Jn 1</xt></x> y tres.<v id="4"/><f><ft>falta</ft></f><ve/></p>
    </book></usfx>`,
  'OSIS with milestones': `<osis><osisText xml:lang="es"><header><work><title>Prueba</title></work></header>
    <div type="book" osisID="Ps"><title type="main">Salmos</title><chapter sID="Ps.2" osisID="Ps.2"/>
    <title type="psalm">Salmo de David <verse sID="Ps.2.1" osisID="Ps.2.1"/>¶ El Señor<note>nota</note> es<lb/>mi
    luz &amp; paz.<verse eID="Ps.2.1"/></title><speaker>Coro</speaker>
    <verse sID="a" osisID="Ps.2.2 Ps.2.3"/>Dos <title>Encabezado</title>y tres.<verse eID="a"/>
    <verse sID="b" osisID="Ps.2.4"/><verse eID="b"/>suelto<chapter eID="Ps.2"/></div></osisText></osis>`,
  'OSIS with containers': `<o:osis xmlns:o="x"><o:osisText><o:header><o:work><o:title>Prueba</o:title></o:work></o:header>
    <o:div type="book" osisID="Ps"><o:chapter osisID="Ps.2"><o:title type="psalm">Salmo de David</o:title>
    <o:verse osisID="Ps.2.1"><o:l>El Señor es</o:l><o:l>mi luz &amp; paz.</o:l></o:verse>suelto
    <o:verse osisID="Ps.2.2 Ps.2.3"><![CDATA[Dos y tres.]]></o:verse><o:verse osisID="Ps.2.4"/>
    </o:chapter></o:div></o:osisText></o:osis>`,
  Zefania: `<XMLBIBLE biblename="Prueba"><BIBLEBOOK bnumber="19"><CHAPTER cnumber="2"><CAPTION>Encabezado</CAPTION>
    <VERS vnumber="1">El <gr str="1">Señor</gr> es<BR art="x-nl"/>mi luz<DIV><NOTE>nota</NOTE></DIV> &amp; paz.</VERS>
    <VERS vnumber="2" enumber="3">Dos&#160;y tres.</VERS><VERS vnumber="4"/></CHAPTER></BIBLEBOOK></XMLBIBLE>`,
};
const usfx = (inside) => `<usfx><book id="JHN">${inside}</book></usfx>`;

test.each(Object.entries(SAMPLES))('reads %s without notes or headings', async (name, xml) => {
  const { text, details } = await readBibleXml([xml]);
  expect(details.name).toBe('Prueba');
  expect(text.books).toEqual({
    Ps: [
      { verses: [] },
      {
        title: name === 'Zefania' ? undefined : 'Salmo de David',
        verses: ['El Señor es mi luz & paz.', 'Dos y tres.', { chapter: 2, verse: 2 }, ''],
      },
    ],
  });
});

test('reports the chapters and books that a file lacks', async () => {
  const chapters = [1, 4, 6, 21].map((number) => `<c id="${number}"/><v id="1"/>Amén`).join('');
  const file = await readBibleXml([usfx(`${chapters}</book><book id="TOB"><c id="A"/>`)]);
  expect(describeBibleFile(file)).toEqual([
    'USFX: 1 books, 4 chapters, 4 verses, 0 empty',
    expect.stringMatching(/^Missing books: Gen; .* Luke; Acts; .* Rev$/),
    'Missing chapters: John 2-3, 5, 7-20',
    'Left out, as not among the 66 books: TOB',
  ]);
});

test.each([
  ['an empty file', '', /not a USFX/],
  ['a web page', '<html><body>Hola</body></html>', /not a USFX/],
  ['plain text', 'En el principio', /not a USFX/],
  ['a cut file', SAMPLES.USFX.slice(0, -12), /cut short.*line 6/],
  ['no verses', usfx('<c id="1"/>'), /no verses/],
  ['a huge number', usfx('<c id="1"/><v id="4000000000"/>a'), /not a verse number/],
  ['deep nesting', usfx('<p>'.repeat(100)), /nest deeper/],
  [
    'endless attributes',
    usfx(`<p ${Array.from({ length: 65 }, (_, at) => `a${at}=""`).join(' ')}/>`),
    /more than 64 attributes/,
  ],
  ['an endless verse', usfx(`<c id="1"/><v id="1"/>${'amén '.repeat(2000)}`), /longer than/],
  ['its own entities', `<!DOCTYPE u [<!ENTITY a "b">]>${usfx('&a;')}`, /entity/],
])('refuses %s', async (_, xml, reason) => {
  await expect(readBibleXml([xml])).rejects.toThrow(reason);
});

const sample = fc.constantFrom(...Object.values(SAMPLES));

test('reads the same however the stream is cut', () =>
  fc.assert(
    fc.asyncProperty(sample, fc.integer({ min: 1, max: 80 }), async (xml, size) => {
      const pieces = xml.match(new RegExp(`[^]{1,${size}}`, 'g'));
      expect(await readBibleXml(pieces)).toEqual(await readBibleXml([xml]));
    }),
    { seed: 1911, numRuns: 100 },
  ));

test('a damaged file is refused in words, or gives a version that can be stored', () => {
  const insertion = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('0', '-', '.', '<v/>', '<c/>', '<verse osisID=""/>', '<VERS/>', '<book/>'),
  );
  return fc.assert(
    fc.asyncProperty(sample, fc.nat(), fc.nat(6), insertion, async (xml, seed, cut, inserted) => {
      const at = seed % xml.length;
      const damaged = xml.slice(0, at) + inserted + xml.slice(at + cut);
      await readBibleXml([damaged]).then(
        async ({ text }) => expect(await unpackText((await packText(text)).packed)).toEqual(text),
        (error) => expect(error).toBeInstanceOf(BibleFileError),
      );
    }),
    { seed: 1911, numRuns: 1000 },
  );
});
