// Hermes's own decoder reads only UTF-8.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { unzipSync, type UnzipFileInfo } from 'fflate';

import { type ChartReading, readCharts, type ReadOptions } from './read-text';
import { refuse } from './refusal';
import {
  MAX_CHART_BYTES,
  MAX_ZIP_BYTES,
  MAX_ZIP_ENTRIES,
  MAX_ZIP_UNPACKED_BYTES,
} from '../rules/chart';

/** `file` is the name given, or `songs.zip/folder/song.txt` for an entry of a zip. */
export type FileReading = ChartReading & { file: string };

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const FOLDER_OR_LITTER = /\/$|(?:^|\/)(?:\.[^./]|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/;
const OFFICE_PART = /^(?:\[Content_Types\]\.xml|mimetype)$/;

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

/** Checks the zip's own list of sizes first; fflate never unpacks past a listed size. */
function unpack(bytes: Uint8Array) {
  if (bytes.length > MAX_ZIP_BYTES) return refuse('zipTooLarge');
  const listed: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter(entry) {
        // A forged count could keep fflate listing for minutes, and throwing is its only exit.
        if (listed.push(entry) > MAX_ZIP_ENTRIES) throw new RangeError('Too many entries');
        return false;
      },
    });
    if (listed.some(({ name }) => OFFICE_PART.test(name))) return refuse('binary');
    const total = listed.reduce((sum, entry) => sum + Math.max(entry.originalSize, entry.size), 0);
    if (total > MAX_ZIP_UNPACKED_BYTES) return refuse('zipTooLarge');

    const contents = unzipSync(bytes, {
      filter: ({ size, originalSize }) => Math.max(size, originalSize) <= MAX_CHART_BYTES,
    });
    const names = listed.map(({ name }) => name).filter((name) => !FOLDER_OR_LITTER.test(name));
    if (names.length === 0) return refuse('empty');
    return { ok: true as const, names, contents: new Map(Object.entries(contents)) };
  } catch {
    return refuse(listed.length > MAX_ZIP_ENTRIES ? 'zipTooManyFiles' : 'badZip');
  }
}

/** Reads a chart file, or each file of a zip. One bad entry does not stop the others. */
export function readChartFile(
  file: string,
  bytes: Uint8Array,
  options: ReadOptions = {},
): FileReading[] {
  if (!isZip(bytes)) return [{ file, ...readSingle(file, bytes, options) }];
  const zip = unpack(bytes);
  if (!zip.ok) return [{ file, ...zip }];
  return zip.names.map((name) => {
    const content = zip.contents.get(name);
    const reading = content ? readSingle(name, content, options) : refuse('tooLarge');
    return { file: `${file}/${name}`, ...reading };
  });
}
