import type { Section } from '@salterio/core/chart/model';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('../../content/songs/', import.meta.url);

export const catalog = ['es', 'pt'].flatMap((language) =>
  readdirSync(new URL(language, FOLDER)).map((name) => {
    const file = `${language}/${name}`;
    const text = readFileSync(new URL(file, FOLDER), 'utf8');
    return { file, language, text, chart: parseChordPro(text) };
  }),
);

/** The segments of each sung line. */
export const sungLines = ({ lines }: Section) =>
  lines.flatMap((line) => (line.kind === 'lyrics' ? [line.segments] : []));
