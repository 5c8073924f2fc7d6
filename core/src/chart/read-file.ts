// Hermes's own decoder reads only UTF-8.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

import { type ChartReading, readCharts, type ReadOptions } from './read-text';
import { refuse } from './refusal';
import { zipEntries } from './zip-entries';
import { MAX_CHART_BYTES } from '../rules/chart';

/** `file` is the name given, or `songs.zip/folder/song.txt` for an entry of a zip. */
export type FileReading = ChartReading & { file: string };

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];

const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 9;

/** Control characters, or bytes that passed for UTF-16 and came out as no word at all. */
const isBinary = (text: string) =>
  /^%PDF-|[\0-\x08\x0e-\x19]/.test(text) || (text.length > 8 && !/[\s -~]{3}/.test(text));

/** Whatever can be Unicode is: chardet ranks Latin-1 higher in a short text with few accents. */
function decode(bytes: Uint8Array): string {
  const encoding = analyse(bytes).find(({ name }) => UNICODE.includes(name));
  return new TextDecoder(encoding?.name ?? 'windows-1252').decode(bytes);
}

function titleFromName(file: string): string {
  const name = file.slice(Math.max(file.lastIndexOf('/'), file.lastIndexOf('\\')) + 1);
  return name
    .replace(/\.[a-z]{2,8}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim()
    .normalize();
}

function readSingle(file: string, bytes: Uint8Array, options: ReadOptions): ChartReading {
  if (isZip(bytes)) return refuse(/\.zip$/i.test(file) ? 'nestedZip' : 'binary');
  if (bytes.length > MAX_CHART_BYTES) return refuse('tooLarge');
  const text = decode(bytes);
  if (isBinary(text)) return refuse('binary');
  return readCharts(text, { fallbackTitle: titleFromName(file), ...options });
}

/** `share` is how much of the file has been read with it, up to 1. */
export type ReadingStep = { reading: FileReading; share: number };

/**
 * Reads a chart file, or each file of a zip, only as far as the caller has asked, so that a
 * screen can draw in between. One bad entry does not stop the others.
 */
export function* readingSteps(
  file: string,
  bytes: Uint8Array,
  options: ReadOptions = {},
): Generator<ReadingStep> {
  const whole = (reading: ChartReading) => ({ reading: { file, ...reading }, share: 1 });
  if (!isZip(bytes)) return yield whole(readSingle(file, bytes, options));
  for (const entry of zipEntries(bytes)) {
    if (!entry.ok) return yield whole(entry);
    const { name, content, share } = entry;
    const reading = content ? readSingle(name, content, options) : refuse('tooLarge');
    yield { reading: { file: `${file}/${name}`, ...reading }, share };
  }
}

export const readChartFile = (file: string, bytes: Uint8Array, options?: ReadOptions) =>
  Array.from(readingSteps(file, bytes, options), ({ reading }) => reading);
