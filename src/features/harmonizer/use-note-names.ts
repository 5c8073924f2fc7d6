import type { Key } from '@salterio/core/music/key';
import { nameParts, type Note } from '@salterio/core/music/note';
import { useTranslation } from 'react-i18next';

/** Notes and keys as singers say them: "Fa#" and "Sol mayor". */
export function useNoteNames() {
  const { t } = useTranslation();
  const names = t('tuner.naturalsByFifths.solfege').split(' ');
  const ofNote = (note: Note) => nameParts(note, names).join('');
  const ofKey = ({ tonic, minor }: Key) =>
    t(minor ? 'harmonizer.minorKey' : 'harmonizer.majorKey', { tonic: ofNote(tonic) });
  return { ofNote, ofKey };
}
