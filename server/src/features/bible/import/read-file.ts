import { MB } from '@salterio/core/bytes';
import { MAX_BIBLE_FILE_BYTES } from '@salterio/core/rules/bible';
import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';

import { BibleFileError } from './collector';
import { type BibleFile, readBibleXml } from './read-xml';

/** XML names its encoding with a byte-order mark or in its declaration. */
function encodingOf(start: Buffer): string {
  if (start[0] === 0xff && start[1] === 0xfe) return 'utf-16le';
  if (start[0] === 0xfe && start[1] === 0xff) return 'utf-16be';
  return /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(start.toString('latin1', 0, 200))?.[1] ?? 'utf-8';
}

async function* textOf(path: string): AsyncIterable<string> {
  const file = createReadStream(path);
  const chunks: AsyncIterable<Buffer> = /\.gz$/i.test(path) ? file.compose(createGunzip()) : file;
  let decoder: TextDecoder | undefined;
  let bytes = 0;
  try {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > MAX_BIBLE_FILE_BYTES) {
        throw new Error(`It is larger than ${MAX_BIBLE_FILE_BYTES / MB} MB`);
      }
      decoder ??= new TextDecoder(encodingOf(chunk), { fatal: true });
      yield decoder.decode(chunk, { stream: true });
    }
    if (!bytes) throw new Error('It is empty');
  } catch (cause) {
    throw new BibleFileError(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
  }
}

/** Reads a USFX, OSIS or Zefania file, plain or gzipped, without holding its XML in memory. */
export async function readBibleFile(path: string): Promise<BibleFile> {
  if (/\.zip$/i.test(path)) throw new BibleFileError('Unzip it, and import the XML file inside');
  return readBibleXml(textOf(path));
}
