import { unzipSync, type UnzipFileInfo } from 'fflate';

import { type ChartRefusal, refuse } from './refusal';
import {
  MAX_CHART_BYTES,
  MAX_ZIP_BYTES,
  MAX_ZIP_ENTRIES,
  MAX_ZIP_UNPACKED_BYTES,
} from '../rules/chart';

/** A file too large for a chart has no `content`. `share` is its place in the zip, up to 1. */
type ZipEntry = { ok: true; name: string; content: Uint8Array | undefined; share: number };

const FOLDER_OR_LITTER = /\/$|(?:^|\/)(?:\.[^./]|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/;
const OFFICE_PART = /^(?:\[Content_Types\]\.xml|mimetype)$/;
/** fflate goes through the zip's whole list for each batch, so their number must not grow. */
const MOST_BATCHES = 50;

const sizeOf = ({ size, originalSize }: UnzipFileInfo) => Math.max(size, originalSize);

function* batchesOf(files: UnzipFileInfo[], batchBytes: number) {
  let [start, filled] = [0, 0];
  for (let end = 1; end <= files.length; end++) {
    filled += sizeOf(files[end - 1]);
    if (filled < batchBytes && end < files.length) continue;
    yield files.slice(start, end).map(({ name }) => name);
    [start, filled] = [end, 0];
  }
}

/**
 * Unpacks a zip's files a batch at a time, or ends with a refusal. It checks the zip's own list
 * of sizes first; fflate never unpacks past a listed size.
 */
export function* zipEntries(bytes: Uint8Array): Generator<ZipEntry | ChartRefusal> {
  if (bytes.length > MAX_ZIP_BYTES) return yield refuse('zipTooLarge');
  const listed: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter(entry) {
        // A forged count could keep fflate listing for minutes, and throwing is its only exit.
        if (listed.push(entry) > MAX_ZIP_ENTRIES) throw new RangeError('Too many entries');
        return false;
      },
    });
    if (listed.some(({ name }) => OFFICE_PART.test(name))) return yield refuse('binary');
    const total = listed.reduce((sum, entry) => sum + sizeOf(entry), 0);
    if (total > MAX_ZIP_UNPACKED_BYTES) return yield refuse('zipTooLarge');
    // A name that is listed twice counts once, or each batch would unpack all of its namesakes.
    const byName = new Map(listed.map((entry) => [entry.name, entry]));
    const files = [...byName.values()].filter(({ name }) => !FOLDER_OR_LITTER.test(name));
    if (files.length === 0) return yield refuse('empty');

    let given = 0;
    for (const names of batchesOf(files, Math.max(MAX_CHART_BYTES, total / MOST_BATCHES))) {
      const wanted = new Set(names);
      const contents = unzipSync(bytes, {
        filter: (entry) => wanted.has(entry.name) && sizeOf(entry) <= MAX_CHART_BYTES,
      });
      for (const name of names)
        yield { ok: true, name, content: contents[name], share: ++given / files.length };
    }
  } catch {
    yield refuse(listed.length > MAX_ZIP_ENTRIES ? 'zipTooManyFiles' : 'badZip');
  }
}
