import {
  type BibleText,
  type BibleVersion,
  bibleVersionSchema,
} from '@salterio/core/contracts/bible';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { unpackText } from './packed-text';

export async function readBundledVersions(contentFolder: string): Promise<BibleVersion[]> {
  const json = await readFile(join(contentFolder, 'bible', 'versions.json'), 'utf8');
  return bibleVersionSchema.array().parse(JSON.parse(json));
}

export async function readBundledText(contentFolder: string, id: string): Promise<BibleText> {
  return unpackText(await readFile(join(contentFolder, 'bible', `${id}.json.gz`)));
}
