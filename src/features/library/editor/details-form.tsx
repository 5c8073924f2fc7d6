import type { Chart } from '@salterio/core/chart/model';
import { languageSchema } from '@salterio/core/contracts/common';
import { songCategorySchema } from '@salterio/core/contracts/songs';
import type { Details } from '@salterio/core/library/song-draft';
import { MAX_TEMPO, MIN_TEMPO } from '@salterio/core/rules/chart';
import { MAX_TITLE_LENGTH } from '@salterio/core/rules/library';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { KeyPicker } from '@/features/chart/key-picker';
import { useThemeNames } from '@/features/songs/use-theme-names';

type Props = { chart: Chart; onChange: (details: Details) => void };

export function DetailsForm({ chart, onChange }: Props) {
  const { t } = useTranslation();
  const { labelOf, themeOf } = useThemeNames();
  const [themesText, setThemesText] = useState(chart.themes.map(labelOf).join(', '));
  const { key, tempo } = chart;
  const badTempo = tempo !== null && (tempo < MIN_TEMPO || tempo > MAX_TEMPO);

  function changeThemes(text: string) {
    setThemesText(text);
    onChange({
      themes: text
        .split(',')
        .map((name) => themeOf(name.trim()))
        .filter(Boolean),
    });
  }

  return (
    <>
      <TextField
        label={t('library.editor.artist')}
        maxLength={MAX_TITLE_LENGTH}
        value={chart.artist}
        onChangeText={(artist) => onChange({ artist })}
      />
      <YStack gap={8}>
        <Text variant="link" tone="secondary" paddingHorizontal={4}>
          {t('chart.key')}
        </Text>
        <KeyPicker value={key} onChange={(chosen) => onChange({ key: chosen })} />
        <Segments
          label={t('library.editor.mode')}
          options={(['major', 'minor'] as const).map((value) => ({
            value,
            label: t(`library.editor.modes.${value}`),
          }))}
          value={key.minor ? 'minor' : 'major'}
          onChange={(mode) => onChange({ key: { ...key, minor: mode === 'minor' } })}
        />
        <Text variant="detail" tone="tertiary" paddingHorizontal={4}>
          {t('library.editor.keyHint')}
        </Text>
      </YStack>
      <TextField
        label={t('library.editor.tempo')}
        inputMode="numeric"
        maxLength={3}
        error={
          badTempo ? t('library.editor.tempoRange', { min: MIN_TEMPO, max: MAX_TEMPO }) : undefined
        }
        value={String(tempo ?? '')}
        onChangeText={(text) => onChange({ tempo: Number(text.replace(/\D/g, '')) || null })}
      />
      <TextField
        label={t('library.editor.themes')}
        hint={t('library.editor.themesHint')}
        autoCapitalize="none"
        value={themesText}
        onChangeText={changeThemes}
      />
      <Segments
        label={t('library.editor.language')}
        options={languageSchema.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={chart.language}
        onChange={(language) => onChange({ language })}
      />
      <Segments
        label={t('library.editor.category')}
        options={songCategorySchema.options.map((value) => ({
          value,
          label: t(`library.editor.categories.${value}`),
        }))}
        value={chart.category ?? 'current'}
        onChange={(category) => onChange({ category })}
      />
    </>
  );
}
