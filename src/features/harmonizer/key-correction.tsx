import { allKeys, type Key, keyName } from '@salterio/core/music/key';
import { pitchClass } from '@salterio/core/music/note';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Group, GroupRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ChoiceGrid } from '@/features/chart/choice-grid';
import { errorText } from '@/lib/i18n/error-text';

import { correctClipKey } from './harmonizer-api';
import { useNoteNames } from './use-note-names';

const MODES = ['major', 'minor'] as const;
/** Nearer than this to A440, a singer would blend with tuned instruments. */
const IN_TUNE_CENTS = 10;

type Props = { clipId: string; musicalKey: Key; tuningCents: number };

/** The key that the voices are in, and a sheet to have them made again in another. */
export function KeyCorrection({ clipId, musicalKey, tuningCents }: Props) {
  const { t } = useTranslation();
  const names = useNoteNames();
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState(musicalKey);
  const correction = useMutation({
    mutationFn: () => correctClipKey(clipId, keyName(chosen)),
  });
  const keys = allKeys(chosen.minor);
  const cents = Math.abs(tuningCents);
  const tuning = cents <= IN_TUNE_CENTS ? 'standard' : tuningCents > 0 ? 'sharp' : 'flat';

  return (
    <>
      <Group>
        <GroupRow
          icon="key-outline"
          label={t('harmonizer.key', { key: names.ofKey(musicalKey) })}
          hint={t(`harmonizer.tuning.${tuning}`, { cents })}
          onPress={() => setOpen(true)}
        />
      </Group>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('harmonizer.correctKey')}
        footer={
          <Button
            large
            label={t('harmonizer.remake', { key: names.ofKey(chosen) })}
            busy={correction.isPending}
            disabled={keyName(chosen) === keyName(musicalKey)}
            onPress={() => correction.mutate()}
          />
        }>
        <Text tone="secondary">{t('harmonizer.correctKeyHint')}</Text>
        <Segments
          label={t('harmonizer.mode')}
          options={MODES.map((mode) => ({ value: mode, label: t(`harmonizer.modes.${mode}`) }))}
          value={chosen.minor ? 'minor' : 'major'}
          onChange={(mode) => setChosen(allKeys(mode === 'minor')[pitchClass(chosen.tonic)])}
        />
        <ChoiceGrid
          label={t('chart.key')}
          choices={keys.map(({ tonic }) => ({ label: names.ofNote(tonic) }))}
          chosen={pitchClass(chosen.tonic)}
          onChoose={(index) => setChosen(keys[index])}
        />
        {correction.error && (
          <Notice tone="danger" icon="alert-circle" text={errorText(correction.error)} />
        )}
      </Sheet>
    </>
  );
}
