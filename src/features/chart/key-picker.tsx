import { allKeys, type Key, keyName, semitonesBetween } from '@salterio/core/music/key';
import type { Notation } from '@salterio/core/music/notation';
import { pitchClass } from '@salterio/core/music/note';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from './choice-grid';

type Props = { value: Key; onChange: (key: Key) => void; notation?: Notation; original?: Key };

/** The twelve keys of the value's mode. */
export function KeyPicker({ value, onChange, notation, original }: Props) {
  const { t } = useTranslation();
  const keys = allKeys(value.minor).map((key) =>
    original && semitonesBetween(original, key) === 0 ? original : key,
  );
  return (
    <ChoiceGrid
      label={t('chart.key')}
      choices={keys.map((key) => ({
        label: keyName(key, notation),
        caption: key === original ? t('chart.original') : undefined,
        notable: key === original,
      }))}
      chosen={pitchClass(value.tonic)}
      onChoose={(index) => onChange(keys[index])}
    />
  );
}
