import { checkOwnSong, type SongProblem } from '@salterio/core/library/own-song';
import { chartOfDraft } from '@salterio/core/library/song-draft';
import type { SongFields } from '@salterio/core/songs/song-fields';
import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { useLeaveGuard } from '@/components/ui/leave-guard';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

import type { Editing } from './source';
import { unsavedActions } from './unsaved-store';
import { requireLibrary } from '../collections';
import { importActions } from '../import/store';
import { ownSongActions } from '../own-songs';

type Outcome = { problem?: SongProblem | 'several'; next?: Href | 'back' };

async function store({ target, churchId }: Editing, fields: SongFields): Promise<Outcome> {
  if (target.kind === 'imported') {
    importActions.correct(target.id, fields);
    return { next: 'back' };
  }
  if (!(await requireLibrary())) return {};
  if (target.kind === 'own') {
    await ownSongActions.replace({ ...fields, churchId, id: target.id, replaces: target.replaces });
    return { next: 'back' };
  }
  const [id] = await ownSongActions.add([fields], churchId);
  toast.show(t('library.editor.saved'));
  return { next: { pathname: '/song/[id]', params: { id } } };
}

async function save(editing: Editing): Promise<Outcome> {
  const { reading } = editing.draft;
  if (reading.ok && reading.charts.length > 1) {
    if (editing.target.kind !== 'new') return { problem: 'several' };
    await importActions.addCharts([chartOfDraft(editing.draft), ...reading.charts.slice(1)]);
    return { next: '/import-songs' };
  }
  const checked = checkOwnSong(chartOfDraft(editing.draft));
  return checked.ok ? store(editing, checked.fields) : { problem: checked.problem };
}

/** The editor's state. It outlives the app under `slot`, and the screen only with consent. */
export function useEditing(opened: Editing, slot: string | null) {
  const [unsaved] = useState(() => (slot ? unsavedActions.read(slot) : undefined));
  const [editing, setEditing] = useState(unsaved ?? opened);
  const saving = useMutation({ mutationFn: save, onError: toast.error });
  const next = saving.data?.next;

  useLeaveGuard(editing !== opened && !next, {
    title: t('library.editor.discardTitle'),
    message: t('library.editor.discardMessage'),
    confirmLabel: t('library.editor.discard'),
  });
  useEffect(() => {
    if (next === 'back') goBack();
    else if (next) router.replace(next);
  }, [next]);
  useEffect(() => () => void (slot && unsavedActions.forget(slot)), [slot]);

  return {
    editing,
    restored: editing === unsaved,
    problem: saving.data?.problem,
    busy: saving.isPending || !!next,
    save: () => saving.mutate(editing),
    change(changes: Partial<Editing>) {
      const changed = { ...editing, ...changes };
      setEditing(changed);
      if (slot) unsavedActions.keep(slot, changed);
      if (saving.data?.problem) saving.reset();
    },
    startOver() {
      setEditing(opened);
      if (slot) unsavedActions.forget(slot);
    },
  };
}
