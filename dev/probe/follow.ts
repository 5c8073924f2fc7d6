import { parseChordPro } from '@salterio/core/chart/read-text';
import { readFile } from 'node:fs/promises';
import { format, parse } from 'node:path';

import { linesPerFile, type Probe } from './lines';
import { decodeAudio } from '../audio/audio-file';
import { followAudio } from '../audio/follow-audio';

export const probe: Probe = (files) =>
  linesPerFile(files, async (bytes, file) => {
    const { dir, name } = parse(file);
    const chart = parseChordPro(await readFile(format({ dir, name, ext: '.cho' }), 'utf8'));
    return [{ positions: followAudio(chart, await decodeAudio(bytes)) }];
  });
