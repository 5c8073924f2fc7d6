import type { Chart } from '@salterio/core/chart/model';
import type { Details } from '@salterio/core/library/song-draft';
import { keyName } from '@salterio/core/music/key';
import { MAX_TITLE_LENGTH } from '@salterio/core/rules/library';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Strip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/lib/session';

import { DetailsForm } from './details-form';
import { ChurchToggle, type Sharing } from '../church-toggle';

type Props = {
  chart: Chart;
  untitled: boolean;
  onChange: (details: Details) => void;
  sharing?: Sharing;
};

/** The title, and what was read of the rest as chips that open the form. */
export function DetailsBar({ chart, untitled, onChange, sharing }: Props) {
  const { t } = useTranslation();
  const myChurchId = useAccount()?.churchId;
  const [open, setOpen] = useState(false);
  const show = () => setOpen(true);
  const shared = sharing?.churchId === myChurchId;

  return (
    <YStack gap={2} marginBottom={-6}>
      <TextField
        hideLabel
        label={t('library.editor.title')}
        placeholder={t('library.editor.title')}
        maxLength={MAX_TITLE_LENGTH}
        error={untitled ? t('library.problems.untitled') : undefined}
        style={{ fontWeight: '600' }}
        value={chart.title}
        onChangeText={(title) => onChange({ title })}
      />
      <Strip>
        <Chip
          icon="musical-note"
          label={t('library.editor.keyChip', { key: keyName(chart.key) })}
          onPress={show}
        />
        {sharing && myChurchId ? (
          <Chip
            icon={shared ? 'people' : 'lock-closed'}
            label={t(shared ? 'library.editor.church' : 'library.editor.private')}
            onPress={show}
          />
        ) : null}
        <Chip icon="person" label={chart.artist || t('library.editor.artist')} onPress={show} />
        <Chip icon="language" label={t(`common.languages.${chart.language}`)} onPress={show} />
        <Chip icon="speedometer" label={`${chart.tempo ?? ''} BPM`.trim()} onPress={show} />
      </Strip>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('library.editor.details')}>
        {sharing && <ChurchToggle {...sharing} />}
        <DetailsForm chart={chart} onChange={onChange} />
      </Sheet>
    </YStack>
  );
}
