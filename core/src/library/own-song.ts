import { strToU8 } from 'fflate';

import type { Chart } from '../chart/model';
import { parseChordPro } from '../chart/read-text';
import { writeChordPro } from '../chart/write-chordpro';
import { ownSongFieldsSchema } from '../contracts/library';
import { MAX_CHART_BYTES } from '../rules/chart';
import { songFields, type SongFields } from '../songs/song-fields';

export type SongProblem = 'untitled' | 'empty' | 'tooLarge' | 'badDetails';
export type CheckedSong = { ok: true; fields: SongFields } | { ok: false; problem: SongProblem };

/** What is stored of a user's chart, or why it cannot be saved yet. */
export function checkOwnSong(chart: Chart): CheckedSong {
  if (chart.sections.length === 0) return { ok: false, problem: 'empty' };
  if (chart.title.trim() === '') return { ok: false, problem: 'untitled' };
  // Reading it back tidies what was typed into the form, so that an export imports unchanged.
  const fields = songFields(parseChordPro(writeChordPro(chart)));
  if (strToU8(fields.chordPro).length > MAX_CHART_BYTES) return { ok: false, problem: 'tooLarge' };
  const checked = ownSongFieldsSchema.safeParse(fields);
  return checked.success
    ? { ok: true, fields: checked.data }
    : { ok: false, problem: 'badDetails' };
}
