import { type Note, noteName } from '@salterio/core/music/note';
import { octaveOf, type Pitch } from '@salterio/core/tuner/pitch';

import { useNoteStyle } from './store';

export function useNoteNames() {
  const style = useNoteStyle();
  const nameOf = (note: Note) => noteName(note, style).replace('#', '♯').replace(/b$/, '♭');
  return { nameOf, fullNameOf: ({ note, midi }: Pitch) => nameOf(note) + octaveOf(midi) };
}
