import { STANDARD_A4_HERTZ } from '@salterio/core/audio/frequency';
import { A4_HERTZ } from '@salterio/core/rules/tuner';
import { TEMPERAMENTS } from '@salterio/core/tuner/temperament';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Group, GroupRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Segments } from '@/components/ui/segments';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';

import { NoteGrid } from './note-grid';
import { tunerActions, useIntonation, useNoteStyle } from './store';

const COMMON_A4_HERTZ = [A4_HERTZ.min, 432, STANDARD_A4_HERTZ, 442];

export function SettingsSheet(control: SheetControl) {
  const { t } = useTranslation();
  const { a4Hertz, temperament, tonic } = useIntonation();
  const noteStyle = useNoteStyle();
  const setA4 = (hertz: number) => tunerActions.adjust({ a4Hertz: hertz });

  return (
    <Sheet {...control} tall title={t('tuner.settings')}>
      <Segments
        label={t('tuner.noteNames')}
        options={(['letter', 'solfege'] as const).map((value) => ({
          value,
          label: t(`tuner.noteStyles.${value}`),
        }))}
        value={noteStyle}
        onChange={(style) => tunerActions.choose({ noteStyle: style })}
      />
      <Group>
        <GroupRow
          label={t('tuner.reference')}
          trailing={
            <Stepper
              {...A4_HERTZ}
              label={t('tuner.reference')}
              value={a4Hertz}
              text={t('tuner.hertz', { hertz: a4Hertz })}
              onChange={setA4}
            />
          }
        />
        <XStack flexWrap="wrap" columnGap={8} paddingHorizontal={14} paddingVertical={3}>
          {COMMON_A4_HERTZ.map((hertz) => (
            <Chip
              key={hertz}
              label={String(hertz)}
              selected={hertz === a4Hertz}
              onPress={() => setA4(hertz)}
            />
          ))}
        </XStack>
      </Group>
      <Group title={t('tuner.temperament')}>
        {TEMPERAMENTS.map((name) => (
          <GroupRow
            key={name}
            role="radio"
            aria-checked={name === temperament}
            label={t(`tuner.temperaments.${name}`)}
            hint={t(`tuner.temperamentHints.${name}`)}
            trailing={name === temperament ? <Icon name="checkmark" tone="accent" /> : null}
            onPress={() => tunerActions.adjust({ temperament: name })}
          />
        ))}
      </Group>
      {temperament !== 'equal' && (
        <YStack gap={6}>
          <Text role="heading" variant="link" tone="secondary" paddingHorizontal={14}>
            {t('tuner.tonic')}
          </Text>
          <NoteGrid
            label={t('tuner.tonic')}
            chosen={tonic}
            onChoose={(note) => tunerActions.adjust({ tonic: note })}
          />
        </YStack>
      )}
    </Sheet>
  );
}
