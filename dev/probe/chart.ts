import type { Chart } from '@salterio/core/chart/model';
import { chordsOf } from '@salterio/core/chart/positions';
import { readChartFile } from '@salterio/core/chart/read-file';
import { applyView } from '@salterio/core/chart/view';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { languageSchema } from '@salterio/core/contracts/common';
import { chordPitchClasses } from '@salterio/core/music/chord';
import { keyName, transposeKey } from '@salterio/core/music/key';
import { NOTATIONS } from '@salterio/core/music/notation';
import { pitchClass } from '@salterio/core/music/note';
import { MAX_CAPO } from '@salterio/core/rules/chart';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { linesPerFile, type Probe } from './lines';

const USAGE = `Usage: npm run -s probe -- chart FILE… [--semitones N] [--capo 0-${MAX_CAPO}] [--notation ${NOTATIONS.join('|')}] [--lang es|pt]`;

const optionsSchema = z.strictObject({
  semitones: z.string().transform(Number).pipe(z.int()).default(0),
  capo: z.string().transform(Number).pipe(z.int().min(0).max(MAX_CAPO)).optional(),
  notation: z.enum(NOTATIONS).optional(),
  lang: languageSchema.optional(),
});

function describe(chart: Chart, options: z.infer<typeof optionsSchema>) {
  const { semitones, capo = chart.capo, notation } = options;
  const view = { key: transposeKey(chart.key, semitones), capo, notation };
  const { shown, nameOf } = applyView(chart, view);
  return {
    title: chart.title,
    artist: chart.artist,
    key: keyName(view.key),
    capo,
    sections: chart.sections.map(({ label }) => label).filter(Boolean),
    chordPro: writeChordPro(chart, view),
    chords: chordsOf(shown).map((chord) => ({
      text: nameOf(chord),
      root: pitchClass(chord.root),
      bass: chord.bass === null ? null : pitchClass(chord.bass),
      notes: chordPitchClasses(chord, chart.language),
    })),
  };
}

export const probe: Probe = (args) => {
  const text = { type: 'string' } as const;
  // Strict parsing would refuse `--semitones -2`; the schema does the checking.
  const { values, positionals } = parseArgs({
    args,
    strict: false,
    options: { semitones: text, capo: text, notation: text, lang: text },
  });
  const { data: options, error } = optionsSchema.safeParse({ ...values });
  if (!options || positionals.length === 0) {
    console.error(error ? `${z.prettifyError(error)}\n${USAGE}` : USAGE);
    process.exit(2);
  }

  return linesPerFile(positionals, (bytes, name) =>
    readChartFile(name, bytes, { language: options.lang }).flatMap<object>(
      ({ file, ...reading }) =>
        reading.ok
          ? reading.charts.map((chart) => ({ file, ...describe(chart, options) }))
          : [{ file, error: reading.message }],
    ),
  );
};
