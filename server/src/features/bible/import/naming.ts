import { type BibleVersion, bibleVersionSchema } from '@salterio/core/contracts/bible';
import { foldedWords } from '@salterio/core/text/fold';
import { basename } from 'node:path';
import { z } from 'zod';

import { BibleFileError } from './collector';
import type { Details } from './formats';

export type NewVersion = Omit<BibleVersion, 'revision'>;

/** "SPA" and "por" give "es" and "pt". */
function languageOf(written = ''): string {
  const code = /^[a-z]{2,3}\b/i.exec(written)?.[0] ?? 'und';
  return Intl.getCanonicalLocales(code)[0];
}

/** Names a version by what the operator chose, then by what the file says, then by its file name. */
export function nameVersion(path: string, details: Details, chosen: Partial<NewVersion>) {
  const { shape } = bibleVersionSchema;
  const fitted = (text: string, { maxLength }: z.ZodString) =>
    text.replace(/\s+/g, ' ').slice(0, maxLength ?? undefined);
  const stem = basename(path).replace(/([._](usfx|osis|zefania|xml|gz))+$/i, '');
  const id = chosen.id ?? foldedWords(stem).join('-').slice(0, 32);
  const label = fitted(id.replace(/^(spa|por|eng)-/, '').toUpperCase(), shape.label);

  const result = bibleVersionSchema.omit({ revision: true }).safeParse({
    id,
    label,
    name: fitted(details.name?.replace(/^([a-z]{3} |- )/, '') || label, shape.name),
    language: languageOf(details.language),
    credit: fitted(details.credit ?? '', shape.credit),
    ...chosen,
  });
  if (result.success) return result.data;
  throw new BibleFileError(`Correct these options:\n${z.prettifyError(result.error)}`);
}
