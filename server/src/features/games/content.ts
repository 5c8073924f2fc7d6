import { questionKindSchema } from '@salterio/core/contracts/trivia';
import { type LevelSource, parseLevels } from '@salterio/core/sanctuary/level';
import { type HymnTune, singingLevels, type SingingSource } from '@salterio/core/singing/level';
import type { QuestionSource } from '@salterio/core/trivia/questions';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_DIR } from '../../paths';

/** These files ship with the server, and tests check their shape. */
function read<Content>(path: string) {
  return JSON.parse(readFileSync(join(CONTENT_DIR, path), 'utf8')) as Content;
}

export const SANCTUARY_LEVELS = parseLevels((story) =>
  read<LevelSource[]>(`sanctuary/${story}.json`),
);

export const SINGING_LEVELS = singingLevels(
  read<SingingSource>('singing/levels.json'),
  read<{ melodies: HymnTune[] }>('melodies.json').melodies,
  'es',
);

export const QUESTION_BANK = questionKindSchema.options.flatMap((kind) =>
  read<QuestionSource[]>(`trivia/${kind}.json`),
);
