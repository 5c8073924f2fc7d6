import { type BibleText, bibleTextSchema } from '@salterio/core/contracts/bible';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

/** A version as gzipped JSON, which is how both `content/bible` and the database hold it. */
export async function packText(text: BibleText): Promise<{ packed: Buffer; revision: string }> {
  const json = JSON.stringify(text);
  return {
    packed: await promisify(gzip)(json, { level: 9 }),
    revision: createHash('sha256').update(json).digest('hex').slice(0, 12),
  };
}

export async function unpackText(packed: Buffer): Promise<BibleText> {
  const json = await promisify(gunzip)(packed);
  return bibleTextSchema.parse(JSON.parse(json.toString()));
}
