import { INSTRUMENT_NAMES, INSTRUMENTS, type Tuning } from '@salterio/core/tuner/instruments';
import { TWELVE_NOTES } from '@salterio/core/tuner/pitch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Strip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/menu-sheet';

import { tunerActions, useInstrument, useIntonation } from './store';
import { useNoteNames } from './use-note-names';

/** What the tuner is set to, each a way to change it. */
export function SetupChips({ onOpenSettings }: { onOpenSettings: () => void }) {
  const { t } = useTranslation();
  const { nameOf, fullNameOf } = useNoteNames();
  const { instrument, tuning, tunings } = useInstrument();
  const { a4Hertz, temperament, tonic } = useIntonation();
  const [opened, setOpened] = useState<'instrument' | 'tuning' | null>(null);

  const notesOf = ({ strings, lowest, highest }: Tuning) =>
    strings.map(({ note }) => nameOf(note)).join(' ') ||
    `${fullNameOf(lowest)} – ${fullNameOf(highest)}`;
  const chip = (sheet: 'instrument' | 'tuning', label: string) => (
    <Chip
      icon="chevron-down"
      label={label}
      aria-label={`${t(`tuner.${sheet}`)}: ${label}`}
      onPress={() => setOpened(sheet)}
    />
  );

  return (
    <>
      <Strip>
        {chip('instrument', t(`tuner.instruments.${instrument}`))}
        {tunings.length > 1 && chip('tuning', t(`tuner.tunings.${tuning.name}`))}
        <Chip label={t('tuner.hertz', { hertz: a4Hertz })} onPress={onOpenSettings} />
        {temperament !== 'equal' && (
          <Chip
            label={`${t(`tuner.temperaments.${temperament}`)} · ${nameOf(TWELVE_NOTES[tonic])}`}
            onPress={onOpenSettings}
          />
        )}
      </Strip>
      <ChoiceSheet
        open={opened === 'instrument'}
        onClose={() => setOpened(null)}
        title={t('tuner.instrument')}
        options={INSTRUMENT_NAMES.map((value) => ({
          value,
          label: t(`tuner.instruments.${value}`),
          hint: notesOf(INSTRUMENTS[value][0]),
        }))}
        value={instrument}
        onChange={(chosen) => tunerActions.choose({ instrument: chosen })}
      />
      <ChoiceSheet
        open={opened === 'tuning'}
        onClose={() => setOpened(null)}
        title={t('tuner.tuning')}
        options={tunings.map((option) => ({
          value: option.name,
          label: t(`tuner.tunings.${option.name}`),
          hint: notesOf(option),
        }))}
        value={tuning.name}
        onChange={(chosen) => tunerActions.chooseTuning(instrument, chosen)}
      />
    </>
  );
}
