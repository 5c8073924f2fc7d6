import { nameParts, type Note } from '@salterio/core/music/note';
import { octaveOf, type Pitch } from '@salterio/core/tuner/pitch';
import { useTranslation } from 'react-i18next';

import { useNoteStyle } from './store';

export function useNoteNames() {
  const { t } = useTranslation();
  const style = useNoteStyle();
  const naturals = t(`tuner.naturalsByFifths.${style}`).split(' ');

  function nameOf(note: Note) {
    const [natural, sign] = nameParts(note, naturals);
    return natural + sign.replace('#', '♯').replace('b', '♭');
  }

  return { nameOf, fullNameOf: ({ note, midi }: Pitch) => nameOf(note) + octaveOf(midi) };
}
