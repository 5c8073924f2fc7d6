import { readChartFile } from '@salterio/core/chart/read-file';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { writeChartText } from '@salterio/core/chart/write-text';
import { randomItem, seededRandom } from '@salterio/core/random';
import { MAX_CHART_BYTES } from '@salterio/core/rules/chart';

import { BULKY_CHARTS, repeated } from './bulky-charts';

const SCRAPS = [
  ...'\n\n\n\n  \t[]{}()|\\/#*_:-.<>',
  ...[
    'G',
    'Em',
    'La',
    'luz',
    'x2',
    '1',
    '[G]',
    'Coro',
    'Intro: ',
    'Tom: ',
    'Capo 3',
    'hola a todos',
  ],
  ...['\n{soc}\n', '\n{eoc}\n', '\n{sot}\n', '\n{chorus}\n', '\n{c: x2}\n', '\n{t: a}\n'],
];
const FRAMES = [
  ['', ''],
  ['', '\nG D\nluz'],
  ['G D\nluz\n\n', ''],
  ['{c: ', '}'],
  ['{key: ', '}\n[G]luz'],
  ['<song><lyrics><![CDATA[', ']]></lyrics></song>'],
];

// Reads and writes files of the largest size, naming each first so that a hang shows its cause.
const [seed, count] = process.argv.slice(2).map(Number);
const random = seededRandom(seed);
const drawn = Array.from({ length: count }, () => {
  const scraps = Array.from({ length: 1 + random() * 6 }, () => randomItem(SCRAPS, random));
  const [before, after] = randomItem(FRAMES, random);
  return [
    JSON.stringify([before, scraps.join('')]),
    repeated(scraps.join(''), before, after),
  ] as const;
});

for (const [name, ofSize] of [...Object.entries(BULKY_CHARTS), ...drawn]) {
  console.log(name);
  for (const reading of readChartFile('song', Buffer.from(ofSize(MAX_CHART_BYTES)))) {
    for (const chart of reading.ok ? reading.charts : []) {
      writeChordPro(chart);
      writeChartText(chart, { capo: 2 });
    }
  }
}
