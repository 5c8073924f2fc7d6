import { TWELVE_NOTES } from '@salterio/core/tuner/pitch';

import { ChoiceGrid } from '@/features/chart/choice-grid';

import { useNoteNames } from './use-note-names';

type Props = { label: string; chosen: number; onChoose: (pitchClass: number) => void };

export function NoteGrid(props: Props) {
  const { nameOf } = useNoteNames();
  return <ChoiceGrid {...props} choices={TWELVE_NOTES.map((note) => ({ label: nameOf(note) }))} />;
}
