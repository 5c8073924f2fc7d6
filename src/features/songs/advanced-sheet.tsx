import type { AdvancedFilters } from '@salterio/core/contracts/songs';
import { allKeys, keyName } from '@salterio/core/music/key';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Strip } from '@/components/ui/chip';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { FilterChips } from './filter-chips';
import { useThemeNames } from './use-theme-names';

const KEY_NAMES = [...allKeys(false), ...allKeys(true)].map((key) => keyName(key));
const TEXT_FIELDS = ['title', 'artist', 'lyrics'] as const;
const BPM_FIELDS = ['bpmMin', 'bpmMax'] as const;

type Props = SheetControl & {
  filters: AdvancedFilters;
  onApply: (filters: AdvancedFilters) => void;
};

export function AdvancedSheet({ filters, onApply, ...control }: Props) {
  const { t } = useTranslation();
  const themes = useThemeNames();
  const [edits, setEdits] = useState<AdvancedFilters>({});
  const draft = { ...filters, ...edits };
  const edit = (changes: AdvancedFilters) => setEdits({ ...edits, ...changes });
  const backwards = (draft.bpmMin ?? 0) > (draft.bpmMax ?? Infinity);

  function apply(chosen: AdvancedFilters) {
    onApply(chosen);
    setEdits({});
    control.onClose();
  }

  return (
    <Sheet
      {...control}
      title={t('songs.advanced.title')}
      footer={
        <XStack gap={8}>
          <Button
            kind="neutral"
            large
            label={t('songs.advanced.clear')}
            onPress={() => apply({})}
          />
          <Button
            large
            disabled={backwards}
            style={{ flex: 1 }}
            label={t('songs.advanced.apply')}
            onPress={() => apply(draft)}
          />
        </XStack>
      }>
      {TEXT_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`songs.modes.${field}`)}
          maxLength={MAX_QUERY_LENGTH}
          value={draft[field] ?? ''}
          onChangeText={(text) => edit({ [field]: text || undefined })}
        />
      ))}
      <YStack gap={4}>
        <TextField
          label={t('songs.advanced.theme')}
          maxLength={MAX_QUERY_LENGTH}
          value={themes.labelOf(draft.theme ?? '')}
          onChangeText={(text) => edit({ theme: themes.themeOf(text) || undefined })}
        />
        <Strip>
          <FilterChips
            options={themes.known}
            labelOf={themes.labelOf}
            value={draft.theme}
            onChange={(theme) => edit({ theme })}
          />
        </Strip>
      </YStack>
      <YStack>
        <Text variant="link" tone="secondary" paddingHorizontal={4}>
          {t('songs.advanced.key')}
        </Text>
        <Strip>
          <FilterChips
            options={KEY_NAMES}
            labelOf={String}
            value={draft.key}
            onChange={(key) => edit({ key })}
          />
        </Strip>
      </YStack>
      <XStack gap={12}>
        {BPM_FIELDS.map((field) => (
          <View key={field} flex={1} flexBasis={0}>
            <TextField
              label={t(`songs.advanced.${field}`)}
              inputMode="numeric"
              maxLength={3}
              error={backwards && field === 'bpmMax' ? t('songs.advanced.backwards') : undefined}
              value={String(draft[field] ?? '')}
              onChangeText={(text) =>
                edit({ [field]: Number(text.replace(/\D/g, '')) || undefined })
              }
            />
          </View>
        ))}
      </XStack>
    </Sheet>
  );
}
