import { parseChordPro } from '@salterio/core/chart/read-text';
import { chartInKey } from '@salterio/core/chart/transpose';
import { replacing } from '@salterio/core/library/collision';
import { blankDraft, draftOf, type SongDraft } from '@salterio/core/library/song-draft';
import { parseKey } from '@salterio/core/music/key';
import type { SongFields } from '@salterio/core/songs/song-fields';

import { songQuery } from '@/features/songs/use-song';
import { queryClient } from '@/lib/queries';

import { importActions } from '../import/store';
import { ownSongActions } from '../own-songs';

/** `id` is a song to edit or, when it is someone else's, to copy in `key`. `entry` is an import's. */
export type EditorParams = { id?: string; key?: string; entry?: string };

export type Target =
  | { kind: 'new' | 'version' }
  | { kind: 'own'; id: string; replaces: string[] }
  | { kind: 'imported'; id: string };

/** What the editor holds, and where saving will put it. */
export type Editing = { target: Target; draft: SongDraft; churchId: string | null };

const chartOf = ({ chordPro, language }: SongFields) => parseChordPro(chordPro, language);

export async function loadEditing({ id, key = '', entry }: EditorParams): Promise<Editing> {
  const imported = importActions.entry(entry);
  if (imported) {
    const target = { kind: 'imported', id: imported.id } as const;
    return { target, draft: draftOf(chartOf(imported.fields)), churchId: null };
  }
  if (!id) return { target: { kind: 'new' }, draft: blankDraft(), churchId: null };

  const own = await ownSongActions.read(id);
  if (own) {
    const target = { kind: 'own' as const, id, replaces: replacing(own) };
    return { target, draft: draftOf(chartOf(own)), churchId: own.churchId };
  }
  // The song on screen is in the cache, so this works after the connection is lost too.
  const chart = chartOf(await queryClient.ensureQueryData(songQuery(id)));
  // A section's directives hold its melody, which is tied to the very chords about to be changed.
  const sections = chart.sections.map((section) => ({ ...section, directives: [] }));
  const draft = draftOf(chartInKey({ ...chart, sections }, parseKey(key) ?? chart.key));
  return { target: { kind: 'version' }, draft, churchId: null };
}
